import { useEffect, useEffectEvent } from "react";

import { useIsOnline } from "../core/connectivity";
import { useUpdateMeMutation } from "../shared/api/me";
import { useCurrentMember } from "./useCurrentMember";
import { useTimeZone } from "./useTimeZone";

/** Tells the server the device's time zone, which decides when due-date reminders are sent. */
export function useTimeZoneReport(): void {
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const member = useCurrentMember();
  const [updateMe] = useUpdateMeMutation();

  // Not reactive to `member`: two devices in different zones would overwrite each other in a loop.
  const reportTimeZone = useEffectEvent((deviceTimeZone: string) => {
    if (member.timeZone !== deviceTimeZone)
      void updateMe({ meUpdate: { timeZone: deviceTimeZone } });
  });

  useEffect(() => {
    if (isOnline) reportTimeZone(timeZone);
  }, [isOnline, timeZone]);
}
