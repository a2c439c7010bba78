/** `npm run dev`: runs the API, the worker, a mail sink and Expo until Ctrl-C. Arguments go to Expo. */
import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { ParsedMail } from "mailparser";

import { buildExpoCommand } from "./expo";
import { startMailSink } from "./mailSink";
import { DEV_DIRECTORY, STATE_DIRECTORY } from "./paths";
import {
  LOOPBACK_HOST,
  runCommand,
  startProcess,
  waitUntilReady,
  type RunningProcess,
} from "./processes";
import {
  buildPythonCommand,
  migrateDatabase,
  runDatabaseAction,
  startApi,
  startWorker,
} from "./server";
import { buildSettings, getServiceAddresses, loadEnvironmentFile, type Settings } from "./settings";

const DEFAULT_API_PORT = 8000;
const LOG_DIRECTORY = path.join(STATE_DIRECTORY, "logs");
const MAIL_DIRECTORY = path.join(STATE_DIRECTORY, "mail");

function loadSecretKey(): string {
  const keyFile = path.join(STATE_DIRECTORY, "secret-key");
  if (!existsSync(keyFile)) {
    writeFileSync(keyFile, randomBytes(32).toString("hex"), { mode: 0o600 });
  }
  return readFileSync(keyFile, "utf8");
}

function printMail(recipient: string, mail: ParsedMail): void {
  // The demo's calendar invitations would scroll the test logins out of view.
  if (mail.attachments.some(({ contentType }) => contentType === "text/calendar")) return;
  console.log(`\n--- Mail to ${recipient}: ${mail.subject}\n${mail.text?.trim()}\n---\n`);
}

function loadSettings(smtpUrl: string): Settings {
  const defaults = buildSettings({
    addresses: getServiceAddresses(),
    secretKey: loadSecretKey(),
    mediaDirectory: path.join(STATE_DIRECTORY, "media"),
    smtpUrl,
  });
  return Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, process.env[name] ?? value]),
  );
}

function startExpo(args: string[], apiPort: number): RunningProcess {
  const command = buildExpoCommand(["start", "--dev-client", ...args], {
    cwd: DEV_DIRECTORY,
    variables: { EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    stdio: "inherit",
  });
  return startProcess(command);
}

async function runDevelopmentStack(expoArgs: string[], abortSignal: AbortSignal): Promise<void> {
  loadEnvironmentFile();
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  const port = Number(process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT);
  // A phone needs the API on every interface; Expo's --localhost keeps both on loopback.
  const host = expoArgs.includes("--localhost") ? LOOPBACK_HOST : "0.0.0.0";
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;

  const mailSink = await startMailSink(MAIL_DIRECTORY, printMail);
  const processes: RunningProcess[] = [];
  try {
    const settings = loadSettings(mailSink.smtpUrl);
    await runDatabaseAction("create", settings);
    await migrateDatabase(settings);
    await runCommand(buildPythonCommand("Demo data", ["dev.demo"], settings));
    abortSignal.throwIfAborted();

    const api = startApi(settings, {
      factory: "dev.server.preview:create_app",
      host,
      port,
      logDirectory: LOG_DIRECTORY,
      extraArgs: ["--reload", "--reload-dir=quorate"],
    });
    const scheduleFile = path.join(STATE_DIRECTORY, "celerybeat-schedule");
    const worker = startWorker(settings, {
      logDirectory: LOG_DIRECTORY,
      extraArgs: ["--beat", `--schedule=${scheduleFile}`],
    });
    processes.push(api, worker);
    abortSignal.addEventListener("abort", () => processes.forEach((child) => void child.stop()));
    await waitUntilReady(api, `${apiUrl}/ready`);

    console.log(`\nAPI:   ${apiUrl}`);
    console.log(`Logs:  ${LOG_DIRECTORY}`);
    console.log(`Mails: saved in ${MAIL_DIRECTORY}; codes are also printed here\n`);
    const expo = startExpo(expoArgs, port);
    processes.push(expo);

    const exited = await Promise.race(processes.map((child) => child.exitCode.then(() => child)));
    const exitCode = await exited.exitCode;
    // In a terminal Expo reads Ctrl-C as a key and ends itself; no signal reaches this process.
    if (exited !== expo || (exitCode !== 0 && exitCode !== null)) {
      throw new Error(`${exited.name} exited with code ${exitCode}.`);
    }
  } finally {
    await Promise.all(processes.map((child) => child.stop()));
    await mailSink.stop();
  }
}

const abortController = new AbortController();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => abortController.abort());
}
runDevelopmentStack(process.argv.slice(2), abortController.signal).catch((error: Error) => {
  if (abortController.signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
});
