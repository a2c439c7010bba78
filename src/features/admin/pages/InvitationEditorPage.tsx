import { useTranslation } from "react-i18next";
import { object } from "yup";

import { LANGUAGE_OPTIONS } from "../../../core/i18n/languages";
import type { PageProps } from "../../../core/navigation/routes";
import { useLanguage } from "../../../hooks/useLanguagePreference";
import type { Role } from "../../../shared/api/generated";
import { useInviteMemberMutation } from "../../../shared/api/members";
import {
  EditorScreen,
  SelectField,
  showToast,
  TextField,
  useForm,
} from "../../../shared/components";
import { EmailField, NEXT_FIELD_PROPS } from "../../auth/components/CredentialFields";
import { emailSchema, requiredTextSchema } from "../../auth/components/credentialSchemas";
import { MAX_NAME_LENGTH } from "../components/NameDrawer";
import { useRoleOptions } from "../hooks/useRoleOptions";

const validationSchema = object({ name: requiredTextSchema, email: emailSchema });

export function InvitationEditorPage({ navigation }: PageProps<"InvitationEditor">) {
  const { t } = useTranslation();
  const locale = useLanguage();
  const roleOptions = useRoleOptions();
  const [inviteMember] = useInviteMemberMutation();
  const form = useForm({
    initialValues: { name: "", email: "", role: "member" as Role, locale },
    validationSchema,
    onSubmit: (values, idempotencyKey) =>
      inviteMember({ memberInvitation: { ...values, idempotencyKey } }).unwrap(),
    onSuccess({ email }) {
      showToast(t("admin.invitation.sent", { email }));
      navigation.goBack();
    },
  });

  return (
    <EditorScreen
      title={t("admin.invitation.title")}
      form={form}
      submitLabel={t("admin.invitation.submit")}
    >
      <TextField
        name="name"
        label={t("admin.name")}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_NAME_LENGTH}
        {...NEXT_FIELD_PROPS}
      />
      <EmailField autoComplete="off" hint={t("admin.invitation.emailHint")} />
      <SelectField
        name="role"
        label={t("admin.role")}
        hint={t(`admin.roleHints.${form.values.role}`)}
        options={roleOptions}
      />
      <SelectField
        name="locale"
        label={t("admin.invitation.language")}
        options={LANGUAGE_OPTIONS}
      />
    </EditorScreen>
  );
}
