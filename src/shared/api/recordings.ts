import type { TypedMutationOnQueryStarted } from "@reduxjs/toolkit/query";

import type { baseQuery } from "./baseQuery";
import { generatedApi, type SummaryItemDetail } from "./generated";
import { LIST, type Tag } from "./tags";

const RECORDING_LISTS: Tag = { type: "Recording", id: LIST };
const TRANSCRIPT_CACHE_LIFETIME_SEC = 300;

/** Shows a reviewed item without waiting for its recording, and transcript, to load again. */
const cacheSummaryItem: TypedMutationOnQueryStarted<
  SummaryItemDetail,
  unknown,
  typeof baseQuery,
  "api"
> = async (_arg, api) => {
  const item = (await api.queryFulfilled.catch(() => null))?.data;
  if (!item) return;
  api.dispatch(
    generatedApi.util.updateQueryData("getRecording", { id: item.recordingId }, ({ summary }) => {
      Object.assign(summary?.items.find(({ id }) => id === item.id) ?? {}, item);
    }),
  );
};

export const recordingsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listRecordings: {
      providesTags: (_page, _error, { id }) => [{ type: "Recording", id }, RECORDING_LISTS],
    },
    getRecording: {
      keepUnusedDataFor: TRANSCRIPT_CACHE_LIFETIME_SEC,
      providesTags: (recording, _error, { id }) => [
        { type: "Recording", id: recording?.meetingId ?? id },
        // Creating a task confirms the item that suggested it.
        { type: "Task", id: LIST },
      ],
    },
    getRecordingMetadata: {
      providesTags: (recording, _error, { id }) => [
        { type: "Recording", id: recording?.meetingId ?? id },
      ],
    },
    retryRecording: {
      invalidatesTags: (_recording, error) => (error && error.status !== 409 ? [] : ["Recording"]),
    },
    deleteRecording: {
      invalidatesTags: (_result, error) => (error ? [] : [RECORDING_LISTS, "History", "Search"]),
    },
    confirmSummaryItem: {
      onQueryStarted: cacheSummaryItem,
      invalidatesTags: (_item, error) =>
        error ? [] : ["Decision", "History", "Meeting", "Search"],
    },
    dismissSummaryItem: { onQueryStarted: cacheSummaryItem },
  },
});

export const {
  useListRecordingsQuery,
  useGetRecordingQuery,
  useGetRecordingMetadataQuery,
  useRetryRecordingMutation,
  useDeleteRecordingMutation,
  useConfirmSummaryItemMutation,
  useDismissSummaryItemMutation,
} = recordingsApi;
