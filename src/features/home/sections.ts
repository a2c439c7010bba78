import type { DateTime } from "luxon";

import type { Home, HomeTasks, MeetingListItem } from "../../shared/api/generated";
import { getDayOffset, parseDateTime } from "../../shared/utils/dates";

interface TodaysMeetings {
  current: MeetingListItem[];
  later: MeetingListItem[];
  earlier: MeetingListItem[];
}

/** Groups the meetings that overlap the day of `now`; a cached response may hold others. */
export function groupMeetings(meetings: MeetingListItem[], now: DateTime): TodaysMeetings {
  const groups: TodaysMeetings = { current: [], later: [], earlier: [] };
  for (const meeting of meetings) {
    const [start, end] = [parseDateTime(meeting.start), parseDateTime(meeting.end)];
    if (end <= now.startOf("day") || start > now.endOf("day")) continue;

    if (end <= now || meeting.status === "completed") groups.earlier.push(meeting);
    else if (start <= now) groups.current.push(meeting);
    else groups.later.push(meeting);
  }
  return groups;
}

/** Moves to `overdue` the upcoming tasks whose due date has passed since `home` was loaded. */
export function groupTasks(home: Home, now: DateTime): Record<"overdue" | "upcoming", HomeTasks> {
  const { overdueTasks, upcomingTasks } = home;
  const newlyOverdue = upcomingTasks.items.filter((task) => getDayOffset(task.dueDate, now) < 0);
  return {
    overdue: {
      items: [...overdueTasks.items, ...newlyOverdue],
      totalCount: overdueTasks.totalCount + newlyOverdue.length,
    },
    upcoming: {
      items: upcomingTasks.items.filter((task) => !newlyOverdue.includes(task)),
      totalCount: upcomingTasks.totalCount - newlyOverdue.length,
    },
  };
}
