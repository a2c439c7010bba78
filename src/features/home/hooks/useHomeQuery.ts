import type { DateTime } from "luxon";
import { useEffect, useRef } from "react";

import { useTimeZone } from "../../../hooks/useTimeZone";
import { useGetHomeQuery } from "../../../shared/api/home";

/** Loads Home, and again when the date of `now` changes. */
export function useHomeQuery(now: DateTime) {
  // The date is not part of the cache key, so yesterday's entry still paints after a cold start.
  const query = useGetHomeQuery({ timeZone: useTimeZone() });
  const { refetch } = query;
  const today = now.toISODate();
  const requestedDateRef = useRef(today);

  useEffect(() => {
    if (requestedDateRef.current === today) return;
    requestedDateRef.current = today;
    void refetch();
  }, [refetch, today]);

  return query;
}
