import type { DateTime } from "luxon";

import { useTimeZone } from "../../../hooks/useTimeZone";
import { useGetRangeDashboardQuery } from "../../../shared/api/dashboard";
import { usePeriodRefetch } from "../../../shared/utils/useClockRefetch";
import { type RangeSelection, resolveRange } from "../dateRange";

/** Loads the counts for `selection`, and again each minute while the tab is focused. */
export function useDashboardQuery(selection: RangeSelection, now: DateTime) {
  const query = useGetRangeDashboardQuery({
    params: { ...resolveRange(selection, now), timeZone: useTimeZone() },
    preset: typeof selection === "string" ? selection : undefined,
  });
  // The upcoming and overdue totals change with the clock.
  usePeriodRefetch(query.refetch, now.startOf("minute").toString());

  return query;
}
