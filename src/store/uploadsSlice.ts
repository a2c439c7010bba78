import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Language } from "../core/i18n";
import { selectMember } from "./sessionSlice";

export type UploadProblem =
  | "unreachable"
  | "server"
  | "storage"
  | "checksum"
  | "meetingGone"
  | "forbidden"
  | "tooLarge"
  | "tooLong"
  | "empty"
  | "notAudio"
  | "rejected";

/** Audio on this phone that the server has not confirmed yet. */
export interface LocalRecording {
  id: string;
  idempotencyKey: string;
  memberId: string;
  meetingId: string;
  meetingTitle: string;
  language: Language;
  createdAt: string;
  /** Null for an imported file, which only the server measures. */
  durationSec: number | null;
  /** The segments in persistent storage, in order. */
  paths: string[];
  /**
   * `recovered`: the app ended while recording. `failed`: the retries ran out.
   * `refused`: the server would refuse another attempt too.
   */
  status: "recording" | "recovered" | "queued" | "failed" | "refused";
  failureCount: number;
  /** Epoch milliseconds; 0 is at once. */
  nextAttemptAtMs: number;
  problem: UploadProblem | null;
}

interface UploadsState {
  /** The only persisted field. */
  recordings: LocalRecording[];
  transfer: { id: string; progress: number } | null;
  /** The server's ids, by the id of each local recording uploaded since start-up. */
  uploadedIds: Record<string, string>;
}

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export const QUEUED = {
  status: "queued",
  failureCount: 0,
  nextAttemptAtMs: 0,
  problem: null,
} as const;

const initialState: UploadsState = { recordings: [], transfer: null, uploadedIds: {} };

function findRecording(state: UploadsState, id: string | undefined) {
  return state.recordings.find((recording) => recording.id === id);
}

export const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    localRecordingAdded(state, action: PayloadAction<LocalRecording>) {
      state.recordings.push(action.payload);
    },
    localRecordingChanged(state, action: PayloadAction<{ id: string } & Partial<LocalRecording>>) {
      Object.assign(findRecording(state, action.payload.id) ?? {}, action.payload);
    },
    localRecordingRemoved(state, action: PayloadAction<string>) {
      state.recordings = state.recordings.filter(({ id }) => id !== action.payload);
    },
    transferProgressed(state, action: PayloadAction<UploadsState["transfer"]>) {
      state.transfer = action.payload;
    },
    uploadConfirmed(state, action: PayloadAction<{ id: string; recordingId: string }>) {
      state.uploadedIds[action.payload.id] = action.payload.recordingId;
    },
    uploadFailed(
      state,
      { payload }: PayloadAction<{ id: string; problem: UploadProblem; nowMs: number }>,
    ) {
      const recording = findRecording(state, payload.id);
      if (!recording) return;
      const delayMs = RETRY_DELAYS_MS[recording.failureCount++];
      recording.problem = payload.problem;
      if (delayMs === undefined) recording.status = "failed";
      else recording.nextAttemptAtMs = payload.nowMs + delayMs;
    },
    connectionRestored(state) {
      for (const recording of state.recordings) {
        if (["queued", "failed"].includes(recording.status)) Object.assign(recording, QUEUED);
      }
    },
  },
  selectors: {
    selectAllLocalRecordings: (state) => state.recordings,
    selectLocalRecording: findRecording,
    selectIsTransferring: (state) => state.transfer !== null,
    selectUploadProgress: ({ transfer }, id: string) =>
      transfer?.id === id ? transfer.progress : null,
    selectUploadedRecordingId: (state, id: string | undefined) =>
      id ? state.uploadedIds[id] : undefined,
  },
});

export const {
  localRecordingAdded,
  localRecordingChanged,
  localRecordingRemoved,
  transferProgressed,
  uploadConfirmed,
  uploadFailed,
  connectionRestored,
} = uploadsSlice.actions;

export const {
  selectAllLocalRecordings,
  selectLocalRecording,
  selectIsTransferring,
  selectUploadProgress,
  selectUploadedRecordingId,
} = uploadsSlice.selectors;

/** The signed-in member's local recordings. Those of other members stay hidden and unsent. */
export const selectUnsentRecordings = createSelector(
  [selectAllLocalRecordings, selectMember],
  (recordings, member) => recordings.filter(({ memberId }) => memberId === member?.id),
);

export const selectUnsentRecordingCount = createSelector(
  [selectUnsentRecordings],
  (recordings) => recordings.length,
);
