import { expect, goOffline, goOnline, test } from "./harness";

test("after an offline restart the lists can be read and searched, an edit is refused, and the app recovers on reconnection", async ({
  organiser,
  member,
  openApp,
}) => {
  const taskCreate = { assigneeId: member.id, dueDate: "2099-01-06", priority: "high" } as const;
  await organiser.api.createTask({
    taskCreate: { ...taskCreate, title: "Revisión del contrato", description: "Ask the notary" },
  });
  await organiser.api.createMeeting({
    meetingCreate: {
      title: "बजट समीक्षा",
      start: "2099-01-05T10:00:00Z",
      end: "2099-01-05T11:00:00Z",
      participantIds: [member.id],
    },
  });
  await member.api.markAllNotificationsRead();
  const page = await openApp(member);
  const meetingRow = page.getByRole("button", { name: "बजट समीक्षा" });
  const taskRow = page.getByRole("button", { name: "Revisión del contrato" });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));

  await test.step("load the lists and one task", async () => {
    await page.getByRole("tab", { name: "Meetings" }).click();
    await expect(meetingRow).toBeVisible();
    await page.getByRole("tab", { name: "Tasks" }).click();
    await taskRow.click();
    await expect.poll(readStorage).toContain("Ask the notary");
  });

  await test.step("restart offline and read the lists", async () => {
    await goOffline(page);
    await page.goto("/");
    await page.getByRole("tab", { name: "Meetings" }).click();
    await expect(meetingRow).toBeVisible();
    await page.getByRole("tab", { name: "Tasks" }).click();
    await expect(taskRow).toBeVisible();
  });

  await test.step("search the cache", async () => {
    await page.getByRole("tab", { name: "Home" }).click();
    await page.getByRole("button", { name: "Search meetings" }).click();
    await page.getByRole("searchbox").fill("समीक्षा");
    await expect(meetingRow).toBeVisible();
    await expect(page.getByText("Offline search covers only")).toBeVisible();
    await page.getByRole("searchbox").fill("NOTARY revision");
    await taskRow.click();
  });

  const commentInput = page.getByRole("textbox", { name: /comment/i });
  const sendButton = page.getByRole("button", { name: /^Send/ });

  await test.step("an edit is refused and keeps its input", async () => {
    await commentInput.fill("Signed on the train");
    await sendButton.click();
    await expect(page.getByRole("alert").filter({ hasText: "You're offline" })).toBeVisible();
    await expect(commentInput).toHaveValue("Signed on the train");
  });

  await test.step("reconnect, send the edit and see what was missed", async () => {
    await organiser.api.createTask({ taskCreate: { ...taskCreate, title: "Notary revision fee" } });
    await goOnline(page);
    await expect(page.getByText("You're offline", { exact: true })).toHaveCount(0);
    await sendButton.click();
    await expect(commentInput).toHaveValue("");
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page.getByRole("button", { name: "Notary revision fee" })).toBeVisible();
  });
});
