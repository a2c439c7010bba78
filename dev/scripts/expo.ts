import type { SpawnOptions } from "node:child_process";
import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";
import type { Command } from "./processes";

const EXPO_EXECUTABLE = path.join(ROOT_DIRECTORY, "node_modules/.bin/expo");

// Quorate uses none of Expo's hosted services, so the CLI needs no network and no account.
const DEFAULT_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

interface ExpoOptions extends Pick<SpawnOptions, "cwd" | "stdio"> {
  /** Added to the environment. */
  variables?: Record<string, string>;
}

export function buildExpoCommand(args: string[], { variables, ...options }: ExpoOptions): Command {
  return {
    name: `expo ${args[0]}`,
    executable: EXPO_EXECUTABLE,
    args,
    options: { ...options, env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...variables } },
  };
}
