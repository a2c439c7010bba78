import { execFile } from "node:child_process";
import { promisify } from "node:util";

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import type { ParsedMail } from "mailparser";

import { readMails } from "../../dev/scripts/mailSink";
import { buildPythonCommand } from "../../dev/scripts/server";
import { createApiClient, type ApiClient } from "./apiClient";
import {
  createOrganisation,
  type OrganisationOptions,
  type TestMember,
  type TestOrganisation,
} from "./organisation";
import { getStack, startTestApi, type Stack } from "./stack";
import { resolveExportedFile } from "./webExport";

const TOKENS_STORAGE_KEY = "quorate.tokens";

interface OpenAppOptions extends BrowserContextOptions {
  /** The route to open; the default is "/". */
  path?: string;
  /** The API process that this app talks to; the default is the run's own. */
  apiUrl?: string;
}

interface Fixtures {
  stack: Stack;
  /** Set with `test.use`. Every toggle is off by default. */
  organisationOptions: OrganisationOptions;
  organisation: TestOrganisation;
  createOrganisation: (options?: OrganisationOptions) => Promise<TestOrganisation>;
  admin: TestMember;
  organiser: TestMember;
  member: TestMember;
  otherMember: TestMember;
  signedOutApi: ApiClient;
  /** Opens the app in a browser context of its own, signed in as `member` or else signed out. */
  openApp: (member?: Pick<TestMember, "tokens">, options?: OpenAppOptions) => Promise<Page>;
  /** Waits until `recipient` has `count` mails (default 1) and returns the last of those. */
  waitForMail: (recipient: string, count?: number) => Promise<ParsedMail>;
  /** Starts another API process on the same database and returns its URL. */
  startSecondApi: () => Promise<string>;
  /** Runs `python -m quorate <args>` against the run's database and returns its output. */
  runOperatorCommand: (...args: string[]) => Promise<string>;
}

function buildStorageState(origin: string, member?: Pick<TestMember, "tokens">) {
  const localStorage = member && [
    { name: TOKENS_STORAGE_KEY, value: JSON.stringify(member.tokens) },
  ];
  return { cookies: [], origins: localStorage ? [{ origin, localStorage }] : [] };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  stack: ({}, provide) => provide(getStack()),
  baseURL: ({ stack }, provide) => provide(stack.webUrl),

  organisationOptions: [{}, { option: true }],
  createOrganisation: ({ stack }, provide) =>
    provide((options = {}) => createOrganisation(stack.apiUrl, options)),
  organisation: async ({ createOrganisation, organisationOptions }, provide) =>
    provide(await createOrganisation(organisationOptions)),
  admin: async ({ organisation }, provide) =>
    provide(await organisation.addMember("Anita Rao", "admin")),
  organiser: async ({ organisation }, provide) =>
    provide(await organisation.addMember("Omar Haddad", "organiser")),
  member: async ({ organisation }, provide) => provide(await organisation.addMember("Maya Iyer")),
  otherMember: async ({ organisation }, provide) =>
    provide(await organisation.addMember("Lucas Ortega")),
  signedOutApi: ({ stack }, provide) => provide(createApiClient(stack.apiUrl)),

  openApp: async ({ browser, stack }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (member, { path = "/", apiUrl = stack.apiUrl, ...options } = {}) => {
      const storageState = buildStorageState(stack.webUrl, member);
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      context.on("weberror", (error) => pageErrors.push(String(error.error().stack)));
      context.on("console", (message) => {
        // React logs what an error boundary catches. Chromium's own network errors have no args.
        if (message.type() === "error" && message.args().length > 0)
          pageErrors.push(message.text());
      });
      await context.addInitScript(`window.QUORATE_API_URL = ${JSON.stringify(apiUrl)};`);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "errors in the app").toEqual([]);
  },

  waitForMail: ({ stack }, provide) =>
    provide(async (recipient, count = 1) => {
      const readMail = async () => (await readMails(stack.mailDirectory, recipient))[count - 1];
      const message = `mail ${count} to ${recipient}`;
      await expect.poll(readMail, { message, intervals: [100], timeout: 60_000 }).toBeDefined();
      return (await readMail()) as ParsedMail;
    }),

  startSecondApi: async ({ stack }, provide) => {
    const stopFunctions: (() => Promise<void>)[] = [];
    await provide(() => startTestApi(stack.settings, (stop) => stopFunctions.push(stop)));
    await Promise.all(stopFunctions.map((stop) => stop()));
  },

  runOperatorCommand: ({ stack }, provide) =>
    provide(async (...args) => {
      const command = buildPythonCommand("Operator command", ["quorate", ...args], stack.settings);
      const { cwd, env } = command.options;
      return (await promisify(execFile)(command.executable, command.args, { cwd, env })).stdout;
    }),
});

/** Cuts the network. The app's own files stay available, as on a phone, so `page.reload()` works. */
export async function goOffline(page: Page): Promise<void> {
  const { webUrl, exportDirectory } = getStack();
  await page.route(`${webUrl}/**`, (route) =>
    route.fulfill({ path: resolveExportedFile(exportDirectory, route.request().url()) }),
  );
  // Chromium treats a page from `route.fulfill` as public and would block its loopback requests.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.unroute(`${getStack().webUrl}/**`);
}

/** Returns the invitation or reset code in a mail's text or in an operator command's output. */
export function extractCode(text = ""): string {
  const code = /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(text)?.[0];
  if (!code) throw new Error(`No code of the form XXXXX-XXXXX in: ${text}`);
  return code;
}
