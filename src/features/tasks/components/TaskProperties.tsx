import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TaskSummary } from "../../../shared/api/generated";
import { DetailRow, Text } from "../../../shared/components";
import { formatDate } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { MemberDetailRow } from "../../admin/components/MemberDetailRow";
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
      <MemberDetailRow label={t("tasks.fields.assignee")} member={task.assignee} />
      {task.reviewer && (
        <MemberDetailRow label={t("tasks.fields.reviewer")} member={task.reviewer} />
      )}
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
