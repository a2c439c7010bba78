import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Gives Android's Back button to `onBack`. Null ignores the button; undefined leaves it alone. */
export function useHardwareBack(onBack: (() => void) | null | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (onBack === undefined) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack?.();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
