import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { persistStore } from "redux-persist";

import { advanceTime, buildMember, createEnvironment, renderPage, TOKENS } from "../../../test";
import { acceptUploads } from "../../../test/recordings";
import { AppProviders } from "../../AppProviders";
import { meApi } from "../../shared/api/me";
import { createStore } from "../../store";
import { endSession, restoreSession, startSession } from "../../store/sessionThunks";
import { INACTIVITY_TIMEOUT_MS } from "../../store/transferThunks";
import { RecordingsHost } from "./components/RecordingsHost";
import { useRecorderMonitor } from "./hooks/useRecorderMonitor";
import { useUploadQueue } from "./hooks/useUploadQueue";
import { joinSegments } from "./model/localRecordings";
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from "./model/recorderThunks";
import { RecorderPage } from "./pages/RecorderPage";

const TARGET = {
  memberId: "member-1",
  meetingId: "meeting-1",
  meetingTitle: "Budget review",
  language: "en",
};

const rehydrateStore = (store) => new Promise((resolve) => persistStore(store, null, resolve));

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(0);
  await advanceTime(0);
}

/** Simulates `durationSec` of input and one poll. */
async function capture({ recorder }, durationSec: number, character?: string) {
  recorder.capture(durationSec, character);
  await advanceTime(200);
  await advanceTime(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("Recorder page", () => {
  function HostedRecorderPage(props) {
    useRecorderMonitor();
    useUploadQueue();
    return <RecorderPage {...props} />;
  }

  async function openRecorder(services = {}) {
    const page = await renderPage(HostedRecorderPage, {
      params: { meetingId: "meeting-1" },
      routes: { "GET /meetings/meeting-1": { id: "meeting-1", title: "Budget review" } },
      services,
    });
    await act(() => rehydrateStore(page.store));
    await advanceTime(0);
    return { ...page, uploads: acceptUploads(page.services.files) };
  }

  async function openAndStart() {
    const page = await openRecorder();
    await pressButton("Start recording");
    return page;
  }

  test("a refused microphone offers Settings", async () => {
    const { services } = await openRecorder({ recorder: { requestPermission: async () => false } });
    await pressButton("Open Settings");
    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test("Stop uploads the segments in order and opens the recording", async () => {
    const { services, uploads, onNavigate } = await openAndStart();
    await capture(services, 2, "a");
    await pressButton("Pause");
    await pressButton("Resume");
    await capture(services, 1, "b");
    await pressButton("Stop");
    expect(uploads).toEqual(["aab"]);
    expect(onNavigate).toHaveBeenCalledWith("Recording", { recordingId: "recording-1" });
  });

  test("10 minutes, a phone call and 5 more minutes keep 15 minutes", async () => {
    const { services, uploads } = await openAndStart();
    await capture(services, 600);
    services.recorder.status.state = "interrupted";
    await capture(services, 240);
    expect(screen.getByText(/A call or another app has the microphone/)).toBeOnTheScreen();
    await pressButton("Resume");
    await capture(services, 300);
    expect(screen.getByText("15:00")).toBeOnTheScreen();
    await pressButton("Stop");
    expect(uploads[0]).toHaveLength(900);
  });

  test("the 2:50 warning counts recorded time only", async () => {
    const { services } = await openAndStart();
    await capture(services, 169 * 60);
    await pressButton("Pause");
    jest.setSystemTime(Date.now() + 3_600_000);
    await pressButton("Resume");
    await capture(services, 59);
    expect(screen.queryByText(/10 minutes left/)).toBeNull();
    await capture(services, 1);
    expect(screen.getByText(/10 minutes left/)).toBeOnTheScreen();
  });

  test("3 hours of recorded time stop and upload the recording", async () => {
    const { services, uploads } = await openAndStart();
    await capture(services, 3600);
    await pressButton("Pause");
    await pressButton("Resume");
    expect(services.recorder.startSegment).toHaveBeenLastCalledWith(7200);
    await capture(services, 7200);
    await advanceTime(1_000);
    expect(uploads[0]).toHaveLength(10_800);
  });

  test("10 silent seconds show a warning", async () => {
    const { services } = await openAndStart();
    services.recorder.status.levelDb = -160;
    await capture(services, 10);
    expect(screen.getByText(/isn't picking up any sound/)).toBeOnTheScreen();
  });

  test("a full disk pauses the recording", async () => {
    const { services } = await openAndStart();
    services.files.getFreeBytes.mockResolvedValue(1000);
    await capture(services, 60);
    expect(screen.getByText(/storage is full. Everything so far is saved/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });

  test("a failed start leaves nothing in the queue", async () => {
    const { services, store } = await openRecorder();
    services.recorder.prepareSegment.mockRejectedValueOnce(new Error("Session is busy"));
    await pressButton("Start recording");
    expect(store.getState().uploads.recordings).toEqual([]);
    expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
  });
});

describe("above the navigators", () => {
  /** Starts the app's store from AsyncStorage. A second call is a restart without any clean-up. */
  async function startApp(environment = createEnvironment()) {
    const { services } = environment;
    const store = createStore(services);
    await rehydrateStore(store);
    await store.dispatch(restoreSession());
    await store.dispatch(meApi.endpoints.getMe.initiate());
    render(
      <AppProviders services={services} store={store} navigationProps={{}}>
        <RecordingsHost />
      </AppProviders>,
    );
    await advanceTime(0);

    async function run(thunk) {
      await act(() => store.dispatch(thunk));
      await advanceTime(0);
    }
    return { ...environment, store, run, getQueue: () => store.getState().uploads.recordings };
  }

  async function recordAudio({ run, services }) {
    await run(startRecording(TARGET));
    await capture(services, 3);
    await run(stopRecording());
  }

  async function startFailingUpload(respond = () => Promise.reject(new Error("Connection lost"))) {
    const app = await startApp();
    app.services.files.uploadFile.mockImplementation(respond);
    await recordAudio(app);
    return { ...app, files: app.services.files };
  }

  async function exhaustRetries() {
    for (const delayMs of [30_000, 120_000, 600_000]) await advanceTime(delayMs);
  }

  test("after a kill at minute 40 the next start offers 40 minutes", async () => {
    const app = await startApp();
    await app.run(startRecording(TARGET));
    app.services.recorder.capture(2400);
    screen.unmount();

    const uploads = acceptUploads(app.services.files);
    await startApp(app);
    expect(screen.getByText(/“Budget review”. 40:00 of audio is saved/)).toBeOnTheScreen();
    await pressButton("Upload");
    expect(uploads[0]).toHaveLength(2400);
  });

  test("the end of the session does not stop the recording", async () => {
    const { run, services } = await startApp();
    await run(startRecording(TARGET));
    await run(endSession("expired"));
    await capture(services, 65);
    expect(screen.getByText("Recording · 1:05")).toBeOnTheScreen();
    expect(screen.queryByText("Budget review")).toBeNull();
  });

  test("another member's session does not upload the recording", async () => {
    const { api, run, files } = await startFailingUpload();
    await run(endSession("signedOut"));
    api.routes["GET /me"] = buildMember({ id: "member-2" });
    await run(startSession(TOKENS));
    await run(meApi.endpoints.getMe.initiate());
    await advanceTime(30_000);
    expect(files.uploadFile).toHaveBeenCalledTimes(1);
  });

  test("retries follow at 30 s, 2 min and 10 min, and then it fails", async () => {
    const attemptTimes = [];
    const { getQueue } = await startFailingUpload(() => {
      attemptTimes.push(Date.now());
      return Promise.reject(new Error("Connection lost"));
    });
    await exhaustRetries();
    await advanceTime(3_600_000);
    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays).toEqual([30_000, 120_000, 600_000]);
    expect(getQueue()).toMatchObject([{ status: "failed" }]);
  });

  test("reconnecting restarts a failed upload", async () => {
    const { services, files, getQueue } = await startFailingUpload();
    await exhaustRetries();
    acceptUploads(files);
    await act(async () => services.connectivity.setOnline(false));
    await act(async () => services.connectivity.setOnline(true));
    await advanceTime(0);
    expect(getQueue()).toEqual([]);
  });

  test("a queued upload survives a restart", async () => {
    const app = await startFailingUpload();
    screen.unmount();
    const uploads = acceptUploads(app.files);
    await startApp(app);
    expect(uploads).toEqual(["aaa"]);
  });

  test("after a lost response the retry repeats the key, and then the file is deleted", async () => {
    const { files } = await startFailingUpload();
    acceptUploads(files);
    await advanceTime(30_000);
    const [[firstUrl], [secondUrl]] = files.uploadFile.mock.calls;
    expect(firstUrl).toMatch(/idempotencyKey=[\w-]{36}/);
    expect(secondUrl).toBe(firstUrl);
    expect(files.contents.size).toBe(0);
  });

  test("a checksum mismatch keeps the file and retries under a new key", async () => {
    const body = JSON.stringify({ id: "recording-1", md5: "different" });
    const { files } = await startFailingUpload(async () => ({ status: 201, body }));
    await advanceTime(30_000);
    const [[firstUrl], [secondUrl]] = files.uploadFile.mock.calls;
    expect(secondUrl).not.toBe(firstUrl);
    expect([...files.contents.values()]).toEqual(["aaa"]);
  });

  test("an unreadable local file does not delete the server's copy", async () => {
    const app = await startApp();
    acceptUploads(app.services.files);
    app.services.files.computeMd5 = async () => null;
    await recordAudio(app);
    expect(app.services.files.uploadFile).toHaveBeenCalledTimes(1);
    expect(app.api.getRequests("DELETE /recordings/recording-1")).toEqual([]);
  });

  test.each([
    [422, { code: "invalid_input", fields: { meetingId: "not_found" } }, "meetingGone"],
    [403, { code: "forbidden" }, "forbidden"],
  ])("a %i refusal stops the retries and keeps the file", async (status, body, problem) => {
    const { files, getQueue } = await startFailingUpload(async () => ({
      status,
      body: JSON.stringify(body),
    }));
    await exhaustRetries();
    expect(files.uploadFile).toHaveBeenCalledTimes(1);
    expect(getQueue()).toMatchObject([{ status: "refused", problem }]);
    expect(files.contents.size).toBe(1);
  });

  test("a rejected token is refreshed without spending a retry", async () => {
    const app = await startApp();
    app.api.routes["POST /auth/refresh"] = { accessToken: "access-2", refreshToken: "refresh-2" };
    acceptUploads(app.services.files);
    app.services.files.uploadFile.mockResolvedValueOnce({ status: 401, body: "{}" });
    await recordAudio(app);
    expect(app.services.files.uploadFile.mock.lastCall[2].headers).toEqual({
      Authorization: "Bearer access-2",
    });
    expect(app.getQueue()).toEqual([]);
  });

  test("only inactivity times an upload out", async () => {
    const { files } = await startFailingUpload(() => new Promise(() => {}));
    const { signal, onProgress } = files.uploadFile.mock.lastCall[2];
    await advanceTime(INACTIVITY_TIMEOUT_MS - 5_000);
    act(() => onProgress(0.5));
    await advanceTime(INACTIVITY_TIMEOUT_MS - 5_000);
    expect(signal.aborted).toBe(false);
    await advanceTime(5_000);
    expect(signal.aborted).toBe(true);
  });

  async function recordTwoSegments({ run, services }) {
    await run(startRecording(TARGET));
    await capture(services, 2, "a");
    await run(pauseRecording("user"));
    await run(resumeRecording());
    await capture(services, 1, "b");
    await run(pauseRecording("user"));
  }

  test("a join that is cut short keeps the segments", async () => {
    const app = await startApp();
    const { files } = app.services;
    files.concatenateFiles.mockImplementation(async (_uris, uri) => files.contents.set(uri, "a"));
    await recordTwoSegments(app);
    await app.run(stopRecording());
    expect([...files.contents.values()]).toEqual(["aa", "b"]);
  });

  test("two concurrent joins leave one complete file", async () => {
    const app = await startApp();
    await recordTwoSegments(app);
    const join = () => app.store.dispatch(joinSegments(app.getQueue()[0].id));
    const [firstUri, secondUri] = await act(() => Promise.all([join(), join()]));
    expect(secondUri).toBe(firstUri);
    expect([...app.services.files.contents]).toEqual([[firstUri, "aab"]]);
  });
});
