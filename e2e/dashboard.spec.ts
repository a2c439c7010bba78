import { DateTime } from "luxon";

import { expect, pickDate, test } from "./harness";

/** Every title contains it, so that one locator finds the rows of any list. */
const MARKER = "Sample";

function createMeeting(organiser, start: DateTime) {
  return organiser.api.createMeeting({
    meetingCreate: {
      title: `${MARKER} meeting`,
      start: start.toUTC().toISO(),
      end: start.plus({ hours: 1 }).toUTC().toISO(),
    },
  });
}

async function createRecords(organiser) {
  const { api, id } = organiser;
  const meetings = await Promise.all(
    [-2, -3, -4, -60, 5].map((days) => createMeeting(organiser, DateTime.utc().plus({ days }))),
  );
  await api.completeMeeting({ id: meetings[0].id });
  const tasks = [];
  for (const [priority, dueDate] of [
    ["high", "2020-01-06"],
    ["high", "2100-01-04"],
    ["low", "2100-01-04"],
    ["critical", "2100-01-04"],
  ]) {
    const taskCreate = { title: `${MARKER} task`, assigneeId: id, priority, dueDate };
    tasks.push(await api.createTask({ taskCreate }));
  }
  await api.transitionTask({ id: tasks[1].id, taskTransition: { action: "start" } });
  for (const [probability, severity, status] of [
    [3, 4, "identified"],
    [3, 4, "mitigating"],
    [3, 4, "closed"],
    [4, 3, "monitoring"],
    [1, 1, "identified"],
  ]) {
    const riskCreate = { title: `${MARKER} risk`, ownerId: id, probability, severity, status };
    await api.createRisk({ riskCreate });
  }
}

test("each kind of number opens a list of that length", async ({ organiser, openApp }) => {
  await createRecords(organiser);
  const page = await openApp(organiser, { path: "/dashboard" });

  for (const [name, expectedRowCount] of [
    ["Meetings: 3", 3],
    ["Scheduled meetings: 2", 2],
    ["All upcoming meetings: 1", 1],
    ["Tasks: 4", 4],
    ["Overdue now: 1", 1],
    ["High-priority tasks: 2", 2],
    ["Open tasks: 3", 3],
    ["Open risks: 4", 4],
    ["3 high", 3],
    ["Probability 3, severity 4, High: 2 risks", 2],
  ] as const) {
    await page.getByRole("button", { name, exact: true }).click();
    await expect(page.getByRole("button", { name: MARKER }), name).toHaveCount(expectedRowCount);
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
});

test("a custom range follows the device's time zone", async ({ organiser, openApp }) => {
  // In Kolkata, the first two start on 10 March and the third on 11 March.
  for (const start of ["2020-03-09T19:00Z", "2020-03-09T20:00Z", "2020-03-10T19:00Z"]) {
    await createMeeting(organiser, DateTime.fromISO(start));
  }
  const page = await openApp(organiser, { path: "/dashboard", timezoneId: "Asia/Kolkata" });

  await page.getByRole("button", { name: "Date range: Last 30 days" }).click();
  await page.getByRole("radio", { name: "Custom range" }).click();
  await pickDate(page, "From", "2020-03-10");
  await pickDate(page, "To", "2020-03-10");
  await page.getByRole("button", { name: "Apply" }).click();
  await page.getByRole("button", { name: "Meetings: 2", exact: true }).click();

  await expect(page.getByRole("button", { name: MARKER })).toHaveCount(2);
});
