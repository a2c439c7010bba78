import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "capture.ts",
  outputDir: "../../test-results",
  globalSetup: ["../harness/stack.ts", "../screens/demo.ts"],
  globalTeardown: "../harness/cleanups.ts",
  workers: 3,
  timeout: 30 * 60_000,
  use: { ...baseConfig.use, screenshot: "off" },
});
