import { Settings } from "luxon";

import { describeChanges, summariseEntry } from "./describeEntry";

const ACTOR = { id: "member-1", name: "Asha Rao", active: true };

function buildEntry(subjectType, action, changes = [], actor = ACTOR) {
  return {
    actor,
    action,
    subjectType,
    changes: changes.map(([field, old, value]) => ({ field, old, new: value })),
  };
}

afterEach(() => {
  Settings.defaultZone = "system";
});

test.each([
  ["task", "approved", [], "Asha Rao approved this task"],
  ["risk", "created", [["score", null, 15]], "Asha Rao logged this risk, scored 15"],
  ["risk", "updated", [["score", 15, 20]], "Asha Rao raised the score from 15 to 20"],
  ["risk", "updated", [["score", 20, 8]], "Asha Rao lowered the score from 20 to 8"],
  [
    "meeting",
    "attendance_marked",
    [["participant", "Ravi", "Ravi"]],
    "Asha Rao marked attendance for Ravi",
  ],
  ["meeting", "action_of_a_newer_server", [], "Asha Rao made a change"],
])("summarises %s %s %j", (subjectType, action, changes, expected) => {
  expect(summariseEntry(buildEntry(subjectType, action, changes))).toBe(expected);
});

test("an entry without an actor is attributed to Quorate", () => {
  const entry = buildEntry("organisation", "created", [], null);
  expect(summariseEntry(entry)).toBe("Quorate set up the organisation");
});

test.each([
  ["task", ["status", "in_review", "in_progress"], "Status changed from In review to In progress"],
  ["task", ["reviewer", "Ravi", null], "Reviewer removed (was Ravi)"],
  [
    "task",
    ["description", "", "{{field}} $t(common.add)"],
    "Description set to “{{field}} $t(common.add)”",
  ],
  ["task", ["meeting", "", "Kick-off"], "Meeting changed from one you can't open to “Kick-off”"],
  ["meeting", ["status", "scheduled", "held"], "Status changed from Scheduled to Held"],
  ["meeting", ["attendance", "unknown", "absent"], "Attendance changed from Not marked to Absent"],
  ["meeting", ["agenda", ["Budget"], []], "Agenda removed (was “Budget”)"],
  ["meeting", ["participants", ["Ravi", "Ravi"], ["Ravi"]], "No longer invited: Ravi"],
  ["member", ["active", true, false], "Access changed from Active to Deactivated"],
  ["organisation", ["maskScreens", false, true], "Screen masking changed from Off to On"],
])("describes the %s change %j", (subjectType, change, expected) => {
  expect(describeChanges(buildEntry(subjectType, "updated", [change]))).toEqual([expected]);
});

test("a start is described before its end", () => {
  const entry = buildEntry("meeting", "created", [
    ["end", null, "2020-01-15T10:00:00Z"],
    ["start", null, "2020-01-15T09:00:00Z"],
  ]);
  expect(describeChanges(entry).join("\n")).toMatch(/^Start: .*\nEnd: /);
});

test("a due date stays on its day west of Greenwich", () => {
  Settings.defaultZone = "America/Los_Angeles";
  const entry = buildEntry("task", "created", [["dueDate", null, "2020-01-15"]]);
  expect(describeChanges(entry)).toEqual([expect.stringMatching(/^Due date: Wed.*15.*2020$/)]);
});
