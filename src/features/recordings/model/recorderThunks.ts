import {
  busyChanged,
  type PauseReason,
  recordingStopped,
  segmentClosed,
  segmentPolled,
  segmentStarted,
} from "../../../store/recorderSlice";
import type { AppThunk } from "../../../store/sessionThunks";
import {
  localRecordingAdded,
  localRecordingChanged,
  QUEUED,
  selectLocalRecording,
} from "../../../store/uploadsSlice";
import { MAX_DURATION_SEC, MIN_FREE_BYTES } from "./limits";
import {
  buildLocalRecording,
  deleteLocalRecording,
  flushQueue,
  type RecordingTarget,
} from "./localRecordings";

const CHECKPOINT_INTERVAL_SEC = 10;

/** The native timer that enforces the cap can end a segment slightly early. */
const CAP_TOLERANCE_SEC = 1;

export class StorageFullError extends Error {}

/** Runs `operation` unless another is running, so that a double tap cannot open two segments. */
function runExclusively(operation: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().recorder.isBusy) return;
    dispatch(busyChanged(true));
    try {
      await dispatch(operation);
    } finally {
      dispatch(busyChanged(false));
    }
  };
}

function openSegment(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files, recorder } }) => {
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < MIN_FREE_BYTES) {
      throw new StorageFullError(`${freeBytes} bytes are free; ${MIN_FREE_BYTES} are required.`);
    }
    try {
      const { path, canRecordInBackground } = await recorder.prepareSegment();
      const paths = selectLocalRecording(getState(), id)?.paths ?? [];
      // The path is on disk before any audio is, so a crash never orphans a file.
      dispatch(localRecordingChanged({ id, paths: [...paths, path] }));
      await dispatch(flushQueue());
      recorder.startSegment(MAX_DURATION_SEC - (getState().recorder.active?.durationSec ?? 0));
      dispatch(segmentStarted({ id, canRecordInBackground }));
    } catch (error) {
      await recorder.stopSegment();
      throw error;
    }
  };
}

function closeSegment(reason: PauseReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    dispatch(segmentClosed({ durationSec: await services.recorder.stopSegment(), reason }));
    const { active } = getState().recorder;
    if (active) dispatch(localRecordingChanged({ id: active.id, durationSec: active.durationSec }));
  };
}

export function startRecording(target: RecordingTarget): AppThunk<Promise<void>> {
  return runExclusively(async (dispatch, getState) => {
    if (getState().recorder.active) return;
    const recording = buildLocalRecording(target);
    dispatch(localRecordingAdded({ ...recording, status: "recording", durationSec: 0 }));
    try {
      await dispatch(openSegment(recording.id));
    } catch (error) {
      await dispatch(deleteLocalRecording(recording.id));
      throw error;
    }
  });
}

/** Ends the segment: after an interruption, iOS would resume a recorder that was only paused. */
export function pauseRecording(reason: PauseReason): AppThunk<Promise<void>> {
  return runExclusively(closeSegment(reason));
}

export function resumeRecording(): AppThunk<Promise<void>> {
  return runExclusively(async (dispatch, getState) => {
    const { active } = getState().recorder;
    if (!active || active.phase === "recording") return;
    if (active.phase === "interrupted") await dispatch(closeSegment("system"));
    await dispatch(openSegment(active.id));
  });
}

export function stopRecording(): AppThunk<Promise<void>> {
  return runExclusively(async (dispatch, getState) => {
    const { active } = getState().recorder;
    if (!active) return;
    await dispatch(closeSegment("user"));
    dispatch(localRecordingChanged({ id: active.id, ...QUEUED }));
    dispatch(recordingStopped());
    await dispatch(flushQueue());
  });
}

/** Reads the recorder's status and enforces the limits. Resolves with true if it hit the cap. */
export function pollRecorder(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { files, recorder } }) => {
    const { active, isBusy } = getState().recorder;
    if (!active || active.phase === "paused" || isBusy) return false;
    const status = recorder.getStatus();
    const durationSec = active.closedSegmentsSec + status.durationSec;

    if (durationSec >= MAX_DURATION_SEC - CAP_TOLERANCE_SEC) {
      await dispatch(stopRecording());
      return true;
    }
    if (status.state === "finished") {
      await dispatch(pauseRecording("system"));
      return false;
    }
    dispatch(segmentPolled(status));

    const checkpointSec = selectLocalRecording(getState(), active.id)?.durationSec ?? 0;
    if (durationSec - checkpointSec >= CHECKPOINT_INTERVAL_SEC) {
      dispatch(localRecordingChanged({ id: active.id, durationSec }));
      if ((await files.getFreeBytes()) < MIN_FREE_BYTES) {
        await dispatch(pauseRecording("storageFull"));
      }
    }
    return false;
  };
}
