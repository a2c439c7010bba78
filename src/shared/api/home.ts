import { generatedApi } from "./generated";

export const homeApi = generatedApi.enhanceEndpoints({
  endpoints: { getHome: { providesTags: ["Home"] } },
});

export const { useGetHomeQuery } = homeApi;
