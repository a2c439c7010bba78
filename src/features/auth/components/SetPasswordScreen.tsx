import { StackActions, useNavigation } from "@react-navigation/native";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import type { AccountCodeParams } from "../../../core/navigation/routes";
import { useResetPasswordMutation } from "../../../shared/api/auth";
import { showToast, useForm } from "../../../shared/components";
import { useSignIn } from "../hooks/useSignIn";
import { ChallengeStep } from "./ChallengeStep";
import {
  AccountFields,
  CodeTextField,
  NewPasswordField,
  NEXT_FIELD_PROPS,
  SubmitButton,
} from "./CredentialFields";
import { accountSchemas, newPasswordSchema, requiredTextSchema } from "./credentialSchemas";
import { EntryScreen } from "./EntryScreen";

const validationSchema = object({
  ...accountSchemas,
  resetCode: requiredTextSchema,
  newPassword: newPasswordSchema,
});

interface SetPasswordScreenProps extends AccountCodeParams {
  purpose: "invitation" | "reset";
}

/** Sets a password with a mailed code, and then signs in with it. */
export function SetPasswordScreen({
  purpose,
  orgCode = "",
  email = "",
  code = "",
}: SetPasswordScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resetPassword] = useResetPasswordMutation();
  const { signIn, challenge } = useSignIn();

  // A link opens this page with nothing under it; `popTo` then replaces it.
  const returnToSignIn = () => navigation.dispatch(StackActions.popTo("SignIn"));

  const form = useForm({
    initialValues: { orgCode, email, resetCode: code, newPassword: "" },
    validationSchema,
    async onSubmit(passwordReset) {
      await resetPassword({ passwordReset }).unwrap();
      const { orgCode, email, newPassword: password } = passwordReset;
      // The code is used up, so this form cannot be submitted again.
      await signIn({ orgCode, email, password }).catch(() => {
        showToast(t("auth.passwordSaved"));
        returnToSignIn();
      });
    },
  });

  if (challenge) return <ChallengeStep challenge={challenge} onBack={returnToSignIn} />;
  return (
    <EntryScreen
      icon={purpose === "invitation" ? "user-plus" : "mail"}
      title={t(`auth.${purpose}.title`)}
      description={t(`auth.${purpose}.description`)}
      onBack={() => (navigation.canGoBack() ? navigation.goBack() : returnToSignIn())}
    >
      <FormikProvider value={form}>
        <AccountFields />
        <CodeTextField name="resetCode" label={t(`auth.${purpose}.code`)} {...NEXT_FIELD_PROPS} />
        <NewPasswordField />
        <SubmitButton label={t(`auth.${purpose}.submit`)} />
      </FormikProvider>
    </EntryScreen>
  );
}
