import type { Page } from "@playwright/test";

import { expect, goOffline, goOnline, test } from "./harness";

const TASK = { title: "Send the audit pack", dueDate: "2020-01-06", priority: "high" } as const;

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Restarts the app, waits until its socket is ready, and returns the events that follow. */
async function recordEvents(page: Page) {
  const events = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => events.push(JSON.parse(String(payload)))),
  );
  await page.reload();
  await expect.poll(() => events.some(({ type }) => type === "ready")).toBe(true);
  return events;
}

test("a task assigned in one browser appears in another on a second API process, and a third member receives no event", async ({
  organiser,
  member,
  otherMember,
  openApp,
  startSecondApi,
}) => {
  const apiUrl = await startSecondApi();
  const [organiserPage, memberPage, otherPage] = await Promise.all([
    openApp(organiser),
    openApp(member, { apiUrl }),
    openApp(otherMember, { apiUrl }),
  ]);
  const [, otherEvents] = await Promise.all([recordEvents(memberPage), recordEvents(otherPage)]);
  const task = await organiser.api.createTask({
    taskCreate: { ...TASK, assigneeId: organiser.id },
  });

  await organiserPage.getByRole("button", { name: TASK.title }).click();
  await organiserPage.getByRole("button", { name: "More actions" }).click();
  await organiserPage.getByText("Edit", { exact: true }).click();
  await organiserPage.getByRole("button", { name: /^Assignee/ }).click();
  await organiserPage.getByText(member.name).click();
  await organiserPage.getByRole("button", { name: "Save" }).click();

  await expect(memberPage.getByRole("button", { name: /days overdue/ })).toContainText(TASK.title);
  await expect(memberPage.getByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();

  // Events arrive in order, so this one proves that no earlier one is still on its way.
  const laterTask = await organiser.api.createTask({
    taskCreate: { ...TASK, title: "Book the venue", assigneeId: otherMember.id },
  });
  await expect.poll(() => otherEvents.map(({ id }) => id)).toContain(laterTask.id);
  expect(otherEvents.map(({ id }) => id)).not.toContain(task.id);
});

test("a reassigned task leaves its former assignee's screen and storage", async ({
  organiser,
  member,
  otherMember,
  openApp,
}) => {
  const { id } = await organiser.api.createTask({ taskCreate: { ...TASK, assigneeId: member.id } });
  const page = await openApp(member);
  await page.getByRole("button", { name: /days overdue/ }).click();
  await expect.poll(() => readStorage(page)).toContain("getTask");

  await organiser.api.updateTask({ id, taskUpdate: { assigneeId: otherMember.id } });

  await expect(page.getByRole("heading", { name: "No longer available" }).first()).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(TASK.title);
});

test("a task lost while offline leaves storage on reconnection, without being opened", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await organiser.api.createTask({ taskCreate: { ...TASK, assigneeId: member.id } });
  const page = await openApp(member);
  await page.getByRole("button", { name: /days overdue/ }).click();
  await expect.poll(() => readStorage(page)).toContain("getTask");
  await page.getByRole("button", { name: "Back" }).click();
  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();

  await organiser.api.updateTask({ id, taskUpdate: { assigneeId: organiser.id } });
  await goOnline(page);

  await expect.poll(() => readStorage(page)).not.toContain(TASK.title);
});

test("a lower role reaches a signed-in phone at once", async ({ admin, organiser, openApp }) => {
  await admin.api.createTask({ taskCreate: { ...TASK, assigneeId: admin.id } });
  const page = await openApp(organiser);
  await page.getByRole("tab", { name: "Tasks" }).click();
  await page.getByRole("tab", { name: "All" }).click();
  await expect(page.getByText(TASK.title)).toBeVisible();

  await admin.api.updateMember({ id: organiser.id, memberUpdate: { role: "member" } });

  await expect(page.getByText(TASK.title)).toHaveCount(0);
  await expect(page.getByRole("button", { name: "Create" })).toHaveCount(0);
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();
});

test("a deactivated member is signed out at once", async ({ admin, member, openApp }) => {
  const page = await openApp(member);
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await admin.api.updateMember({ id: member.id, memberUpdate: { active: false } });

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
