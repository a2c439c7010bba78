import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  buildMember,
  buildPage,
  createErrorResponse,
  pressButton,
  renderPage,
} from "../../../test";
import { ASHA, buildTask, VIKRAM } from "../../../test/tasks";
import { tasksApi } from "../../shared/api/tasks";
import { TaskDetailPage } from "./pages/TaskDetailPage";
import { TaskEditorPage } from "./pages/TaskEditorPage";

const TRANSITIONS = "POST /tasks/task-1/transitions";
const COMMENTS = "POST /tasks/task-1/comments";

const enterText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

describe("task page", () => {
  function renderTask(overrides, routes = {}) {
    return renderPage(TaskDetailPage, {
      params: { taskId: "task-1" },
      routes: {
        "GET /tasks/task-1": buildTask(overrides),
        "GET /tasks/task-1/comments": buildPage(),
        "GET /tasks/task-1/attachments": buildPage(),
        ...routes,
      },
    });
  }

  test("shows only the buttons of allowedActions", async () => {
    await renderTask({ status: "in_review", allowedActions: ["approve", "return"] });
    await screen.findByRole("button", { name: "Approve" });
    const name = /^(Start|Submit for review|Mark done|Approve|Return|Reopen)$/;
    expect(screen.getAllByRole("button", { name })).toHaveLength(2);
  });

  test("shows the new status before the refetch answers", async () => {
    const { api } = await renderTask(
      { allowedActions: ["start"] },
      { [TRANSITIONS]: buildTask({ status: "in_progress", allowedActions: ["complete"] }) },
    );
    await screen.findByRole("button", { name: "Start" });
    api.routes["GET /tasks/task-1"] = () => new Promise(() => {});
    await pressButton("Start");
    expect(await screen.findByRole("button", { name: "Mark done" })).toBeOnTheScreen();
  });

  test("Approve plays the success haptic", async () => {
    const { services } = await renderTask(
      { allowedActions: ["approve"] },
      { [TRANSITIONS]: buildTask({ status: "done" }) },
    );
    await pressButton("Approve");
    await waitFor(() => expect(services.haptics.playSuccess).toHaveBeenCalled());
  });

  test("a blocked action names five blockers and counts the rest", async () => {
    const blockers = ["A", "B", "C", "D", "E", "F", "G"];
    await renderTask(
      { allowedActions: ["complete"] },
      { [TRANSITIONS]: createErrorResponse(409, "open_subtasks", { blockers }) },
    );
    await pressButton("Mark done");
    expect(await screen.findByRole("alert")).toHaveTextContent(
      "Finish or cancel these sub-tasks first: • A • B • C • D • E and 2 more",
    );
  });

  test("cancelling waits for a confirmation that counts the unfinished sub-tasks", async () => {
    const subtasks = [buildTask({ id: "task-2" }), buildTask({ id: "task-3", status: "done" })];
    const { api } = await renderTask(
      { allowedActions: ["cancel"], subtasks },
      { [TRANSITIONS]: buildTask({ status: "cancelled" }) },
    );
    await pressButton("More actions");
    await pressButton("Cancel task");
    await screen.findByText(/Its 1 unfinished sub-task will be cancelled too/);
    expect(api.getRequests(TRANSITIONS)).toEqual([]);
    await pressButton("Cancel task");
    await waitFor(() =>
      expect(api.getRequests(TRANSITIONS)).toMatchObject([{ body: { action: "cancel" } }]),
    );
  });

  test("links back to its meeting", async () => {
    const { onNavigate } = await renderTask({ meetingId: "meeting-1", meetingTitle: "Steering" });
    await userEvent.press(await screen.findByText("Steering"));
    expect(onNavigate).toHaveBeenCalledWith("MeetingDetail", { meetingId: "meeting-1" });
  });

  test("has no link to a hidden meeting", async () => {
    await renderTask({ meetingId: "meeting-1" });
    await screen.findByText("Test the backup link");
    expect(screen.queryByText("Meeting")).toBeNull();
  });

  test("shows comments oldest first", async () => {
    const comments = ["Second note", "First note"].map((body) => ({
      id: body,
      body,
      author: VIKRAM,
      createdAt: "2020-01-06T09:00:00Z",
    }));
    await renderTask({}, { "GET /tasks/task-1/comments": buildPage(...comments) });
    const bodies = await screen.findAllByText(/ note$/);
    expect(bodies.map((body) => body.props.children)).toEqual(["First note", "Second note"]);
  });

  test("a sent comment clears the input", async () => {
    await renderTask({}, { [COMMENTS]: {} });
    await enterText("Add a comment", "Ready");
    await pressButton("Send comment");
    await waitFor(() => expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue(""));
  });

  test("a comment refused offline keeps its text", async () => {
    const { setOnline } = await renderTask({});
    await enterText("Add a comment", "Ready");
    await setOnline(false);
    await pressButton("Send comment");
    expect(await screen.findByRole("alert")).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText("Add a comment")).toHaveDisplayValue("Ready");
  });

  test("leaving with an unsent comment asks first", async () => {
    const { isPageOpen } = await renderTask({});
    await enterText("Add a comment", "Ready");
    await pressButton("Back");
    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
    expect(isPageOpen()).toBe(true);
  });

  test("a hidden task is no longer available", async () => {
    await renderTask({}, { "GET /tasks/task-1": createErrorResponse(404, "not_found") });
    expect(await screen.findByText("No longer available")).toBeOnTheScreen();
  });
});

