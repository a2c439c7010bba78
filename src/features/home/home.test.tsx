import { act, screen, userEvent } from "@testing-library/react-native";
import { DateTime } from "luxon";

import { buildMember, createErrorResponse, renderPage } from "../../../test";
import { buildMeeting } from "../../../test/meetings";
import { buildNotification } from "../../../test/notifications";
import { buildTask } from "../../../test/tasks";
import { HomePage } from "./pages/HomePage";
import { groupMeetings } from "./sections";

/** Local times, so that no test depends on the machine's zone. */
const parseTime = (time, date = "2027-03-23") => DateTime.fromISO(`${date}T${time}`);
const buildTasks = (...items) => ({ items, totalCount: items.length });

function buildHome(overrides = {}) {
  return {
    today: "2027-03-23",
    meetings: [],
    overdueTasks: buildTasks(),
    upcomingTasks: buildTasks(),
    reviewTasks: buildTasks(),
    notifications: [],
    unreadCount: 0,
    ...overrides,
  };
}

function renderHome(overrides = {}, options = {}) {
  return renderPage(HomePage, { routes: { "GET /home": buildHome(overrides) }, ...options });
}

beforeEach(() => jest.useFakeTimers({ now: parseTime("15:01").toMillis() }));

test("one request fills every section", async () => {
  const { api } = await renderHome({
    meetings: [buildMeeting({ title: "Later meeting", start: parseTime("17:00").toISO() })],
    overdueTasks: buildTasks(buildTask({ id: "1", title: "Late task", dueDate: "2027-03-22" })),
    upcomingTasks: buildTasks(buildTask({ id: "2", title: "Next task", dueDate: "2027-03-24" })),
    reviewTasks: buildTasks(buildTask({ id: "3", title: "Submitted task" })),
    notifications: [buildNotification()],
  });
  for (const title of ["Later meeting", "Late task", "Next task", "Submitted task", "Budget"])
    expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(api.getRequests("GET /home")).toHaveLength(1);
});

test("a meeting becomes Happening now when it starts", async () => {
  await renderHome({ meetings: [buildMeeting({ start: parseTime("15:02").toISO() })] });
  await screen.findByText("Steering committee");
  expect(screen.queryByText("Happening now")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText("Happening now")).toBeOnTheScreen();
});

test("a cached meeting of another day is in no group", () => {
  const meeting = buildMeeting({ start: parseTime("10:00", "2027-03-22").toISO() });
  expect(groupMeetings([meeting], parseTime("09:00"))).toEqual({
    current: [],
    later: [],
    earlier: [],
  });
});

describe("at midnight", () => {
  beforeEach(() => jest.setSystemTime(parseTime("23:59").toMillis()));

  test("the new day is requested", async () => {
    const { api } = await renderHome();
    await screen.findByText("You're all caught up");
    const start = parseTime("09:00", "2027-03-24").toISO();
    api.routes["GET /home"] = buildHome({ meetings: [buildMeeting({ start })] });
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(await screen.findByText("Steering committee")).toBeOnTheScreen();
  });

  test("a task due that day becomes overdue without the network", async () => {
    const { api } = await renderHome({
      upcomingTasks: buildTasks(buildTask({ dueDate: "2027-03-23" })),
    });
    await screen.findByText("Test the backup link");
    api.routes["GET /home"] = () => Promise.reject(new TypeError("Network request failed"));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(await screen.findByRole("heading", { name: "Overdue" })).toBeOnTheScreen();
  });
});

test("See all opens the matching task filter", async () => {
  const { onNavigate } = await renderHome({ reviewTasks: buildTasks(buildTask()) });
  await userEvent.press(await screen.findByRole("button", { name: "See all tasks to review" }));
  expect(onNavigate).toHaveBeenCalledWith("Tabs", {
    screen: "Tasks",
    params: { filter: "review" },
  });
});

test("a member's empty Home does not offer to plan a meeting", async () => {
  await renderHome({}, { member: buildMember({ role: "member" }) });
  await screen.findByText("You're all caught up");
  expect(screen.queryByRole("button", { name: "Plan a meeting" })).toBeNull();
});

test("a server error offers Retry", async () => {
  const routes = { "GET /home": createErrorResponse(503, "unavailable") };
  const { api } = await renderPage(HomePage, { routes });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.routes["GET /home"] = buildHome();
  await userEvent.press(retryButton);
  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});
