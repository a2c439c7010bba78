import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { createErrorResponse, pressButton, renderPage, TOKENS } from "../../../../test";
import { selectLanguage, selectOrgCode } from "../../../store/preferencesSlice";
import { selectSessionStatus } from "../../../store/sessionSlice";
import { endSession } from "../../../store/sessionThunks";
import { AcceptInvitationPage } from "./AcceptInvitationPage";
import { SignInPage } from "./SignInPage";

const SIGNED_IN = { status: "signed_in", ...TOKENS };
const VERIFICATION = { status: "2fa_required", challengeToken: "challenge-1" };
const ENROLMENT_ROUTES = {
  "POST /auth/sign-in": { status: "2fa_setup_required", challengeToken: "challenge-1" },
  "POST /auth/2fa/setup": { secret: "ABCDEFGH", otpauthUri: "otpauth://totp/a?secret=ABCDEFGH" },
  "POST /auth/2fa/confirm": { recoveryCodes: ["7K2QX-M9TBD"], ...TOKENS },
};

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

async function submitCredentials(routes) {
  const page = await renderPage(SignInPage, { member: null, routes });
  await fillField("Organisation code", " Northwind ");
  await fillField("E-mail", "asha@example.com");
  await fillField("Password", " pass phrase ");
  await pressButton("Sign in");
  return page;
}

const expectSignedIn = (store) =>
  waitFor(() => expect(selectSessionStatus(store.getState())).toBe("signedIn"));

beforeEach(() => jest.useFakeTimers());

describe("sign-in", () => {
  test("stores the tokens and remembers the organisation code", async () => {
    const { store, services } = await submitCredentials({ "POST /auth/sign-in": SIGNED_IN });
    await expectSignedIn(store);
    expect(await services.tokens.loadTokens()).toEqual(TOKENS);
    expect(selectOrgCode(store.getState())).toBe("northwind");
  });

  test("sends the password with its spaces", async () => {
    const { api, store } = await submitCredentials({ "POST /auth/sign-in": SIGNED_IN });
    await expectSignedIn(store);
    expect(api.getRequests("POST /auth/sign-in")).toMatchObject([
      { body: { password: " pass phrase " } },
    ]);
  });

  test("an unreachable server keeps the input and signs nobody in", async () => {
    const { store } = await submitCredentials({
      "POST /auth/sign-in": () => Promise.reject(new TypeError("Network request failed")),
    });
    expect(await screen.findByRole("alert")).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("asha@example.com");
    expect(selectSessionStatus(store.getState())).toBe("signedOut");
  });

  test("says when the previous session has ended", async () => {
    const { store } = await renderPage(SignInPage, { member: null });
    await act(() => store.dispatch(endSession("expired")));
    expect(screen.getByText("Your session has ended. Sign in again.")).toBeOnTheScreen();
  });

  test("offers the languages", async () => {
    const { store } = await renderPage(SignInPage, { member: null });
    await pressButton("Language: English");
    await userEvent.press(screen.getByRole("radio", { name: "ಕನ್ನಡ" }));
    expect(selectLanguage(store.getState())).toBe("kn");
  });
});

describe("2FA", () => {
  test("a pasted code is submitted once, without its space", async () => {
    const { api, store } = await submitCredentials({
      "POST /auth/sign-in": VERIFICATION,
      "POST /auth/2fa": SIGNED_IN,
    });
    await fillField("6-digit code", "123 456");
    await expectSignedIn(store);
    expect(api.getRequests("POST /auth/2fa")).toMatchObject([
      { body: { challengeToken: "challenge-1", otpCode: "123456" } },
    ]);
  });

  test("a wrong code clears the cells", async () => {
    await submitCredentials({
      "POST /auth/sign-in": VERIFICATION,
      "POST /auth/2fa": createErrorResponse(401, "invalid_otp"),
    });
    await fillField("6-digit code", "123456");
    expect(await screen.findByRole("alert")).toHaveTextContent(/That code didn't work/);
    expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
  });

  test("the lock counts down to its end", async () => {
    const retryAt = new Date(Date.now() + 15 * 60_000).toISOString();
    await submitCredentials({
      "POST /auth/sign-in": createErrorResponse(423, "account_locked", { retryAt }),
    });
    expect(await screen.findByRole("timer")).toHaveTextContent(/15:00|14:\d\d/);
    jest.setSystemTime(new Date(retryAt));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(await screen.findByText("You can try again")).toBeOnTheScreen();
  });

  test("the lock counts down on a device whose clock is ahead of the server's", async () => {
    const retryAt = new Date(Date.now() - 60 * 60_000).toISOString();
    const response = createErrorResponse(423, "account_locked", { retryAt });
    response.headers.set("Retry-After", "630");
    await submitCredentials({ "POST /auth/sign-in": response });
    expect(await screen.findByRole("timer")).toHaveTextContent(/10:[23]\d/);
  });

  test("enrolment signs in only after the recovery codes are acknowledged", async () => {
    const { store } = await submitCredentials(ENROLMENT_ROUTES);
    await fillField("6-digit code", "123456");
    await screen.findByText("7K2QX-M9TBD");
    expect(selectSessionStatus(store.getState())).toBe("signedOut");
    await pressButton("I've saved them");
    await expectSignedIn(store);
  });

  test("enrolment hands the secret to an authenticator on the same phone", async () => {
    const { services } = await submitCredentials(ENROLMENT_ROUTES);
    await pressButton("Open app");
    expect(services.links.openUrl).toHaveBeenCalledWith("otpauth://totp/a?secret=ABCDEFGH");
  });
});

describe("invitation", () => {
  async function submitInvitation(newPassword, routes = {}) {
    const params = { orgCode: "northwind", email: "asha@example.com", code: "7K2QX-M9TBD" };
    const page = await renderPage(AcceptInvitationPage, { member: null, params, routes });
    await fillField("New password", newPassword);
    await pressButton("Join");
    return page;
  }

  test("a short password is refused before the code is spent", async () => {
    const { api } = await submitInvitation("too short");
    expect(await screen.findByText("Use 10 to 128 characters.")).toBeOnTheScreen();
    expect(api.getRequests("POST /auth/reset")).toEqual([]);
  });

  test("a failed sign-in after the password is saved returns to sign-in", async () => {
    const { onNavigate } = await submitInvitation("a long passphrase", {
      "POST /auth/reset": null,
      "POST /auth/sign-in": createErrorResponse(503, "unavailable"),
    });
    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("SignIn", undefined));
  });
});
