import Constants from "expo-constants";
import { Platform } from "react-native";

declare global {
  interface Window {
    /** Set by the end-to-end tests, so that one web export serves any API process. */
    QUORATE_API_URL?: string;
  }
}

function getBundlerHostname(): string {
  return Platform.OS === "web"
    ? window.location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

/** Defaults to the API that `npm run dev` runs on the machine that served the bundle. */
export function getApiUrl(): string {
  return (
    window.QUORATE_API_URL ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${getBundlerHostname()}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`
  );
}
