import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Settings } from "luxon";

import { buildMember, buildPage, createErrorResponse, renderPage } from "../../../test";
import { buildMeeting } from "../../../test/meetings";
import { meetingsApi } from "../../shared/api/meetings";
import { ConnectedViewPage } from "./pages/ConnectedViewPage";
import { MeetingDetailPage } from "./pages/MeetingDetailPage";
import { MeetingEditorPage } from "./pages/MeetingEditorPage";
import { MeetingListPage } from "./pages/MeetingListPage";
import { MeetingsPage } from "./pages/MeetingsPage";

const MEET_LINK = {
  link: "https://meet.google.com/abc",
  linkKind: "meet",
  linkVendor: "meet",
  linkHost: "meet.google.com",
};
const DECISION = { id: "decision-1", meetingId: "meeting-1", text: "Sell the depot" };

function setNow(instant: string) {
  Settings.now = () => Date.parse(instant);
}

async function pressControl(name: string | RegExp, role = "button") {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

async function enterText(label: string, text: string) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent.changeText(input, text));
}

async function pickDateTime(label: RegExp, instant: string) {
  await pressControl(label);
  const picker = screen.getByTestId("date-picker");
  await act(async () => void fireEvent(picker, "confirm", new Date(instant)));
}

async function waitForRequest(api, route: string) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0];
}

beforeEach(() => {
  setNow("2027-03-23T15:01:00Z");
  Settings.defaultZone = "UTC";
});

describe("lists", () => {
  const renderViews = (meetingsByView, options = {}) =>
    renderPage(MeetingsPage, {
      routes: {
        "GET /meetings": ({ query }) => buildPage(...(meetingsByView[query.view ?? "all"] ?? [])),
      },
      ...options,
    });

  test("a meeting in progress is under Happening now, with Join", async () => {
    const { services } = await renderViews({ now: [buildMeeting(MEET_LINK)] });

    await pressControl("Join Steering committee");

    expect(screen.getByRole("heading", { name: "Happening now" })).toBeVisible();
    expect(services.links.openUrl).toHaveBeenCalledWith(MEET_LINK.link);
  });

  test("a cached upcoming meeting follows the clock", async () => {
    const ended = buildMeeting({ id: "ended", title: "Ended", start: "2027-03-23T13:00:00Z" });

    await renderViews({ upcoming: [ended, buildMeeting()] });

    expect(await screen.findByRole("heading", { name: "Happening now" })).toBeVisible();
    expect(screen.queryByText("Ended")).toBeNull();
  });

  test("15:00 in Kolkata moves with Madrid's daylight saving time", async () => {
    setNow("2027-03-20T00:00:00Z");
    Settings.defaultZone = "Europe/Madrid";
    const days = ["2027-03-23", "2027-03-30"];

    await renderViews({
      upcoming: days.map((day) => buildMeeting({ id: day, start: `${day}T15:00:00+05:30` })),
    });

    expect(await screen.findByRole("button", { name: /^10:30/ })).toBeVisible();
    expect(screen.getByRole("button", { name: /^11:30/ })).toBeVisible();
  });

  test("a look-alike host is shown instead of the vendor's name", async () => {
    const linkHost = "meet.google.com.example.com";

    await renderViews({ now: [buildMeeting({ ...MEET_LINK, linkVendor: null, linkHost })] });

    expect(await screen.findByText(linkHost)).toBeVisible();
  });

  test("a cancelled meeting is labelled in Past", async () => {
    await renderViews({ past: [buildMeeting({ status: "cancelled" })] });

    await pressControl("Past", "tab");

    expect(await screen.findByText("Cancelled")).toBeVisible();
  });

  test("an organiser with earlier meetings is not told to create their first", async () => {
    await renderViews({ all: [buildMeeting()] });

    expect(await screen.findByText("No upcoming meetings")).toBeVisible();
  });

  test("an unknown view in a link opens Upcoming", async () => {
    await renderViews({}, { params: { view: "archived" } });

    expect(await screen.findByRole("tab", { name: "Upcoming", selected: true })).toBeVisible();
  });

  test("a member is offered no new meeting", async () => {
    await renderViews({}, { member: buildMember({ role: "member" }) });

    await screen.findByText("No upcoming meetings");
    expect(screen.queryByRole("button", { name: "New meeting" })).toBeNull();
  });

  test("masking blocks screenshots of the filtered list", async () => {
    const { services } = await renderPage(MeetingListPage, {
      params: { title: "Held" },
      routes: { "GET /meetings": buildPage(buildMeeting()) },
      member: buildMember({ organisation: { maskScreens: true } }),
    });

    await screen.findByText("Steering committee");
    expect(services.screenCapture.blockCapture).toHaveBeenCalled();
  });

  test("the filtered list sends its filters", async () => {
    const filters = { status: "held", from: "2027-03-01", to: "2027-03-23" };

    const { api } = await renderPage(MeetingListPage, {
      params: { title: "Held", ...filters },
      routes: { "GET /meetings": buildPage(buildMeeting()) },
    });

    await screen.findByText("Steering committee");
    expect(api.getRequests("GET /meetings")[0].query).toMatchObject(filters);
  });
});

