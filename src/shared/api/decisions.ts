import {
  generatedApi,
  type DecisionPage,
  type DiscussionPointPage,
  type OutcomeCreate,
  type OutcomeDetail,
  type OutcomeUpdate,
} from "./generated";
import { type Cursor, paginate } from "./pagination";
import { invalidateChanges } from "./tags";

/** The path segment of a meeting's decisions or discussion points, whose routes are alike. */
export type OutcomeKind = "decisions" | "discussion-points";

interface OutcomeList {
  kind: OutcomeKind;
  meetingId: string;
}

const invalidateMeeting = invalidateChanges(({ meetingId }: OutcomeList) => ({
  type: "meeting",
  id: meetingId,
}));

const decisionsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listOutcomePages: build.infiniteQuery<DecisionPage | DiscussionPointPage, OutcomeList, Cursor>({
      ...paginate(({ kind, meetingId }) => ({ url: `/meetings/${meetingId}/${kind}` })),
      providesTags: (_pages, _error, { meetingId }) => [{ type: "Decision", id: meetingId }],
    }),
    createOutcome: build.mutation<OutcomeDetail, OutcomeList & { body: OutcomeCreate }>({
      query: ({ kind, meetingId, body }) => ({
        url: `/meetings/${meetingId}/${kind}`,
        method: "POST",
        body,
      }),
      invalidatesTags: invalidateMeeting,
    }),
    updateOutcome: build.mutation<OutcomeDetail, OutcomeList & { id: string; body: OutcomeUpdate }>(
      {
        query: ({ kind, id, body }) => ({ url: `/${kind}/${id}`, method: "PATCH", body }),
        invalidatesTags: invalidateMeeting,
      },
    ),
    deleteOutcome: build.mutation<unknown, OutcomeList & { id: string }>({
      query: ({ kind, id }) => ({ url: `/${kind}/${id}`, method: "DELETE" }),
      invalidatesTags: invalidateMeeting,
    }),
  }),
});

export const {
  useCreateOutcomeMutation,
  useDeleteOutcomeMutation,
  useListOutcomePagesInfiniteQuery,
  useUpdateOutcomeMutation,
} = decisionsApi;
