import { expect, extractCode, goOffline, test } from "./harness";

test("a signed-in app restarts without a network", async ({ member, openApp }) => {
  const page = await openApp(member);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await page.waitForFunction(
    (name) => Object.values(localStorage).join().includes(name),
    member.name,
  );

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("the worker mails an invitation code", async ({ admin, organisation, waitForMail }) => {
  const email = `invited.${organisation.code}@example.com`;

  await admin.api.inviteMember({ memberInvitation: { name: "Nila Das", email, role: "member" } });

  const mail = await waitForMail(email);
  expect(mail.text).toContain(organisation.code);
  expect(extractCode(mail.text)).toHaveLength(11);
});
