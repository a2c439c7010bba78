import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

export const LOOPBACK_HOST = "127.0.0.1";

const STOP_TIMEOUT_MS = 10_000;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface Command {
  /** Identifies the process in error messages. */
  name: string;
  executable: string;
  args: string[];
  options: SpawnOptions;
}

export interface RunningProcess {
  name: string;
  /** Resolves with the exit code, or with null when a signal ended the process. */
  exitCode: Promise<number | null>;
  isRunning(): boolean;
  stop(): Promise<void>;
}

export function startProcess({ name, executable, args, options }: Command): RunningProcess {
  const child = spawn(executable, args, options);
  const terminateChild = () => child.kill("SIGTERM");
  // Leaves no orphan when this process exits on an uncaught error.
  process.once("exit", terminateChild);
  const exitCode = once(child, "exit")
    .then(() => child.exitCode)
    .finally(() => process.off("exit", terminateChild));

  return {
    name,
    exitCode,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async stop() {
      terminateChild();
      const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
      await exitCode;
      clearTimeout(killTimer);
    },
  };
}

/** Runs `command` to its end and throws unless its exit code is 0. */
export async function runCommand(command: Command): Promise<void> {
  const exitCode = await startProcess(command).exitCode;
  if (exitCode !== 0) {
    throw new Error(`${command.name} failed with exit code ${exitCode}.`);
  }
}

/** Binds `server` to a free loopback port and returns the port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), "listening");
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

/** Polls `url` until it answers with a 2xx status. Throws if `server` exits first. */
export async function waitUntilReady(server: RunningProcess, url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (!server.isRunning()) {
      throw new Error(`${server.name} exited before ${url} answered.`);
    }
    const response = await fetch(url, { signal: AbortSignal.timeout(START_TIMEOUT_MS) }).catch(
      () => null,
    );
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${server.name} did not answer ${url} within ${START_TIMEOUT_MS} ms.`);
}
