import { DateTime } from "luxon";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const INTERVALS_MS = { second: 1000, minute: 60_000 };

/** Returns the current time, updated at the start of each `unit` and on return to the foreground. */
export function useNow(unit: keyof typeof INTERVALS_MS = "minute"): DateTime {
  const [now, setNow] = useState(() => DateTime.now());

  useEffect(() => {
    const updateNow = () => setNow(DateTime.now());
    const intervalMs = INTERVALS_MS[unit];
    const timer = setTimeout(updateNow, intervalMs - (now.toMillis() % intervalMs));
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") updateNow();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, unit]);

  return now;
}
