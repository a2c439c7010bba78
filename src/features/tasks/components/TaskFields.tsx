import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import type { TaskDetail } from "../../../shared/api/generated";
import { DateField, IconText, TextField } from "../../../shared/components";
import { MemberField } from "../../admin/components/MemberField";
import { MeetingField } from "../../meetings/components/MeetingField";
import type { TaskFormValues } from "../formValues";
import { PriorityField } from "./PriorityField";

interface TaskFieldsProps {
  /** The edited task. */
  task?: TaskDetail;
  /** The parent of a new sub-task. */
  parent?: TaskDetail;
}

export function TaskFields({ task, parent }: TaskFieldsProps) {
  const { t } = useTranslation();
  const isOrganiser = useIsOrganiser();
  const { values } = useFormikContext<TaskFormValues>();
  const knownMembers = [task?.assignee, task?.reviewer, parent?.assignee];
  const parentTitle = parent?.title ?? task?.parentTaskTitle;
  const isReviewerLocked = !isOrganiser && !!task?.reviewerId;

  function getReviewerHint(): string {
    if (isReviewerLocked) return t("tasks.editor.reviewerLockedHint");
    const endsReview = task?.status === "in_review" && !values.reviewerId;
    return endsReview ? t("tasks.editor.reviewerRemovedHint") : t("tasks.editor.reviewerHint");
  }

  return (
    <>
      {!!parentTitle && (
        <IconText
          icon="corner-down-right"
          text={t("tasks.editor.parent", { title: parentTitle })}
          numberOfLines={2}
        />
      )}
      <TextField
        name="title"
        label={t("tasks.fields.title")}
        placeholder={t("tasks.editor.titlePlaceholder")}
      />
      <MemberField
        name="assigneeId"
        label={t("tasks.fields.assignee")}
        knownMembers={knownMembers}
      />
      <MemberField
        name="reviewerId"
        label={t("tasks.fields.reviewer")}
        hint={getReviewerHint()}
        knownMembers={knownMembers}
        excludedIds={[values.assigneeId]}
        isOptional
        disabled={isReviewerLocked}
      />
      <DateField name="dueDate" label={t("tasks.fields.dueDate")} />
      <PriorityField name="priority" />
      {isOrganiser && (
        <MeetingField
          name="meetingId"
          label={t("tasks.fields.meeting")}
          knownMeeting={
            task?.meetingId && task.meetingTitle
              ? { id: task.meetingId, title: task.meetingTitle }
              : undefined
          }
          isOptional
        />
      )}
      <TextField name="description" label={t("tasks.fields.description")} isOptional multiline />
    </>
  );
}
