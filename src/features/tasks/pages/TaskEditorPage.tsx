import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useEditedRecord } from "../../../hooks/useEditedRecord";
import type { TaskDetail } from "../../../shared/api/generated";
import {
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
} from "../../../shared/api/tasks";
import { EditorScreen, QueryView, Screen, showToast, useForm } from "../../../shared/components";
import { getChangedFields } from "../../../shared/utils/forms";
import { TaskFields } from "../components/TaskFields";
import {
  buildRequestBody,
  buildTaskSchema,
  getDefaultValues,
  getStoredValues,
} from "../formValues";

export function TaskEditorPage(pageProps: PageProps<"TaskEditor">) {
  const { t } = useTranslation();
  const { taskId, parentTaskId } = pageProps.route.params;
  const requiredId = taskId ?? parentTaskId;
  const query = useGetTaskQuery(requiredId ? { id: requiredId } : skipToken);
  const loadedTask = useEditedRecord(requiredId, query);
  const creationTitle = parentTaskId ? t("tasks.editor.newSubtaskTitle") : t("tasks.newTask");
  const title = taskId ? t("tasks.editor.editTitle") : creationTitle;

  if (requiredId && !loadedTask) {
    return (
      <Screen title={title} backButton="close">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <TaskEditor
      title={title}
      task={taskId ? loadedTask : undefined}
      parent={taskId ? undefined : loadedTask}
      {...pageProps}
    />
  );
}

interface TaskEditorProps extends PageProps<"TaskEditor"> {
  title: string;
  task?: TaskDetail;
  parent?: TaskDetail;
}

function TaskEditor({ title, task, parent, navigation, route }: TaskEditorProps) {
  const { t } = useTranslation();
  const params = route.params;
  const { meetingId, parentTaskId, summaryItemId } = params;
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const [initialValues] = useState(() =>
    task ? getStoredValues(task) : getDefaultValues(params, parent),
  );

  const form = useForm({
    initialValues,
    validationSchema: buildTaskSchema(t),
    onSubmit(values, idempotencyKey) {
      if (task)
        return updateTask({
          id: task.id,
          taskUpdate: getChangedFields(buildRequestBody(initialValues), buildRequestBody(values)),
        }).unwrap();
      const taskCreate = {
        ...buildRequestBody(values),
        parentTaskId,
        summaryItemId,
        idempotencyKey,
      };
      return createTask({ taskCreate }).unwrap();
    },
    onSuccess(savedTask) {
      showToast(task ? t("tasks.editor.saved") : t("tasks.editor.created"));
      // The page of a task, meeting or recording shows the result; a filtered list may not.
      if (task || meetingId || parentTaskId || summaryItemId) navigation.goBack();
      else navigation.replace("TaskDetail", { taskId: savedTask.id });
    },
  });

  return (
    <EditorScreen title={title} form={form}>
      <TaskFields task={task} parent={parent} />
    </EditorScreen>
  );
}
