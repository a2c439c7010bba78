import type { MeetingTab } from "../../../core/navigation/routes";
import type { MeetingDetail } from "../../../shared/api/generated";
import { useClockValue } from "../../../shared/utils/useNow";
import { ApprovalFrame } from "../../approvals/components/ApprovalFrame";
import { AttachmentsSection } from "../../attachments/components/AttachmentsSection";
import { MinutesSection } from "../../minutes/components/MinutesSection";
import { RecordingsSection } from "../../recordings/components/RecordingsSection";
import { MeetingRisksSection } from "../../risks/components/MeetingRisksSection";
import { MeetingTasksSection } from "../../tasks/components/MeetingTasksSection";
import { getMeetingPhase } from "../utils/phase";
import { AgendaSection } from "./AgendaSection";
import { CarriedOverSections } from "./CarriedOverSections";
import { OutcomeSection } from "./OutcomeSection";
import { ParticipantsSection } from "./ParticipantsSection";

/** The sections of one tab of the detail page. */
export function MeetingSections({ meeting, tab }: { meeting: MeetingDetail; tab: MeetingTab }) {
  const { id, allowedActions } = meeting;

  switch (tab) {
    case "overview":
      return <OverviewSections meeting={meeting} />;
    case "minutes":
      return (
        <ApprovalFrame meeting={meeting}>
          <MinutesSection meetingId={id} />
        </ApprovalFrame>
      );
    case "outcomes":
      return (
        <>
          <OutcomeSection
            kind="decisions"
            meetingId={id}
            isEditable={allowedActions.includes("edit_decisions")}
          />
          <OutcomeSection
            kind="discussion-points"
            meetingId={id}
            isEditable={allowedActions.includes("edit_discussion_points")}
          />
          <MeetingTasksSection meetingId={id} />
          <MeetingRisksSection meetingId={id} />
        </>
      );
    case "files":
      return (
        <>
          <RecordingsSection
            meetingId={id}
            meetingTitle={meeting.title}
            canRecord={allowedActions.includes("record")}
          />
          <AttachmentsSection parentType="meeting" parentId={id} />
        </>
      );
  }
}

/** Attendance precedes the carried-over work for whoever marks it, once the meeting has started. */
function OverviewSections({ meeting }: { meeting: MeetingDetail }) {
  const phase = useClockValue((now) => getMeetingPhase(meeting, now));
  const isAttendanceFirst =
    phase !== "upcoming" && meeting.allowedActions.includes("mark_attendance");

  return (
    <>
      <AgendaSection agenda={meeting.agenda} />
      {isAttendanceFirst && <ParticipantsSection meeting={meeting} />}
      <CarriedOverSections meeting={meeting} />
      {!isAttendanceFirst && <ParticipantsSection meeting={meeting} />}
    </>
  );
}
