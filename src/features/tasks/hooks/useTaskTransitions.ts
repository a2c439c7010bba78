import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import { getErrorBody, getErrorMessage } from "../../../shared/api/errors";
import type { TaskAction, TaskDetail } from "../../../shared/api/generated";
import { useTransitionTaskMutation } from "../../../shared/api/tasks";
import { showErrorToast, showToast, useConfirm } from "../../../shared/components";
import { isFinished } from "../status";

const MAX_NAMED_BLOCKER_COUNT = 5;

export type TaskTransitions = ReturnType<typeof useTaskTransitions>;

export function useTaskTransitions(taskId: string) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const [transitionTask, { isLoading, originalArgs }] = useTransitionTaskMutation();
  const [blockingError, setBlockingError] = useState<unknown>();
  const clearBlockedMessage = useCallback(() => setBlockingError(undefined), []);

  // The member leaves the page to finish the blocking tasks, which outdates the message.
  useFocusEffect(useCallback(() => clearBlockedMessage, [clearBlockedMessage]));

  /** Rejects if the server refuses `action`. */
  async function sendAction(action: TaskAction, comment?: string) {
    clearBlockedMessage();
    const task = await transitionTask({ id: taskId, taskTransition: { action, comment } }).unwrap();
    if (task.status === "done") haptics.playSuccess();
    showToast(t(`tasks.outcomes.${action}`));
  }

  async function runAction(action: TaskAction) {
    try {
      await sendAction(action);
    } catch (error) {
      if (getErrorBody(error).blockers) setBlockingError(error);
      else showErrorToast(error);
    }
  }

  async function confirmCancellation(task: TaskDetail) {
    const count = task.subtasks.filter((subtask) => !isFinished(subtask.status)).length;
    const isConfirmed = await confirm({
      title: t("tasks.cancelDialog.title", { title: task.title }),
      message:
        count > 0
          ? t("tasks.cancelDialog.messageWithSubtasks", { count })
          : t("tasks.cancelDialog.message"),
      confirmLabel: t("tasks.actions.cancel"),
      cancelLabel: t("tasks.cancelDialog.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await runAction("cancel");
  }

  function formatBlockingError(): string {
    const blockers = getErrorBody(blockingError).blockers ?? [];
    const lines = blockers
      .slice(0, MAX_NAMED_BLOCKER_COUNT)
      .map((title) => t("tasks.blocker", { title }));
    const count = blockers.length - lines.length;
    if (count > 0) lines.push(t("tasks.moreBlockers", { count }));
    return [getErrorMessage(blockingError), ...lines].join("\n");
  }

  return {
    sendAction,
    runAction,
    confirmCancellation,
    clearBlockedMessage,
    pendingAction: isLoading ? originalArgs?.taskTransition.action : undefined,
    /** Says why the last action was blocked, and by which tasks. */
    blockedMessage: blockingError ? formatBlockingError() : undefined,
  };
}
