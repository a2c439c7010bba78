import { DateTime } from "luxon";

import { chooseMenuItem, confirmDialog, expect, expectAccessible, pickDate, test } from "./harness";

const MEET_LINK = "https://meet.google.com/abc-defg-hij";

function buildMeeting(title: string, startHours = 24) {
  const start = DateTime.utc().plus({ hours: startHours });
  return { title, start: start.toISO(), end: start.plus({ hours: 1 }).toISO() };
}

test("acceptance check 1: an end before the start is refused and nothing is saved", async ({
  organiser,
  openApp,
}) => {
  const page = await openApp(organiser, { path: "/meetings" });
  await expect(page.getByText("No meetings yet — create your first.")).toBeVisible();
  await page.getByRole("button", { name: "New meeting" }).click();

  await page.getByRole("textbox", { name: "Title" }).fill("Madrid launch readiness");
  await pickDate(page, "Starts", "2031-01-14T15:30");
  await pickDate(page, "Ends", "2031-01-14T15:00");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Check the highlighted fields.")).toBeVisible();
  await expect(page.getByText("The end time must be after the start time.")).toBeVisible();
  expect((await organiser.api.listMeetings({})).items).toEqual([]);
});

test("acceptance check 2: tomorrow's meeting is in Upcoming and its participant is invited", async ({
  organiser,
  member,
  openApp,
}) => {
  const page = await openApp(organiser, { path: "/meetings" });
  await page.getByRole("button", { name: "New meeting" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Vendor contract review");
  await pickDate(page, "Starts", `${DateTime.utc().plus({ days: 1 }).toISODate()}T12:00`);
  await page.getByRole("button", { name: "Add people" }).click();
  await page.getByRole("checkbox", { name: member.name }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Vendor contract review" })).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Upcoming", selected: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Vendor contract review" })).toBeVisible();
  expect((await member.api.listNotifications({})).items).toMatchObject([{ kind: "invite" }]);
});

test("acceptance check 3: Join opens a Google Meet link outside the app", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await organiser.api.createMeeting({
    meetingCreate: {
      ...buildMeeting("Steering committee"),
      link: MEET_LINK,
      participantIds: [member.id],
    },
  });
  const page = await openApp(member, { path: `/meetings/${id}` });
  await page.context().route(MEET_LINK, (route) => route.fulfill({ body: "" }));
  const externalPage = page.context().waitForEvent("page");

  await page.getByRole("button", { name: "Join" }).click();

  await expect(await externalPage).toHaveURL(MEET_LINK);
  expect((await member.api.getMeeting({ id })).linkKind).toBe("meet");
});

test("an organiser runs a meeting from attendance to completion", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await organiser.api.createMeeting({
    meetingCreate: { ...buildMeeting("Steering committee", -0.5), participantIds: [member.id] },
  });
  const page = await openApp(organiser, { path: `/meetings/${id}` });

  await page
    .getByRole("radiogroup", { name: `Attendance of ${member.name}` })
    .getByRole("radio", { name: "Present" })
    .click();
  await expect(page.getByText("1 of 2 present")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "Outcomes" }).click();
  await page.getByRole("button", { name: "Add decision" }).click();
  await page.getByRole("textbox", { name: "Decision" }).fill("Keep the hiring freeze");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Keep the hiring freeze" })).toBeVisible();
  await page.getByRole("button", { name: "Mark completed" }).click();
  await confirmDialog(page, "Mark completed");

  await expect(page.getByText("Meeting completed")).toBeVisible();
  expect((await member.api.listMeetings({ view: "completed" })).items).toMatchObject([{ id }]);
});

test("dragging an agenda item saves the new order", async ({ organiser, openApp }) => {
  const { id } = await organiser.api.createMeeting({
    meetingCreate: { ...buildMeeting("Launch"), agenda: ["Venue", "Press", "Budget"] },
  });
  const page = await openApp(organiser, { path: `/meetings/${id}` });
  await chooseMenuItem(page, "Edit meeting");

  await page
    .getByRole("button", { name: "Move or remove agenda item 3" })
    .dragTo(page.getByText("Agenda", { exact: true }).last(), { steps: 12 });
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("listitem")).toHaveText([/Budget/, /Venue/, /Press/]);
});

test("a related meeting joins its parent's connected view", async ({ organiser, openApp }) => {
  const { id } = await organiser.api.createMeeting({
    meetingCreate: buildMeeting("Kick-off", -48),
  });
  await organiser.api.createDecision({ id, outcomeCreate: { text: "Fund the move" } });
  const page = await openApp(organiser, { path: `/meetings/${id}` });

  await chooseMenuItem(page, "Add related meeting");
  await page.getByRole("textbox", { name: "Title" }).fill("Follow-up");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Follow-up" })).toBeVisible();
  await page.getByRole("button", { name: "1 connected meeting" }).click();

  await expect(page.getByRole("button", { name: /Follow-up.*This meeting/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "Fund the move" })).toBeVisible();
});

test("a deleted meeting leaves the list", async ({ organiser, openApp }) => {
  await organiser.api.createMeeting({ meetingCreate: buildMeeting("Kick-off") });
  const page = await openApp(organiser, { path: "/meetings" });
  await page.getByRole("button", { name: "Kick-off" }).click();

  await chooseMenuItem(page, "Delete meeting");
  await confirmDialog(page, "Delete meeting");

  await expect(page.getByText("No meetings yet — create your first.")).toBeVisible();
});
