import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import type { PageProps } from "../../../core/navigation/routes";
import { useRequestPasswordResetMutation } from "../../../shared/api/auth";
import { Button, useForm } from "../../../shared/components";
import { AccountFields, SubmitButton } from "../components/CredentialFields";
import { accountSchemas } from "../components/credentialSchemas";
import { EntryScreen } from "../components/EntryScreen";

const validationSchema = object(accountSchemas);

export function ForgotPasswordPage({ navigation, route }: PageProps<"ForgotPassword">) {
  const { t } = useTranslation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({
    initialValues: route.params,
    validationSchema,
    async onSubmit(accountIdentifier) {
      await requestPasswordReset({ accountIdentifier }).unwrap();
      navigation.navigate("ResetPassword", accountIdentifier);
    },
  });

  return (
    <EntryScreen
      icon="key-round"
      title={t("auth.forgot.title")}
      description={t("auth.forgot.description")}
      onBack={navigation.goBack}
    >
      <FormikProvider value={form}>
        <AccountFields />
        <SubmitButton label={t("auth.forgot.submit")} />
      </FormikProvider>
      <Button
        variant="text"
        size="small"
        label={t("auth.forgot.haveCode")}
        onPress={() => navigation.navigate("ResetPassword", form.values)}
      />
    </EntryScreen>
  );
}
