import { setupListeners } from "@reduxjs/toolkit/query";
import { useEffect } from "react";

import { subscribeToAppState } from "../core/appState";
import { useServices } from "../core/services";
import { useAppDispatch } from "../store";

/** Refetches the queries in use when the app returns to the foreground or the device reconnects. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const unsubscribeFromAppState = subscribeToAppState((appState) =>
          dispatch(appState === "active" ? onFocus() : onFocusLost()),
        );
        const unsubscribeFromConnectivity = connectivity.subscribe(() =>
          dispatch(connectivity.isOnline() ? onOnline() : onOffline()),
        );
        return () => {
          unsubscribeFromAppState();
          unsubscribeFromConnectivity();
        };
      }),
    [connectivity, dispatch],
  );
}
