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

test("the worker mails an invitation code that sets a password", async ({
  admin,
  organisation,
  signedOutApi,
  waitForMail,
}) => {
  const email = `invited.${organisation.code}@example.com`;
  const password = "a password of my own";
  await admin.api.inviteMember({ memberInvitation: { name: "Nila Das", email, role: "member" } });

  const resetCode = extractCode((await waitForMail(email)).text);
  const account = { orgCode: organisation.code, email };
  await signedOutApi.resetPassword({
    passwordReset: { ...account, resetCode, newPassword: password },
  });

  const result = await signedOutApi.signIn({ signInRequest: { ...account, password } });
  expect(result.status).toBe("signed_in");
});
