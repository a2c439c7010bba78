import type { DateTime } from "luxon";

/** Inclusive calendar dates, as `YYYY-MM-DD`. */
export interface DateRange {
  from: string;
  to: string;
}

export const PRESETS = ["last7Days", "last30Days", "last90Days", "thisMonth", "thisYear"] as const;

export type Preset = (typeof PRESETS)[number];

/** A preset moves with the current date; a custom range is fixed. */
export type RangeSelection = Preset | DateRange;

function buildRange(from: DateTime, to: DateTime): DateRange {
  return { from: from.toISODate() ?? "", to: to.toISODate() ?? "" };
}

export function resolveRange(selection: RangeSelection, now: DateTime): DateRange {
  const buildTrailingRange = (dayCount: number) =>
    buildRange(now.minus({ days: dayCount - 1 }), now);
  switch (selection) {
    case "last7Days":
      return buildTrailingRange(7);
    case "last30Days":
      return buildTrailingRange(30);
    case "last90Days":
      return buildTrailingRange(90);
    case "thisMonth":
      return buildRange(now.startOf("month"), now.endOf("month"));
    case "thisYear":
      return buildRange(now.startOf("year"), now.endOf("year"));
    default:
      return selection;
  }
}