describe("task editor", () => {
  const reviewedTask = buildTask({ reviewerId: VIKRAM.id, reviewer: VIKRAM });

  function renderEditor(params, options = {}) {
    const routes = {
      "GET /members": buildPage(ASHA, VIKRAM),
      "GET /meetings/meeting-1": { id: "meeting-1", title: "Steering" },
      "GET /tasks/task-1": reviewedTask,
      "PATCH /tasks/task-1": reviewedTask,
      "POST /tasks": buildTask({ id: "task-2" }),
    };
    return renderPage(TaskEditorPage, { params, routes, ...options });
  }

  async function selectAssignee(member) {
    await pressButton(/^Assignee/);
    await userEvent.press(await screen.findByRole("radio", { name: new RegExp(member.name) }));
  }

  async function saveAndGetBody(api, route) {
    await pressButton("Save");
    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
    return api.getRequests(route)[0].body;
  }

  test("an empty form names its missing fields and sends nothing", async () => {
    const { api } = await renderEditor({});
    await pressButton("Save");
    expect(await screen.findByText("Give the task a title.")).toBeOnTheScreen();
    expect(screen.getByText("Choose who will do this.")).toBeOnTheScreen();
    expect(screen.queryByText(/other than the assignee/)).toBeNull();
    expect(api.getRequests("POST /tasks")).toEqual([]);
  });

  test("the next edit starts from the saved title before the refetch answers", async () => {
    const { api, store } = await renderEditor({ taskId: "task-1" });
    await enterText("Title", "Renamed");
    api.routes["PATCH /tasks/task-1"] = buildTask({ title: "Renamed" });
    api.routes["GET /tasks/task-1"] = () => new Promise(() => {});
    await pressButton("Save");
    const selectTask = tasksApi.endpoints.getTask.select({ id: "task-1" });
    await waitFor(() => expect(selectTask(store.getState()).data.title).toBe("Renamed"));
  });

  test("a proposal is sent with its summary item and meeting", async () => {
    const params = { title: "Send the report", meetingId: "meeting-1", summaryItemId: "item-1" };
    const { api } = await renderEditor(params);
    await selectAssignee(VIKRAM);
    expect(await saveAndGetBody(api, "POST /tasks")).toMatchObject({
      ...params,
      assigneeId: VIKRAM.id,
      reviewerId: null,
    });
  });

  test("a proposal too long for a title is kept as the description", async () => {
    await renderEditor({ title: "x".repeat(300) });
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(`${"x".repeat(199)}…`);
    expect(screen.getByLabelText("Description")).toHaveDisplayValue("x".repeat(300));
  });

  test("a sub-task starts with its parent's assignee, due date and priority", async () => {
    const { api } = await renderEditor({ parentTaskId: "task-1" });
    await enterText("Title", "Run the load test");
    expect(await saveAndGetBody(api, "POST /tasks")).toMatchObject({
      parentTaskId: "task-1",
      assigneeId: ASHA.id,
      dueDate: "2100-01-15",
      priority: "high",
    });
  });

  test("an edit sends only the changed fields", async () => {
    const { api } = await renderEditor({ taskId: "task-1" });
    await pressButton("Clear Reviewer");
    expect(await saveAndGetBody(api, "PATCH /tasks/task-1")).toEqual({ reviewerId: null });
  });

  test("the reviewer cannot be chosen as the assignee", async () => {
    await renderEditor({ taskId: "task-1" });
    await selectAssignee(VIKRAM);
    await pressButton("Save");
    expect(await screen.findByText(/other than the assignee/)).toBeOnTheScreen();
  });

  test("a member cannot change an existing reviewer", async () => {
    await renderEditor({ taskId: "task-1" }, { member: buildMember({ role: "member" }) });
    expect(await screen.findByRole("button", { name: /^Reviewer/ })).toBeDisabled();
  });
});
