import { expect, type Page } from "@playwright/test";

export async function waitUntilRecorded(page: Page, durationSec: number) {
  await expect
    .poll(async () => Number((await page.getByRole("timer").innerText()).split(":")[1]), {
      intervals: [200],
      timeout: 60_000,
    })
    .toBeGreaterThanOrEqual(durationSec);
}
