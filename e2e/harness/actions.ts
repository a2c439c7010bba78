import type { Page } from "@playwright/test";

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, name: string) {
  await pressButton(page, "More actions");
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

export function confirmDialog(page: Page, name: string) {
  return page.getByRole("alertdialog").getByRole("button", { name }).click();
}

/** `value` is an ISO date, or a local date and time such as "2031-01-14T15:30". */
export async function pickDate(page: Page, label: string, value: string) {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByTestId("date-picker").fill(value);
  await pressButton(page, "Done");
}

export async function signIn(
  page: Page,
  orgCode: string,
  member: { email: string; password: string },
) {
  await getField(page, "Organisation code").fill(orgCode);
  await getField(page, "E-mail").fill(member.email);
  await getField(page, "Password").fill(member.password);
  await pressButton(page, "Sign in");
}
