import { randomUUID } from "expo-crypto";
import { FLUSH } from "redux-persist";

import type { PickedFile } from "../../../core/services/files";
import type { AppThunk } from "../../../store/sessionThunks";
import {
  type LocalRecording,
  localRecordingAdded,
  localRecordingChanged,
  localRecordingRemoved,
  QUEUED,
  selectAllLocalRecordings,
  selectLocalRecording,
} from "../../../store/uploadsSlice";

export type RecordingTarget = Pick<
  LocalRecording,
  "memberId" | "meetingId" | "meetingTitle" | "language"
>;

export function buildLocalRecording(target: RecordingTarget): LocalRecording {
  return {
    ...target,
    ...QUEUED,
    id: randomUUID(),
    idempotencyKey: randomUUID(),
    createdAt: new Date().toISOString(),
    durationSec: null,
    paths: [],
  };
}

/** Resolves once the queue is on disk. Otherwise redux-persist writes it from a timer. */
export function flushQueue(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const writes: unknown[] = [];
    dispatch({ type: FLUSH, result: (write: unknown) => writes.push(write) });
    await Promise.all(writes);
  };
}

function getFileExtension(fileName: string): string {
  return /\.\w{1,5}$/.exec(fileName)?.[0].toLowerCase() ?? "";
}

/** Moves `file` out of the cache directory, which the system may clear, and queues it. */
export function importRecording(
  target: RecordingTarget,
  file: PickedFile,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files } }) => {
    const recording = buildLocalRecording(target);
    const path = `recording-${recording.id}${getFileExtension(file.name)}`;
    await files.moveFile(file.uri, files.getPersistentUri(path));
    dispatch(localRecordingAdded({ ...recording, paths: [path] }));
    await dispatch(flushQueue());
  };
}

/** Returns the URI of the whole recording. Segments are deleted once their join is in the queue. */
export function joinSegments(id: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services: { files } }) => {
    const getPaths = () => selectLocalRecording(getState(), id)?.paths;
    const paths = getPaths();
    const [firstPath, ...otherPaths] = paths ?? [];
    if (!firstPath) throw new Error(`Local recording ${id} has no paths.`);
    if (otherPaths.length === 0) return files.getPersistentUri(firstPath);

    const segmentUris = [firstPath, ...otherPaths].map(files.getPersistentUri);
    const sizes = await Promise.all(segmentUris.map(files.getFileSize));
    const joinedPath = `recording-${randomUUID()}${getFileExtension(firstPath)}`;
    const joinedUri = files.getPersistentUri(joinedPath);
    try {
      await files.concatenateFiles(
        segmentUris.filter((_uri, index) => sizes[index]),
        joinedUri,
      );
      const expectedSize = sizes.reduce((sum, size) => sum + size);
      const joinedSize = await files.getFileSize(joinedUri);
      if (joinedSize !== expectedSize) {
        throw new Error(`${joinedPath} has ${joinedSize} bytes; expected ${expectedSize}.`);
      }
    } catch (error) {
      await files.deleteFile(joinedUri);
      throw error;
    }
    // A share and an upload can join at once; the first may have deleted the second's input.
    if (getPaths() !== paths) {
      await files.deleteFile(joinedUri);
      return dispatch(joinSegments(id));
    }
    dispatch(localRecordingChanged({ id, paths: [joinedPath] }));
    await dispatch(flushQueue());
    await Promise.all(segmentUris.map(files.deleteFile));
    return joinedUri;
  };
}

export function deleteLocalRecording(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files } }) => {
    const paths = selectLocalRecording(getState(), id)?.paths ?? [];
    dispatch(localRecordingRemoved(id));
    await dispatch(flushQueue());
    await Promise.all(paths.map(files.getPersistentUri).map(files.deleteFile));
  };
}

/** Marks the recordings that the previous process left unfinished. Call it once, at start-up. */
export function recoverRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files, recorder } }) => {
    const { active } = getState().recorder;
    for (const { id, status, paths, durationSec } of selectAllLocalRecordings(getState())) {
      if (status !== "recording" || id === active?.id) continue;
      const sizes = await Promise.all(paths.map(files.getPersistentUri).map(files.getFileSize));
      const totalBytes = sizes.reduce((sum, size) => sum + size, 0);
      if (totalBytes === 0) {
        await dispatch(deleteLocalRecording(id));
        continue;
      }
      // The stored duration lags, by any amount if Android was recording in the background.
      const recoveredSec = Math.max(durationSec ?? 0, totalBytes / recorder.bytesPerSecond);
      dispatch(localRecordingChanged({ id, status: "recovered", durationSec: recoveredSec }));
    }
  };
}
