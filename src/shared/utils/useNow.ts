import { DateTime } from "luxon";
import { useEffect, useState, useSyncExternalStore } from "react";

import { subscribeToAppState } from "../../core/appState";

const INTERVALS_MS = { second: 1000, minute: 60_000 };

type ClockUnit = keyof typeof INTERVALS_MS;

/** Calls `listener` at the start of each `unit` and on return to the foreground. */
function subscribeToClock(listener: () => void, unit: ClockUnit = "minute"): () => void {
  const intervalMs = INTERVALS_MS[unit];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(emitTick, intervalMs - (DateTime.now().toMillis() % intervalMs));
  }

  function emitTick() {
    scheduleTick();
    listener();
  }

  scheduleTick();
  const unsubscribe = subscribeToAppState((state) => {
    if (state === "active") emitTick();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the current time, updated at the start of each `unit` and on return to the foreground. */
export function useNow(unit: ClockUnit = "minute"): DateTime {
  const [now, setNow] = useState(() => DateTime.now());
  useEffect(() => subscribeToClock(() => setNow(DateTime.now()), unit), [unit]);
  return now;
}

/** Evaluates `selectValue` each minute, and renders again only when its result changes. */
export function useClockValue<Value extends string>(selectValue: (now: DateTime) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => selectValue(DateTime.now()));
}
