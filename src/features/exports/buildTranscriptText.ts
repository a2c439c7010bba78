import { DateTime } from "luxon";

import { i18n } from "../../core/i18n";
import type { RecordingDetail, Transcript } from "../../shared/api/generated";
import { formatTimecode, parseDateTime } from "../../shared/utils/dates";

/** Returns a heading and one line for each segment, which starts with its position in the audio. */
export function buildTranscriptText(recording: RecordingDetail, transcript: Transcript): string {
  const time = parseDateTime(recording.createdAt).toLocaleString(DateTime.DATETIME_FULL);
  const lines = [
    recording.meetingTitle,
    `${i18n.t("exports.transcriptTitle")} · ${time}`,
    ...(transcript.isComplete ? [] : [i18n.t("exports.incompleteTranscript")]),
    "",
    ...transcript.segments.map(({ startSec, text }) => `[${formatTimecode(startSec)}] ${text}`),
  ];
  return `${lines.join("\n")}\n`;
}
