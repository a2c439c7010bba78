import { useEffect, useSyncExternalStore } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { subscribeToAppState } from "../../../core/appState";
import { useServices } from "../../../core/services";
import { useTheme } from "../../../core/theme";
import { useIsMaskingEnabled } from "../../../hooks/useScreenMasking";

function isAppHidden(): boolean {
  return AppState.currentState === "inactive" || AppState.currentState === "background";
}

/** Blanks the app in the task switcher, if the organisation masks screens. */
export function TaskSwitcherMask() {
  const { colors } = useTheme();
  const { screenCapture } = useServices();
  const isMaskingEnabled = useIsMaskingEnabled();
  const isHidden = useSyncExternalStore(subscribeToAppState, isAppHidden);

  useEffect(() => {
    if (!isMaskingEnabled) return;
    void screenCapture.setSwitcherProtection(true);
    return () => void screenCapture.setSwitcherProtection(false);
  }, [isMaskingEnabled, screenCapture]);

  if (!isMaskingEnabled || !isHidden) return null;
  // The protection of iOS only blurs. The newest portal also covers open drawers and dialogs.
  return (
    <Portal>
      <View
        testID="task-switcher-mask"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      />
    </Portal>
  );
}
