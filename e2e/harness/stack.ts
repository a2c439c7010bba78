/** The services of one Playwright run: its own database, API, worker, mail sink and web server. */
import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { startMailSink } from "../../dev/scripts/mailSink";
import { ROOT_DIRECTORY } from "../../dev/scripts/paths";
import { findFreePort, LOOPBACK_HOST, waitUntilReady } from "../../dev/scripts/processes";
import {
  migrateDatabase,
  runDatabaseAction,
  startApi,
  startWorker,
} from "../../dev/scripts/server";
import { buildSettings, getServiceAddresses, type Settings } from "../../dev/scripts/settings";
import { addCleanup } from "./cleanups";
import { exportWebApp, serveWebApp } from "./webExport";

const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, "test-results");

export interface Stack {
  apiUrl: string;
  webUrl: string;
  exportDirectory: string;
  mailDirectory: string;
  settings: Settings;
}

/** Returns the running stack, in a test worker. */
export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK as string) as Stack;
}

/** Starts an API process on a free port and returns its URL once it is ready. */
export async function startTestApi(
  settings: Settings,
  registerStop: (stop: () => Promise<void>) => void,
): Promise<string> {
  const port = await findFreePort();
  const api = startApi(settings, {
    factory: "dev.server.e2e:create_app",
    host: LOOPBACK_HOST,
    port,
    logDirectory: LOG_DIRECTORY,
    // Uvicorn's default of 5 s would race with clients that reuse an idle connection.
    extraArgs: ["--timeout-keep-alive=600"],
  });
  registerStop(api.stop);
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntilReady(api, `${url}/ready`);
  return url;
}

function buildTestSettings(mediaDirectory: string, smtpUrl: string): Settings {
  const addresses = getServiceAddresses();
  const databaseUrl = new URL(addresses.QUORATE_DATABASE_URL);
  databaseUrl.pathname = `quorate_e2e_${randomBytes(6).toString("hex")}`;
  return buildSettings({
    addresses: { ...addresses, QUORATE_DATABASE_URL: databaseUrl.href },
    secretKey: randomBytes(32).toString("hex"),
    mediaDirectory,
    smtpUrl,
  });
}

/** Playwright's global set-up. The test workers inherit the stack through the environment. */
export default async function startStack(): Promise<void> {
  // Playwright runs its teardown on SIGINT only.
  process.once("SIGTERM", () => process.kill(process.pid, "SIGINT"));

  const runDirectory = mkdtempSync(path.join(tmpdir(), "quorate-e2e-"));
  addCleanup(() => rmSync(runDirectory, { recursive: true }));
  const mailDirectory = path.join(runDirectory, "mail");
  const mailSink = await startMailSink(mailDirectory);
  addCleanup(mailSink.stop);

  const settings = buildTestSettings(path.join(runDirectory, "media"), mailSink.smtpUrl);
  await runDatabaseAction("create", settings);
  addCleanup(() => runDatabaseAction("drop", settings));
  addCleanup(startWorker(settings, { logDirectory: LOG_DIRECTORY }).stop);

  const migration = migrateDatabase(settings);
  // If another step fails first, the database must not be dropped under the migration.
  addCleanup(async () => void (await Promise.allSettled([migration])));
  const [apiUrl, exportDirectory] = await Promise.all([
    startTestApi(settings, addCleanup),
    exportWebApp(),
    migration,
  ]);
  const webServer = await serveWebApp(exportDirectory);
  addCleanup(webServer.stop);

  const stack: Stack = { apiUrl, webUrl: webServer.url, exportDirectory, mailDirectory, settings };
  process.env.E2E_STACK = JSON.stringify(stack);
}
