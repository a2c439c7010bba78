import { Settings } from "luxon";

import { buildMeeting, buildParticipant } from "../../../../test/meetings";
import { buildNextValues } from "./meetingForm";

afterEach(() => {
  Settings.defaultZone = "system";
});

test.each([
  ["2027-03-23T15:00:00Z", "2027-03-30T14:00:00.000Z", "2027-03-30T15:00:00.000Z"],
  ["2027-10-26T14:00:00Z", "2027-11-02T15:00:00.000Z", "2027-11-02T16:00:00.000Z"],
])("16:00 in Madrid on %s stays 16:00 after the clock change", (previousStart, start, end) => {
  Settings.defaultZone = "Europe/Madrid";
  expect(buildNextValues(buildMeeting({ start: previousStart }), "member-1")).toMatchObject({
    start,
    end,
  });
});

test.each([
  [null, "meeting-1"],
  ["root", "root"],
])("after a meeting whose parent is %s, the parent is %s", (parentId, expected) => {
  expect(buildNextValues(buildMeeting({ parentId }), "member-1").parentId).toBe(expected);
});

test("the former creator stays invited when another organiser schedules", () => {
  expect(buildNextValues(buildMeeting(), "member-2").participantIds).toEqual(["member-1"]);
});

test("a deactivated participant is left out", () => {
  const participant = buildParticipant("member-3", "Ravi");
  participant.member.active = false;
  const meeting = buildMeeting({ participants: [participant] });
  expect(buildNextValues(meeting, "member-1").participantIds).toEqual([]);
});
