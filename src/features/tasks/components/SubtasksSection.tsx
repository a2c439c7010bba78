import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { TaskDetail } from "../../../shared/api/generated";
import { Avatar, ListRow, SectionHeader, Text } from "../../../shared/components";
import { isFinished } from "../status";
import { TaskStatusIcon } from "./TaskStatusIcon";

export function SubtasksSection({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (task.subtasks.length === 0 && !task.canAddSubtask) return null;

  const progress = { done: task.doneSubtaskCount, total: task.subtaskCount };
  const addAction = {
    label: t("common.add"),
    icon: "plus" as const,
    "aria-label": t("tasks.subtasks.add"),
    onPress: () => navigation.navigate("TaskEditor", { parentTaskId: task.id }),
  };
  return (
    <View>
      <SectionHeader
        title={t("tasks.subtasks.title")}
        detail={progress.total > 0 ? t("tasks.subtasks.progress", progress) : undefined}
        action={task.canAddSubtask ? addAction : undefined}
      />
      {task.subtasks.length === 0 && (
        <Text variant="bodySmall" color="textMuted">
          {t("tasks.subtasks.empty")}
        </Text>
      )}
      {task.subtasks.map((subtask) => (
        <ListRow
          key={subtask.id}
          title={
            <Text color={isFinished(subtask.status) ? "textMuted" : "text"}>{subtask.title}</Text>
          }
          leading={<TaskStatusIcon status={subtask.status} />}
          trailing={<Avatar name={subtask.assignee.name} size="tiny" isLabelled />}
          hasGutter={false}
          hasDivider={false}
          // `navigate` would replace the params of this page, which has the same route name.
          onPress={() =>
            navigation.dispatch(StackActions.push("TaskDetail", { taskId: subtask.id }))
          }
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
});
