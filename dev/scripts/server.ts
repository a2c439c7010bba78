/** Starts the Python side of Quorate, for `npm run dev` and for the tests. */
import { existsSync, mkdirSync, openSync } from "node:fs";
import path from "node:path";

import { PYTHON_EXECUTABLE, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";
import { runCommand, startProcess, type Command, type RunningProcess } from "./processes";
import type { Settings } from "./settings";

/** Builds `python -m <args>`, with both `quorate` and `dev` importable. */
export function buildPythonCommand(name: string, args: string[], settings: Settings): Command {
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
    options: { cwd: SERVER_DIRECTORY, env, stdio: "inherit" },
  };
}

/** Every action first checks that MySQL and Redis answer; "check" does nothing else. */
export function runDatabaseAction(
  action: "check" | "create" | "drop",
  settings: Settings,
): Promise<void> {
  const args = ["dev.server.database", action];
  return runCommand(buildPythonCommand(`Database action "${action}"`, args, settings));
}

export function migrateDatabase(settings: Settings): Promise<void> {
  return runCommand(buildPythonCommand("Migration", ["quorate", "migrate"], settings));
}

function startWithLogFile(command: Command, logFile: string): RunningProcess {
  mkdirSync(path.dirname(logFile), { recursive: true });
  const descriptor = openSync(logFile, "a");
  return startProcess({
    ...command,
    name: `${command.name} (log: ${logFile})`,
    options: { ...command.options, stdio: ["ignore", descriptor, descriptor] },
  });
}

interface ServiceOptions {
  logDirectory: string;
  extraArgs?: string[];
}

interface ApiOptions extends ServiceOptions {
  /** The ASGI factory, as `module:function`. */
  factory: string;
  host: string;
  port: number;
}

export function startApi(settings: Settings, options: ApiOptions): RunningProcess {
  const { factory, host, port, logDirectory, extraArgs = [] } = options;
  const args = [
    "uvicorn",
    "--factory",
    factory,
    `--host=${host}`,
    `--port=${port}`,
    "--timeout-graceful-shutdown=2",
    ...extraArgs,
  ];
  const command = buildPythonCommand("API", args, settings);
  return startWithLogFile(command, path.join(logDirectory, "api.log"));
}

export function startWorker(settings: Settings, options: ServiceOptions): RunningProcess {
  const { logDirectory, extraArgs = [] } = options;
  const args = [
    "celery",
    "--app=quorate.worker",
    "worker",
    // One process can transcribe while the other sends mail.
    "--concurrency=2",
    "--without-gossip",
    "--without-mingle",
    "--without-heartbeat",
    ...extraArgs,
  ];
  const command = buildPythonCommand("Worker", args, settings);
  return startWithLogFile(command, path.join(logDirectory, "worker.log"));
}
