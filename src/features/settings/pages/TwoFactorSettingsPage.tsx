import { FormikProvider } from "formik";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import type { PageProps } from "../../../core/navigation/routes";
import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useDisableTwoFactorMutation, useSetUpTwoFactorMutation } from "../../../shared/api/auth";
import type { TwoFactorSetup } from "../../../shared/api/generated";
import {
  Button,
  PasswordField,
  showToast,
  Text,
  useConfirm,
  useForm,
} from "../../../shared/components";
import { CodeTextField, SubmitButton } from "../../auth/components/CredentialFields";
import { passwordSchema, requiredTextSchema } from "../../auth/components/credentialSchemas";
import { EnrolmentStep } from "../../auth/components/EnrolmentStep";
import { EntryScreen } from "../../auth/components/EntryScreen";

const passwordOnlySchema = object({ password: passwordSchema });
const passwordAndCodeSchema = passwordOnlySchema.shape({ otpCode: requiredTextSchema });

export function TwoFactorSettingsPage({ navigation }: PageProps<"TwoFactorSettings">) {
  const { t } = useTranslation();
  const [setup, setSetup] = useState<TwoFactorSetup | null>(null);

  // A swipe back would lose the recovery codes, which are shown once.
  useEffect(() => navigation.setOptions({ gestureEnabled: !setup }), [navigation, setup]);

  function closePage(message: string) {
    showToast(message);
    navigation.goBack();
  }

  return setup ? (
    <EnrolmentStep
      setup={setup}
      onBack={() => setSetup(null)}
      onDone={() => closePage(t("settings.twoFactor.turnedOn"))}
    />
  ) : (
    <ReauthenticationStep
      onBack={navigation.goBack}
      onSetUp={setSetup}
      onTurnOff={() => closePage(t("settings.twoFactor.turnedOff"))}
    />
  );
}

interface ReauthenticationStepProps {
  onBack: () => void;
  onSetUp: (setup: TwoFactorSetup) => void;
  onTurnOff: () => void;
}

function ReauthenticationStep({ onBack, onSetUp, onTurnOff }: ReauthenticationStepProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { twoFactorEnabled, organisation } = useCurrentMember();
  const [setUpTwoFactor] = useSetUpTwoFactorMutation();
  const [disableTwoFactor] = useDisableTwoFactorMutation();

  const form = useForm({
    initialValues: { password: "", otpCode: "", isTurningOff: false },
    validationSchema: twoFactorEnabled ? passwordAndCodeSchema : passwordOnlySchema,
    async onSubmit({ password, otpCode, isTurningOff }) {
      if (!isTurningOff) {
        const twoFactorSetupRequest = { password, otpCode: otpCode || undefined };
        return onSetUp(await setUpTwoFactor({ twoFactorSetupRequest }).unwrap());
      }
      const isConfirmed = await confirm({
        title: t("settings.twoFactor.turnOffTitle"),
        message: t("settings.twoFactor.turnOffMessage"),
        confirmLabel: t("settings.twoFactor.turnOff"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await disableTwoFactor({ twoFactorDisableRequest: { password, otpCode } }).unwrap();
      onTurnOff();
    },
  });

  async function submitForm(isTurningOff: boolean) {
    await form.setFieldValue("isTurningOff", isTurningOff, false);
    await form.submitForm();
  }

  return (
    <EntryScreen
      icon="shield-check"
      title={t("settings.twoFactor.title")}
      description={t(`settings.twoFactor.${twoFactorEnabled ? "onDescription" : "offDescription"}`)}
      onBack={onBack}
    >
      <FormikProvider value={form}>
        <PasswordField name="password" label={t("auth.fields.password")} />
        {twoFactorEnabled && <CodeTextField name="otpCode" label={t("settings.twoFactor.code")} />}
        <SubmitButton
          label={t(`settings.twoFactor.${twoFactorEnabled ? "replace" : "setUp"}`)}
          onSubmit={() => submitForm(false)}
        />
      </FormikProvider>
      {twoFactorEnabled &&
        (organisation.require2fa ? (
          <Text variant="bodySmall" color="textMuted" align="center">
            {t("settings.twoFactor.required")}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t("settings.twoFactor.turnOff")}
            disabled={form.isSubmitting}
            onPress={() => submitForm(true)}
          />
        ))}
    </EntryScreen>
  );
}
