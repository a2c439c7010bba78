import { expect, expectAccessible, test } from "./harness";

const RISK = { title: "Backup link fails", probability: 4, severity: 5 };

test("acceptance check 9: a risk rated 4 and 5 is critical in cell (4,5)", async ({
  organiser,
  member,
  openApp,
}) => {
  const page = await openApp(organiser, { path: "/risks" });
  await page.getByRole("button", { name: "New risk" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(RISK.title);
  await page.getByRole("radio", { name: "4 · Likely" }).click();
  await page.getByRole("radio", { name: "5 · Severe" }).click();
  await page.getByRole("button", { name: /^Owner/ }).click();
  await page.getByRole("dialog").getByText(member.name).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await page.getByRole("tab", { name: "Dashboard" }).click();

  await expect(page.getByRole("button", { name: "1 critical" })).toBeVisible();
  await page.getByRole("button", { name: "Probability 4, severity 5, Critical: 1 risk" }).click();
  await expect(page.getByRole("heading", { name: "Probability 4 × severity 5" })).toBeVisible();
  await expect(page.getByRole("button", { name: `Score 20 ${RISK.title} Critical` })).toBeVisible();
});

test("an owner updates a risk's status, rating and plan", async ({
  organiser,
  member,
  openApp,
}) => {
  const { id } = await organiser.api.createRisk({ riskCreate: { ...RISK, ownerId: member.id } });
  const page = await openApp(member, { path: `/risks/${id}` });

  await page.getByRole("button", { name: "Status Identified" }).click();
  await page.getByRole("radio", { name: "Mitigating" }).click();
  await expect(page.getByRole("button", { name: "Status Mitigating" })).toBeVisible();
  await page.getByRole("button", { name: "Add mitigation" }).click();
  await page.getByRole("textbox").fill("Load-test the second carrier.");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Score 20" }).click();
  await page.getByRole("radio", { name: "2 · Unlikely" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: "Score 10 High" })).toBeVisible();
  expect(await organiser.api.getRisk({ id })).toMatchObject({
    status: "mitigating",
    probability: 2,
    mitigation: "Load-test the second carrier.",
  });
});

test("the risk pages have no accessibility violation", async ({ organiser, openApp }) => {
  await organiser.api.createRisk({ riskCreate: { ...RISK, ownerId: organiser.id } });
  const page = await openApp(organiser, { path: "/dashboard" });

  await expect(page.getByRole("button", { name: "1 critical" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "1 critical" }).click();
  await page.getByRole("button", { name: RISK.title }).click();
  await expect(page.getByRole("heading", { name: "Mitigation" })).toBeVisible();
  await expectAccessible(page);
});

test("a meeting lists its risks, and each links back to it", async ({ organiser, openApp }) => {
  const meeting = await organiser.api.createMeeting({
    meetingCreate: { title: "Steering", start: "2020-01-06T09:00Z", end: "2020-01-06T10:00Z" },
  });
  await organiser.api.createRisk({
    riskCreate: { ...RISK, ownerId: organiser.id, meetingId: meeting.id },
  });
  const page = await openApp(organiser, { path: `/meetings/${meeting.id}?tab=outcomes` });

  await page.getByRole("button", { name: RISK.title }).click();

  await expect(page.getByRole("button", { name: "Meeting Steering" })).toBeVisible();
});
