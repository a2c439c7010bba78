import { readFileSync } from "node:fs";

import {
  expect,
  expectAccessible,
  goOffline,
  goOnline,
  MICROPHONE_CLIP,
  type Page,
  pressButton,
  test,
  waitUntilRecorded,
} from "./harness";

const PROCESSING_TIMEOUT_MS = 90_000;

function createMeeting(organiser) {
  return organiser.api.createMeeting({
    meetingCreate: {
      title: "Budget review",
      start: "2020-01-06T09:00:00Z",
      end: "2020-01-06T10:00:00Z",
    },
  });
}

async function listRecordings(organiser, meeting) {
  return (await organiser.api.listRecordings({ id: meeting.id })).items;
}

async function recordFor(page: Page, durationSec: number) {
  await pressButton(page, /^Record\b/);
  await pressButton(page, "Start recording");
  await waitUntilRecorded(page, durationSec);
}

test("acceptance check 4: a refused microphone is explained and records nothing", async ({
  organiser,
  openApp,
}) => {
  const meeting = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${meeting.id}`, permissions: [] });

  await pressButton(page, /^Record\b/);

  await expect(page.getByText("Quorate needs the microphone")).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  expect(await listRecordings(organiser, meeting)).toEqual([]);
});

test("acceptance check 5: with AI off a recording plays and has no transcript or summary", async ({
  organiser,
  openApp,
}) => {
  const meeting = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${meeting.id}?tab=files` });
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Import a recording");
  const buffer = readFileSync(MICROPHONE_CLIP.path);
  await (await fileChooser).setFiles({ name: "ಸಭೆ año.wav", mimeType: "audio/wav", buffer });

  await pressButton(page, new RegExp(`0:0\\d · ${organiser.name}`));
  await pressButton(page, "Play");

  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", /[1-9]/);
  await expect(page.getByText(/transcri|summar/i)).toHaveCount(0);
});

test("acceptance check 12: a recording stopped offline uploads on reconnection", async ({
  organiser,
  openApp,
}) => {
  const meeting = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${meeting.id}` });
  await recordFor(page, 1);
  await pressButton(page, "Pause");
  await pressButton(page, "Resume");
  await waitUntilRecorded(page, 3);
  await goOffline(page);

  await pressButton(page, "Stop");

  await expect(page.getByText("Queued")).toBeVisible();
  expect(await listRecordings(organiser, meeting)).toEqual([]);

  await goOnline(page);

  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
  const recordings = await listRecordings(organiser, meeting);
  expect(recordings).toHaveLength(1);
  expect(recordings[0].durationSec).toBeGreaterThanOrEqual(3);
});

test("audio recorded before a crash is offered at the next start", async ({
  organiser,
  openApp,
}) => {
  const meeting = await createMeeting(organiser);
  const page = await openApp(organiser, { path: `/meetings/${meeting.id}` });
  await recordFor(page, 3);

  await page.reload();
  await expect(page.getByText("Recording recovered")).toBeVisible();
  await pressButton(page, "Upload");

  await expect.poll(() => listRecordings(organiser, meeting)).toHaveLength(1);
});

test.describe("with AI on", () => {
  test.use({ organisationOptions: { aiEnabled: true } });

  test("a spoken decision becomes a record once it is confirmed", async ({
    organiser,
    openApp,
  }) => {
    const meeting = await createMeeting(organiser);
    const page = await openApp(organiser, { path: `/meetings/${meeting.id}` });
    await recordFor(page, MICROPHONE_CLIP.durationSec);
    await expectAccessible(page);
    await pressButton(page, "Stop");

    await page
      .getByRole("button", { name: /^Confirm: We decided.*budget/i })
      .click({ timeout: PROCESSING_TIMEOUT_MS });
    await expect(page.getByText("Confirmed", { exact: true })).toBeVisible();
    await expectAccessible(page);

    await pressButton(page, "Back");
    await page.getByRole("tab", { name: "Outcomes" }).click();
    await expect(page.getByText(/We decided.*budget/i)).toBeVisible();
  });
});
