import type { TFunction } from "i18next";
import { DateTime } from "luxon";
import { object, string } from "yup";

import type { SignedInParams } from "../../core/navigation/routes";
import type { TaskDetail, TaskPriority } from "../../shared/api/generated";
import { buildTextSchema, MAX_TITLE_LENGTH } from "../../shared/utils/forms";

const MAX_DESCRIPTION_LENGTH = 10_000;
const DEFAULT_DURATION = { days: 7 };

/** An empty id means that nothing is selected. */
export interface TaskFormValues {
  title: string;
  description: string;
  assigneeId: string;
  reviewerId: string;
  dueDate: string;
  priority: TaskPriority;
  meetingId: string;
}

export function buildTaskSchema(t: TFunction) {
  return object({
    title: buildTextSchema(t, MAX_TITLE_LENGTH).required(t("tasks.editor.titleRequired")),
    description: buildTextSchema(t, MAX_DESCRIPTION_LENGTH),
    assigneeId: string().required(t("tasks.editor.assigneeRequired")),
    reviewerId: string().test(
      "differsFromAssignee",
      t("tasks.fieldErrors.same_as_assignee"),
      (reviewerId, { parent }) => !reviewerId || reviewerId !== parent.assigneeId,
    ),
  });
}

export function getStoredValues(task: TaskDetail): TaskFormValues {
  const { title, description, assigneeId, reviewerId, dueDate, priority, meetingId } = task;
  return {
    title,
    description,
    assigneeId,
    reviewerId: reviewerId ?? "",
    dueDate,
    priority,
    meetingId: meetingId ?? "",
  };
}

/** A sub-task starts from its parent. A proposal too long for a title is kept as the description. */
export function getDefaultValues(
  { title = "", meetingId = "" }: SignedInParams["TaskEditor"],
  parent?: TaskDetail,
): TaskFormValues {
  const characters = [...title];
  const isTruncated = characters.length > MAX_TITLE_LENGTH;
  return {
    title: isTruncated ? `${characters.slice(0, MAX_TITLE_LENGTH - 1).join("")}…` : title,
    description: isTruncated ? title : "",
    assigneeId: parent?.assignee.active ? parent.assigneeId : "",
    reviewerId: "",
    dueDate: parent?.dueDate ?? DateTime.now().plus(DEFAULT_DURATION).toISODate(),
    priority: parent?.priority ?? "medium",
    meetingId,
  };
}

export function buildRequestBody(values: TaskFormValues) {
  return { ...values, reviewerId: values.reviewerId || null, meetingId: values.meetingId || null };
}
