import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { subscribeToAppState } from "../core/appState";
import { useIsOnline } from "../core/connectivity";
import { useAppDispatch } from "../store";
import { startLiveUpdates } from "../store/liveUpdates";

/** Holds the event socket while online and in the foreground: a suspended socket can die unnoticed. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "background",
  );

  useEffect(() => {
    if (isOnline && !isInBackground) return dispatch(startLiveUpdates());
  }, [dispatch, isInBackground, isOnline]);
}
