import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createErrorResponse, renderPage } from "../../../test";
import { buildMeeting } from "../../../test/meetings";
import { minutesApi } from "../../shared/api/minutes";
import { draftEdited } from "../../store/minutesDraftsSlice";
import { ApprovalFrame } from "./components/ApprovalFrame";

const APPROVE_ROUTE = "POST /meetings/m1/minutes/approve";
const APPROVAL = {
  id: "a1",
  meetingId: "m1",
  approvedAt: "2020-01-06T10:00:00Z",
  approvedBy: { id: "member-2", name: "Vikram Kumar" },
  reopenedAt: null,
};

function renderFrame(overrides, routes = {}) {
  const meeting = buildMeeting({ id: "m1", ...overrides });
  return renderPage(() => <ApprovalFrame meeting={meeting} />, {
    routes: {
      "GET /meetings/m1/minutes": { html: "<p>Plan</p>", version: 4 },
      "GET /meetings/m1/approvals": { items: [], nextCursor: null },
      ...routes,
    },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(button));
}

test("an edit that arrives during the confirmation is not approved unread", async () => {
  const { api, store } = await renderFrame(
    { allowedActions: ["approve_minutes"], revision: 7 },
    { [APPROVE_ROUTE]: createErrorResponse(409, "version_conflict") },
  );
  await pressButton("Approve minutes");
  api.routes["GET /meetings/m1/minutes"] = { html: "<p>Other plan</p>", version: 5 };
  await act(() =>
    store.dispatch(minutesApi.endpoints.getMinutes.initiate({ id: "m1" }, { forceRefetch: true })),
  );

  await pressButton("Approve");

  await waitFor(() =>
    expect(api.getRequests(APPROVE_ROUTE)).toMatchObject([{ body: { version: 4, revision: 7 } }]),
  );
  expect(await screen.findByText(/Someone else has just changed this/)).toBeTruthy();
});

test("an unsaved draft disables Approve", async () => {
  const { store } = await renderFrame({ allowedActions: ["approve_minutes"] });
  const draft = { memberId: "member-1", meetingId: "m1", meetingTitle: "", html: "<p>More</p>" };

  await act(async () => store.dispatch(draftEdited(draft)));

  expect(await screen.findByRole("button", { name: "Approve minutes" })).toBeDisabled();
  expect(screen.getByText(/Save or discard your unsaved minutes/)).toBeTruthy();
});

test("a participant sees the approver and later changes, without Reopen", async () => {
  await renderFrame(
    { allowedActions: [], minutesApprovedAt: APPROVAL.approvedAt },
    {
      "GET /meetings/m1/approvals": { items: [APPROVAL], nextCursor: null },
      "GET /approvals/a1": { ...APPROVAL, changedFields: ["title", "discussionPoints"] },
    },
  );

  expect(
    await screen.findByText("Changed since this approval: Title, Discussion points."),
  ).toBeTruthy();
  expect(screen.getByText("Approved by Vikram Kumar")).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Reopen" })).toBeNull();
});
