import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // These load an address bar in each browser context, which takes over a second of CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "SpareRendererForSitePerProcess",
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** What the fake microphone plays, once from the start of each recording. */
export const MICROPHONE_CLIP = {
  path: path.join(__dirname, "../fixtures/meeting.wav"),
  durationSec: 8,
  decision: "We decided to increase the marketing budget.",
  commitment: "I will send the budget report by Friday.",
};

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? "";
  const executable = searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executable) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executable;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, "fonts.conf") },
    args: [
      `--disable-features=${DISABLED_FEATURES.join(",")}`,
      "--disable-gpu",
      "--disable-quic",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--no-proxy-server",
      // No host but loopback resolves, so a test that opens an external link sends nothing.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      "--font-render-hinting=none",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${MICROPHONE_CLIP.path}%noloop`,
    ],
  };
}
