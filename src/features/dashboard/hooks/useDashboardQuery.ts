import { useFocusEffect } from "@react-navigation/native";
import type { DateTime } from "luxon";
import { useCallback, useRef } from "react";

import { useTimeZone } from "../../../hooks/useTimeZone";
import { useGetDashboardQuery } from "../../../shared/api/dashboard";
import type { DateRange } from "../dateRange";

/** Loads the counts for `range`, and again each minute while the tab is focused. */
export function useDashboardQuery(range: DateRange, now: DateTime) {
  const query = useGetDashboardQuery({ ...range, timeZone: useTimeZone() });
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
