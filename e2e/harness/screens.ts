import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../dev/scripts/paths";

const SETTLE_DELAY_MS = 500;

/** Saves the viewport as the git-ignored `screenshots/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  // Drawers and toasts animate in JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, "screenshots", `${name}.png`) });
}

/** Fails on any WCAG 2.1 A or AA violation that axe finds on `page`. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings).toEqual([]);
}
