import { useEffect, useState } from "react";

import { subscribeToAppState } from "../../../core/appState";
import { useServices } from "../../../core/services";

/** Asks on mount, and checks again on return from Settings. Undefined until the user answers. */
export function useMicrophonePermission(): boolean | undefined {
  const { recorder } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void recorder.requestPermission().then(setIsGranted);
    return subscribeToAppState((state) => {
      if (state === "active") void recorder.hasPermission().then(setIsGranted);
    });
  }, [recorder]);

  return isGranted;
}
