import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { buildMember, createErrorResponse, renderPage } from "../../../test";
import { buildMeeting } from "../../../test/meetings";
import { buildRisk } from "../../../test/risks";
import { buildTask } from "../../../test/tasks";
import { Button } from "../../shared/components";
import { buildTranscriptText } from "./buildTranscriptText";
import { CsvExportButton } from "./components/CsvExportButton";
import { useRecordExport } from "./components/useRecordExport";

jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  useLocales: jest.fn(),
}));

const MARKUP = `<img src="x"> & more`;

const buildPage = (items = [], nextCursor = null) => ({ items, nextCursor });

function RecordExportPage() {
  const exportRecord = useRecordExport();
  return <Button label="Export" onPress={() => exportRecord("m1")} />;
}

async function startRecordExport(routes = {}, member = buildMember()) {
  const { services } = await renderPage(RecordExportPage, {
    member,
    routes: {
      "GET /meetings/m1": buildMeeting(),
      "GET /meetings/m1/minutes": { html: "<p><b>निर्णय</b></p>" },
      "GET /meetings/m1/decisions": buildPage(),
      "GET /meetings/m1/discussion-points": buildPage(),
      "GET /meetings/m1/approvals": buildPage(),
      "GET /tasks": buildPage(),
      "GET /risks": buildPage(),
      ...routes,
    },
  });
  await userEvent.press(screen.getByRole("button", { name: "Export" }));
  return services;
}

async function exportRecordHtml(routes?, member?) {
  const { files } = await startRecordExport(routes, member);
  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  return files.contents.get(files.shareFile.mock.calls[0][0]);
}

describe("the meeting record", () => {
  test("keeps the minutes' markup and escapes all other text", async () => {
    const member = { id: "member-2", name: MARKUP };
    const html = await exportRecordHtml({
      "GET /meetings/m1": buildMeeting({
        title: MARKUP,
        agenda: [MARKUP],
        participants: [{ member, attendance: "present" }],
      }),
      "GET /meetings/m1/decisions": buildPage([{ text: MARKUP }]),
      "GET /meetings/m1/approvals": buildPage([
        {
          approvedBy: member,
          approvedAt: "2020-01-06",
          reopenedBy: member,
          reopenedAt: "2020-01-07",
          reopenReason: MARKUP,
        },
      ]),
      "GET /tasks": buildPage([buildTask({ title: MARKUP, assignee: member })]),
      "GET /risks": buildPage([buildRisk({ title: MARKUP, owner: member })]),
    });
    expect(html).toContain("<p><b>निर्णय</b></p>");
    expect(html).toContain("&#60;img src=&#34;x&#34;&#62; &#38; more");
    expect(html).not.toContain("<img");
  });

  test.each([
    ["GET /meetings/m1/decisions", (text) => ({ text })],
    ["GET /tasks", (title) => buildTask({ title })],
    ["GET /risks", (title) => buildRisk({ title })],
  ])("includes every page of %s", async (route, buildItem) => {
    const html = await exportRecordHtml({
      [route]: ({ query }) =>
        query.cursor
          ? buildPage([buildItem("Last row")])
          : buildPage([buildItem("First row")], "next"),
    });
    expect(html).toMatch(/First row.*Last row/s);
  });

  test("names the fields that changed after the approval", async () => {
    const approval = {
      id: "a1",
      approvedBy: { name: "Ravi" },
      approvedAt: "2020-01-06",
      reopenedAt: null,
    };
    const html = await exportRecordHtml({
      "GET /meetings/m1/approvals": buildPage([approval]),
      "GET /approvals/a1": { ...approval, changedFields: ["agenda"] },
    });
    expect(html).toContain("Changed since this approval: Agenda.");
  });

  test("says that a member's copy lists only their tasks and risks", async () => {
    const html = await exportRecordHtml({}, buildMember({ role: "member" }));
    expect(html).toContain("Only the tasks and risks that Asha Rao may see are listed.");
  });

  test("is not printed if a part fails to load", async () => {
    const { printer } = await startRecordExport({
      "GET /risks": createErrorResponse(500, "internal"),
    });
    expect(await screen.findByText(/The server had a problem/)).toBeTruthy();
    expect(printer.printToFile).not.toHaveBeenCalled();
  });
});

test.each([
  [".", "comma"],
  [",", "semicolon"],
])(
  "with the decimal separator %s, a CSV has the list's filters and a %s",
  async (decimalSeparator, delimiter) => {
    jest.mocked(useLocales).mockReturnValue([{ decimalSeparator }]);
    const criteria = { filter: "mine", includeFinished: false, status: undefined };
    const { services } = await renderPage(() => (
      <CsvExportButton resource="tasks" name="Tasks" criteria={criteria} />
    ));

    await userEvent.press(screen.getByRole("button", { name: "Export as CSV" }));

    await waitFor(() =>
      expect(services.files.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(/\.csv$/),
        "text/csv",
      ),
    );
    expect(services.files.downloadFile.mock.calls[0][0]).toBe(
      `${services.apiUrl}/exports/tasks?filter=mine&includeFinished=false&delimiter=${delimiter}`,
    );
  },
);

test("a partial transcript says so above its timed lines", () => {
  const transcript = { isComplete: false, segments: [{ startSec: 65, text: "ನಿರ್ಧಾರ" }] };
  const text = buildTranscriptText({ meetingTitle: "Review", createdAt: "2020-01-06", transcript });
  expect(text).toMatch(
    /^Review\n.*\nPart of this recording could not be transcribed.\n\n\[1:05] ನಿರ್ಧಾರ\n$/,
  );
});
