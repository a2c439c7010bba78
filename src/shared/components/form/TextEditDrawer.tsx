import { FormikProvider } from "formik";
import { type Ref, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Button, type ButtonVariant } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Drawer, type DrawerProps } from "../Drawer";
import { FormError } from "./FormError";
import { TextField } from "./TextField";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useForm } from "./useForm";

interface TextEditDrawerProps extends Pick<DrawerProps, "isOpen" | "onClose" | "title"> {
  label: string;
  /** The field's name in the API, which places a server error under the input. */
  name?: string;
  initialText?: string;
  placeholder?: string;
  hint?: string;
  maxLength: number;
  multiline?: boolean;
  isOptional?: boolean;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** Receives the trimmed text. The drawer closes if it resolves and shows the error if not. */
  onSubmit: (text: string, idempotencyKey: string) => Promise<unknown>;
}

/** A drawer that edits one text, and asks before discarding it. */
export function TextEditDrawer({ isOpen, title, ...formProps }: TextEditDrawerProps) {
  const confirmDiscard = useDiscardConfirmation();
  const inputRef = useRef<TextInput>(null);
  const isDirtyRef = useRef(false);

  async function requestClose() {
    if (!isDirtyRef.current || (await confirmDiscard())) formProps.onClose();
  }

  return (
    <Drawer
      isOpen={isOpen}
      title={title}
      onClose={() => void requestClose()}
      onOpened={() => inputRef.current?.focus()}
      isPadded
      isSwipeable={false}
    >
      <TextEditForm
        {...formProps}
        inputRef={inputRef}
        onCancel={() => void requestClose()}
        onDirtyChange={(isDirty) => (isDirtyRef.current = isDirty)}
      />
    </Drawer>
  );
}

interface TextEditFormProps extends Omit<TextEditDrawerProps, "isOpen" | "title"> {
  inputRef: Ref<TextInput>;
  onCancel: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

function TextEditForm({
  name = "text",
  initialText = "",
  maxLength,
  multiline = true,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  inputRef,
  onCancel,
  onDirtyChange,
  ...fieldProps
}: TextEditFormProps) {
  const { t } = useTranslation();
  const getText = (values: Record<string, string>) => (values[name] ?? "").trim();
  const form = useForm({
    initialValues: { [name]: initialText },
    validate(values) {
      const characterCount = [...getText(values)].length;
      if (characterCount === 0 && !fieldProps.isOptional)
        return { [name]: t("common.validation.required") };
      if (characterCount > maxLength)
        return { [name]: t("common.validation.maxLength", { count: maxLength }) };
      return {};
    },
    onSubmit: (values, idempotencyKey) => onSubmit(getText(values), idempotencyKey),
    onSuccess: onClose,
  });

  useLayoutEffect(() => {
    onDirtyChange(form.dirty);
  }, [form.dirty, onDirtyChange]);

  return (
    <FormikProvider value={form}>
      <TextField name={name} multiline={multiline} ref={inputRef} {...fieldProps} />
      <FormError />
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
        <Button
          variant={submitVariant}
          label={submitLabel ?? t("common.save")}
          isLoading={form.isSubmitting}
          onPress={form.handleSubmit}
        />
      </ButtonRow>
    </FormikProvider>
  );
}
