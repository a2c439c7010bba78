import {
  generatedApi,
  type ListMeetingsApiArg,
  type MeetingDetail,
  type MeetingPage,
} from "./generated";
import { cacheResult } from "./mutationResults";
import { type Cursor, type ListFilters, paginate } from "./pagination";
import { invalidateChanges, LIST } from "./tags";

const invalidateMeeting = invalidateChanges(({ id }: { id: string }) => ({ type: "meeting", id }));
const cacheMeeting = cacheResult((meeting: MeetingDetail) =>
  generatedApi.util.updateQueryData("getMeeting", { id: meeting.id }, () => meeting),
);

const taggedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listMeetings: { providesTags: [{ type: "Meeting", id: LIST }] },
    getMeeting: {
      // The parent's title and the connected count change with other meetings.
      providesTags: (_meeting, _error, { id }) => [
        { type: "Meeting", id },
        { type: "Meeting", id: LIST },
      ],
    },
    getConnectedView: {
      providesTags: (view, _error, { id }) => [
        { type: "Meeting", id },
        ...(view?.nodes ?? []).flatMap(({ meeting }) =>
          meeting ? { type: "Meeting" as const, id: meeting.id } : [],
        ),
        { type: "Meeting", id: LIST },
        { type: "Task", id: LIST },
        { type: "Risk", id: LIST },
      ],
    },
    createMeeting: { invalidatesTags: invalidateChanges(() => ({ type: "meeting" })) },
    updateMeeting: { invalidatesTags: invalidateMeeting, onQueryStarted: cacheMeeting },
    completeMeeting: { invalidatesTags: invalidateMeeting, onQueryStarted: cacheMeeting },
    cancelMeeting: { invalidatesTags: invalidateMeeting, onQueryStarted: cacheMeeting },
    deleteMeeting: { invalidatesTags: invalidateMeeting },
    updateAttendance: {
      invalidatesTags: invalidateMeeting,
      // The control responds at once, and reverts if the server refuses.
      async onQueryStarted({ id, memberId, attendanceUpdate }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          generatedApi.util.updateQueryData("getMeeting", { id }, ({ participants }) => {
            const participant = participants.find((row) => row.memberId === memberId);
            if (participant) participant.attendance = attendanceUpdate.attendance;
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export const meetingsApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    listMeetingPages: build.infiniteQuery<MeetingPage, ListFilters<ListMeetingsApiArg>, Cursor>({
      ...paginate((params) => ({ url: "/meetings", params })),
      providesTags: [{ type: "Meeting", id: LIST }],
    }),
  }),
});

export const {
  useCancelMeetingMutation,
  useCompleteMeetingMutation,
  useCreateMeetingMutation,
  useDeleteMeetingMutation,
  useGetConnectedViewQuery,
  useGetMeetingQuery,
  useListMeetingPagesInfiniteQuery,
  useListMeetingsQuery,
  useUpdateAttendanceMutation,
  useUpdateMeetingMutation,
} = meetingsApi;
