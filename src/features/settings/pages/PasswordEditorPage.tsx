import { useTranslation } from "react-i18next";
import { object } from "yup";

import type { PageProps } from "../../../core/navigation/routes";
import { useChangePasswordMutation } from "../../../shared/api/auth";
import { EditorScreen, PasswordField, showToast, Text, useForm } from "../../../shared/components";
import { NewPasswordField, NEXT_FIELD_PROPS } from "../../auth/components/CredentialFields";
import { newPasswordSchema, passwordSchema } from "../../auth/components/credentialSchemas";

const validationSchema = object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordEditorPage({ navigation }: PageProps<"PasswordEditor">) {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: "", newPassword: "" },
    validationSchema,
    onSubmit: (passwordChange) => changePassword({ passwordChange }).unwrap(),
    onSuccess() {
      showToast(t("settings.password.changed"));
      navigation.goBack();
    },
  });

  return (
    <EditorScreen title={t("settings.password.title")} form={form}>
      <Text color="textSecondary">{t("settings.password.note")}</Text>
      <PasswordField
        name="currentPassword"
        label={t("settings.password.current")}
        {...NEXT_FIELD_PROPS}
      />
      <NewPasswordField />
    </EditorScreen>
  );
}
