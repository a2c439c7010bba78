/** A recorder that writes one character per second into the fake file service. */
export function createFakeRecorder(files) {
  let segmentCount = 0;
  let uri = "";
  const status = { state: "finished", durationSec: 0, levelDb: -20 };

  return {
    /** Assign to it to interrupt the segment or to change its level. */
    status,
    /** Simulates `durationSec` of input, which is kept only in the state "recording". */
    capture(durationSec: number, character = "a") {
      if (status.state !== "recording") return;
      status.durationSec += durationSec;
      files.contents.set(uri, (files.contents.get(uri) ?? "") + character.repeat(durationSec));
    },
    bytesPerSecond: 1,
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    prepareSegment: jest.fn(async () => {
      const path = `segment-${++segmentCount}.aac`;
      uri = files.getPersistentUri(path);
      return { path, canRecordInBackground: true };
    }),
    startSegment: jest.fn(() => void (status.state = "recording")),
    getStatus: () => ({ ...status }),
    async stopSegment() {
      const { durationSec } = status;
      Object.assign(status, { state: "finished", durationSec: 0 });
      return durationSec;
    },
  };
}

export function createFakeStartPlayer() {
  return jest.fn(async () => ({
    seekTo: jest.fn(),
    setRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  }));
}
