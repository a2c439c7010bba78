import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import {
  Button,
  FormError,
  PasswordField,
  TextField,
  type TextFieldProps,
} from "../../../shared/components";
import { PASSWORD_LENGTHS } from "./credentialSchemas";

/** Input props with which the return key moves to the next field. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
} as const;

export function EmailField(props: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t("auth.fields.email")}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
      {...props}
    />
  );
}

/** The `orgCode` and `email` fields that identify an account. */
export function AccountFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="orgCode"
        label={t("auth.fields.orgCode")}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={64}
        {...NEXT_FIELD_PROPS}
      />
      <EmailField autoComplete="username" {...NEXT_FIELD_PROPS} />
    </>
  );
}

/** A field for an invitation, reset or recovery code. */
export function CodeTextField(props: TextFieldProps) {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      maxLength={64}
      {...props}
    />
  );
}

export function NewPasswordField() {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  return (
    <PasswordField
      name="newPassword"
      label={t("auth.fields.newPassword")}
      hint={t("auth.fields.newPasswordHint", PASSWORD_LENGTHS)}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={submitForm}
    />
  );
}

interface SubmitButtonProps {
  label: string;
  /** Replaces the form's own submission. */
  onSubmit?: () => void;
}

/** The enclosing form's last failure and its submit button. */
export function SubmitButton({ label, onSubmit }: SubmitButtonProps) {
  const { isSubmitting, handleSubmit } = useFormikContext();
  return (
    <>
      <FormError />
      <Button
        label={label}
        isLoading={isSubmitting}
        onPress={() => {
          Keyboard.dismiss();
          (onSubmit ?? handleSubmit)();
        }}
      />
    </>
  );
}
