import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildMember, createErrorResponse, pressButton, renderPage } from "../../../../test";
import { useLanguageReport } from "../../../hooks/useLanguageReport";
import { minutesDraftsSlice } from "../../../store/minutesDraftsSlice";
import { languageSelected, selectLanguage } from "../../../store/preferencesSlice";
import { selectSessionStatus } from "../../../store/sessionSlice";
import { uploadsSlice } from "../../../store/uploadsSlice";
import { PasswordEditorPage } from "./PasswordEditorPage";
import { SettingsPage } from "./SettingsPage";
import { TwoFactorSettingsPage } from "./TwoFactorSettingsPage";

const fillField = (label, text) =>
  act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));

/** The page behind the dialog is hidden, so the second press reaches the dialog's button. */
async function pressAndConfirm(name) {
  await pressButton(name);
  await screen.findByRole("button", { name: "Cancel" });
  await pressButton(name);
}

beforeEach(() => jest.useFakeTimers());

test("an organiser has no Admin entry", async () => {
  await renderPage(SettingsPage);
  expect(screen.queryByText("Admin")).toBeNull();
});

test("sign-out ends the session on the server", async () => {
  const { api } = await renderPage(SettingsPage, {
    routes: {
      "POST /auth/refresh": { accessToken: "access-2", refreshToken: "refresh-2" },
      "POST /auth/sign-out": null,
    },
  });
  await pressAndConfirm("Sign out");
  await waitFor(() => expect(api.getRequests("POST /auth/sign-out")).toHaveLength(1));
  const [{ headers }] = api.getRequests("POST /auth/sign-out");
  expect(headers.get("Authorization")).toBe("Bearer access-2");
});

test("sign-out does not wait for the server", async () => {
  const createPendingResponse = () => new Promise(() => {});
  const { store } = await renderPage(SettingsPage, {
    routes: {
      "POST /auth/refresh": createPendingResponse,
      "POST /auth/sign-out": createPendingResponse,
    },
  });
  await pressAndConfirm("Sign out");
  await waitFor(() => expect(selectSessionStatus(store.getState())).toBe("signedOut"));
});

test("sign-out removes the tokens offline too", async () => {
  const { services, setOnline } = await renderPage(SettingsPage);
  await setOnline(false);
  await pressAndConfirm("Sign out");
  await waitFor(async () => expect(await services.tokens.loadTokens()).toBeNull());
});

test("sign-out warns about the member's own minutes drafts", async () => {
  const { store } = await renderPage(SettingsPage);
  const draft = { meetingId: "meeting-1", meetingTitle: "Budget review", html: "<p>Agreed</p>" };
  for (const memberId of ["member-1", "member-2"]) {
    await act(async () =>
      store.dispatch(minutesDraftsSlice.actions.draftEdited({ ...draft, memberId })),
    );
  }
  await pressButton("Sign out");
  expect(await screen.findByText(/The minutes of 1 meeting aren't saved/)).toBeOnTheScreen();
});

test("sign-out warns about an unsent recording", async () => {
  const { store } = await renderPage(SettingsPage);
  const recording = { id: "recording-1", memberId: "member-1", status: "failed" };
  await act(async () => store.dispatch(uploadsSlice.actions.localRecordingAdded(recording)));
  await pressButton("Sign out");
  expect(await screen.findByText(/1 recording hasn't been uploaded/)).toBeOnTheScreen();
});

test("a wrong current password is shown under its field and sent once", async () => {
  const fields = { currentPassword: "wrong_password" };
  const { api } = await renderPage(PasswordEditorPage, {
    routes: { "POST /auth/password": createErrorResponse(401, "wrong_password", { fields }) },
  });
  await fillField("Current password", "wrong password");
  await fillField("New password", "a long passphrase");
  await pressButton("Save");
  expect(await screen.findByText("Check your password.")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/password")).toHaveLength(1);
});

test("turning 2FA off sends the password and a code", async () => {
  const { api, isPageOpen } = await renderPage(TwoFactorSettingsPage, {
    member: buildMember({ twoFactorEnabled: true }),
    routes: { "POST /auth/2fa/disable": null },
  });
  await fillField("Password", "a long passphrase");
  await fillField("Authenticator or recovery code", "123456");
  await pressAndConfirm("Turn off");
  await waitFor(() => expect(isPageOpen()).toBe(false));
  expect(api.getRequests("POST /auth/2fa/disable")).toMatchObject([
    { body: { password: "a long passphrase", otpCode: "123456" } },
  ]);
});

test("required 2FA cannot be turned off", async () => {
  await renderPage(TwoFactorSettingsPage, {
    member: buildMember({ twoFactorEnabled: true, organisation: { require2fa: true } }),
  });
  expect(screen.queryByRole("button", { name: "Turn off" })).toBeNull();
});

describe("language", () => {
  function ReportingPage() {
    useLanguageReport();
    return null;
  }

  test("a selection becomes the member's locale", async () => {
    const { api, store } = await renderPage(ReportingPage);
    await act(async () => store.dispatch(languageSelected("te")));
    await waitFor(() =>
      expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { locale: "te" } }]),
    );
  });

  test("a device without a selection adopts the member's locale", async () => {
    const { store } = await renderPage(ReportingPage, { member: buildMember({ locale: "kn" }) });
    expect(selectLanguage(store.getState())).toBe("kn");
  });
});
