import { useMemo } from "react";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useAppSelector } from "../../../store";
import { selectDraft } from "../../../store/minutesDraftsSlice";

/** Returns the signed-in member's unsaved minutes for `meetingId`, if any, and their stable id. */
export function useMinutesDraft(meetingId: string) {
  const memberId = useCurrentMember().id;
  const draftId = useMemo(() => ({ memberId, meetingId }), [memberId, meetingId]);
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  return { draftId, draft };
}
