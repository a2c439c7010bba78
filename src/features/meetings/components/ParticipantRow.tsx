import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing, useIsNarrow } from "../../../core/theme";
import type { Attendance, MeetingDetail, MeetingParticipant } from "../../../shared/api/generated";
import { useUpdateAttendanceMutation } from "../../../shared/api/meetings";
import { Avatar, Badge, SegmentedControl, showErrorToast, Text } from "../../../shared/components";

/** With less width for the avatar and name, the attendance control wraps under them. */
const MIN_PERSON_WIDTH = 112;
const CONTROL_WIDTH = 168;

const ATTENDANCE_OPTIONS = [
  { value: "present", tone: "success", icon: "check" },
  { value: "absent", tone: "error", icon: "x" },
] as const;

interface ParticipantRowProps {
  meeting: MeetingDetail;
  participant: MeetingParticipant;
}

export function ParticipantRow({ meeting, participant }: ParticipantRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const [updateAttendance] = useUpdateAttendanceMutation();
  const { memberId, member, attendance } = participant;
  const segments = ATTENDANCE_OPTIONS.map((option) => ({
    ...option,
    label: t(`meetings.participants.${option.value}`),
  }));
  const selectedSegment = segments.find((segment) => segment.value === attendance);

  function toggleAttendance(value: Attendance) {
    const attendanceUpdate = { attendance: value === attendance ? "unknown" : value } as const;
    updateAttendance({ id: meeting.id, memberId, attendanceUpdate }).unwrap().catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <View style={[styles.person, { flexBasis: MIN_PERSON_WIDTH * fontScale }]}>
        {!isNarrow && <Avatar name={member.name} />}
        <View style={styles.names}>
          <Text variant="rowTitle" numberOfLines={2}>
            {member.name}
          </Text>
          {(!member.active || memberId === meeting.createdBy) && (
            <Text variant="caption" color="textMuted">
              {member.active
                ? t("meetings.participants.organiser")
                : t("meetings.participants.inactive")}
            </Text>
          )}
        </View>
      </View>
      {meeting.allowedActions.includes("mark_attendance") ? (
        <View style={[styles.control, { width: CONTROL_WIDTH * fontScale }]}>
          <SegmentedControl
            label={t("meetings.participants.attendanceOf", { name: member.name })}
            segments={segments}
            value={attendance}
            onChange={toggleAttendance}
          />
        </View>
      ) : (
        selectedSegment && <Badge {...selectedSegment} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  person: {
    flexGrow: 1,
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  names: { flex: 1 },
  control: { maxWidth: "100%" },
});
