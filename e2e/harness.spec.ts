import { expect, goOffline, goOnline, test, type Page } from "./harness";

function canReachApi(page: Page) {
  return page.evaluate("fetch(`${QUORATE_API_URL}/health`).then(() => true, () => false)");
}

test("the app opens signed in as the given member", async ({ member, openApp }) => {
  const page = await openApp(member);

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("the app restarts without a network and reaches the API once online", async ({
  member,
  openApp,
}) => {
  const page = await openApp(member);

  await goOffline(page);
  await page.reload();
  expect(await canReachApi(page)).toBe(false);

  await goOnline(page);
  expect(await canReachApi(page)).toBe(true);
});
