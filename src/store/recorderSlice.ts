import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SegmentStatus } from "../core/services/recorder";

export const LEVEL_COUNT = 44;

/** A quiet room measures about -60 dBFS; a microphone that another app holds measures far less. */
const SILENT_INPUT_DB = -85;
const SILENCE_WARNING_SEC = 10;

export type PauseReason = "user" | "system" | "storageFull";

/** The recording in progress. Its files are listed in the local recording with the same `id`. */
export interface ActiveRecording {
  id: string;
  phase: "recording" | "interrupted" | "paused";
  pauseReason: PauseReason | null;
  canRecordInBackground: boolean;
  closedSegmentsSec: number;
  durationSec: number;
  lastSoundSec: number;
  /** The latest input levels in dBFS, oldest first. */
  levelsDb: number[];
}

interface RecorderState {
  active: ActiveRecording | null;
  /** True while a segment opens or closes. */
  isBusy: boolean;
}

const initialState: RecorderState = { active: null, isBusy: false };

export const recorderSlice = createSlice({
  name: "recorder",
  initialState,
  reducers: {
    busyChanged(state, action: PayloadAction<boolean>) {
      state.isBusy = action.payload;
    },
    segmentStarted(state, action: PayloadAction<{ id: string; canRecordInBackground: boolean }>) {
      const durationSec = state.active?.durationSec ?? 0;
      state.active = {
        ...action.payload,
        phase: "recording",
        pauseReason: null,
        closedSegmentsSec: durationSec,
        durationSec,
        lastSoundSec: durationSec,
        levelsDb: state.active?.levelsDb ?? [],
      };
    },
    segmentPolled({ active }, { payload }: PayloadAction<SegmentStatus>) {
      if (!active) return;
      active.durationSec = active.closedSegmentsSec + payload.durationSec;
      active.phase = payload.state === "recording" ? "recording" : "interrupted";
      if (payload.state !== "recording") return;
      active.levelsDb = [...active.levelsDb, payload.levelDb].slice(-LEVEL_COUNT);
      if (payload.levelDb > SILENT_INPUT_DB) active.lastSoundSec = active.durationSec;
    },
    segmentClosed(
      { active },
      { payload }: PayloadAction<{ durationSec: number; reason: PauseReason }>,
    ) {
      if (!active) return;
      active.closedSegmentsSec += payload.durationSec;
      active.durationSec = active.closedSegmentsSec;
      active.phase = "paused";
      active.pauseReason = payload.reason;
    },
    recordingStopped(state) {
      state.active = null;
    },
  },
  selectors: {
    selectActiveRecording: (state) => state.active,
    selectActiveRecordingId: (state) => state.active?.id,
    selectIsRecorderBusy: (state) => state.isBusy,
  },
});

export const { busyChanged, segmentStarted, segmentPolled, segmentClosed, recordingStopped } =
  recorderSlice.actions;
export const { selectActiveRecording, selectActiveRecordingId, selectIsRecorderBusy } =
  recorderSlice.selectors;

export function isInputSilent({ phase, durationSec, lastSoundSec }: ActiveRecording): boolean {
  return phase === "recording" && durationSec - lastSoundSec >= SILENCE_WARNING_SEC;
}
