import { DateTime, Duration } from "luxon";

import { i18n } from "../../core/i18n";

// These functions read the current language when called. A component that calls one must also
// call `useTranslation`, so that it renders again after a language change.

/** An ISO instant, a `YYYY-MM-DD` calendar date, or a parsed value. */
export type DateInput = string | DateTime;

const WEEKDAY_RANGE_DAYS = 7;

/** Parses `value` in the device's time zone, so a calendar date stays on its day. */
export function parseDateTime(value: DateInput): DateTime {
  // Parsing again applies the current default locale to a value created before a language change.
  return typeof value === "string"
    ? DateTime.fromISO(value)
    : DateTime.fromMillis(value.toMillis());
}

/** Returns the number of calendar days from `now` to `value`: -1 for yesterday, 1 for tomorrow. */
export function getDayOffset(value: DateInput, now: DateTime = DateTime.now()): number {
  return Math.round(
    parseDateTime(value).startOf("day").diff(parseDateTime(now).startOf("day"), "days").days,
  );
}

function getYearFormat(dateTime: DateTime, now: DateTime): "numeric" | undefined {
  return dateTime.year === now.year ? undefined : "numeric";
}

/** "Mon 11 Jan", with the year if it is not the current one. */
export function formatDate(value: DateInput, now: DateTime = DateTime.now()): string {
  const dateTime = parseDateTime(value);
  return dateTime.toLocaleString({
    weekday: "short",
    day: "numeric",
    month: "short",
    year: getYearFormat(dateTime, now),
  });
}

/** "11 Jan", with the year if it is not the current one. */
export function formatShortDate(value: DateInput, now: DateTime = DateTime.now()): string {
  const dateTime = parseDateTime(value);
  return dateTime.toLocaleString({
    day: "numeric",
    month: "short",
    year: getYearFormat(dateTime, now),
  });
}

/** "15:30" or "3:30 PM", according to the device's region. */
export function formatTime(value: DateInput): string {
  return parseDateTime(value).toLocaleString(DateTime.TIME_SIMPLE);
}

/** "Tue 12 Jan · 15:30". */
export function formatDateTime(value: DateInput, now: DateTime = DateTime.now()): string {
  return `${formatDate(value, now)} · ${formatTime(value)}`;
}

/** "9:30 – 10:30", with the end's date if it falls on another day, and optionally its time zone. */
export function formatTimeRange(
  start: DateInput,
  end: DateInput,
  { hasZoneName = false } = {},
): string {
  const isSameDay = parseDateTime(start).hasSame(parseDateTime(end), "day");
  // Luxon's `offsetNameShort` needs `formatToParts`, which on iOS cuts "GMT+5:30" to "GMT".
  const endTime = hasZoneName
    ? parseDateTime(end).toLocaleString({ ...DateTime.TIME_SIMPLE, timeZoneName: "short" })
    : formatTime(end);
  return `${formatTime(start)} – ${isSameDay ? endTime : `${formatDate(end)} · ${endTime}`}`;
}

/** "13 Dec – 11 Jan". Years appear unless the range ends this year and spans less than one. */
export function formatDateRange(
  start: DateInput,
  end: DateInput,
  now: DateTime = DateTime.now(),
): string {
  const [startDate, endDate] = [parseDateTime(start), parseDateTime(end)];
  const isUnambiguous = endDate.year === now.year && startDate > endDate.minus({ years: 1 });
  const format = {
    day: "numeric",
    month: "short",
    year: isUnambiguous ? undefined : "numeric",
  } as const;
  return `${startDate.toLocaleString(format)} – ${endDate.toLocaleString(format)}`;
}

function getDayName(value: DateInput, now: DateTime): string | undefined {
  const dayOffset = getDayOffset(value, now);
  if (dayOffset === -1) return i18n.t("common.time.yesterday");
  if (dayOffset === 0) return i18n.t("common.time.today");
  if (dayOffset === 1) return i18n.t("common.time.tomorrow");
  return undefined;
}

/** "Yesterday", "Today", "Tomorrow", else "Fri 15 Jan". */
export function formatRelativeDay(value: DateInput, now: DateTime = DateTime.now()): string {
  return getDayName(value, now) ?? formatDate(value, now);
}

/** "Today · Mon 11 Jan" within a day of `now`, else "Thu 14 Jan". */
export function formatDayHeading(value: DateInput, now: DateTime = DateTime.now()): string {
  const dayName = getDayName(value, now);
  return dayName ? `${dayName} · ${formatDate(value, now)}` : formatDate(value, now);
}

/** "Just now", "5 min ago", "2 h ago", "Yesterday", "Fri" within a week, else "4 Jan". */
export function formatTimeAgo(value: DateInput, now: DateTime = DateTime.now()): string {
  const dateTime = parseDateTime(value);
  const elapsed = now.diff(dateTime, ["hours", "minutes"]);
  if (elapsed.as("minutes") < 1) return i18n.t("common.time.justNow");
  if (elapsed.hours < 1)
    return i18n.t("common.time.minutesAgo", { count: Math.floor(elapsed.minutes) });
  if (elapsed.hours < 24) return i18n.t("common.time.hoursAgo", { count: elapsed.hours });
  if (getDayOffset(dateTime, now) <= -WEEKDAY_RANGE_DAYS) return formatShortDate(dateTime, now);
  return getDayName(dateTime, now) ?? dateTime.toLocaleString({ weekday: "short" });
}

/** "45 min", "2 h" or "1 h 30 min", rounded to a minute. */
export function formatDuration(durationSeconds: number): string {
  const { hours, minutes } = Duration.fromObject({
    minutes: Math.round(durationSeconds / 60),
  }).shiftTo("hours", "minutes");
  if (hours === 0) return i18n.t("common.time.minutes", { minutes });
  return minutes === 0
    ? i18n.t("common.time.hours", { hours })
    : i18n.t("common.time.hoursAndMinutes", { hours, minutes });
}

/** "4:05" or "1:04:05", for a timer or an audio position. */
export function formatTimecode(positionSeconds: number): string {
  const duration = Duration.fromObject({ seconds: Math.max(0, Math.floor(positionSeconds)) });
  return duration.toFormat(duration.as("hours") >= 1 ? "h:mm:ss" : "m:ss");
}
