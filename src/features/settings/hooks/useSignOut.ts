import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useConfirm } from "../../../shared/components";
import { useAppDispatch, useAppSelector } from "../../../store";
import { selectMinutesDrafts } from "../../../store/minutesDraftsSlice";
import { signOut } from "../../../store/sessionThunks";
import { selectUnsentRecordingCount } from "../../../store/uploadsSlice";

/** Returns a function that signs out after a confirmation, which warns about unsent work. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const member = useCurrentMember();
  const recordingCount = useAppSelector(selectUnsentRecordingCount);
  const draftCount = useAppSelector(selectMinutesDrafts).length;

  return async function confirmSignOut() {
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
    if (isConfirmed) await dispatch(signOut());
  };
}
