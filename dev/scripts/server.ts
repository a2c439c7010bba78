/** Starts the Python side of Quorate, for `npm run dev` and for the tests. */
import type { StdioOptions } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { PYTHON_EXECUTABLE, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";
import { runCommand, startProcess, type Command, type RunningProcess } from "./processes";
import type { Settings } from "./settings";

const TERMINAL_OUTPUT: StdioOptions = ["ignore", "inherit", "inherit"];

/** Builds `python -m <args>`, with both `quorate` and `dev` importable. */
export function buildPythonCommand(
  name: string,
  args: string[],
  settings: Settings,
  stdio = TERMINAL_OUTPUT,
): Command {
  if (!existsSync(PYTHON_EXECUTABLE)) {
    throw new Error(
      `${PYTHON_EXECUTABLE} does not exist. Install the server's packages: see README.md.`,
    );
  }
  const env = {
    ...process.env,
    ...settings,
    PYTHONPATH: [SERVER_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: "1",
  };
  return {
    name,
    executable: PYTHON_EXECUTABLE,
    args: ["-m", ...args],
    options: { cwd: SERVER_DIRECTORY, env, stdio },
  };
}

export function checkServices(settings: Settings): Promise<void> {
  return runCommand(
    buildPythonCommand("Service check", ["dev.server.database", "check"], settings),
  );
}

/** Checks that MySQL and Redis answer, creates the database if it is missing, and migrates it. */
export async function prepareDatabase(settings: Settings, stdio?: StdioOptions): Promise<void> {
  await runCommand(
    buildPythonCommand("Database creation", ["dev.server.database", "create"], settings),
  );
  await runCommand(buildPythonCommand("Migration", ["quorate", "migrate"], settings, stdio));
}

export function dropDatabase(settings: Settings): Promise<void> {
  return runCommand(
    buildPythonCommand("Database removal", ["dev.server.database", "drop"], settings),
  );
}

interface ApiOptions {
  /** The ASGI factory, as `module:function`. */
  factory: string;
  host: string;
  port: number;
  extraArgs?: string[];
  stdio?: StdioOptions;
}

export function startApi(settings: Settings, options: ApiOptions): RunningProcess {
  const { factory, host, port, extraArgs = [], stdio } = options;
  const args = [
    "uvicorn",
    "--factory",
    factory,
    `--host=${host}`,
    `--port=${port}`,
    "--timeout-graceful-shutdown=2",
    ...extraArgs,
  ];
  return startProcess(buildPythonCommand("API", args, settings, stdio));
}

interface WorkerOptions {
  extraArgs?: string[];
  stdio?: StdioOptions;
}

export function startWorker(settings: Settings, options: WorkerOptions): RunningProcess {
  const args = [
    "celery",
    "--quiet",
    "--app=quorate.worker",
    "worker",
    // One process can transcribe while the other sends mail.
    "--concurrency=2",
    "--without-gossip",
    "--without-mingle",
    "--without-heartbeat",
    ...(options.extraArgs ?? []),
  ];
  return startProcess(buildPythonCommand("Worker", args, settings, options.stdio));
}
