import AxeBuilder from "@axe-core/playwright";

import { expect, test, type Page } from "./harness";
import loadDemo from "./screens/demo";
import { SCREENS } from "./screens/screens";
import { ScreenSession } from "./screens/ScreenSession";
import { waitUntilSettled } from "./screens/steps";

const MIN_TARGET_SIZE = 44;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];
const CONTROL_SELECTOR = ["button", "tab", "radio", "checkbox", "switch", "slider"]
  .map((role) => `[role=${role}]`)
  .concat("input", "textarea")
  .join();

async function findViolations(axe: AxeBuilder) {
  // Legacy mode runs in the page itself, instead of opening a second page for each analysis.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, "").slice(0, 200)}`),
  );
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
  const findings: string[] = [];

  for (const screen of SCREENS) {
    const page = await session.showScreen(screen, "loaded");
    const screenFindings = [
      ...(await findViolations(new AxeBuilder({ page }).withTags(WCAG_TAGS))),
      ...(await findSmallTargets(page)),
    ];
    await page.emulateMedia({ colorScheme: "dark" });
    await waitUntilSettled(page);
    screenFindings.push(
      ...(await findViolations(new AxeBuilder({ page }).withRules("color-contrast"))),
    );
    await page.emulateMedia({ colorScheme: "light" });
    findings.push(...screenFindings.map((finding) => `${screen.name}: ${finding}`));
  }

  expect(findings).toEqual([]);
});
