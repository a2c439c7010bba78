import { useState } from "react";

import { useSetUpTwoFactorMutation, useSignInMutation } from "../../../shared/api/auth";
import type { SignInRequest } from "../../../shared/api/generated";
import { useAppDispatch } from "../../../store";
import { orgCodeRemembered } from "../../../store/preferencesSlice";
import { startSession } from "../../../store/sessionThunks";
import type { SignInChallenge } from "../components/ChallengeStep";
import { getLockEnd } from "../components/LockStep";

/** Signs in, or sets `challenge`. It is state and not a route, so no token enters a link. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const [requestSignIn] = useSignInMutation();
  const [setUpTwoFactor] = useSetUpTwoFactorMutation();
  const [challenge, setChallenge] = useState<SignInChallenge | null>(null);

  async function signIn(signInRequest: SignInRequest): Promise<void> {
    const { data: result, error } = await requestSignIn({ signInRequest });
    const lockEnd = getLockEnd(error);
    if (lockEnd) return setChallenge({ kind: "lock", lockEnd });
    if (!result) throw error;

    dispatch(orgCodeRemembered(signInRequest.orgCode.trim().toLowerCase()));
    if (result.status === "signed_in") return dispatch(startSession(result));

    const { challengeToken } = result;
    if (result.status === "2fa_required") {
      return setChallenge({ kind: "verification", challengeToken });
    }
    const setup = await setUpTwoFactor({ twoFactorSetupRequest: { challengeToken } }).unwrap();
    setChallenge({ kind: "enrolment", challengeToken, setup });
  }

  return { signIn, challenge, cancelChallenge: () => setChallenge(null) };
}
