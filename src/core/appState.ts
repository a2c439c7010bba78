import { AppState, type AppStateStatus } from "react-native";

/** Calls `listener` with each new app state. Returns the function that unsubscribes. */
export function subscribeToAppState(listener: (appState: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
