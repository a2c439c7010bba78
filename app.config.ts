import type { ConfigContext } from "expo/config";

/** Returns app.json unchanged, and fails a release build whose API address is not https. */
export default function validateConfig({ config }: ConfigContext) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(
      `A release build requires an https EXPO_PUBLIC_API_URL; received "${apiUrl ?? ""}".`,
    );
  }
  return config;
}
