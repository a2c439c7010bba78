import { useFocusEffect } from "@react-navigation/native";
import type { DateTime } from "luxon";
import { useCallback, useRef } from "react";

import { useTimeZone } from "../../../hooks/useTimeZone";
import { useGetRangeDashboardQuery } from "../../../shared/api/dashboard";
import { type RangeSelection, resolveRange } from "../dateRange";

/** Loads the counts for `selection`, and again each minute while the tab is focused. */
export function useDashboardQuery(selection: RangeSelection, now: DateTime) {
  const query = useGetRangeDashboardQuery({
    params: { ...resolveRange(selection, now), timeZone: useTimeZone() },
    preset: typeof selection === "string" ? selection : undefined,
  });
  const { refetch } = query;
  const requestedAtRef = useRef(now);

  // The upcoming and overdue totals change with the clock, which sends no live event.
  useFocusEffect(
    useCallback(() => {
      if (requestedAtRef.current.hasSame(now, "minute")) return;
      requestedAtRef.current = now;
      void refetch();
    }, [now, refetch]),
  );

  return query;
}
