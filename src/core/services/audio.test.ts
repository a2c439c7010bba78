import * as Audio from "expo-audio";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { Platform } from "react-native";

import { startDevicePlayer } from "./player";
import { createDeviceRecorder } from "./recorder";

jest.mock("expo-keep-awake");
jest.mock("expo-audio", () => {
  const createEmitter = () => ({
    addListener(_name, listener) {
      this.emit = listener;
      return { remove: jest.fn() };
    },
  });
  const createRecorder = () => ({
    ...createEmitter(),
    uri: "file:///container/Documents/Audio/recording-1.aac",
    isRecording: false,
    currentTime: 0,
    status: { canRecord: true, isRecording: true, metering: -30 },
    getStatus() {
      return this.status;
    },
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(function () {
      this.isRecording = true;
    }),
    pause: jest.fn(),
    stop: jest.fn(async function () {
      this.currentTime = 0;
    }),
    release: jest.fn(),
  });
  const playerMethods = ["play", "pause", "seekTo", "setPlaybackRate", "remove", "release"];
  return {
    ...jest.requireActual("expo-audio/src/RecordingConstants"),
    AudioModule: { AudioRecorder: jest.fn(createRecorder) },
    createAudioPlayer: jest.fn(() => ({
      ...createEmitter(),
      ...Object.fromEntries(playerMethods.map((name) => [name, jest.fn()])),
    })),
    setAudioModeAsync: jest.fn(),
    requestNotificationPermissionsAsync: jest.fn(async () => ({ granted: true })),
  };
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("recorder", () => {
  async function startRecorder() {
    const recorder = createDeviceRecorder();
    const segment = await recorder.prepareSegment();
    recorder.startSegment(600);
    return { recorder, segment, native: Audio.AudioModule.AudioRecorder.mock.results[0].value };
  }

  test("it writes mono ADTS into the document directory", async () => {
    await startRecorder();
    expect(Audio.AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
      directory: "document",
      extension: ".aac",
      numberOfChannels: 1,
      outputFormat: Platform.OS === "ios" ? "aac " : "aac_adts",
    });
  });

  test("the path is relative to the document directory", async () => {
    expect((await startRecorder()).segment.path).toBe("Audio/recording-1.aac");
  });

  test("the native recorder enforces the remaining duration", async () => {
    expect((await startRecorder()).native.record).toHaveBeenCalledWith({ forDuration: 600 });
  });

  test("it continues in the background", async () => {
    await startRecorder();
    expect(Audio.setAudioModeAsync.mock.lastCall[0].allowsBackgroundRecording).toBe(true);
  });

  test("the duration survives the reset in stop()", async () => {
    const { recorder, native } = await startRecorder();
    native.currentTime = 42;
    expect(await recorder.stopSegment()).toBe(42);
  });

  test("a failing stop() still releases the microphone", async () => {
    const { recorder, native } = await startRecorder();
    native.stop.mockRejectedValue(new Error("No activity"));
    await recorder.stopSegment();
    expect(native.release).toHaveBeenCalled();
  });

  test("an input that the system halted is reported and made resumable", async () => {
    const { recorder, native } = await startRecorder();
    native.isRecording = false;
    expect(recorder.getStatus().state).toBe("interrupted");
    expect(native.pause).toHaveBeenCalled();
  });

  test("a segment finished in the background counts the time until it finished", async () => {
    const { recorder, native } = await startRecorder();
    jest.advanceTimersByTime(90_000);
    native.emit({ isFinished: true });
    jest.advanceTimersByTime(30_000);
    expect(recorder.getStatus()).toMatchObject({ state: "finished", durationSec: 90 });
  });

  if (Platform.OS === "android") {
    test("without the notification permission it keeps the screen awake instead", async () => {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
      Audio.requestNotificationPermissionsAsync.mockResolvedValueOnce({ granted: false });
      expect((await startRecorder()).segment.canRecordInBackground).toBe(false);
      expect(activateKeepAwakeAsync).toHaveBeenCalled();
    });
  }
});

describe("player", () => {
  const source = { url: "https://api.example.com/audio", headers: { Authorization: "Bearer a" } };
  const onStatus = jest.fn();

  async function startPlayer() {
    const player = await startDevicePlayer({ ...source, startSec: 75, rate: 1.5, onStatus });
    const native = Audio.createAudioPlayer.mock.results[0].value;
    async function finishLoading() {
      native.emit({ isLoaded: true, currentTime: 0 });
      await jest.advanceTimersByTimeAsync(0);
    }
    return { player, native, finishLoading };
  }

  test("the token travels in a header", async () => {
    await startPlayer();
    expect(Audio.createAudioPlayer.mock.lastCall[0]).toEqual({
      uri: source.url,
      headers: source.headers,
    });
  });

  test("it plays from startSec once loaded", async () => {
    const { native, finishLoading } = await startPlayer();
    expect(native.play).not.toHaveBeenCalled();
    await finishLoading();
    expect(native.seekTo).toHaveBeenCalledWith(75, 0, 0);
    expect(native.play).toHaveBeenCalled();
  });

  test("a pause during the load prevents playback", async () => {
    const { player, native, finishLoading } = await startPlayer();
    player.pause();
    await finishLoading();
    expect(native.play).not.toHaveBeenCalled();
  });

  test("a load error is reported at startSec", async () => {
    (await startPlayer()).native.emit({ error: "404", currentTime: 0 });
    expect(onStatus).toHaveBeenCalledWith({ state: "failed", positionSec: 75 });
  });
});
