import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { MemberReference, TaskSummary } from "../../../shared/api/generated";
import { Avatar, Badge, DetailRow, Text } from "../../../shared/components";
import { formatDate } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { getOverdueDayCount } from "../status";
import { PriorityBadge } from "./PriorityBadge";

export function TaskProperties({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const overdueDayCount = getOverdueDayCount(task, now);
  const { meetingId, meetingTitle, parentTaskId, parentTaskTitle } = task;

  return (
    <View>
      <MemberRow label={t("tasks.fields.assignee")} member={task.assignee} />
      {task.reviewer && <MemberRow label={t("tasks.fields.reviewer")} member={task.reviewer} />}
      <DetailRow label={t("tasks.fields.due")} value={formatDate(task.dueDate, now)}>
        {overdueDayCount > 0 && (
          <Text variant="bodySmall" color="error">
            {t("tasks.daysOverdue", { count: overdueDayCount })}
          </Text>
        )}
      </DetailRow>
      <DetailRow label={t("tasks.fields.priority")}>
        <PriorityBadge priority={task.priority} />
      </DetailRow>
      {!!meetingId && !!meetingTitle && (
        <DetailRow
          label={t("tasks.fields.meeting")}
          value={meetingTitle}
          onPress={() => navigation.navigate("MeetingDetail", { meetingId })}
        />
      )}
      {!!parentTaskTitle && (
        <DetailRow
          label={t("tasks.fields.parent")}
          value={parentTaskTitle}
          onPress={() =>
            navigation.dispatch(StackActions.push("TaskDetail", { taskId: parentTaskId }))
          }
        />
      )}
    </View>
  );
}

function MemberRow({ label, member }: { label: string; member: MemberReference }) {
  const { t } = useTranslation();
  const isCurrentMember = useCurrentMember().id === member.id;
  return (
    <DetailRow label={label}>
      <Avatar name={member.name} size="tiny" />
      <Text variant="bodySmall" style={styles.name}>
        {isCurrentMember ? t("common.you") : member.name}
      </Text>
      {!member.active && <Badge label={t("tasks.inactiveMember")} />}
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  // The limit keeps a long name on the avatar's line.
  name: { maxWidth: "80%" },
});
