import { computeMd5 } from "./fakeFiles";

export function buildRecording(overrides = {}) {
  return {
    id: "recording-1",
    meetingId: "meeting-1",
    createdAt: "2020-01-06T09:00:00Z",
    createdBy: { id: "member-1", name: "Asha Rao", active: true },
    sizeBytes: 2048,
    language: "en",
    durationSec: 600,
    state: "done",
    error: null,
    isProcessing: false,
    progress: 1,
    isAudioReady: true,
    waveformPeaks: [0.2, 0.8],
    allowedActions: [],
    ...overrides,
  };
}

/** Makes `files.uploadFile` answer as the server does. Returns the contents that it receives. */
export function acceptUploads(files) {
  const receivedContents: string[] = [];
  files.uploadFile.mockImplementation(async (_url, uri) => {
    const content = files.contents.get(uri);
    receivedContents.push(content);
    return { status: 201, body: JSON.stringify(buildRecording({ md5: computeMd5(content) })) };
  });
  return receivedContents;
}
