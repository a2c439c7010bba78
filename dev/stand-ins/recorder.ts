import { randomUUID } from "expo-crypto";

import { type Recorder, SILENCE_DB } from "../../src/core/services/recorder";
import { writeBlob } from "./blobStore";
import { browserFiles } from "./files";

const SAMPLE_RATE = 16_000;
const BYTES_PER_SECOND = SAMPLE_RATE * 2;
const SAVE_INTERVAL_MS = 1_000;
const UNKNOWN_LENGTH = 0xffffffff;

const CAPTURE_WORKLET = `registerProcessor("capture", class extends AudioWorkletProcessor {
  samples = [];
  process([[input = []]]) {
    this.samples.push(...input);
    if (this.samples.length >= 1024) this.port.postMessage(this.samples.splice(0));
    return true;
  }
});`;

/** A WAV header without a length, so that segments concatenate as the phone's do. */
function createWavHeader(): Blob {
  return new Blob([
    "RIFF",
    Uint32Array.of(UNKNOWN_LENGTH),
    "WAVEfmt ",
    Uint32Array.of(16),
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE, BYTES_PER_SECOND),
    Uint16Array.of(2, 16),
    "data",
    Uint32Array.of(UNKNOWN_LENGTH),
  ]);
}

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function createSegment(path: string) {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const workletSource = new Blob([CAPTURE_WORKLET], { type: "text/javascript" });
  await context.audioWorklet.addModule(URL.createObjectURL(workletSource));
  const capture = new AudioWorkletNode(context, "capture");
  const stream = await openMicrophone();
  const status = { durationSec: 0, levelDb: SILENCE_DB };
  let parts: BlobPart[] = [createWavHeader()];

  capture.port.onmessage = ({ data: samples }: MessageEvent<number[]>) => {
    parts.push(Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 0x7fff));
    status.durationSec += samples.length / SAMPLE_RATE;
    status.levelDb = Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
  };

  function save() {
    const blob = new Blob(parts);
    parts = [blob];
    return writeBlob(browserFiles.getPersistentUri(path), blob);
  }
  const saveTimer = setInterval(save, SAVE_INTERVAL_MS);

  return {
    status,
    start: () => context.createMediaStreamSource(stream).connect(capture),
    async stop() {
      clearInterval(saveTimer);
      closeMicrophone(stream);
      await context.close();
      await save();
    },
  };
}

export function createBrowserRecorder(): Recorder {
  let segment: Awaited<ReturnType<typeof createSegment>> | null = null;

  return {
    bytesPerSecond: BYTES_PER_SECOND,

    async hasPermission() {
      return (await navigator.permissions.query({ name: "microphone" })).state === "granted";
    },

    requestPermission: () =>
      openMicrophone()
        .then(closeMicrophone)
        .then(
          () => true,
          () => false,
        ),

    async prepareSegment() {
      const path = `recording-${randomUUID()}.wav`;
      segment = await createSegment(path);
      return { path, canRecordInBackground: true };
    },

    startSegment: () => void segment?.start(),

    getStatus: () =>
      segment
        ? { state: "recording", ...segment.status }
        : { state: "finished", durationSec: 0, levelDb: SILENCE_DB },

    async stopSegment() {
      const stoppedSegment = segment;
      segment = null;
      await stoppedSegment?.stop();
      return stoppedSegment?.status.durationSec ?? 0;
    },
  };
}
