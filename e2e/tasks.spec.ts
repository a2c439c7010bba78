import type { TaskCreate } from "../src/shared/api/generated";
import {
  confirmDialog,
  expect,
  expectAccessible,
  pickDate,
  test,
  type TestMember,
} from "./harness";

const TITLE = "Test the backup link";

function createTask(actor: TestMember, assignee: TestMember, fields: Partial<TaskCreate> = {}) {
  return actor.api.createTask({
    taskCreate: {
      title: TITLE,
      assigneeId: assignee.id,
      dueDate: "2100-01-15",
      priority: "high",
      ...fields,
    },
  });
}

test("acceptance check 6: Return moves the task to in_progress and notifies the assignee", async ({
  organiser,
  member,
  otherMember,
  openApp,
}) => {
  const { id } = await createTask(organiser, member, { reviewerId: otherMember.id });
  await member.api.transitionTask({ id, taskTransition: { action: "start" } });
  await member.api.transitionTask({ id, taskTransition: { action: "submit" } });
  const page = await openApp(otherMember, { path: "/tasks" });
  await page.getByRole("tab", { name: "Review" }).click();
  await page.getByRole("button", { name: TITLE }).click();

  await page.getByRole("button", { name: "Return" }).click();
  await page.getByLabel("What needs to change?").fill("Attach the results");
  await page.getByRole("button", { name: "Return task" }).click();

  await expect(page.getByRole("img", { name: "Status: In progress" })).toBeVisible();
  await expect(page.getByLabel("What needs to change?")).toBeHidden();
  await expect(page.getByText("Attach the results")).toBeVisible();
  const { items } = await member.api.listNotifications({});
  expect(items[0]).toMatchObject({
    kind: "review",
    targetId: id,
    parameters: { variant: "returned" },
  });
});

test("acceptance check 7: an open sub-task blocks completion with a message", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await createTask(organiser, member);
  await createTask(member, member, { title: "Run the load test", parentTaskId: id });
  await member.api.transitionTask({ id, taskTransition: { action: "start" } });
  const page = await openApp(member, { path: `/tasks/${id}` });

  await page.getByRole("button", { name: "Mark done" }).click();

  await expect(page.getByRole("alert")).toHaveText(
    /Finish or cancel these sub-tasks first:\s+• Run the load test/,
  );
  expect((await member.api.getTask({ id })).status).toBe("in_progress");
  await expectAccessible(page);
});

test("acceptance check 8: a task due yesterday is in Overdue and on Home", async ({
  organiser,
  member,
  openApp,
}) => {
  const dueDate = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  await createTask(organiser, member, { dueDate });
  await createTask(organiser, member, { title: "Archive the board papers" });
  const page = await openApp(member, { path: "/tasks" });
  const overdueRow = page.getByRole("button", { name: TITLE }).filter({ hasText: /days? overdue/ });

  await page.getByRole("tab", { name: "Overdue" }).click();

  await expect(page.getByText("1 task", { exact: true })).toBeVisible();
  await expect(overdueRow).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(page.getByRole("heading", { name: "Overdue" })).toBeVisible();
  await expect(overdueRow).toBeVisible();
});

test("an organiser creates a task, and its due date keeps its day in a distant time zone", async ({
  organiser,
  member,
  openApp,
}) => {
  const page = await openApp(organiser, { path: "/tasks", timezoneId: "Pacific/Honolulu" });
  await page.getByRole("button", { name: "New task" }).click();
  await page.getByLabel("Title").fill(TITLE);
  await page.getByRole("button", { name: "Assignee" }).click();
  await page.getByRole("dialog").getByText(member.name).click();
  await pickDate(page, "Due date", "2100-01-15");
  await page.getByRole("radio", { name: "Critical" }).click();

  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("heading", { name: TITLE })).toBeVisible();
  await expect(page.getByText(/15 Jan 2100/)).toBeVisible();
  const { items } = await member.api.listTasks({ filter: "mine" });
  expect(items).toMatchObject([{ title: TITLE, dueDate: "2100-01-15", priority: "critical" }]);
});

test("deactivating a member offers to reassign their work", async ({
  admin,
  member,
  otherMember,
  openApp,
}) => {
  const { id } = await createTask(admin, member);
  const page = await openApp(admin, { path: "/settings", reducedMotion: "reduce" });
  await page.getByRole("button", { name: "Admin" }).click();
  await page.getByRole("button", { name: member.name }).click();
  await page.getByRole("button", { name: "Deactivate" }).click();
  await confirmDialog(page, "Deactivate");

  await page.getByRole("button", { name: "Reassign to" }).click();
  await page.getByRole("radio", { name: otherMember.name }).click();
  await page.getByRole("button", { name: "Reassign", exact: true }).click();

  await expect(page.getByText("Work reassigned")).toBeVisible();
  expect((await otherMember.api.getTask({ id })).assigneeId).toBe(otherMember.id);
});
