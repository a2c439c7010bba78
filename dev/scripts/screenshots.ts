/** `npm run screenshots -- [--screen=<regex>] [--state=<regex>] [--variant=<regex>]` */
import { parseArgs } from "node:util";

import { ROOT_DIRECTORY } from "./paths";
import { runCommand } from "./processes";

const { values: filter } = parseArgs({
  options: { screen: { type: "string" }, state: { type: "string" }, variant: { type: "string" } },
});

runCommand({
  name: "Screenshots",
  executable: "playwright",
  args: ["test", "--config=e2e/screenshots/playwright.config.ts"],
  options: {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, SCREENSHOT_FILTER: JSON.stringify(filter) },
    stdio: "inherit",
  },
}).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
