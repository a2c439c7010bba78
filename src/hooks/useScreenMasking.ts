import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId } from "react";

import { useServices } from "../core/services";
import { useAppSelector } from "../store";
import { selectMember } from "../store/sessionSlice";

export function useIsMaskingEnabled(): boolean {
  return useAppSelector((state) => selectMember(state)?.organisation.maskScreens ?? false);
}

/** Blocks screenshots while the calling page is focused, if the organisation masks screens. */
export function useScreenMasking(): void {
  const { screenCapture } = useServices();
  const isMaskingEnabled = useIsMaskingEnabled();
  // With a key per page, the page that loses focus cannot release the next page's block.
  const captureKey = useId();

  useFocusEffect(
    useCallback(() => {
      if (!isMaskingEnabled) return;
      void screenCapture.blockCapture(captureKey);
      return () => void screenCapture.releaseCapture(captureKey);
    }, [captureKey, isMaskingEnabled, screenCapture]),
  );
}
