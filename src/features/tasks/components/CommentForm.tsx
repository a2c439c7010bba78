import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";

import { useCreateCommentMutation } from "../../../shared/api/tasks";
import {
  Banner,
  FormError,
  IconButton,
  Input,
  useDiscardConfirmation,
  useForm,
} from "../../../shared/components";

export const MAX_COMMENT_LENGTH = 2000;

export function CommentForm({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const [createComment] = useCreateCommentMutation();
  const form = useForm({
    initialValues: { body: "" },
    onSubmit: ({ body }, idempotencyKey) =>
      createComment({ id: taskId, commentCreate: { body: body.trim(), idempotencyKey } }).unwrap(),
    onSuccess: (): void => form.resetForm({ values: { body: "" } }),
  });
  const characterCount = [...form.values.body.trim()].length;
  const isTooLong = characterCount > MAX_COMMENT_LENGTH;

  usePreventRemove(characterCount > 0, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <FormikProvider value={form}>
      <FormError />
      {isTooLong && (
        <Banner
          tone="error"
          message={t("common.validation.maxLength", { count: MAX_COMMENT_LENGTH })}
          isRounded
        />
      )}
      <Input
        multiline
        aria-label={t("tasks.comments.add")}
        placeholder={t("tasks.comments.add")}
        value={form.values.body}
        onChangeText={form.handleChange("body")}
        editable={!form.isSubmitting}
        hasError={isTooLong}
        trailing={
          <IconButton
            icon="send"
            iconSize={20}
            color={characterCount > 0 ? "accent" : "textMuted"}
            label={t("tasks.comments.send")}
            disabled={characterCount === 0 || isTooLong || form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }
      />
    </FormikProvider>
  );
}
