import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useClockValue } from "./useNow";

/**
 * Calls `refetch` once a new `unit` has begun and the page is focused. For a response that
 * changes with the clock, which sends no live event.
 */
export function useClockRefetch(refetch: () => unknown, unit: "minute" | "day"): void {
  const isFocused = useIsFocused();
  const periodStart = useClockValue((now) => now.startOf(unit).toString());
  const requestedPeriodRef = useRef(periodStart);

  useEffect(() => {
    if (!isFocused || requestedPeriodRef.current === periodStart) return;
    requestedPeriodRef.current = periodStart;
    refetch();
  }, [isFocused, periodStart, refetch]);
}
