import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton, renderPage } from "../../../test";
import { buildNotification } from "../../../test/notifications";
import { usePushMessages } from "../../hooks/usePushMessages";
import { NotificationsPage } from "./pages/NotificationsPage";

const READ_ROUTE = "POST /notifications/notification-1/read";

function buildFeed(...items) {
  return { items, nextCursor: null, unreadCount: items.filter(({ read }) => !read).length };
}

function renderFeed(...items) {
  const routes = { "GET /notifications": buildFeed(...items), [READ_ROUTE]: {} };
  return renderPage(NotificationsPage, { routes });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ["invite", null, /^Vikram invited you to this meeting on .*Mar/],
  ["rescheduled", null, /^Vikram moved this meeting to .*Mar/],
  ["cancelled", null, "Vikram cancelled this meeting."],
  ["transcript_ready", null, "The transcript of your recording is ready."],
  ["assignment", null, "Vikram assigned this task to you."],
  ["assignment", "as_reviewer", "Vikram made you the reviewer of this task."],
  ["review", "submitted", "Vikram asked you to review this task."],
  ["review", "returned", "Vikram returned this task for more work."],
  ["review", "approved", "Vikram approved this task."],
  ["comment", null, "Vikram commented on this task."],
  ["due_soon", null, /^This task is due on Wed.*24/],
  ["risk_update", null, "Vikram updated this risk."],
  ["risk_update", "as_owner", "Vikram made you the owner of this risk."],
])("kind %s with variant %s has its own sentence", async (kind, variant, expectedText) => {
  await renderFeed(buildNotification({ kind, parameters: { variant } }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ["meeting", "MeetingDetail", { meetingId: "target-1" }],
  ["recording", "Recording", { recordingId: "target-1" }],
  ["task", "TaskDetail", { taskId: "target-1" }],
  ["risk", "RiskDetail", { riskId: "target-1" }],
])("a tap opens the %s and marks the notification read", async (targetType, name, params) => {
  const { api, onNavigate } = await renderFeed(
    buildNotification({ targetType, subjectId: "subject-1" }),
  );
  await pressButton(/Budget/);
  expect(onNavigate).toHaveBeenCalledWith(name, params);
  expect(api.getRequests(READ_ROUTE)).toHaveLength(1);
});

test("a tap opens the target while offline", async () => {
  const { onNavigate, setOnline } = await renderFeed(buildNotification());
  await screen.findByText("Budget");
  await setOnline(false);
  await pressButton(/Budget/);
  expect(onNavigate).toHaveBeenCalledWith("TaskDetail", { taskId: "target-1" });
});

test("Mark all read clears the unread marks", async () => {
  const { api } = await renderFeed(buildNotification());
  await screen.findByLabelText("Unread");
  api.routes["POST /notifications/read-all"] = () => {
    api.routes["GET /notifications"] = buildFeed(buildNotification({ read: true }));
    return null;
  };
  await pressButton("Mark all read");
  await waitFor(() => expect(screen.queryByLabelText("Unread")).toBeNull());
});

test("a push message refreshes the feed", async () => {
  function PageWithPushMessages() {
    usePushMessages();
    return <NotificationsPage />;
  }
  const routes = { "GET /notifications": buildFeed() };
  const { api, services } = await renderPage(PageWithPushMessages, { routes });
  await screen.findByText("No notifications yet");
  api.routes["GET /notifications"] = buildFeed(buildNotification());
  await act(async () => services.notifier.emitMessage({ title: "Budget" }));
  expect(await screen.findByText("Vikram assigned this task to you.")).toBeOnTheScreen();
});
