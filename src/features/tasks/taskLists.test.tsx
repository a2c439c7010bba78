import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { DateTime, Settings } from "luxon";

import {
  buildMember,
  buildPage,
  createErrorResponse,
  pressButton,
  renderPage,
} from "../../../test";
import { buildTask, VIKRAM } from "../../../test/tasks";
import { MeetingTasksSection } from "./components/MeetingTasksSection";
import { ReassignWorkDrawer } from "./components/ReassignWorkDrawer";
import { FilteredTasksPage } from "./pages/FilteredTasksPage";
import { TasksPage } from "./pages/TasksPage";
import { getOverdueDayCount } from "./status";

const getLastQuery = (api) => api.getRequests("GET /tasks").at(-1).query;

describe("Tasks tab", () => {
  const routes = { "GET /tasks": buildPage(buildTask()) };

  test("starts with the member's unfinished tasks", async () => {
    const { api } = await renderPage(TasksPage, { routes });
    expect(await screen.findByText("1 task")).toBeOnTheScreen();
    expect(getLastQuery(api)).toMatchObject({ filter: "mine", includeFinished: "false" });
  });

  test("starts with the filter in its params", async () => {
    const { api } = await renderPage(TasksPage, { routes, params: { filter: "overdue" } });
    await screen.findByText("1 task");
    expect(getLastQuery(api)).toEqual({
      filter: "overdue",
      sort: "dueDate",
      timeZone: expect.any(String),
    });
  });

  test("starts with Mine for an unknown filter in a link", async () => {
    const { api } = await renderPage(TasksPage, { routes, params: { filter: "archived" } });
    await screen.findByText("1 task");
    expect(getLastQuery(api).filter).toBe("mine");
  });

  test("keeps the sort across filters", async () => {
    const { api } = await renderPage(TasksPage, { routes });
    await pressButton("Sort by: Due date");
    await userEvent.press(screen.getByRole("radio", { name: "Priority" }));
    await userEvent.press(screen.getByRole("tab", { name: "Review" }));
    await screen.findByText("1 task");
    expect(getLastQuery(api)).toMatchObject({ filter: "review", sort: "priority" });
  });

  test("Show finished includes finished tasks", async () => {
    const { api } = await renderPage(TasksPage, { routes });
    await pressButton("Show finished");
    await screen.findByText("1 task");
    expect(getLastQuery(api).includeFinished).toBe("true");
  });

  test("a row opens its task", async () => {
    const { onNavigate } = await renderPage(TasksPage, { routes });
    await userEvent.press(await screen.findByText("Test the backup link"));
    expect(onNavigate).toHaveBeenCalledWith("TaskDetail", { taskId: "task-1" });
  });

  test("a member has no New button", async () => {
    await renderPage(TasksPage, { routes, member: buildMember({ role: "member" }) });
    await screen.findByText("1 task");
    expect(screen.queryByRole("button", { name: "New task" })).toBeNull();
  });
});

test("the filtered list sends the dashboard's criteria", async () => {
  const criteria = { priority: "high", from: "2027-01-01", to: "2027-01-31" };
  const { api } = await renderPage(FilteredTasksPage, {
    routes: { "GET /tasks": buildPage() },
    params: { title: "High priority", ...criteria },
  });
  expect(await screen.findByText("No matching tasks")).toBeOnTheScreen();
  expect(getLastQuery(api)).toMatchObject(criteria);
});

test("Add in a meeting's section opens the editor for that meeting", async () => {
  const { onNavigate } = await renderPage(() => <MeetingTasksSection meetingId="meeting-1" />, {
    routes: { "GET /tasks": buildPage() },
  });
  await pressButton("Add task");
  expect(onNavigate).toHaveBeenCalledWith("TaskEditor", { meetingId: "meeting-1" });
});

describe("a task due on 9 March, at 19:00 UTC that day", () => {
  afterEach(() => {
    Settings.defaultZone = "system";
  });

  test.each([
    ["Asia/Kolkata", "open", 1],
    ["Europe/Madrid", "open", 0],
    ["Asia/Kolkata", "done", 0],
  ])("in %s with status %s is %i days overdue", (zone, status, expectedCount) => {
    Settings.defaultZone = zone;
    const task = buildTask({ dueDate: "2027-03-09", status });
    expect(getOverdueDayCount(task, DateTime.fromISO("2027-03-09T19:00:00Z"))).toBe(expectedCount);
  });
});

describe("reassignment drawer", () => {
  const NO_WORK = { taskCount: 0, reviewCount: 0, riskCount: 0 };
  const SOME_WORK = { ...NO_WORK, taskCount: 1 };

  async function renderDrawer(openWork, results = []) {
    const onClose = jest.fn();
    const { api } = await renderPage(
      () => <ReassignWorkDrawer memberId="member-3" memberName="Lucía" isOpen onClose={onClose} />,
      {
        routes: {
          "GET /members": buildPage({ ...VIKRAM, email: "vikram@example.com" }),
          "GET /members/member-3/open-work": openWork,
          "POST /members/member-3/reassign-work": () => results.shift(),
        },
      },
    );
    return { api, onClose };
  }

  async function reassignToVikram() {
    await pressButton("Reassign to");
    await userEvent.press(await screen.findByText(VIKRAM.name));
    await pressButton("Reassign");
  }

  test("closes without appearing when the member has no work", async () => {
    const { onClose } = await renderDrawer(NO_WORK);
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(screen.queryByText("Reassign Lucía’s work")).toBeNull();
  });

  test("offers Retry when the counts fail to load", async () => {
    await renderDrawer(createErrorResponse(503, "unavailable"));
    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("repeats the request until no batch remains", async () => {
    const { api, onClose } = await renderDrawer(SOME_WORK, [
      { remainingWork: SOME_WORK, hasMore: true },
      { remainingWork: NO_WORK, hasMore: false },
    ]);
    await reassignToVikram();
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(api.getRequests("POST /members/member-3/reassign-work")).toMatchObject(
      Array(2).fill({ body: { successorId: VIKRAM.id } }),
    );
  });

  test("stays open for the tasks that the successor cannot take", async () => {
    const { onClose } = await renderDrawer(SOME_WORK, [
      { remainingWork: SOME_WORK, hasMore: false },
    ]);
    await reassignToVikram();
    expect(await screen.findByText(/nobody can review their own task/)).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
