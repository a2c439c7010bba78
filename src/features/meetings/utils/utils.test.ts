import { DateTime } from "luxon";

import { buildCreateBody, buildNewValues, moveStart } from "./meetingForm";
import { getDropIndex } from "./reorder";
import { buildTreeRows } from "./treeRows";

const values = buildNewValues(DateTime.fromISO("2027-03-23T23:41:20Z", { zone: "UTC" }));

test("a new meeting lasts an hour from the next half hour", () => {
  expect(values).toMatchObject({
    start: "2027-03-24T00:00:00.000Z",
    end: "2027-03-24T01:00:00.000Z",
  });
});

test("moving the start repairs an invalid duration", () => {
  const moved = moveStart({ ...values, end: values.start }, "2027-03-25T09:00:00.000Z");

  expect(moved.end).toBe("2027-03-25T10:00:00.000Z");
});

test("blank agenda items are not sent", () => {
  const agenda = [" Venue ", " "].map((text) => ({ key: text, text }));

  expect(buildCreateBody({ ...values, agenda }).agenda).toEqual(["Venue"]);
});

test.each([
  [" meet.google.com/abc-defg-hij ", "https://meet.google.com/abc-defg-hij"],
  ["https://TEAMS.microsoft.com:443/l/19%3ax", "https://TEAMS.microsoft.com:443/l/19%3ax"],
  ["\u200ehttps://meet.google.com/abc\u200b", "https://meet.google.com/abc"],
  ["<https://teams.live.com/meet/1?p=x>", "https://teams.live.com/meet/1?p=x"],
  ["To join, open this link: https://meet.google.com/abc.", "https://meet.google.com/abc"],
  [
    "Help https://a.example Join https://b.example",
    "Help https://a.example Join https://b.example",
  ],
  ["http://example.com", "http://example.com"],
  [" ", null],
])("the link %p is sent as %p", (link, expectedLink) => {
  expect(buildCreateBody({ ...values, link }).link).toBe(expectedLink);
});

test.each([
  [0, 30, 0],
  [0, 50, 1],
  [0, 900, 2],
  [2, -50, 1],
  [1, -900, 0],
])("row %i dragged by %i drops at %i", (index, offsetY, expectedIndex) => {
  expect(getDropIndex([50, 80, 50], index, offsetY)).toBe(expectedIndex);
});

test("a connector continues only to a later sibling", () => {
  const rows = buildTreeRows([0, 1, 2, 1, 2].map((depth) => ({ depth, meeting: null })));

  expect(rows.map((row) => row.continuedLevels)).toEqual([
    [],
    [true],
    [true, false],
    [false],
    [false, false],
  ]);
});
