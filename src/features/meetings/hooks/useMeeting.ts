import { useEffect } from "react";

import { useGetMeetingQuery } from "../../../shared/api/meetings";
import { useNow } from "../../../shared/utils/useNow";
import { getMeetingPhase } from "../utils/phase";

/** Loads a meeting, and again once it starts, because that changes its `allowedActions`. */
export function useMeeting(id: string) {
  const now = useNow();
  const query = useGetMeetingQuery({ id });
  const { currentData: meeting, refetch } = query;
  const hasOutdatedActions =
    !!meeting &&
    getMeetingPhase(meeting, now) === "now" &&
    meeting.allowedActions.includes("cancel") &&
    !meeting.allowedActions.includes("complete");

  // Depending on `now` repeats the request each minute while the device's clock is ahead.
  useEffect(() => {
    if (hasOutdatedActions) void refetch();
  }, [hasOutdatedActions, now, refetch]);

  return query;
}
