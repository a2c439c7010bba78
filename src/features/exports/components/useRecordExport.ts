import { DateTime } from "luxon";

import { useServices } from "../../../core/services";
import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useAppDispatch } from "../../../store";
import { buildRecordHtml } from "../buildRecordHtml";
import { buildFileName } from "../fileName";
import { loadMeetingRecord } from "../loadMeetingRecord";
import { useFileExport } from "../useFileExport";

/** Returns a function that shares a meeting's record as a PDF. */
export function useRecordExport(): (meetingId: string) => Promise<void> {
  const { printer } = useServices();
  const member = useCurrentMember();
  const dispatch = useAppDispatch();
  const { exportFile } = useFileExport("application/pdf");

  return (meetingId) =>
    exportFile(async () => {
      const record = await dispatch(loadMeetingRecord(meetingId));
      const fileName = buildFileName(record.meeting.title, record.meeting.start, "pdf");
      return printer.printToFile(fileName, buildRecordHtml(record, member, DateTime.now()));
    });
}
