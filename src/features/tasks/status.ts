import type { DateTime } from "luxon";

import type { TaskStatus, TaskSummary } from "../../shared/api/generated";
import { getDayOffset } from "../../shared/utils/dates";

export function isFinished(status: TaskStatus): boolean {
  return status === "done" || status === "cancelled";
}

/** Returns 0 unless `task` is unfinished and due before the device's current date. */
export function getOverdueDayCount(task: TaskSummary, now: DateTime): number {
  return isFinished(task.status) ? 0 : Math.max(0, -getDayOffset(task.dueDate, now));
}
