import { generatedApi } from "./generated";
import { invalidateChanges } from "./tags";

export const meApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ["Me"] },
    updateMe: { invalidatesTags: invalidateChanges(() => ({ type: "member" })) },
  },
});

export const { useGetMeQuery, useUpdateMeMutation } = meApi;
