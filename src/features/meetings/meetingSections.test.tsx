import { screen } from "@testing-library/react-native";
import { Settings } from "luxon";

import { buildMember, renderPage } from "../../../test";
import { buildMeeting } from "../../../test/meetings";
import { MeetingSections } from "./components/MeetingSections";

const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };
const LIST_ROUTES = [
  "GET /meetings/meeting-1/carried-over/tasks",
  "GET /meetings/meeting-1/carried-over/risks",
  "GET /meetings/meeting-1/decisions",
  "GET /meetings/meeting-1/discussion-points",
  "GET /tasks",
  "GET /risks",
];

function renderSections(tab, meetingFields, options = {}) {
  const meeting = buildMeeting({ parentId: "meeting-0", ...meetingFields });
  return renderPage(() => <MeetingSections meeting={meeting} tab={tab} />, {
    routes: Object.fromEntries(LIST_ROUTES.map((route) => [route, EMPTY_PAGE])),
    ...options,
  });
}

beforeEach(() => {
  Settings.now = () => Date.parse("2027-03-23T15:01:00Z");
});

test.each([
  ["Participants", "in progress", "2027-03-23T15:00:00Z"],
  ["Carried-over tasks", "upcoming", "2027-03-24T15:00:00Z"],
])("%s follows the agenda of a meeting that is %s", async (expectedHeading, _phase, start) => {
  await renderSections("overview", { start });
  await screen.findByText("No open risks from earlier meetings.");

  expect(screen.getAllByRole("heading")[1]).toHaveTextContent(expectedHeading);
});

test("a member's empty carried-over lists say that they show only the member's work", async () => {
  const member = buildMember({ role: "member" });

  await renderSections("overview", { allowedActions: [] }, { member });

  expect(await screen.findByText("Tasks assigned to you appear here.")).toBeOnTheScreen();
  expect(await screen.findByText("Risks that you own appear here.")).toBeOnTheScreen();
});

test("a member's empty task section says that it shows only the member's tasks", async () => {
  const member = buildMember({ role: "member" });

  await renderSections("outcomes", { allowedActions: [] }, { member });

  expect(await screen.findByText("Tasks assigned to you appear here.")).toBeOnTheScreen();
});
