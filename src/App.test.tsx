import { render, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildMember, createEnvironment, createErrorResponse } from "../test";
import { App } from "./App";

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

const findHomeTab = () => screen.findByRole("tab", { name: "Home", selected: true });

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
