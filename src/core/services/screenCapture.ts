import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export interface ScreenCaptureControl {
  /** Blocks screenshots and screen recording until every `key` has been released. */
  blockCapture(key: string): Promise<void>;
  releaseCapture(key: string): Promise<void>;
  setSwitcherProtection(isEnabled: boolean): Promise<void>;
}

const SWITCHER_KEY = "task-switcher";
const MAX_BLUR_INTENSITY = 1;

export const deviceScreenCapture: ScreenCaptureControl = {
  blockCapture: (key) => ScreenCapture.preventScreenCaptureAsync(key),
  releaseCapture: (key) => ScreenCapture.allowScreenCaptureAsync(key),
  setSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android takes its preview before JavaScript can react. Only FLAG_SECURE blanks it, and that
    // flag also blocks screenshots of every screen.
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync(SWITCHER_KEY)
      : ScreenCapture.allowScreenCaptureAsync(SWITCHER_KEY);
  },
};
