import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { TaskAction, TaskDetail } from "../../../shared/api/generated";
import { Button, type ButtonProps, ButtonRow, TextEditDrawer } from "../../../shared/components";
import type { TaskTransitions } from "../hooks/useTaskTransitions";
import { MAX_COMMENT_LENGTH } from "./CommentForm";

interface ActionButton extends Pick<ButtonProps, "icon" | "variant"> {
  action: TaskAction;
}

/** In display order. Cancelling is in the page's menu. */
const ACTION_BUTTONS: ActionButton[] = [
  { action: "reopen", icon: "rotate-ccw", variant: "secondary" },
  { action: "return", icon: "undo-2", variant: "secondary" },
  { action: "start", icon: "play" },
  { action: "submit", icon: "send" },
  { action: "complete", icon: "check" },
  { action: "approve", icon: "check" },
];

export function getActionButtons(task: TaskDetail): ActionButton[] {
  return ACTION_BUTTONS.filter(({ action }) => task.allowedActions.includes(action));
}

interface TaskActionBarProps {
  task: TaskDetail;
  transitions: TaskTransitions;
}

export function TaskActionBar({ task, transitions }: TaskActionBarProps) {
  const { t } = useTranslation();
  const [isReturnDrawerOpen, setIsReturnDrawerOpen] = useState(false);
  const { pendingAction, runAction, sendAction } = transitions;
  return (
    <>
      <ButtonRow>
        {getActionButtons(task).map(({ action, ...buttonProps }) => (
          <Button
            key={action}
            label={t(`tasks.actions.${action}`)}
            isLoading={pendingAction === action}
            disabled={!!pendingAction && pendingAction !== action}
            onPress={() => (action === "return" ? setIsReturnDrawerOpen(true) : runAction(action))}
            {...buttonProps}
          />
        ))}
      </ButtonRow>
      <TextEditDrawer
        isOpen={isReturnDrawerOpen}
        onClose={() => setIsReturnDrawerOpen(false)}
        title={t("tasks.returnDrawer.title", { name: task.assignee.name })}
        name="comment"
        label={t("tasks.returnDrawer.label")}
        isOptional
        maxLength={MAX_COMMENT_LENGTH}
        submitLabel={t("tasks.returnDrawer.submit")}
        onSubmit={(comment) => sendAction("return", comment)}
      />
    </>
  );
}
