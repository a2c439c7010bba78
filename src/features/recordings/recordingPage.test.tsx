import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildMember, createErrorResponse, pressButton, renderPage } from "../../../test";
import { buildRecording } from "../../../test/recordings";
import * as textSearch from "../../shared/utils/textSearch";
import { segmentStarted } from "../../store/recorderSlice";
import { startSession } from "../../store/sessionThunks";
import { localRecordingAdded } from "../../store/uploadsSlice";
import { RecordingsSection } from "./components/RecordingsSection";
import { buildLocalRecording } from "./model/localRecordings";
import { RecordingPage } from "./pages/RecordingPage";
import { UnsentRecordingsPage } from "./pages/UnsentRecordingsPage";

const ITEM = { recordingId: "recording-1", state: "proposed", recordId: null };
const DECISION = {
  ...ITEM,
  id: "item-1",
  kind: "decision",
  text: "Move on Friday.",
  startSec: 62,
  allowedActions: ["confirm", "dismiss"],
};
const TASK = {
  ...ITEM,
  id: "item-2",
  kind: "task",
  text: "Test the link.",
  startSec: 95,
  allowedActions: ["create_task", "dismiss"],
};

function buildTranscript(texts: string[]) {
  const segments = texts.map((text, index) => ({
    text,
    startSec: index * 4,
    endSec: index * 4 + 3,
  }));
  return { text: texts.join(" "), segments, isComplete: true };
}

function openRecording(overrides = {}, { routes = {}, member = buildMember() } = {}) {
  const recording = buildRecording({
    transcript: buildTranscript(["Good morning", "La revisión (C++)", "Goodbye"]),
    summary: { items: [DECISION, TASK] },
    ...overrides,
  });
  return renderPage(RecordingPage, {
    params: { recordingId: "recording-1" },
    member,
    routes: {
      "GET /recordings/recording-1": recording,
      "GET /recordings/recording-1/metadata": buildRecording(),
      ...routes,
    },
  });
}

async function openTranscript() {
  await userEvent.press(await screen.findByRole("tab", { name: "Transcript" }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an edited decision is confirmed with its new text", async () => {
  const confirmed = {
    ...DECISION,
    text: "Move on Monday.",
    state: "confirmed",
    allowedActions: [],
  };
  const route = "POST /summary-items/item-1/confirm";
  const { api } = await openRecording({}, { routes: { [route]: confirmed } });
  await pressButton("Edit and confirm: Move on Friday.");
  fireEvent.changeText(screen.getByDisplayValue("Move on Friday."), "Move on Monday.");
  await pressButton("Confirm");
  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
  expect(api.getRequests(route)).toMatchObject([{ body: { text: "Move on Monday." } }]);
});

test("a dismissed item leaves the summary", async () => {
  const routes = { "POST /summary-items/item-1/dismiss": { ...DECISION, state: "dismissed" } };
  await openRecording({}, { routes });
  await pressButton("Dismiss: Move on Friday.");
  expect(await screen.findByText("Show 1 dismissed item")).toBeOnTheScreen();
  expect(screen.queryByText("Move on Friday.")).toBeNull();
});

test("Create task opens the editor with the suggestion", async () => {
  const { onNavigate } = await openRecording();
  await pressButton("Create task: Test the link.");
  expect(onNavigate).toHaveBeenCalledWith("TaskEditor", {
    meetingId: "meeting-1",
    summaryItemId: "item-2",
    title: "Test the link.",
  });
});

test("a processing recording is polled every 5 s until it is done", async () => {
  const route = "GET /recordings/recording-1";
  const { api } = await openRecording({
    state: "transcribing",
    isProcessing: true,
    transcript: null,
    summary: null,
  });
  await screen.findByText("Transcribing");
  api.routes[route] = buildRecording({ summary: { items: [DECISION] } });
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.getByText("Move on Friday.")).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(api.getRequests(route)).toHaveLength(2);
});

test("a failed summary keeps the transcript and offers Retry", async () => {
  const { api } = await openRecording({
    state: "failed",
    error: "summary_failed",
    summary: null,
    allowedActions: ["retry"],
  });
  await pressButton("Retry");
  expect(api.getRequests("POST /recordings/recording-1/retry")).toHaveLength(1);
  await openTranscript();
  expect(screen.getByText("Good morning")).toBeOnTheScreen();
});

test("with AI off only the player is shown", async () => {
  await openRecording({}, { member: buildMember({ organisation: { aiEnabled: false } }) });
  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  expect(screen.queryByText(/transcri|summar|Friday/i)).toBeNull();
});

test("a recording still plays when the server has just switched AI off", async () => {
  const routes = { "GET /recordings/recording-1": createErrorResponse(403, "ai_disabled") };
  await openRecording({}, { routes });
  expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
});

test("an item's time plays its speech", async () => {
  const { services } = await openRecording();
  await pressButton("Play from 1:02");
  expect(services.startPlayer.mock.lastCall[0]).toMatchObject({
    startSec: 62,
    headers: { Authorization: "Bearer access-1" },
  });
});

