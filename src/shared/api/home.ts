import { generatedApi } from "./generated";

const homeApi = generatedApi.enhanceEndpoints({
  endpoints: { getHome: { providesTags: ["Home"] } },
});

export const { useGetHomeQuery } = homeApi;
