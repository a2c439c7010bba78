import { FormikProvider } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import { useVerifyTwoFactorMutation } from "../../../shared/api/auth";
import { Button, useForm } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { startSession } from "../../../store/sessionThunks";
import { CodeTextField, SubmitButton } from "./CredentialFields";
import { requiredTextSchema } from "./credentialSchemas";
import { EntryScreen } from "./EntryScreen";
import { getLockEnd, LockStep } from "./LockStep";
import { OtpForm } from "./OtpForm";

const recoverySchema = object({ otpCode: requiredTextSchema });

interface VerificationStepProps {
  challengeToken: string;
  onBack: () => void;
}

export function VerificationStep({ challengeToken, onBack }: VerificationStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifyTwoFactor, { error }] = useVerifyTwoFactorMutation();
  const [usesRecoveryCode, setUsesRecoveryCode] = useState(false);

  async function verifyCode(otpCode: string) {
    const twoFactorVerification = { challengeToken, otpCode };
    await dispatch(startSession(await verifyTwoFactor({ twoFactorVerification }).unwrap()));
  }

  const recoveryForm = useForm({
    initialValues: { otpCode: "" },
    validationSchema: recoverySchema,
    onSubmit: ({ otpCode }) => verifyCode(otpCode),
  });

  const lockEnd = getLockEnd(error);
  if (lockEnd) return <LockStep lockEnd={lockEnd} onBack={onBack} />;
  return (
    <EntryScreen
      icon="shield-check"
      title={t("auth.twoFactor.title")}
      description={t(`auth.twoFactor.${usesRecoveryCode ? "recoveryDescription" : "description"}`)}
      onBack={onBack}
    >
      {usesRecoveryCode ? (
        <FormikProvider value={recoveryForm}>
          <CodeTextField
            name="otpCode"
            label={t("auth.twoFactor.recoveryCode")}
            autoFocus
            onSubmitEditing={recoveryForm.submitForm}
          />
          <SubmitButton label={t("auth.twoFactor.submit")} />
        </FormikProvider>
      ) : (
        <OtpForm autoFocus onSubmit={verifyCode} />
      )}
      <Button
        variant="text"
        size="small"
        label={t(`auth.twoFactor.${usesRecoveryCode ? "useAuthenticator" : "useRecoveryCode"}`)}
        onPress={() => setUsesRecoveryCode(!usesRecoveryCode)}
      />
    </EntryScreen>
  );
}
