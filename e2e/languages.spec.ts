import { expect, pressButton, test } from "./harness";

test("acceptance check 11: choosing Kannada switches the interface at once", async ({
  member,
  openApp,
}) => {
  const page = await openApp(member);
  await pressButton(page, "Settings");
  await page.getByRole("button", { name: /^Language/ }).click();

  await page.getByRole("radio", { name: "ಕನ್ನಡ" }).click();

  await expect(page.getByRole("heading", { name: "ಸೆಟ್ಟಿಂಗ್‌ಗಳು" })).toBeVisible();
  await pressButton(page, "ಹಿಂದೆ");
  await expect(page.getByRole("tab", { name: "ಸಭೆಗಳು" })).toBeVisible();
  await expect(page.getByText("ಏನೂ ಬಾಕಿ ಇಲ್ಲ")).toBeVisible();
  await expect.poll(async () => (await member.api.getMe()).locale).toBe("kn");
});

test("the device's language is the default", async ({ openApp }) => {
  const page = await openApp(undefined, { locale: "te-IN" });

  await expect(page.getByRole("button", { name: "సైన్ ఇన్", exact: true })).toBeVisible();
});

test("validation errors on the screen follow a language change", async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, "Sign in");
  await expect(page.getByText("This is required.")).toHaveCount(3);
  await pressButton(page, "Language: English");

  await page.getByRole("radio", { name: "Español" }).click();

  await expect(page.getByText("Este campo es obligatorio.")).toHaveCount(3);
});

test("a new device adopts the member's language", async ({ member, openApp }) => {
  await member.api.updateMe({ meUpdate: { locale: "hi" } });

  const page = await openApp(member);

  await expect(page.getByRole("tab", { name: "मीटिंग" })).toBeVisible();
});
