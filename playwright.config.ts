import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./e2e/harness/browser";
import { loadEnvironmentFile } from "./dev/scripts/settings";

loadEnvironmentFile();

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/harness/stack.ts",
  globalTeardown: "./e2e/harness/cleanups.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One browser, the API and the worker already fill two cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "UTC",
    permissions: ["microphone", "clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: getLaunchOptions(),
  },
});
