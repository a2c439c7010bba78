import { randomUUID } from "node:crypto";

import {
  confirmDialog,
  expect,
  expectAccessible,
  extractCode,
  getField,
  type Page,
  pressButton,
  signIn,
  test,
} from "./harness";
import { generateTotp } from "./totp";

const NEW_PASSWORD = "a brand new passphrase";

const expectHome = (page: Page) => expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

async function enrolAuthenticator(page: Page) {
  const secret = await page.getByText(/^([A-Z2-7]{4} ){7}[A-Z2-7]{4}$/).innerText();
  await getField(page, "6-digit code").fill(generateTotp(secret));
  const recoveryCode = await page
    .getByText(/^\w{5}-\w{5}$/)
    .first()
    .innerText();
  await pressButton(page, "I've saved them");
  return recoveryCode;
}

test.describe("an organisation that requires 2FA", () => {
  test.use({ organisationOptions: { require2fa: true } });

  test("acceptance check 10: five wrong codes lock the account for 15 minutes", async ({
    organisation,
    member,
    openApp,
  }) => {
    const { secret } = await member.api.setUpTwoFactor({
      twoFactorSetupRequest: { password: member.password },
    });
    await member.api.confirmTwoFactor({ twoFactorConfirmation: { otpCode: generateTotp(secret) } });
    const page = await openApp();
    await signIn(page, organisation.code, member);

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await expect(getField(page, "6-digit code")).toHaveValue("");
      const response = page.waitForResponse((candidate) => candidate.url().endsWith("/auth/2fa"));
      await getField(page, "6-digit code").fill(generateTotp(secret, 1000 + attemptIndex));
      await response;
    }

    await expect(page.getByText("Your account is locked for 15 minutes.")).toBeVisible();
    await expect(page.getByRole("timer")).toHaveText(/^(15:00|14:\d\d)$/);
    await pressButton(page, "Back");
    await pressButton(page, "Sign in");
    await expect(page.getByRole("heading", { name: "Account locked" })).toBeVisible();
  });

  test("a member enrols during sign-in and later uses a recovery code", async ({
    organisation,
    member,
    openApp,
  }) => {
    const page = await openApp();
    await signIn(page, organisation.code, member);
    const recoveryCode = await enrolAuthenticator(page);
    await pressButton(page, "Settings");
    await pressButton(page, "Sign out");
    await confirmDialog(page, "Sign out");
    await expect(getField(page, "Organisation code")).toHaveValue(organisation.code);

    await signIn(page, organisation.code, member);
    await pressButton(page, "Use a recovery code");
    await getField(page, "Recovery code").fill(recoveryCode.toLowerCase());
    await pressButton(page, "Verify");

    await expectHome(page);
  });
});

test("an invited person joins through the mailed link", async ({
  organisation,
  admin,
  openApp,
  waitForMail,
}) => {
  const email = `nila+${organisation.code}@example.com`;
  const adminPage = await openApp(admin, { path: "/settings" });
  await pressButton(adminPage, /^Admin/);
  await pressButton(adminPage, "Invite a member");
  await getField(adminPage, "Name").fill("Nila Das");
  await getField(adminPage, "E-mail").fill(email);
  await pressButton(adminPage, "Invite");
  await expect(adminPage.getByRole("button", { name: /Nila Das.*Invited/ })).toBeVisible();

  const path = /quorate:\/(\S+)/.exec((await waitForMail(email)).text ?? "")?.[1];
  const page = await openApp(undefined, { path });
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Join");

  await expectHome(page);
});

test("a forgotten password is reset with the typed code", async ({
  organisation,
  member,
  openApp,
  waitForMail,
}) => {
  const page = await openApp();
  await signIn(page, organisation.code, { ...member, password: "not my password" });
  await expect(page.getByRole("alert")).toContainText("e-mail or password is wrong");
  await expectAccessible(page);

  await pressButton(page, "Forgot password");
  await pressButton(page, "Send code");
  await getField(page, "Reset code").fill(extractCode((await waitForMail(member.email)).text));
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Save password");

  await expectHome(page);
});

test("a member turns 2FA on in Settings", async ({ member, openApp }) => {
  const page = await openApp(member, { path: "/settings" });
  await pressButton(page, /^Two-factor authentication/);
  await getField(page, "Password").fill(member.password);
  await pressButton(page, "Set up");

  await enrolAuthenticator(page);

  await expect(page.getByRole("button", { name: /^Two-factor authentication\s*On/ })).toBeVisible();
});

test("requiring 2FA returns an admin without it to sign-in", async ({ admin, openApp }) => {
  const page = await openApp(admin, { path: "/settings" });
  await pressButton(page, /^Admin/);
  await page.getByRole("tab", { name: "Organisation" }).click();

  await page.getByRole("switch", { name: "Require two-factor authentication" }).click();
  await expect(page.getByRole("alertdialog")).toContainText("including you");
  await pressButton(page, "Require");

  await expect(page.getByText("Your session has ended. Sign in again.").first()).toBeVisible();
  await expect(getField(page, "Password")).toBeVisible();
});

test("the first admin joins with the operator's code and turns AI on", async ({
  openApp,
  runOperatorCommand,
}) => {
  const orgCode = `northwind-${randomUUID()}`;
  const output = await runOperatorCommand(
    "create-organisation",
    ...["--name", "Northwind", "--org-code", orgCode],
    ...["--admin-name", "Asha Rao", "--admin-email", "asha@example.com"],
  );
  const page = await openApp();
  await pressButton(page, "Enter your code");
  await getField(page, "Organisation code").fill(orgCode);
  await getField(page, "E-mail").fill("asha@example.com");
  await getField(page, "Invitation code").fill(extractCode(output));
  await getField(page, "New password").fill(NEW_PASSWORD);
  await pressButton(page, "Join");

  await pressButton(page, "Settings");
  await pressButton(page, /^Admin/);
  await page.getByRole("tab", { name: "Organisation" }).click();
  const aiSwitch = page.getByRole("switch", { name: "AI transcripts and summaries" });
  await aiSwitch.click();

  // The switch is disabled until the saved value has been loaded.
  await expect(aiSwitch).toBeEnabled();
  await expect(aiSwitch).toBeChecked();
});
