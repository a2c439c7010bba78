import { readFile } from "node:fs/promises";

import { expect, expectAccessible, goOffline, goOnline, pressButton, test } from "./harness";

const FILE_NAME = "ವರದಿ año.pdf";

function createMeeting(organiser, participants = []) {
  return organiser.api.createMeeting({
    meetingCreate: {
      title: "Budget review",
      start: "2020-01-06T10:00:00Z",
      end: "2020-01-06T11:00:00Z",
      participantIds: participants.map(({ id }) => id),
    },
  });
}

const getEditor = (page) => page.getByRole("textbox", { name: "Minutes" });
const loadHtml = async (reader, id) => (await reader.api.getMinutes({ id })).html;

test.use({ reducedMotion: "reduce" });

test("formatted minutes in five languages are saved on Back", async ({ organiser, openApp }) => {
  const { id } = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${id}?tab=minutes` });
  await pressButton(page, "Write minutes");

  await getEditor(page).click();
  await page.getByRole("switch", { name: "Heading", exact: true }).click();
  await page.keyboard.type("Revisión\n");
  await page.getByRole("switch", { name: "Bulleted list" }).click();
  await page.keyboard.type("निर्णय\nనిర్ణయం\n");
  await page.getByRole("switch", { name: "Bold" }).click();
  await page.keyboard.type("ನಿರ್ಧಾರ");
  await pressButton(page, "Add link");
  await page.getByRole("textbox", { name: "Web or e-mail address" }).fill("example.com/deck");
  await page.getByRole("textbox", { name: "Text to show" }).fill("Deck");
  await pressButton(page, "Add");
  await expect(getEditor(page)).toContainText("Deck");
  const typedHtml = await getEditor(page).innerHTML();
  await expectAccessible(page);
  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Revisión" })).toBeVisible();
  expect(typedHtml).toMatch(/<h2>Revisión<\/h2>.*<li>निर्णय<\/li>.*<b>ನಿರ್ಧಾರ.*href="https:/);
  await expect.poll(() => loadHtml(organiser, id)).toBe(typedHtml);
});

test("a draft typed offline survives a restart and a conflict", async ({
  organiser,
  admin,
  openApp,
}) => {
  const { id } = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${id}?tab=minutes` });
  await pressButton(page, "Write minutes");
  await getEditor(page).click();
  await goOffline(page);
  await page.keyboard.type("Mine");
  await expect(page.getByText("Kept on this phone")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain("Mine");
  await admin.api.saveMinutes({ id, minutesUpdate: { html: "<p>Theirs</p>", version: 0 } });

  await page.reload();
  await goOnline(page);
  await pressButton(page, "Compare");
  await pressButton(page, "Keep both");

  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  expect(await loadHtml(organiser, id)).toBe("<p>Theirs</p><hr>Mine");
});

test("typing after a lost response is saved without a conflict", async ({ organiser, openApp }) => {
  const { id } = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${id}?tab=minutes` });
  await pressButton(page, "Write minutes");
  await getEditor(page).fill("First");
  await page.route("**/minutes", async (route) => {
    if (route.request().method() !== "PUT") return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, "Done");
  await expect(page.getByText("The minutes weren't saved.")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });

  await pressButton(page, "Open");
  await getEditor(page).fill("First, second");
  await pressButton(page, "Done");

  await expect.poll(() => loadHtml(organiser, id)).toBe("First, second");
});

test("the draft of a deleted meeting opens from Home", async ({ organiser, openApp }) => {
  const { id } = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${id}/minutes` });
  await getEditor(page).click();
  await goOffline(page);
  await page.keyboard.type("Mine");
  await pressButton(page, "Done");
  await organiser.api.deleteMeeting({ id });

  await goOnline(page);
  await pressButton(page, "Open");

  await expect(page.getByText("This meeting is no longer available")).toBeVisible();
  await expect(getEditor(page)).toHaveText("Mine");
});

test("a file is listed and downloaded under its non-ASCII name", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await createMeeting(organiser, [member]);
  const page = await openApp(member, { path: `/meetings/${id}?tab=files` });
  const buffer = Buffer.from("%PDF-1.7 report");

  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Add a file");
  await (await fileChooser).setFiles({ name: FILE_NAME, mimeType: "application/pdf", buffer });
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: new RegExp(`^${FILE_NAME}`) }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(FILE_NAME);
  expect(await readFile(await download.path())).toEqual(buffer);
  await expectAccessible(page);
});
