import { generatedApi } from "./generated";
import { invalidateChanges } from "./tags";

export const minutesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMinutes: { providesTags: (_minutes, _error, { id }) => [{ type: "Meeting", id }] },
    saveMinutes: { invalidatesTags: invalidateChanges(({ id }) => ({ type: "meeting", id })) },
  },
});

export const { useGetMinutesQuery } = minutesApi;
