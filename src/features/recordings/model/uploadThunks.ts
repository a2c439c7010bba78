import { randomUUID } from "expo-crypto";

import { getErrorBody, getErrorStatus, isQueryError } from "../../../shared/api/errors";
import type { RecordingListItem } from "../../../shared/api/generated";
import { recordingsApi } from "../../../shared/api/recordings";
import { getAffectedTags } from "../../../shared/api/tags";
import type { AppThunk } from "../../../store/sessionThunks";
import { uploadFile } from "../../../store/transferThunks";
import {
  type LocalRecording,
  localRecordingChanged,
  selectIsTransferring,
  transferProgressed,
  uploadConfirmed,
  uploadFailed,
  type UploadProblem,
} from "../../../store/uploadsSlice";
import { deleteLocalRecording, joinSegments } from "./localRecordings";

const TRANSIENT_PROBLEMS: UploadProblem[] = ["unreachable", "server", "storage", "checksum"];

const FILE_PROBLEMS: Record<string, UploadProblem> = {
  empty_file: "empty",
  audio_unreadable: "notAudio",
  audio_track_missing: "notAudio",
  recording_too_long: "tooLong",
};

function classifyError(error: unknown): UploadProblem {
  if (!isQueryError(error)) return "storage";
  const status = getErrorStatus(error);
  const { code, fields } = getErrorBody(error);
  if (status === undefined) return "unreachable";
  if (status === 413) return "tooLarge";
  // A response without a code comes from a proxy or a captive portal, and decides nothing.
  if (!code) return "server";
  if (status === 403) return "forbidden";
  if (status === 404 || code === "already_created" || fields?.meetingId) return "meetingGone";
  if (status === 422) return FILE_PROBLEMS[fields?.file ?? ""] ?? "rejected";
  return "server";
}

/** Resolves with the problem, or with null once the server holds an identical copy. */
function sendRecording(
  { id, idempotencyKey, meetingId, language }: LocalRecording,
  signal: AbortSignal,
): AppThunk<Promise<UploadProblem | null>> {
  return async (dispatch, _getState, { services: { files } }) => {
    const uri = await dispatch(joinSegments(id));
    if ((await files.getFileSize(uri)) === 0) return "empty";

    const stored = await dispatch(
      uploadFile<RecordingListItem>({
        path: "/recordings",
        params: { meetingId, language, idempotencyKey },
        uri,
        signal,
        onProgress: (progress) => dispatch(transferProgressed({ id, progress })),
      }),
    );
    const md5 = await files.computeMd5(uri);
    // Without a readable local file, the server's copy may be the only one.
    if (md5 === null) return "storage";
    if (stored.md5 !== md5) {
      // The same key would only return the damaged copy again.
      dispatch(localRecordingChanged({ id, idempotencyKey: randomUUID() }));
      await dispatch(recordingsApi.endpoints.deleteRecording.initiate({ id: stored.id }));
      return "checksum";
    }

    dispatch(uploadConfirmed({ id, recordingId: stored.id }));
    dispatch(
      recordingsApi.util.invalidateTags(getAffectedTags({ type: "meeting", id: meetingId })),
    );
    await dispatch(deleteLocalRecording(id));
    return null;
  };
}

/** Makes one attempt and records its outcome. An attempt that `signal` aborts does not count. */
export function attemptUpload(
  recording: LocalRecording,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsTransferring(getState())) return;
    const { id } = recording;
    dispatch(transferProgressed({ id, progress: 0 }));
    const problem = await dispatch(sendRecording(recording, signal)).catch(classifyError);
    if (problem && !signal.aborted) {
      dispatch(
        TRANSIENT_PROBLEMS.includes(problem)
          ? uploadFailed({ id, problem, nowMs: Date.now() })
          : localRecordingChanged({ id, status: "refused", problem }),
      );
    }
    dispatch(transferProgressed(null));
  };
}
