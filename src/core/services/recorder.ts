import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

export interface SegmentStatus {
  /** The system can resume an `interrupted` segment, but not a `finished` one. */
  state: "recording" | "interrupted" | "finished";
  /** The recorded time, without interruptions. */
  durationSec: number;
  /** The input level in dBFS, from `SILENCE_DB` to 0. */
  levelDb: number;
}

/** Records one segment at a time. Segment files concatenate as bytes and survive a crash. */
export interface Recorder {
  /** The approximate size of a second of audio. */
  bytesPerSecond: number;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Allocates a segment at `path` in persistent storage, without recording yet. */
  prepareSegment(): Promise<{ path: string; canRecordInBackground: boolean }>;
  startSegment(maxDurationSec: number): void;
  getStatus(): SegmentStatus;
  /** Closes the segment and resolves with its duration in seconds; 0 if there is none. */
  stopSegment(): Promise<number>;
}

export const SILENCE_DB = -160;

const KEEP_AWAKE_TAG = "recorder";
const ADTS_HEADER_BYTES_PER_SECOND = 301;

// ADTS has no trailer, so a killed process leaves a playable file; an .m4a would be unplayable.
const OPTIONS = {
  directory: "document",
  extension: ".aac",
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  ...Platform.select({
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
    android: { outputFormat: "aac_adts", audioEncoder: "aac" },
  }),
} satisfies Partial<RecordingOptions>;

/** One native recorder and its file. The library's own duration resets when it stops. */
class Segment {
  readonly recorder = new AudioModule.AudioRecorder(OPTIONS);
  private status: SegmentStatus = { state: "interrupted", durationSec: 0, levelDb: SILENCE_DB };
  private statusTimeMs = 0;

  constructor() {
    this.recorder.addListener("recordingStatusUpdate", ({ isFinished }) => {
      if (isFinished) this.markFinished();
    });
  }

  getStatus(): SegmentStatus {
    if (this.status.state === "finished") return this.status;
    const nativeStatus = this.recorder.getStatus();
    if (!nativeStatus.canRecord) return this.markFinished();

    const { isRecording, currentTime } = this.recorder;
    // iOS can halt the input before the library notices; it resumes only a recorder that it paused.
    if (nativeStatus.isRecording && !isRecording) this.recorder.pause();
    this.statusTimeMs = Date.now();
    this.status = {
      state: isRecording ? "recording" : "interrupted",
      durationSec: Math.max(this.status.durationSec, currentTime),
      levelDb: nativeStatus.metering ?? SILENCE_DB,
    };
    return this.status;
  }

  /** Adds the time since the last poll: Android runs no timers in the background. */
  private markFinished(): SegmentStatus {
    const { state, durationSec } = this.status;
    const unpolledSec = state === "recording" ? (Date.now() - this.statusTimeMs) / 1000 : 0;
    this.status = {
      state: "finished",
      durationSec: durationSec + unpolledSec,
      levelDb: SILENCE_DB,
    };
    return this.status;
  }
}

/** Android's foreground service needs the notification permission. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

export function createDeviceRecorder(): Recorder {
  let segment: Segment | null = null;

  return {
    bytesPerSecond: OPTIONS.bitRate / 8 + ADTS_HEADER_BYTES_PER_SECOND,
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async prepareSegment() {
      const canRecordInBackground = await requestBackgroundRecording();
      await setAudioModeAsync({
        allowsRecording: true,
        allowsBackgroundRecording: canRecordInBackground,
        playsInSilentMode: true,
        // Another app's sound must not interrupt the recording.
        interruptionMode: "mixWithOthers",
      });
      if (!canRecordInBackground) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      segment = new Segment();
      await segment.recorder.prepareToRecordAsync();
      const { uri } = segment.recorder;
      if (!uri) throw new Error("prepareToRecordAsync left the recorder's uri null.");
      // Both systems record into one subdirectory of the document directory.
      return { path: uri.split("/").slice(-2).join("/"), canRecordInBackground };
    },

    startSegment(maxDurationSec) {
      segment?.recorder.record({ forDuration: maxDurationSec });
      segment?.getStatus();
    },

    getStatus: () =>
      segment?.getStatus() ?? { state: "finished", durationSec: 0, levelDb: SILENCE_DB },

    async stopSegment() {
      if (!segment) return 0;
      const { recorder } = segment;
      const { durationSec } = segment.getStatus();
      segment = null;
      // The frames are on disk whether or not these calls succeed, and `release` ends the input.
      await Promise.allSettled([recorder.stop(), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
      recorder.release();
      return durationSec;
    },
  };
}
