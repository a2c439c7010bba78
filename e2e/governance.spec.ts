import { readFile } from "node:fs/promises";

import { DateTime } from "luxon";

import { chooseMenuItem, expect, expectAccessible, test } from "./harness";

const TITLE = "Steering committee";
const DECISION = "Move the cut-over to March";
const REVIEWED_TASK = "Test the backup link";
const OPEN_TASK = "Draft the retention policy";
const RISK = "Backup link fails";
const MINUTES = "ನಿರ್ಧಾರ నిర్ణయం निर्णय";

test.use({ reducedMotion: "reduce" });

const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function captureDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
  return readFile(await download.path(), "utf8");
}

async function createMeeting(organiser, fields = {}) {
  const start = DateTime.utc().minus({ days: 2 }).startOf("hour");
  const schedule = { start: start.toISO(), end: start.plus({ hours: 1 }).toISO() };
  const meeting = await organiser.api.createMeeting({
    meetingCreate: { title: TITLE, ...schedule, ...fields },
  });
  await organiser.api.saveMinutes({
    id: meeting.id,
    minutesUpdate: { html: `<p>${MINUTES}</p>`, version: 0 },
  });
  return meeting;
}

function createTask(organiser, fields) {
  return organiser.api.createTask({
    taskCreate: { dueDate: "2100-01-15", priority: "high", ...fields },
  });
}

function createRisk(organiser, fields = {}) {
  return organiser.api.createRisk({
    riskCreate: { title: RISK, probability: 3, severity: 5, ownerId: organiser.id, ...fields },
  });
}

test("a steering committee runs two weeks", async ({ organiser, member, openApp }) => {
  const link = "https://meet.google.com/abc-defg-hij";
  const meeting = await createMeeting(organiser, {
    participantIds: [member.id],
    agenda: ["Budget"],
    link,
  });
  const assignment = { meetingId: meeting.id, assigneeId: member.id };
  const task = await createTask(organiser, {
    ...assignment,
    title: REVIEWED_TASK,
    reviewerId: organiser.id,
  });
  await createTask(organiser, { ...assignment, title: OPEN_TASK });
  await createRisk(organiser, { meetingId: meeting.id });
  const page = await openApp(organiser, { path: `/meetings/${meeting.id}?tab=outcomes` });

  await test.step("record a decision and approve the minutes", async () => {
    await getButton(page, "Add decision").click();
    await page.getByRole("textbox", { name: "Decision" }).fill(DECISION);
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^(Save|Add)/ })
      .click();
    await page.getByRole("tab", { name: "Minutes" }).click();
    await getButton(page, "Approve minutes").click();
    await getButton(page.getByRole("alertdialog"), "Approve").click();
    await expect(page.getByText("The approved content is unchanged.")).toBeVisible();
    await expect(getButton(page, "Edit minutes")).toBeHidden();
    await expectAccessible(page);
  });

  await test.step("export the record", async () => {
    const html = await captureDownload(page, () => chooseMenuItem(page, "Export as PDF"));
    const expectedTexts = [
      "Budget",
      member.name,
      MINUTES,
      DECISION,
      REVIEWED_TASK,
      OPEN_TASK,
      RISK,
    ];
    for (const text of [...expectedTexts, `Approved by ${organiser.name}`])
      expect(html).toContain(text);
  });

  await test.step("schedule the next meeting", async () => {
    await chooseMenuItem(page, "Schedule next");
    await getButton(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Carried-over tasks" })).toBeVisible();
    const { items } = await member.api.listMeetings({ view: "upcoming" });
    expect(items).toMatchObject([{ title: TITLE, link, parentId: meeting.id, agendaCount: 1 }]);
    expect(DateTime.fromISO(items[0].start).diff(DateTime.fromISO(meeting.start)).as("days")).toBe(
      7,
    );
    await expect(page.getByRole("button", { name: RISK })).toBeVisible();
  });

  await test.step("approve a carried-over task", async () => {
    await member.api.transitionTask({ id: task.id, taskTransition: { action: "start" } });
    await member.api.transitionTask({ id: task.id, taskTransition: { action: "submit" } });
    await page.getByRole("button", { name: REVIEWED_TASK }).click();
    await getButton(page, "Approve").click();
    await expect(page.getByText(`${organiser.name} approved this task`)).toBeVisible();
    await getButton(page, "Back").click();
    await expect(page.getByRole("button", { name: OPEN_TASK })).toBeVisible();
    await expect(page.getByRole("button", { name: REVIEWED_TASK })).toBeHidden();
  });

  await test.step("find the first week's decision in the log", async () => {
    await page.goto(new URL("/meetings?view=decisions", page.url()).href);
    await page.getByRole("button", { name: DECISION }).click();
    await expect(page.getByRole("tab", { name: "Outcomes", selected: true })).toBeVisible();
    await expect(getVisibleText(page, "Minutes approved")).toBeVisible();
  });
});

test("minutes edited after a reopening are marked, and the approved text stays readable", async ({
  organiser,
  openApp,
}) => {
  const { id } = await createMeeting(organiser);
  await organiser.api.approveMinutes({ id, approvalRequest: { version: 1 } });
  const page = await openApp(organiser, { path: `/meetings/${id}?tab=minutes` });

  await getButton(page, "Reopen").click();
  await page.getByRole("textbox", { name: "Reason" }).fill("Wrong figure");
  await getButton(page, "Reopen minutes").click();
  await expect(page.getByText("Reason: Wrong figure")).toBeVisible();
  await organiser.api.saveMinutes({ id, minutesUpdate: { html: "<p>Corrected</p>", version: 1 } });
  await page.getByRole("button", { name: `Approved by ${organiser.name}` }).click();

  await expect(page.getByText("Changed since this approval: Minutes.")).toBeVisible();
  await expect(getVisibleText(page, MINUTES)).toBeVisible();
  await expectAccessible(page);
});

test("a risk's history gives each score with its date", async ({ organiser, openApp }) => {
  const { id } = await createRisk(organiser);
  await organiser.api.updateRisk({ id, riskUpdate: { probability: 4 } });
  const page = await openApp(organiser, { path: `/risks/${id}` });

  await getButton(page, "See the full history").click();

  await expect(
    getVisibleText(page, `${organiser.name} raised the score from 15 to 20`),
  ).toBeVisible();
  await expect(getVisibleText(page, "logged this risk, scored 15")).toBeVisible();
  await expect(getVisibleText(page, /^(Today|Yesterday) · /).first()).toBeVisible();
  await expectAccessible(page);
});

test("an admin filters the audit log and exports what it shows", async ({
  admin,
  member,
  openApp,
}) => {
  await createRisk(admin);
  await admin.api.updateMember({ id: member.id, memberUpdate: { role: "organiser" } });
  const page = await openApp(admin);
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Admin/ }).click();
  await getButton(page, "Audit log").click();

  await getButton(page, "Filters").click();
  await page.getByRole("button", { name: "Kind of change" }).click();
  await page.getByRole("radio", { name: "Edited, including roles and settings" }).click();
  await getButton(page, "Hide filters").click();
  await expect(page.getByText(RISK)).toBeHidden();
  await expect(page.getByText("Role changed from Member to Organiser")).toBeVisible();
  const csv = await captureDownload(page, () => getButton(page, "Export as CSV").click());

  expect(csv).toContain(member.name);
  expect(csv).not.toContain(RISK);
  await expectAccessible(page);
});
