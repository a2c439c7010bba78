import type { DateTime } from "luxon";

import type { MeetingListItem } from "../../../shared/api/generated";
import { parseDateTime } from "../../../shared/utils/dates";

export type MeetingPhase = "upcoming" | "now" | "past" | "completed" | "cancelled";

export type MeetingSchedule = Pick<MeetingListItem, "start" | "end" | "status">;

/** Derives the phase on the device, so that it follows the clock between requests and offline. */
export function getMeetingPhase(
  { start, end, status }: MeetingSchedule,
  now: DateTime,
): MeetingPhase {
  if (status === "completed" || status === "cancelled") return status;
  if (parseDateTime(start) > now) return "upcoming";
  return parseDateTime(end) > now ? "now" : "past";
}

export function getDurationSeconds({ start, end }: Pick<MeetingSchedule, "start" | "end">): number {
  return parseDateTime(end).diff(parseDateTime(start)).as("seconds");
}
