import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { TaskSummary } from "../../../shared/api/generated";
import { Avatar, IconText, ListRow, type ListRowProps, Text } from "../../../shared/components";
import { formatRelativeDay } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { getOverdueDayCount, isFinished } from "../status";
import { PriorityBadge } from "./PriorityBadge";
import { TaskStatusIcon } from "./TaskStatusIcon";

interface TaskRowProps extends Pick<ListRowProps, "hasGutter" | "hasDivider"> {
  task: TaskSummary;
}

export function TaskRow({ task, ...rowProps }: TaskRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      align="top"
      title={task.title}
      titleColor={isFinished(task.status) ? "textMuted" : "text"}
      subtitle={<TaskMetadata task={task} />}
      leading={<TaskStatusIcon status={task.status} />}
      trailing={<Avatar name={task.assignee.name} size="small" isLabelled />}
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      {...rowProps}
    />
  );
}

function TaskMetadata({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const now = useNow();
  const overdueDayCount = getOverdueDayCount(task, now);
  const progress = { done: task.doneSubtaskCount, total: task.subtaskCount };
  return (
    <>
      <Text variant="bodySmall" color={overdueDayCount > 0 ? "error" : "textSecondary"}>
        {overdueDayCount > 0
          ? t("tasks.daysOverdue", { count: overdueDayCount })
          : formatRelativeDay(task.dueDate, now)}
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