describe("editor", () => {
  const renderNew = (routes = {}) =>
    renderPage(MeetingEditorPage, {
      params: {},
      routes: { "POST /meetings": buildMeeting(), ...routes },
    });

  const renderExisting = (meeting, routes = {}) =>
    renderPage(MeetingEditorPage, {
      params: { meetingId: meeting.id },
      routes: {
        "GET /meetings/meeting-1": meeting,
        "PATCH /meetings/meeting-1": meeting,
        ...routes,
      },
    });

  test("an end before the start sends nothing", async () => {
    const { api } = await renderNew();
    await enterText("Title", "Launch");

    await pickDateTime(/^Ends/, "2027-03-23T09:00:00Z");
    await pressControl("Save");

    expect(await screen.findByText("The end time must be after the start time.")).toBeVisible();
    expect(api.getRequests("POST /meetings")).toEqual([]);
  });

  test("moving the start keeps the duration and sends only the times", async () => {
    const { api } = await renderExisting(buildMeeting({ end: "2027-03-23T15:45:00Z" }));

    await pickDateTime(/^Starts/, "2027-03-24T09:00:00Z");
    await pressControl("Save");

    expect((await waitForRequest(api, "PATCH /meetings/meeting-1")).body).toEqual({
      start: "2027-03-24T09:00:00.000Z",
      end: "2027-03-24T09:45:00.000Z",
    });
  });

  test("the handle's menu moves an agenda item", async () => {
    const { api } = await renderExisting(buildMeeting({ agenda: ["Venue", "Press"] }));

    await pressControl("Move or remove agenda item 2");
    await pressControl("Move up");
    await pressControl("Save");

    expect((await waitForRequest(api, "PATCH /meetings/meeting-1")).body).toEqual({
      agenda: ["Press", "Venue"],
    });
  });

  test("an emoji counts as one character of the title's limit", async () => {
    const { api } = await renderNew();
    const title = `${"x".repeat(199)}🚀`;

    await enterText("Title", title);
    await pressControl("Save");

    expect((await waitForRequest(api, "POST /meetings")).body.title).toBe(title);
  });

  test("the next edit starts from the saved agenda before the refetch answers", async () => {
    const { api, store } = await renderExisting(buildMeeting({ agenda: ["Venue"] }));
    await enterText("Agenda item 1", "Press");
    api.routes["PATCH /meetings/meeting-1"] = buildMeeting({ agenda: ["Press"] });
    api.routes["GET /meetings/meeting-1"] = () => new Promise(() => {});

    await pressControl("Save");

    const selectMeeting = meetingsApi.endpoints.getMeeting.select({ id: "meeting-1" });
    await waitFor(() => expect(selectMeeting(store.getState()).data.agenda).toEqual(["Press"]));
  });

  test("a link that is not https is refused", async () => {
    await renderNew();

    await enterText("Meeting link", "http://example.com");
    await pressControl("Save");

    expect(await screen.findByText("The link must start with https://")).toBeVisible();
  });

  test("a refused parent is explained under its field", async () => {
    const fields = { parentId: "parent_cycle" };
    await renderExisting(buildMeeting(), {
      "GET /meetings": buildPage(buildMeeting({ id: "meeting-2", title: "Follow-up" })),
      "PATCH /meetings/meeting-1": createErrorResponse(422, "invalid_input", { fields }),
    });

    await pressControl("Parent meeting");
    await pressControl(/Follow-up/, "radio");
    await pressControl("Save");

    expect(await screen.findByText(/can't also be its parent/)).toBeVisible();
  });

  test("a new meeting opens once it is saved", async () => {
    const { onNavigate } = await renderNew();

    await enterText("Title", "Launch");
    await pressControl("Save");

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith("MeetingDetail", { meetingId: "meeting-1" }),
    );
  });
});

describe("detail", () => {
  const ATTENDANCE_ROUTE = "PATCH /meetings/meeting-1/participants/member-2";

  const renderDetail = (meeting, { routes = {}, tab = "overview", ...options } = {}) =>
    renderPage(MeetingDetailPage, {
      params: { meetingId: "meeting-1", tab },
      routes: {
        "GET /meetings/meeting-1": meeting,
        "GET /meetings/meeting-1/decisions": buildPage(DECISION),
        "GET /meetings/meeting-1/discussion-points": buildPage(),
        ...routes,
      },
      ...options,
    });

  test("a participant can only join", async () => {
    await renderDetail(buildMeeting({ ...MEET_LINK, allowedActions: [] }));

    await screen.findByRole("button", { name: /^Join/ });
    expect(screen.queryByRole("button", { name: /Record|Mark completed/ })).toBeNull();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("a link that no app opens is reported", async () => {
    const { services } = await renderDetail(buildMeeting(MEET_LINK));
    services.links.openUrl.mockRejectedValue(new Error("No activity handles the URL."));

    await pressControl(/^Join/);

    expect(await screen.findByText("Couldn't open the meeting link.")).toBeOnTheScreen();
  });

  test("attendance shows before the server answers and reverts on a failure", async () => {
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    await renderDetail(buildMeeting(), { routes: { [ATTENDANCE_ROUTE]: () => response } });

    await pressControl("Present", "radio");
    await screen.findByText("1 of 2 present");
    await act(async () => sendResponse(createErrorResponse(503, "unavailable")));

    await waitFor(() => expect(screen.queryByRole("radio", { checked: true })).toBeNull());
  });

  test("pressing the selected attendance clears it", async () => {
    const meeting = buildMeeting();
    meeting.participants[1].attendance = "absent";
    const { api } = await renderDetail(meeting, { routes: { [ATTENDANCE_ROUTE]: meeting } });

    await pressControl("Absent", "radio");

    expect((await waitForRequest(api, ATTENDANCE_ROUTE)).body).toEqual({ attendance: "unknown" });
  });

  test("declining the confirmation keeps the meeting", async () => {
    const { api } = await renderDetail(buildMeeting());
    await pressControl("More actions");
    await pressControl("Delete meeting");

    await pressControl("Keep meeting");

    expect(api.getRequests("DELETE /meetings/meeting-1")).toEqual([]);
  });

  test("a confirmed cancellation is shown", async () => {
    const cancelled = buildMeeting({ status: "cancelled" });
    const { api } = await renderDetail(buildMeeting(), {
      routes: { "POST /meetings/meeting-1/cancel": cancelled },
    });
    await pressControl("More actions");
    await pressControl("Cancel meeting");
    api.routes["GET /meetings/meeting-1"] = cancelled;

    await pressControl("Cancel meeting");

    expect(await screen.findByText("Cancelled")).toBeVisible();
  });

  test("a decision is edited", async () => {
    const route = "PATCH /decisions/decision-1";
    const { api } = await renderDetail(buildMeeting(), {
      tab: "outcomes",
      routes: { [route]: DECISION },
    });
    await pressControl("Edit or remove: Sell the depot");
    await pressControl("Edit");

    await enterText("Decision", "Keep the depot");
    await pressControl("Save");

    expect((await waitForRequest(api, route)).body).toEqual({ text: "Keep the depot" });
  });

  test("a removed decision leaves the list", async () => {
    const { api } = await renderDetail(buildMeeting(), {
      tab: "outcomes",
      routes: { "DELETE /decisions/decision-1": null },
    });
    await pressControl("Edit or remove: Sell the depot");
    await pressControl("Remove");
    api.routes["GET /meetings/meeting-1/decisions"] = buildPage();

    await pressControl("Remove");

    expect(await screen.findByText("No decisions recorded yet.")).toBeVisible();
  });

  test("a deleted meeting shows the unavailable state", async () => {
    await renderDetail(createErrorResponse(404, "not_found"));

    expect(await screen.findByText("No longer available")).toBeVisible();
  });

  test("masking blocks screenshots", async () => {
    const member = buildMember({ organisation: { maskScreens: true } });

    const { services } = await renderDetail(buildMeeting(), { member });

    await screen.findByText("Steering committee");
    expect(services.screenCapture.blockCapture).toHaveBeenCalled();
  });
});

describe("connected view", () => {
  const meeting = buildMeeting({
    decisions: [DECISION],
    tasks: [{ id: "task-1", title: "Test the link", status: "open", assignee: buildMember() }],
    risks: [
      { id: "risk-1", title: "Link fails", status: "monitoring", score: 20, riskLevel: "critical" },
    ],
  });

  const renderView = (overrides = {}) =>
    renderPage(ConnectedViewPage, {
      params: { meetingId: "meeting-1" },
      routes: {
        "GET /meetings/meeting-1/connected": {
          nodes: [
            { depth: 0, meeting },
            { depth: 1, meeting: null },
          ],
          truncated: false,
          decisionCount: 1,
          openTaskCount: 1,
          openRiskCount: 1,
          ...overrides,
        },
      },
    });

  test.each([
    ["Sell the depot", "MeetingDetail", { meetingId: "meeting-1", tab: "outcomes" }],
    ["Test the link", "TaskDetail", { taskId: "task-1" }],
    ["Link fails", "RiskDetail", { riskId: "risk-1" }],
  ])("%s opens %s", async (text, routeName, params) => {
    const { onNavigate } = await renderView();

    await pressControl(text);

    expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  });

  test("a hidden meeting shows as restricted", async () => {
    await renderView();

    expect(await screen.findByText("Restricted meeting")).toBeVisible();
  });

  test("a truncated tree says so", async () => {
    await renderView({ truncated: true });

    expect(await screen.findByText(/Only the nearest meetings/)).toBeVisible();
  });
});
