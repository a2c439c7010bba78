import { expect, expectAccessible, test } from "./harness";

const TASK = { title: "Revisión del contrato", dueDate: "2020-01-06", priority: "high" } as const;

test("Home shows an overdue task and opens it", async ({ organiser, member, openApp }) => {
  await organiser.api.createTask({
    taskCreate: { ...TASK, description: "Ask the notary", assigneeId: member.id },
  });
  const page = await openApp(member);
  const taskRow = page.getByRole("button", { name: /days overdue/ });

  await expect(taskRow).toContainText(TASK.title);
  await expectAccessible(page);
  await taskRow.click();

  await expect(page.getByText("Ask the notary")).toBeVisible();
});

test("a notification whose meeting was deleted says so and is marked read", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await organiser.api.createMeeting({
    meetingCreate: {
      title: "Vendor review",
      start: "2099-01-05T10:00:00Z",
      end: "2099-01-05T11:00:00Z",
      participantIds: [member.id],
    },
  });
  await organiser.api.deleteMeeting({ id });
  const page = await openApp(member);
  const invitation = page.getByRole("button", { name: "invited you" });

  await page.getByRole("button", { name: /^Notifications, \d unread/ }).click();
  await expect(invitation.getByRole("img", { name: "Unread" })).toBeVisible();
  await expectAccessible(page);
  await invitation.click();
  await expect(page.getByRole("heading", { name: "No longer available" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(invitation).toBeVisible();
  await expect(invitation.getByRole("img", { name: "Unread" })).toHaveCount(0);
});

test("search finds text in any script, whatever its accents", async ({ organiser, openApp }) => {
  for (const title of [TASK.title, "बजट समीक्षा"])
    await organiser.api.createTask({
      taskCreate: { ...TASK, title, dueDate: "2099-01-06", assigneeId: organiser.id },
    });
  const page = await openApp(organiser);
  await page.getByRole("button", { name: "Search meetings" }).click();

  await page.getByRole("searchbox").fill("revision");
  await expect(page.getByText("Revisión", { exact: true })).toBeVisible();
  await page.getByRole("searchbox").fill("समीक्षा");
  await expect(page.getByText("समीक्षा", { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("a push message shows a toast", async ({ member, openApp }) => {
  const page = await openApp(member);
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await page.evaluate('fakeNotifier.emitMessage({ title: "Vendor review" })');

  await expect(page.getByText("New notification: Vendor review")).toBeVisible();
});
