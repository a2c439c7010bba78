import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { MeetingTab } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import type { ConnectedMeeting, RiskLevel } from "../../../shared/api/generated";
import {
  Avatar,
  Badge,
  type BadgeTone,
  Card,
  Icon,
  Text,
  Touchable,
} from "../../../shared/components";
import { formatRelativeDay, formatTime } from "../../../shared/utils/dates";
import { TaskStatusIcon } from "../../tasks/components/TaskStatusIcon";
import { MeetingPhaseBadge } from "./MeetingPhaseBadge";

const RISK_TONES: Record<RiskLevel, BadgeTone> = {
  low: "success",
  medium: "warning",
  high: "error",
  critical: "critical",
};

interface ConnectedMeetingCardProps {
  meeting: ConnectedMeeting;
  /** True for the meeting from which the view was opened. */
  isOpened: boolean;
}

export function ConnectedMeetingCard({ meeting, isOpened }: ConnectedMeetingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { decisions, tasks, risks } = meeting;

  function openMeeting(tab: MeetingTab) {
    navigation.navigate("MeetingDetail", { meetingId: meeting.id, tab });
  }

  return (
    <Card variant={isOpened ? "selected" : "outlined"} style={styles.card}>
      <Touchable onPress={() => openMeeting("overview")}>
        <Text variant="sectionTitle" numberOfLines={2}>
          {meeting.title}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textMuted">
            {`${formatRelativeDay(meeting.start)} · ${formatTime(meeting.start)}`}
          </Text>
          {isOpened ? (
            <Badge tone="accent" label={t("meetings.connected.thisMeeting")} />
          ) : (
            <MeetingPhaseBadge meeting={meeting} />
          )}
        </View>
      </Touchable>
      {decisions.map((decision) => (
        <RecordRow
          key={decision.id}
          icon={
            <Icon
              name="gavel"
              color="textSecondary"
              label={t("meetings.outcomes.decisions.label")}
            />
          }
          text={decision.text}
          onPress={() => openMeeting("outcomes")}
        />
      ))}
      {tasks.map((task) => (
        <RecordRow
          key={task.id}
          icon={<TaskStatusIcon status={task.status} />}
          text={task.title}
          trailing={<Avatar name={task.assignee.name} size="tiny" isLabelled />}
          onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
        />
      ))}
      {risks.map((risk) => (
        <RecordRow
          key={risk.id}
          icon={
            <Icon
              name={risk.status === "closed" ? "shield-check" : "shield-alert"}
              color={risk.status === "closed" ? "textMuted" : "error"}
              label={
                risk.status === "closed"
                  ? t("meetings.connected.closedRisk")
                  : t("meetings.connected.openRisk")
              }
            />
          }
          text={risk.title}
          trailing={
            <Badge
              label={risk.score}
              tone={risk.status === "closed" ? "neutral" : RISK_TONES[risk.riskLevel]}
            />
          }
          onPress={() => navigation.navigate("RiskDetail", { riskId: risk.id })}
        />
      ))}
      {decisions.length + tasks.length + risks.length === 0 && (
        <Text variant="bodySmall" color="textMuted" style={styles.emptyText}>
          {t("meetings.connected.nothingRecorded")}
        </Text>
      )}
    </Card>
  );
}

interface RecordRowProps {
  icon: ReactNode;
  text: string;
  trailing?: ReactNode;
  onPress: () => void;
}

function RecordRow({ icon, text, trailing, onPress }: RecordRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.recordRow}>
      <View style={styles.recordIcon}>{icon}</View>
      <Text variant="bodySmall" numberOfLines={2} style={styles.recordText}>
        {text}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  emptyText: { paddingVertical: spacing.sm },
  recordRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  recordIcon: { width: 22, alignItems: "center" },
  recordText: { flex: 1 },
});
