import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useClockValue } from "./useNow";

/** Calls `refetch` once `periodStart` has changed and the page is focused. */
export function usePeriodRefetch(refetch: () => unknown, periodStart: string): void {
  const isFocused = useIsFocused();
  const requestedPeriodRef = useRef(periodStart);

  useEffect(() => {
    if (!isFocused || requestedPeriodRef.current === periodStart) return;
    requestedPeriodRef.current = periodStart;
    refetch();
  }, [isFocused, periodStart, refetch]);
}

/** Refetches in each new `unit`: a response that changes with the clock sends no live event. */
export function useClockRefetch(refetch: () => unknown, unit: "minute" | "day"): void {
  const periodStart = useClockValue((now) => now.startOf(unit).toString());
  usePeriodRefetch(refetch, periodStart);
}
