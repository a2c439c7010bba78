import { useTranslation } from "react-i18next";

import { useConfirmTwoFactorMutation } from "../../../shared/api/auth";
import type { TwoFactorEnrolment, TwoFactorSetup } from "../../../shared/api/generated";
import { AuthenticatorPanel } from "./AuthenticatorPanel";
import { EntryScreen } from "./EntryScreen";
import { getLockEnd, LockStep } from "./LockStep";
import { OtpForm } from "./OtpForm";
import { RecoveryCodesStep } from "./RecoveryCodesStep";

interface EnrolmentStepProps {
  setup: TwoFactorSetup;
  /** Omitted for a signed-in member. */
  challengeToken?: string;
  onBack: () => void;
  onDone: (enrolment: TwoFactorEnrolment) => void;
}

/** Shows a pending secret, confirms it with a code, and then shows the recovery codes. */
export function EnrolmentStep({ setup, challengeToken, onBack, onDone }: EnrolmentStepProps) {
  const { t } = useTranslation();
  const [confirmTwoFactor, { data: enrolment, error }] = useConfirmTwoFactorMutation();
  const lockEnd = getLockEnd(error);

  if (lockEnd) return <LockStep lockEnd={lockEnd} onBack={onBack} />;
  if (enrolment) {
    return (
      <RecoveryCodesStep recoveryCodes={enrolment.recoveryCodes} onDone={() => onDone(enrolment)} />
    );
  }
  return (
    <EntryScreen
      icon="smartphone"
      title={t("auth.enrolment.title")}
      description={t("auth.enrolment.description")}
      onBack={onBack}
    >
      <AuthenticatorPanel {...setup} />
      <OtpForm
        onSubmit={(otpCode) =>
          confirmTwoFactor({ twoFactorConfirmation: { challengeToken, otpCode } }).unwrap()
        }
      />
    </EntryScreen>
  );
}
