import { act, screen } from "@testing-library/react-native";
import { DateTime } from "luxon";

import { buildPage, renderPage } from "../../test";
import { buildMeeting } from "../../test/meetings";
import { buildTask } from "../../test/tasks";
import { MeetingsPage } from "./meetings/pages/MeetingsPage";
import { TasksPage } from "./tasks/pages/TasksPage";

const setLocalTime = (time: string) =>
  jest.useFakeTimers({ now: DateTime.fromISO(`2027-03-23T${time}`).toMillis() });
const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

async function renderOverdueTasks() {
  const routes = { "GET /tasks": buildPage() };
  const { api } = await renderPage(TasksPage, { routes, params: { filter: "overdue" } });
  await screen.findByText("Nothing is overdue");
  return api;
}

test("Past gains a meeting that ends while it is open", async () => {
  setLocalTime("15:59");
  const routes = { "GET /meetings": buildPage() };
  const { api } = await renderPage(MeetingsPage, { routes, params: { view: "past" } });
  await screen.findByText("No meetings yet — create your first.");
  const start = DateTime.fromISO("2027-03-23T15:00").toISO();
  api.routes["GET /meetings"] = buildPage(buildMeeting({ start }));

  await advanceOneMinute();

  expect(await screen.findByText("Steering committee")).toBeOnTheScreen();
});

test("Overdue gains a task at midnight", async () => {
  setLocalTime("23:59");
  const api = await renderOverdueTasks();
  api.routes["GET /tasks"] = buildPage(buildTask({ dueDate: "2027-03-23" }));

  await advanceOneMinute();

  expect(await screen.findByText("Test the backup link")).toBeOnTheScreen();
});

test("Overdue is not requested again within a day", async () => {
  setLocalTime("15:59");
  const api = await renderOverdueTasks();

  await advanceOneMinute();

  expect(api.getRequests("GET /tasks")).toHaveLength(1);
});
