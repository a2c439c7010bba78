import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useSignOutMutation } from "../../../shared/api/auth";
import { useConfirm } from "../../../shared/components";
import { useAppDispatch, useAppSelector } from "../../../store";
import { selectMinutesDrafts } from "../../../store/minutesDraftsSlice";
import { endSession } from "../../../store/sessionThunks";
import { selectUnsentRecordingCount } from "../../../store/uploadsSlice";

export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const member = useCurrentMember();
  const recordingCount = useAppSelector(selectUnsentRecordingCount);
  const draftCount = useAppSelector(selectMinutesDrafts).length;
  const [requestSignOut, { isLoading: isSigningOut }] = useSignOutMutation();

  async function signOut() {
    const paragraphs = [t("settings.signOut.message")];
    if (recordingCount > 0)
      paragraphs.push(t("recordings.unsent.signOutWarning", { count: recordingCount }));
    if (draftCount > 0) paragraphs.push(t("settings.signOut.draftWarning", { count: draftCount }));
    const isConfirmed = await confirm({
      title: t("settings.signOut.title", { organisation: member.organisation.name }),
      message: paragraphs.join("\n\n"),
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
