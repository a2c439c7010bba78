import { useServices } from "../../../core/services";
import { buildTranscriptText, type TranscribedRecording } from "../buildTranscriptText";
import { buildFileName } from "../fileName";
import { useFileExport } from "../useFileExport";

/** Returns a function that shares a transcript as a text file. */
export function useTranscriptExport() {
  const { files } = useServices();
  const { exportFile } = useFileExport("text/plain");

  return (recording: TranscribedRecording): Promise<void> =>
    exportFile(() =>
      files.writeTextFile(
        buildFileName(recording.meetingTitle, recording.createdAt, "txt"),
        buildTranscriptText(recording),
      ),
    );
}
