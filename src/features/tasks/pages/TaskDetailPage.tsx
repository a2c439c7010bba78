import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import type { TaskDetail } from "../../../shared/api/generated";
import { useGetTaskQuery } from "../../../shared/api/tasks";
import {
  Banner,
  getVisibleData,
  type MenuItem,
  QueryView,
  Screen,
  Text,
} from "../../../shared/components";
import { AttachmentsSection } from "../../attachments/components/AttachmentsSection";
import { HistorySection } from "../../history/components/HistorySection";
import { CommentsSection } from "../components/CommentsSection";
import { StatusSteps } from "../components/StatusSteps";
import { SubtasksSection } from "../components/SubtasksSection";
import { getActionButtons, TaskActionBar } from "../components/TaskActionBar";
import { TaskProperties } from "../components/TaskProperties";
import { useTaskTransitions } from "../hooks/useTaskTransitions";

export function TaskDetailPage({ navigation, route }: PageProps<"TaskDetail">) {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const query = useGetTaskQuery({ id: taskId });
  const task = getVisibleData(query);
  const transitions = useTaskTransitions(taskId);

  const menuItems: MenuItem[] = [];
  if (task?.canEdit) {
    menuItems.push({
      label: t("common.edit"),
      icon: "pencil",
      onPress: () => navigation.navigate("TaskEditor", { taskId }),
    });
  }
  if (task?.allowedActions.includes("cancel")) {
    menuItems.push({
      label: t("tasks.actions.cancel"),
      icon: "ban",
      tone: "error",
      onPress: () => transitions.confirmCancellation(task),
    });
  }

  return (
    <Screen
      title={task?.parentTaskId ? t("tasks.subtask") : t("tasks.task")}
      menuItems={menuItems}
      footer={
        task &&
        getActionButtons(task).length > 0 && <TaskActionBar task={task} transitions={transitions} />
      }
    >
      <QueryView query={query}>
        {(loadedTask) => <TaskContent key={taskId} task={loadedTask} />}
      </QueryView>
      {!!transitions.blockedMessage && (
        <ScrollView style={styles.blockedMessage} alwaysBounceVertical={false}>
          <Banner
            tone="error"
            message={transitions.blockedMessage}
            action={{ label: t("common.close"), onPress: transitions.clearBlockedMessage }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

function TaskContent({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const isAwaitingReviewer =
    task.status === "in_review" && !task.allowedActions.includes("approve");
  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="pageTitle" selectable>
          {task.title}
        </Text>
        <StatusSteps task={task} />
        {isAwaitingReviewer && (
          <Banner
            tone="accent"
            icon="eye"
            message={t("tasks.awaitingReview", { name: task.reviewer?.name })}
            isRounded
          />
        )}
        <TaskProperties task={task} />
        {!!task.description && (
          <Text color="textSecondary" selectable>
            {task.description}
          </Text>
        )}
      </View>
      <SubtasksSection task={task} />
      <CommentsSection taskId={task.id} />
      <AttachmentsSection parentType="task" parentId={task.id} />
      <HistorySection subjectType="task" subjectId={task.id} />
    </>
  );
}

const styles = StyleSheet.create({
  blockedMessage: { flexGrow: 0, flexShrink: 0, maxHeight: "40%" },
  summary: { gap: spacing.md },
});
