import { type ApprovalPage, generatedApi } from "./generated";
import { type Cursor, paginate } from "./pagination";
import { invalidateChanges, LIST } from "./tags";

const invalidateMeeting = invalidateChanges(({ id }: { id: string }) => ({ type: "meeting", id }));

const approvalsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // Every meeting change invalidates `LIST`, and any of them can alter `changedFields`.
      getApproval: { providesTags: [{ type: "Meeting", id: LIST }] },
      approveMinutes: { invalidatesTags: invalidateMeeting },
      reopenMinutes: { invalidatesTags: invalidateMeeting },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listApprovalPages: build.infiniteQuery<ApprovalPage, { id: string }, Cursor>({
        ...paginate(({ id }) => ({ url: `/meetings/${id}/approvals` })),
        providesTags: (_pages, _error, { id }) => [{ type: "Meeting", id }],
      }),
    }),
  });

export const {
  useApproveMinutesMutation,
  useGetApprovalQuery,
  useListApprovalPagesInfiniteQuery,
  useReopenMinutesMutation,
} = approvalsApi;
