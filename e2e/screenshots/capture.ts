/** Writes `screenshots/<variant>/<screen>.<state>.png` and `screenshots/sheets/<variant>/`. */
import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/scripts/paths";
import { expect, test, type Page } from "../harness";
import { SCREENS } from "../screens/screens";
import { ScreenSession } from "../screens/ScreenSession";
import { waitUntilSettled } from "../screens/steps";
import { STATES, type Screen, type State } from "../screens/types";
import { writeContactSheets } from "./contactSheets";
import { SCENARIOS } from "./scenarios";
import { VARIANTS } from "./variants";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const MAX_PAGE_COUNT = 4;

const filter: Record<string, string> = JSON.parse(process.env.SCREENSHOT_FILTER ?? "{}");

function isSelected(option: "screen" | "state" | "variant", name: string): boolean {
  return new RegExp(`^(${filter[option] ?? ".*"})$`).test(name);
}

/** Scrolls the page body by one viewport, and returns false if it was already at its end. */
function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const scroller = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.7)
      .find((element) => element.matches("div") && getComputedStyle(element).overflowY === "auto");
    if (!scroller || scroller.scrollTop + scroller.clientHeight > scroller.scrollHeight - 40) {
      return false;
    }
    scroller.scrollTop += scroller.clientHeight - 24;
    return true;
  });
}

async function captureScreen(page: Page, screen: Screen, state: State, directory: string) {
  const pageCount = screen.isScrolled && ["loaded", "long"].includes(state) ? MAX_PAGE_COUNT : 1;
  const files: string[] = [];
  do {
    const suffix = files.length > 0 ? `.${files.length + 1}` : "";
    const file = path.join(directory, `${screen.name}.${state}${suffix}.png`);
    await page.screenshot({ path: file });
    files.push(file);
  } while (files.length < pageCount && (await scrollDown(page)));
  return files;
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  if (!isSelected("variant", variantName)) continue;

  test(variantName, async ({ browser, openApp, stack }) => {
    const session = new ScreenSession(openApp, stack.apiUrl, variant);
    const directory = path.join(OUTPUT_DIRECTORY, variantName);
    const files: string[] = [];
    const failures: string[] = [];

    for (const state of STATES.filter((name) => isSelected("state", name))) {
      for (const screen of SCREENS.filter(({ name }) => isSelected("screen", name))) {
        if (state !== "loaded" && !screen.states?.includes(state)) continue;
        try {
          const page = await session.showScreen(screen, state);
          files.push(...(await captureScreen(page, screen, state, directory)));
        } catch (error) {
          failures.push(`${screen.name}.${state}: ${String(error).slice(0, 300)}`);
          await session.closePage();
        }
      }
    }
    await session.closePage();

    for (const { permissions, preparePage, ...screen } of SCENARIOS) {
      if (!isSelected("state", "loaded") || !isSelected("screen", screen.name)) continue;
      const options = permissions ? { ...variant, permissions } : variant;
      const scenarioSession = new ScreenSession(openApp, stack.apiUrl, options);
      try {
        // For a route that opens a record, "empty" creates an organisation with minimal records.
        const page = await scenarioSession.showScreen(screen, "empty");
        await preparePage?.(page, variant);
        await waitUntilSettled(page);
        files.push(...(await captureScreen(page, screen, "loaded", directory)));
      } catch (error) {
        failures.push(`${screen.name}.loaded: ${String(error).slice(0, 300)}`);
      } finally {
        await scenarioSession.closePage();
      }
    }

    await writeContactSheets(browser, files, path.join(OUTPUT_DIRECTORY, "sheets", variantName));
    expect(failures, "screens that did not open").toEqual([]);
  });
}
