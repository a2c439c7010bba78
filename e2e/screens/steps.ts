import type { Page } from "@playwright/test";

import type { Step } from "./types";

const IDLE_PERIOD_MS = 150;
const MAX_SETTLE_TIME_MS = 3_000;
const SEARCH_DEBOUNCE_MS = 400;
const WILDCARD = "WILDCARD";
const PLACEHOLDER_VALUES = { name: WILDCARD, text: WILDCARD, title: WILDCARD, label: WILDCARD };

/** Waits until no request is pending and no element has been added or moved for a moment. */
export async function waitUntilSettled(page: Page, { awaitsRequests = true } = {}): Promise<void> {
  await page.evaluate(
    async ({ awaitsRequests, idlePeriodMs, maxTimeMs }) => {
      const startTime = performance.now();
      let changeTime = startTime;
      let previousLayout = "";
      while (performance.now() - changeTime < idlePeriodMs) {
        await new Promise(requestAnimationFrame);
        const headings = Array.from(document.querySelectorAll("[role=heading]"));
        const layout = [
          document.querySelectorAll("*").length,
          ...headings.map((heading) => heading.getBoundingClientRect().top),
        ].join();
        const isChanging = layout !== previousLayout && performance.now() - startTime < maxTimeMs;
        if (isChanging || (awaitsRequests && screenDriver?.hasPendingRequest())) {
          changeTime = performance.now();
        }
        previousLayout = layout;
      }
    },
    { awaitsRequests, idlePeriodMs: IDLE_PERIOD_MS, maxTimeMs: MAX_SETTLE_TIME_MS },
  );
}

/** Matches a label that starts with the translation of `key`, with any text for a placeholder. */
async function buildLabelPattern(page: Page, key: string): Promise<RegExp> {
  const label = await page.evaluate(
    ({ key, values }) => screenDriver?.translate(key, values) ?? key,
    { key, values: PLACEHOLDER_VALUES },
  );
  const source = label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replaceAll(WILDCARD, ".+");
  return new RegExp(`^${source}($|[:, ])`);
}

export async function performStep(page: Page, step: Step): Promise<void> {
  if ("press" in step) {
    const name = await buildLabelPattern(page, step.press);
    await page.getByRole("button", { name }).first().click();
  } else if ("selectTab" in step) {
    await page
      .getByRole("tab", { name: await buildLabelPattern(page, step.selectTab) })
      .first()
      .click();
  } else if ("selectOption" in step) {
    const name = await buildLabelPattern(page, step.selectOption);
    await page.getByRole("radio", { name }).click();
  } else if ("toggle" in step) {
    await page.getByRole("switch", { name: await buildLabelPattern(page, step.toggle) }).click();
  } else if ("fill" in step) {
    const name = await buildLabelPattern(page, step.fill);
    await page.getByLabel(name).and(page.locator("input, textarea")).first().fill(step.text);
    if (step.fill === "search.placeholder") await page.waitForTimeout(SEARCH_DEBOUNCE_MS);
  } else {
    await page
      .getByText(await buildLabelPattern(page, step.waitFor))
      .first()
      .waitFor();
  }
}