test("playback continues from its position under a refreshed token", async () => {
  const { services, store } = await openRecording();
  await pressButton("Play");
  act(() => services.startPlayer.mock.lastCall[0].onStatus({ state: "playing", positionSec: 300 }));
  await act(() =>
    store.dispatch(startSession({ accessToken: "access-2", refreshToken: "refresh-2" })),
  );
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(services.startPlayer.mock.lastCall[0]).toMatchObject({
    startSec: 300,
    headers: { Authorization: "Bearer access-2" },
  });
});

test("playback is refused while a recording runs", async () => {
  const { services, store } = await openRecording();
  act(() => void store.dispatch(segmentStarted({ id: "local-1", canRecordInBackground: true })));
  await pressButton("Play");
  expect(services.startPlayer).not.toHaveBeenCalled();
});

test.each(["REVISION", " (c++) "])(
  "searching for %j leaves the matching row",
  async (searchText) => {
    await openRecording();
    await openTranscript();
    fireEvent.changeText(screen.getByPlaceholderText("Search the transcript"), searchText);
    expect(await screen.findByText("1 match")).toBeOnTheScreen();
    expect(screen.queryByText("Good morning")).toBeNull();
  },
);

describe("a 3-hour transcript", () => {
  async function openLongTranscript() {
    const texts = Array.from({ length: 2700 }, (_, index) => `Sentence ${index}`);
    const page = await openRecording({ durationSec: 10_800, transcript: buildTranscript(texts) });
    await openTranscript();
    return page;
  }

  test("mounts only the rows near the viewport", async () => {
    await openLongTranscript();
    expect(screen.getAllByText(/^Sentence/).length).toBeLessThan(50);
  });

  test("renders only the two rows that playback leaves and enters", async () => {
    const { services } = await openLongTranscript();
    await pressButton(/Sentence 1$/);
    const { onStatus } = services.startPlayer.mock.lastCall[0];
    // Each render of a row calls it once.
    const splitByMatches = jest.spyOn(textSearch, "splitByMatches");
    for (const positionSec of [5, 6, 7, 8]) act(() => onStatus({ state: "playing", positionSec }));
    expect(splitByMatches.mock.calls.map(([text]) => text).sort()).toEqual([
      "Sentence 1",
      "Sentence 2",
    ]);
  });
});

describe("import", () => {
  async function pickFile(sizeBytes: number) {
    const page = await renderPage(
      () => <RecordingsSection meetingId="meeting-1" meetingTitle="Budget review" canRecord />,
      { routes: { "GET /meetings/meeting-1/recordings": { items: [] } } },
    );
    page.services.files.contents.set("temporary/picked", "audio");
    page.services.files.pickFile.mockResolvedValue({
      uri: "temporary/picked",
      name: "Meet.MP4",
      sizeBytes,
    });
    await pressButton("Import a recording");
    return page;
  }

  test("a file is queued from persistent storage in the chosen language", async () => {
    const { store, services } = await pickFile(5);
    await userEvent.press(screen.getByText("Español"));
    expect(await screen.findByText("Queued")).toBeOnTheScreen();
    const [{ language, paths }] = store.getState().uploads.recordings;
    expect(language).toBe("es");
    expect(services.files.contents.get(`persistent/${paths[0]}`)).toBe("audio");
  });

  test("a file over the limit is refused with the limit", async () => {
    const { store } = await pickFile(500 * 1024 * 1024 + 1);
    expect(await screen.findByText("This file is larger than 500 MB.")).toBeOnTheScreen();
    expect(store.getState().uploads.recordings).toEqual([]);
  });
});

describe("a recording whose meeting is deleted", () => {
  async function openUnsentRecordings() {
    const meeting = { id: "meeting-2", title: "Follow-up", start: "2020-01-06T09:00:00Z" };
    const page = await renderPage(UnsentRecordingsPage, {
      routes: { "GET /meetings": { items: [meeting] } },
    });
    const recording = buildLocalRecording({ memberId: "member-1", meetingId: "meeting-1" });
    const refusal = { status: "refused", problem: "meetingGone", paths: ["audio.aac"] };
    act(() => void page.store.dispatch(localRecordingAdded({ ...recording, ...refusal })));
    return page;
  }

  test("can be queued for another meeting", async () => {
    const { store } = await openUnsentRecordings();
    await pressButton("Choose another meeting");
    await userEvent.press(await screen.findByText("Follow-up"));
    expect(store.getState().uploads.recordings).toMatchObject([
      { status: "queued", meetingId: "meeting-2" },
    ]);
  });

  test("can be shared", async () => {
    const { services } = await openUnsentRecordings();
    await pressButton("More actions");
    await pressButton("Share or save the audio");
    expect(services.files.shareFile).toHaveBeenCalledWith("persistent/audio.aac");
  });
});

test("the transcript is exported as a text file", async () => {
  const { services } = await openRecording({ meetingTitle: "Review" });
  await pressButton("More actions");
  await pressButton("Export transcript");

  const [uri, mimeType] = services.files.shareFile.mock.lastCall;
  expect(mimeType).toBe("text/plain");
  expect(services.files.contents.get(uri)).toContain("[0:04] La revisión (C++)");
});
