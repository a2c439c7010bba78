import type { TwoFactorEnrolment, TwoFactorSetup } from "../../../shared/api/generated";
import { showErrorToast } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { startSession } from "../../../store/sessionThunks";
import { EnrolmentStep } from "./EnrolmentStep";
import { LockStep } from "./LockStep";
import { VerificationStep } from "./VerificationStep";

export type SignInChallenge =
  | { kind: "verification"; challengeToken: string }
  | { kind: "enrolment"; challengeToken: string; setup: TwoFactorSetup }
  | { kind: "lock"; lockEnd: string };

interface ChallengeStepProps {
  challenge: SignInChallenge;
  onBack: () => void;
}

/** A step that must follow a correct password before the session starts. */
export function ChallengeStep({ challenge, onBack }: ChallengeStepProps) {
  const dispatch = useAppDispatch();

  function completeSignIn({ accessToken, refreshToken }: TwoFactorEnrolment) {
    if (accessToken && refreshToken) {
      dispatch(startSession({ accessToken, refreshToken })).catch(showErrorToast);
    }
  }

  switch (challenge.kind) {
    case "verification":
      return <VerificationStep {...challenge} onBack={onBack} />;
    case "enrolment":
      return <EnrolmentStep {...challenge} onBack={onBack} onDone={completeSignIn} />;
    case "lock":
      return <LockStep {...challenge} onBack={onBack} />;
  }
}
