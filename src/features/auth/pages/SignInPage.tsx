import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { object } from "yup";

import type { PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { Banner, Button, PasswordField, Text, useForm } from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { selectOrgCode } from "../../../store/preferencesSlice";
import { selectSessionEndReason } from "../../../store/sessionSlice";
import { ChallengeStep } from "../components/ChallengeStep";
import { AccountFields, SubmitButton } from "../components/CredentialFields";
import { accountSchemas, passwordSchema } from "../components/credentialSchemas";
import { EntryScreen } from "../components/EntryScreen";
import { LanguageButton } from "../components/LanguageButton";
import { useSignIn } from "../hooks/useSignIn";

const validationSchema = object({ ...accountSchemas, password: passwordSchema });

export function SignInPage({ navigation }: PageProps<"SignIn">) {
  const { t } = useTranslation();
  const rememberedOrgCode = useAppSelector(selectOrgCode);
  const hasSessionExpired = useAppSelector(selectSessionEndReason) === "expired";
  const { signIn, challenge, cancelChallenge } = useSignIn();
  const form = useForm({
    initialValues: { orgCode: rememberedOrgCode, email: "", password: "" },
    validationSchema,
    onSubmit: signIn,
  });
  const { orgCode, email } = form.values;

  if (challenge) return <ChallengeStep challenge={challenge} onBack={cancelChallenge} />;
  return (
    <EntryScreen title={t("auth.signIn.title")} description={t("auth.signIn.description")}>
      {hasSessionExpired && <Banner isRounded message={t("auth.signIn.sessionEnded")} />}
      <FormikProvider value={form}>
        <AccountFields />
        <View>
          <PasswordField
            name="password"
            label={t("auth.fields.password")}
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
          <Button
            variant="text"
            size="small"
            label={t("auth.signIn.forgotPassword")}
            onPress={() => navigation.navigate("ForgotPassword", { orgCode, email })}
            style={styles.forgotPassword}
          />
        </View>
        <SubmitButton label={t("auth.signIn.submit")} />
      </FormikProvider>
      <View style={styles.invitation}>
        <Text variant="bodySmall" color="textSecondary">
          {t("auth.signIn.invited")}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t("auth.signIn.acceptInvitation")}
          onPress={() => navigation.navigate("AcceptInvitation", { orgCode, email })}
        />
      </View>
      <LanguageButton />
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: "flex-start", marginBottom: -spacing.sm },
  invitation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
  },
});
