import { useEffect } from "react";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { getErrorBody } from "../../../shared/api/errors";
import type { RecordingDetail, RecordingListItem } from "../../../shared/api/generated";
import { useGetRecordingQuery, useListRecordingsQuery } from "../../../shared/api/recordings";
import { getVisibleData, type QueryResult } from "../../../shared/components";
import { PROCESSING_POLL_INTERVAL_MS } from "../model/limits";

const MAX_PAGE_SIZE = 100;
const NOT_FOUND_ERROR = { status: 404, data: undefined };

function usePolling(refetch: () => unknown, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(refetch, PROCESSING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, refetch]);
}

/** A meeting's recordings on the server, polled while any of them is processing. */
export function useMeetingRecordings(meetingId: string, skip = false) {
  const query = useListRecordingsQuery({ id: meetingId, limit: MAX_PAGE_SIZE }, { skip });
  const recordings = getVisibleData(query)?.items ?? [];
  usePolling(query.refetch, !skip && recordings.some(({ isProcessing }) => isProcessing));
  return query;
}

/** The list item's fields are always present; the others only while AI is on. */
export type Recording = RecordingListItem & Partial<RecordingDetail>;

/** With AI off the detail route answers 403, so the recording comes from its meeting's list. */
export function useRecording(recordingId: string, meetingId: string | undefined) {
  const { aiEnabled } = useCurrentMember().organisation;
  const skipDetail = !aiEnabled && !!meetingId;
  const detailQuery = useGetRecordingQuery({ id: recordingId }, { skip: skipDetail });
  const isAiEnabled = aiEnabled && getErrorBody(detailQuery.error).code !== "ai_disabled";
  const usesList = !isAiEnabled && !!meetingId;
  const listQuery = useMeetingRecordings(meetingId ?? "", !usesList);
  usePolling(detailQuery.refetch, !usesList && !!getVisibleData(detailQuery)?.isProcessing);

  const listItem = listQuery.currentData?.items.find(({ id }) => id === recordingId);
  const isMissing = listQuery.currentData && !listItem && !listQuery.isFetching;
  const query: QueryResult<Recording> = usesList
    ? {
        ...listQuery,
        currentData: listItem,
        error: listQuery.error ?? (isMissing ? NOT_FOUND_ERROR : undefined),
      }
    : detailQuery;
  return { query, isAiEnabled };
}
