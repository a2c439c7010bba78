import { act, renderHook } from "@testing-library/react-native";
import { DateTime, Settings } from "luxon";

import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDayHeading,
  formatDuration,
  formatRelativeDay,
  formatTimeAgo,
  formatTimecode,
  formatTimeRange,
  getDayOffset,
} from "./dates";
import { formatFileSize } from "./fileSize";
import { getInitials } from "./initials";
import { useNow } from "./useNow";

const now = DateTime.fromISO("2027-01-11T12:00:00Z");

beforeEach(() => {
  Settings.defaultLocale = "en-GB";
  Settings.defaultZone = "UTC";
});

describe("dates", () => {
  test("a date in the current year omits the year", () => {
    expect(formatDate("2027-01-15", now)).toMatch(/^Fri,? 15 Jan$/);
  });

  test("a date in another year includes the year", () => {
    expect(formatDate("2026-12-07", now)).toMatch(/7 Dec 2026$/);
  });

  test.each(["Pacific/Honolulu", "Asia/Kolkata"])("a calendar date keeps its day in %s", (zone) => {
    Settings.defaultZone = zone;
    expect(formatDate("2027-03-09", now)).toMatch(/ 9 Mar$/);
  });

  test.each([
    ["2027-03-23T15:00:00+05:30", /10:30$/],
    ["2027-03-30T15:00:00+05:30", /11:30$/],
  ])("%s follows daylight saving time in Madrid", (instant, expected) => {
    Settings.defaultZone = "Europe/Madrid";
    expect(formatDateTime(instant, now)).toMatch(expected);
  });

  test("a value parsed before a language change uses the new language", () => {
    const date = DateTime.fromISO("2027-01-15");
    Settings.defaultLocale = "es-ES";
    expect(formatDate(date, now)).toMatch(/vie.* 15 ene/);
  });

  test("a time range includes the end date only across midnight", () => {
    expect(formatTimeRange("2027-01-11T14:00Z", "2027-01-11T15:00Z")).toBe("14:00 – 15:00");
    expect(formatTimeRange("2027-01-11T23:00Z", "2027-01-12T01:00Z")).toContain("12 Jan");
  });

  test("a time range names its zone in full", () => {
    Settings.defaultZone = "Asia/Kolkata";
    expect(formatTimeRange("2027-01-11T04:30Z", "2027-01-11T05:30Z", { hasZoneName: true })).toBe(
      "10:00 – 11:00 GMT+5:30",
    );
  });

  test("a date range includes years only where it would be ambiguous", () => {
    expect(formatDateRange("2026-12-13", "2027-01-11", now)).toBe("13 Dec – 11 Jan");
    expect(formatDateRange("2025-12-13", "2027-01-11", now)).toBe("13 Dec 2025 – 11 Jan 2027");
  });

  test("the day offset counts calendar days in the device's zone", () => {
    Settings.defaultZone = "Asia/Kolkata";
    expect(getDayOffset("2027-03-09", DateTime.fromISO("2027-03-09T19:00:00Z"))).toBe(-1);
  });

  test.each([
    ["2027-01-10", "Yesterday"],
    ["2027-01-11", "Today"],
    ["2027-01-12", "Tomorrow"],
  ])("the relative day of %s is %s", (date, expected) => {
    expect(formatRelativeDay(date, now)).toBe(expected);
  });

  test("a day heading has the day's name and its date", () => {
    expect(formatDayHeading("2027-01-12", now)).toMatch(/^Tomorrow · Tue,? 12 Jan$/);
  });

  test.each([
    ["2027-01-11T12:00:20Z", "Just now"],
    ["2027-01-11T11:54:30Z", "5 min ago"],
    ["2027-01-11T09:40:00Z", "2 h ago"],
    ["2027-01-10T08:00:00Z", "Yesterday"],
    ["2027-01-08T08:00:00Z", "Fri"],
    ["2027-01-04T08:00:00Z", "4 Jan"],
  ])("the time since %s is %s", (instant, expected) => {
    expect(formatTimeAgo(instant, now)).toBe(expected);
  });
});

test.each([
  [2700, "45 min"],
  [3590, "1 h"],
  [5400, "1 h 30 min"],
])("a duration of %d seconds is %s", (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

test.each([
  [245.9, "4:05"],
  [10_800, "3:00:00"],
])("the timecode of %d seconds is %s", (positionSeconds, expected) => {
  expect(formatTimecode(positionSeconds)).toBe(expected);
});

test.each([
  [512, "512 B"],
  [49_152, "48 KB"],
  [1_048_575, "1 MB"],
  [2_621_440, "2.5 MB"],
])("a file of %d bytes is %s", (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ["  asha  k. rao ", "AR"],
  ["Ángel (Finance)", "ÁF"],
  ["E\u0301lodie", "E\u0301"],
  ["प्रिया शर्मा", "प्रि"],
  ["ಶ್ರೀನಿವಾಸ ರಾವ್", "ಶ್ರೀ"],
  ["కృష్ణ", "కృ"],
  ["🙂 Sam", "S"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test("useNow updates at the start of the next minute", () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T23:59:40Z") });
  const { result } = renderHook(() => useNow());

  act(() => jest.advanceTimersByTime(20_000));

  expect(result.current.toISO()).toBe("2027-01-12T00:00:00.000Z");
  jest.useRealTimers();
});
