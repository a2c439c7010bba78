import type { ScreenCaptureControl } from "../../src/core/services/screenCapture";

const captureKeys = new Set<string>();

function showCaptureState() {
  document.documentElement.toggleAttribute("data-capture-blocked", captureKeys.size > 0);
}

/** A browser cannot block screenshots, so the state is shown as attributes of `<html>`. */
export const browserScreenCapture: ScreenCaptureControl = {
  async blockCapture(key) {
    captureKeys.add(key);
    showCaptureState();
  },
  async releaseCapture(key) {
    captureKeys.delete(key);
    showCaptureState();
  },
  async setSwitcherProtection(isEnabled) {
    document.documentElement.toggleAttribute("data-switcher-protected", isEnabled);
  },
};
