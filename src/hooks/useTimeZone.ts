import { useCalendars } from "expo-localization";

/** Returns the device's IANA time zone, for the `timeZone` parameter of routes that depend on today. */
export function useTimeZone(): string {
  return useCalendars()[0].timeZone ?? "UTC";
}
