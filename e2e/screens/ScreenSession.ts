import type { BrowserContextOptions, Page, Route as RequestRoute } from "@playwright/test";

import type { Language } from "../../src/core/i18n";
import type { TestMember } from "../harness";
import { DATASET_FACTORIES, type DatasetName } from "./datasets";
import { performStep, waitUntilSettled } from "./steps";
import type { Dataset, RecordIds, Screen, State } from "./types";

export interface Variant extends BrowserContextOptions {
  language?: Language;
  fontScale?: number;
}

type OpenApp = (
  member?: Pick<TestMember, "tokens">,
  options?: BrowserContextOptions,
) => Promise<Page>;

const FAILURE_HANDLERS: Partial<Record<State, (route: RequestRoute) => unknown>> = {
  loading: () => {},
  error: (route) => route.fulfill({ status: 500, json: { code: "internal_error" } }),
  unavailable: (route) => route.fulfill({ status: 404, json: { code: "not_found" } }),
};

function getDatasetName(screen: Screen, state: State): DatasetName {
  if (screen.isSignedOut) return "signedOut";
  if (state === "empty") return typeof screen.route === "function" ? "minimal" : "empty";
  return state === "long" ? "long" : "demo";
}

/** Shows one screen after another in one page, which restarts only for another dataset. */
export class ScreenSession {
  private readonly datasets = new Map<DatasetName, Dataset>();
  private current?: { page: Page; dataset: Dataset; needsRestart?: boolean };

  constructor(
    private readonly openApp: OpenApp,
    private readonly apiUrl: string,
    private readonly variant: Variant = {},
  ) {}

  async showScreen(screen: Screen, state: State): Promise<Page> {
    const dataset = await this.getDataset(getDatasetName(screen, state));
    const page = await this.preparePage(dataset);
    this.current = { page, dataset, needsRestart: screen.needsRestart };
    await this.interceptRequests(page, screen, state);

    const route =
      typeof screen.route === "function" ? screen.route(dataset.ids as RecordIds) : screen.route;
    await page.evaluate(([name, params]) => screenDriver?.openRoute(name, params), route);
    await waitUntilSettled(page, { awaitsRequests: state !== "loading" });
    if (state in FAILURE_HANDLERS) await page.evaluate(() => screenDriver?.clearCache());
    for (const step of screen.steps ?? []) await performStep(page, step);
    if (state === "offline") await page.context().setOffline(true);
    if (state !== "loaded" || screen.steps) {
      await waitUntilSettled(page, { awaitsRequests: state !== "loading" });
    }
    return page;
  }

  async closePage(): Promise<void> {
    await this.current?.page.context().close();
    this.current = undefined;
  }

  private async getDataset(name: DatasetName): Promise<Dataset> {
    const dataset = this.datasets.get(name) ?? (await DATASET_FACTORIES[name](this.apiUrl));
    this.datasets.set(name, dataset);
    return dataset;
  }

  private async preparePage(dataset: Dataset): Promise<Page> {
    if (this.current?.dataset === dataset && !this.current.needsRestart) {
      const { page } = this.current;
      await page.context().setOffline(false);
      await page.unrouteAll({ behavior: "ignoreErrors" });
      // The confirm dialog belongs to no route, so it would outlive the screen that opened it.
      const dialog = page.getByRole("alertdialog");
      if (await dialog.isVisible()) await dialog.getByRole("button").first().click();
      return page;
    }

    await this.closePage();
    const { language = "en", fontScale = 1, ...options } = this.variant;
    const page = await this.openApp(dataset.viewer, { reducedMotion: "reduce", ...options });
    await page.waitForFunction(() => globalThis.screenDriver?.isReady());
    await page.evaluate((code) => screenDriver?.selectLanguage(code), language);
    await page.evaluate((scale) => screenDriver?.emulateFontScale(scale), fontScale);
    await waitUntilSettled(page);
    return page;
  }

  private async interceptRequests(page: Page, screen: Screen, state: State): Promise<void> {
    const { override, stub } = screen;
    const failRequest = FAILURE_HANDLERS[state];
    if (failRequest) {
      await page.route(
        ({ origin, pathname }) => origin === this.apiUrl && pathname !== "/me",
        failRequest,
      );
    } else if (stub) {
      await page.route(
        ({ origin, pathname }) => origin === this.apiUrl && stub.path.test(pathname),
        (route) => route.fulfill({ status: stub.status, json: stub.json }),
      );
    } else if (override) {
      await page.route(
        ({ origin, pathname }) => origin === this.apiUrl && override.path.test(pathname),
        async (route) => {
          const body = await (await route.fetch()).json();
          await route.fulfill({ json: { ...body, ...override.fields } });
        },
      );
    }
  }
}
