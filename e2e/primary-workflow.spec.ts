import { randomUUID } from "node:crypto";

import { DateTime } from "luxon";

import {
  expect,
  extractCode,
  getField,
  MICROPHONE_CLIP,
  pickDate,
  pressButton,
  signIn,
  test,
  waitUntilRecorded,
  type Page,
} from "./harness";

const PASSWORD = "a long enough passphrase";
const PROCESSING_TIMEOUT_MS = 90_000;
const MEETING_TITLE = "Marketing budget review";

async function acceptInvitation(page: Page, orgCode: string, email: string, code: string) {
  await page.getByText("Enter your code").click();
  await expect(page.getByRole("heading", { name: "Accept your invitation" })).toBeVisible();
  await getField(page, "Organisation code").fill(orgCode);
  await getField(page, "E-mail").fill(email);
  await getField(page, "Invitation code").fill(code);
  await getField(page, "New password").fill(PASSWORD);
  await pressButton(page, "Join");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

async function inviteMember(page: Page, name: string, email: string, role: string) {
  await pressButton(page, "Invite a member");
  await getField(page, "Name").fill(name);
  await getField(page, "E-mail").fill(email);
  await pressButton(page, /^Role:/);
  await page.getByRole("radio", { name: new RegExp(`^${role}`) }).click();
  await pressButton(page, "Invite");
  await expect(page.getByRole("button", { name: new RegExp(`${name}.*Invited`) })).toBeVisible();
}

function buildWordPattern(sentence: string): RegExp {
  return new RegExp(sentence.replace(/\.$/, ""), "i");
}

test("a recorded meeting becomes a decision and an assigned task", async ({
  openApp,
  runOperatorCommand,
  waitForMail,
}) => {
  test.slow();
  const orgCode = `org-${randomUUID().slice(0, 8)}`;
  const [adminEmail, organiserEmail, memberEmail] = ["ana", "oli", "mira"].map(
    (name) => `${name}+${orgCode}@example.com`,
  );
  const [adminPage, organiserPage] = [await openApp(), await openApp()];

  await test.step("an operator creates the organisation and its admin joins", async () => {
    const output = await runOperatorCommand(
      "create-organisation",
      "--name=Lakeside Dairy",
      `--org-code=${orgCode}`,
      "--admin-name=Ana Rey",
      `--admin-email=${adminEmail}`,
    );
    await acceptInvitation(adminPage, orgCode, adminEmail, extractCode(output));
  });

  await test.step("the admin turns AI on and invites two people", async () => {
    await pressButton(adminPage, "Settings");
    await pressButton(adminPage, /^Admin/);
    await adminPage.getByRole("tab", { name: "Organisation" }).click();
    await adminPage.getByRole("switch", { name: "AI transcripts and summaries" }).click();
    await adminPage.getByRole("tab", { name: "Members" }).click();
    await inviteMember(adminPage, "Oli Das", organiserEmail, "Organiser");
    await inviteMember(adminPage, "Mira Shah", memberEmail, "Member");
    await adminPage.close();
  });

  await test.step("both accept with their mailed codes", async () => {
    const memberPage = await openApp();
    for (const [page, email] of [
      [memberPage, memberEmail],
      [organiserPage, organiserEmail],
    ] as const) {
      await acceptInvitation(page, orgCode, email, extractCode((await waitForMail(email)).text));
    }
    await memberPage.close();
  });

  await test.step("the organiser plans and records a meeting", async () => {
    const page = organiserPage;
    await page.getByRole("tab", { name: "Meetings" }).click();
    await pressButton(page, "New meeting");
    await getField(page, "Title").fill(MEETING_TITLE);
    await pressButton(page, "Add people");
    await page.getByRole("checkbox", { name: "Mira Shah" }).click();
    await pressButton(page, "Done");
    await pressButton(page, "Add agenda item");
    await getField(page, "Agenda item 1").fill("Next quarter's spend");
    await pressButton(page, "Save");
    await expect(page.getByRole("heading", { name: MEETING_TITLE })).toBeVisible();

    await pressButton(page, /^Record\b/);
    await pressButton(page, "Start recording");
    await waitUntilRecorded(page, MICROPHONE_CLIP.durationSec);
    await pressButton(page, "Stop");
  });

  await test.step("the transcript has the spoken words", async () => {
    const page = organiserPage;
    await page.getByRole("tab", { name: "Transcript" }).click({ timeout: PROCESSING_TIMEOUT_MS });
    await expect(page.getByText(buildWordPattern(MICROPHONE_CLIP.decision))).toBeVisible();
    await expect(page.getByText(buildWordPattern(MICROPHONE_CLIP.commitment))).toBeVisible();
  });

  await test.step("the organiser confirms the decision and assigns the task", async () => {
    const page = organiserPage;
    await page.getByRole("tab", { name: "Summary" }).click();
    await pressButton(page, /^Confirm: /);
    await expect(page.getByText("Confirmed", { exact: true })).toBeVisible();
    await pressButton(page, /^Create task/);
    await pressButton(page, /^Assignee/);
    await page.getByRole("radio", { name: "Mira Shah" }).click();
    await pickDate(page, "Due date", DateTime.utc().plus({ days: 3 }).toISODate());
    await pressButton(page, "Save");
    await expect(page.getByRole("button", { name: "Save" })).toBeHidden();
  });

  await test.step("the assignee finds the task, its notification and the decision", async () => {
    const page = await openApp();
    await signIn(page, orgCode, { email: memberEmail, password: PASSWORD });
    const taskButtons = page.getByRole("button", {
      name: buildWordPattern(MICROPHONE_CLIP.commitment),
    });
    await expect(page.getByRole("heading", { name: "Due in 7 days" })).toBeVisible();
    await expect(taskButtons.filter({ hasText: "assigned" })).toBeVisible();

    await taskButtons.filter({ hasNotText: "assigned" }).click();
    await page.getByRole("button", { name: MEETING_TITLE }).click();
    await page.getByRole("tab", { name: "Outcomes" }).click();

    await expect(page.getByText(buildWordPattern(MICROPHONE_CLIP.decision))).toBeVisible();
  });
});
