import { useEffect } from "react";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { getErrorBody } from "../../../shared/api/errors";
import type { RecordingDetail, RecordingListItem } from "../../../shared/api/generated";
import { MAX_PAGE_SIZE } from "../../../shared/api/pagination";
import {
  useGetRecordingMetadataQuery,
  useGetRecordingQuery,
  useListRecordingsQuery,
} from "../../../shared/api/recordings";
import { getVisibleData, type QueryResult } from "../../../shared/components";
import { PROCESSING_POLL_INTERVAL_MS } from "../model/limits";

function usePolling(refetch: () => unknown, isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(refetch, PROCESSING_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, refetch]);
}

/** A meeting's recordings on the server, polled while any of them is processing. */
export function useMeetingRecordings(meetingId: string) {
  const query = useListRecordingsQuery({ id: meetingId, limit: MAX_PAGE_SIZE });
  const recordings = getVisibleData(query)?.items ?? [];
  usePolling(
    query.refetch,
    recordings.some(({ isProcessing }) => isProcessing),
  );
  return query;
}

/** The list item's fields are always present; the others only while AI is on. */
export type Recording = RecordingListItem & Partial<RecordingDetail>;

/** With AI off the detail route answers 403, so only the metadata is loaded. */
export function useRecording(id: string) {
  const { aiEnabled } = useCurrentMember().organisation;
  const detailQuery = useGetRecordingQuery({ id }, { skip: !aiEnabled });
  const isAiEnabled = aiEnabled && getErrorBody(detailQuery.error).code !== "ai_disabled";
  const metadataQuery = useGetRecordingMetadataQuery({ id }, { skip: isAiEnabled });
  const query: QueryResult<Recording> = isAiEnabled ? detailQuery : metadataQuery;
  usePolling(query.refetch, !!getVisibleData(query)?.isProcessing);
  return { query, isAiEnabled };
}
