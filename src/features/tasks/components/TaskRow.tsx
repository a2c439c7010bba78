import { useNavigation } from "@react-navigation/native";
import type { DateTime } from "luxon";
import { useTranslation } from "react-i18next";

import type { TaskSummary } from "../../../shared/api/generated";
import { Avatar, IconText, ListRow, type ListRowProps, Text } from "../../../shared/components";
import { formatRelativeDay, parseDateTime } from "../../../shared/utils/dates";
import { memoiseRow } from "../../../shared/utils/memoiseRow";
import { useClockValue } from "../../../shared/utils/useNow";
import { getOverdueDayCount, isFinished } from "../status";
import { PriorityBadge } from "./PriorityBadge";
import { TaskStatusIcon } from "./TaskStatusIcon";

interface TaskRowProps extends Pick<ListRowProps, "hasGutter" | "hasDivider"> {
  task: TaskSummary;
}

export const TaskRow = memoiseRow(function TaskRow({ task, ...rowProps }: TaskRowProps) {
  const navigation = useNavigation();
  const today = useClockValue((now) => now.toISODate() ?? "");
  return (
    <ListRow
      align="top"
      title={task.title}
      titleColor={isFinished(task.status) ? "textMuted" : "text"}
      subtitle={<TaskMetadata task={task} today={parseDateTime(today)} />}
      leading={<TaskStatusIcon status={task.status} />}
      trailing={<Avatar name={task.assignee.name} size="small" isLabelled />}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      {...rowProps}
    />
  );
});

function TaskMetadata({ task, today }: { task: TaskSummary; today: DateTime }) {
  const { t } = useTranslation();
  const overdueDayCount = getOverdueDayCount(task, today);
  const progress = { done: task.doneSubtaskCount, total: task.subtaskCount };
  return (
    <>
      <Text variant="bodySmall" color={overdueDayCount > 0 ? "error" : "textSecondary"}>
        {overdueDayCount > 0
          ? t("tasks.daysOverdue", { count: overdueDayCount })
          : formatRelativeDay(task.dueDate, today)}
      </Text>
      <PriorityBadge priority={task.priority} />
      {!!task.parentTaskId && (
        <IconText {...METADATA_STYLE} icon="corner-down-right" text={t("tasks.subtask")} />
      )}
      {task.subtaskCount > 0 && (
        <IconText
          {...METADATA_STYLE}
          icon="list-checks"
          text={`${progress.done}/${progress.total}`}
          aria-label={t("tasks.subtasks.progressLabel", progress)}
        />
      )}
      {task.commentCount > 0 && (
        <IconText
          {...METADATA_STYLE}
          icon="message-square"
          text={task.commentCount}
          aria-label={t("tasks.comments.count", { count: task.commentCount })}
        />
      )}
      {task.attachmentCount > 0 && (
        <IconText
          {...METADATA_STYLE}
          icon="paperclip"
          text={task.attachmentCount}
          aria-label={t("tasks.attachmentCount", { count: task.attachmentCount })}
        />
      )}
    </>
  );
}

const METADATA_STYLE = { variant: "caption", color: "textMuted" } as const;
