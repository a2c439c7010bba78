import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildMember, createEnvironment, createErrorResponse, renderPage } from "../test";
import { App } from "./App";
import { HomePage } from "./features/home/pages/HomePage";
import { MeetingsPage } from "./features/meetings/pages/MeetingsPage";
import { NotificationsPage } from "./features/notifications/pages/NotificationsPage";
import { startRecording } from "./features/recordings/model/recorderThunks";
import { startStore } from "./store/startStore";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "IN" }],
  getCalendars: () => [{ timeZone: "Asia/Kolkata" }],
  useCalendars: () => [{ timeZone: "Asia/Kolkata" }],
}));

function renderApp(options = {}) {
  const environment = createEnvironment(options);
  render(<App services={environment.services} />);
  return environment;
}

async function findHomeTab() {
  const tab = await screen.findByRole("tab", { name: "Home", selected: true });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return tab;
}

/** redux-persist serialises each field separately. */
function storeSlice(name, state) {
  const entries = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return AsyncStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(entries)));
}

function endServerSession({ api, services }) {
  api.routes["GET /me"] = createErrorResponse(401, "session_ended");
  api.routes["POST /auth/refresh"] = createErrorResponse(401, "session_ended");
  return act(async () => services.connectivity.setOnline(true));
}

beforeEach(() => jest.useFakeTimers());

test("stored tokens open the Home tab", async () => {
  renderApp();
  expect(await findHomeTab()).toBeOnTheScreen();
});

test("a failed first load of the member can be retried", async () => {
  const { api } = renderApp({ routes: { "GET /me": createErrorResponse(503, "unavailable") } });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.routes["GET /me"] = buildMember();
  await userEvent.press(retryButton);
  expect(await findHomeTab()).toBeOnTheScreen();
});

test("the device's time zone is reported when the server holds another", async () => {
  const { api } = renderApp();
  await waitFor(() =>
    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { timeZone: "Asia/Kolkata" } }]),
  );
});

test("a member has no create button", async () => {
  renderApp({ member: buildMember({ role: "member" }) });
  await findHomeTab();
  expect(screen.queryByRole("button", { name: "Create" })).toBeNull();
});

test("a session that ended on the server closes the signed-in screens", async () => {
  const environment = renderApp();
  await findHomeTab();
  await endServerSession(environment);
  await waitFor(() => expect(screen.queryByRole("tab", { name: "Home" })).toBeNull());
  expect(screen.queryByText("Something went wrong")).toBeNull();
});

test("a session that ended on the server closes an open dialog", async () => {
  const environment = renderApp();
  await findHomeTab();
  await userEvent.press(screen.getByRole("button", { name: "Settings" }));
  await userEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  await screen.findByText(/Sign out of Northwind/);
  await endServerSession(environment);
  await waitFor(() => expect(screen.queryByText(/Sign out of Northwind/)).toBeNull());
});

test("a device that fails the integrity check is not offered a recovered recording", async () => {
  const recording = { id: "1", memberId: "member-1", meetingTitle: "Merger", status: "recovered" };
  await storeSlice("session", { member: buildMember() });
  await storeSlice("uploads", { recordings: [recording] });
  renderApp({ services: { integrity: { checkIntegrity: async () => "rooted" } } });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText(/Merger/)).toBeNull();
  expect(screen.getByText(/rooted or jailbroken/)).toBeOnTheScreen();
});

test.each([HomePage, MeetingsPage, NotificationsPage])(
  "%p blocks screenshots when the organisation masks screens",
  async (Page) => {
    const member = buildMember({ organisation: { maskScreens: true } });
    const { services } = await renderPage(Page, { member, params: {} });
    expect(services.screenCapture.blockCapture).toHaveBeenCalledTimes(1);
  },
);

test("a recording continues when Android recreates the activity", async () => {
  const { services } = renderApp();
  await findHomeTab();
  const target = { memberId: "member-1", meetingId: "meeting-1", meetingTitle: "Budget review" };
  await act(() => startStore(services).store.dispatch(startRecording(target)));
  screen.unmount();
  services.recorder.capture(65);

  render(<App services={services} />);
  await findHomeTab();

  expect(screen.getByText("Recording · 1:05")).toBeOnTheScreen();
});
