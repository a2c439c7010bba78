import { DateTime } from "luxon";

import { i18n } from "../../core/i18n";
import type { Transcript } from "../../shared/api/generated";
import { formatTimecode, parseDateTime } from "../../shared/utils/dates";

export interface TranscribedRecording {
  meetingTitle: string;
  createdAt: string;
  transcript: Transcript;
}

/** Returns a heading and one line for each segment, which starts with its position in the audio. */
export function buildTranscriptText({
  meetingTitle,
  createdAt,
  transcript,
}: TranscribedRecording): string {
  const time = parseDateTime(createdAt).toLocaleString(DateTime.DATETIME_FULL);
  const lines = [
    meetingTitle,
    `${i18n.t("exports.transcriptTitle")} · ${time}`,
    ...(transcript.isComplete ? [] : [i18n.t("exports.incompleteTranscript")]),
    "",
    ...transcript.segments.map(({ startSec, text }) => `[${formatTimecode(startSec)}] ${text}`),
  ];
  return `${lines.join("\n")}\n`;
}
