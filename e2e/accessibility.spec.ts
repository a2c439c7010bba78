import AxeBuilder from "@axe-core/playwright";

import { expect, test, type Page } from "./harness";
import loadDemo from "./screens/demo";
import { SCREENS } from "./screens/screens";
import { ScreenSession } from "./screens/ScreenSession";

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const CONTROL_SELECTOR = ["button", "tab", "radio", "checkbox", "switch", "slider"]
  .map((role) => `[role=${role}]`)
  .concat("input", "textarea")
  .join();

async function findViolations(page: Page, runOnly: { type: "tag" | "rule"; values: string[] }) {
  // By default each analysis parses axe again and opens a second page, which doubles its time.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ["violations"] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, "")}`),
  );
}

async function switchColorScheme(page: Page) {
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  await page.emulateMedia({ colorScheme: isDark ? "light" : "dark" });
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const isVisible = width > 0 && !control.closest("[aria-hidden=true]");
        const isSmall = Math.round(Math.min(width, height)) < minSize;
        const name = control.ariaLabel ?? control.textContent;
        return isVisible && isSmall ? [`target of ${width} x ${height}: ${name}`] : [];
      }),
    MIN_TARGET_SIZE,
  );
}

test("every screen passes axe in both themes and has 44-point targets", async ({
  openApp,
  stack,
}) => {
  test.slow();
  await loadDemo();
  const session = new ScreenSession(openApp, stack.apiUrl);

  for (const screen of SCREENS) {
    const page = await session.showScreen(screen, "loaded");
    const findings = await findViolations(page, { type: "tag", values: WCAG_TAGS });
    findings.push(...(await findSmallTargets(page)));
    await switchColorScheme(page);
    findings.push(...(await findViolations(page, { type: "rule", values: ["color-contrast"] })));

    expect.soft(findings, screen.name).toEqual([]);
  }
});
