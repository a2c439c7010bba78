import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useSignOutMutation } from "../../../shared/api/auth";
import { useConfirm } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { endSession } from "../../../store/sessionThunks";

export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const member = useCurrentMember();
  const [requestSignOut, { isLoading: isSigningOut }] = useSignOutMutation();

  async function signOut() {
    const isConfirmed = await confirm({
      title: t("settings.signOut.title", { organisation: member.organisation.name }),
      message: t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.label"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A failure is ignored: without its tokens this device cannot use the session again.
    await requestSignOut();
    await dispatch(endSession("signedOut"));
  }

  return { signOut, isSigningOut };
}
