import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "../../../core/services";

/** Asks on mount, and checks again on return from Settings. Undefined until the user answers. */
export function useMicrophonePermission(): boolean | undefined {
  const { recorder } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void recorder.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void recorder.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [recorder]);

  return isGranted;
}
