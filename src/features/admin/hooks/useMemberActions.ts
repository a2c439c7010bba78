import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { MemberDetail, MemberUpdate, Role } from "../../../shared/api/generated";
import {
  useResendInvitationMutation,
  useResetMemberTwoFactorMutation,
  useUpdateMemberMutation,
} from "../../../shared/api/members";
import { showErrorToast, showToast, useConfirm } from "../../../shared/components";

/** Shows the outcome of `request` as a toast, and returns whether it succeeded. */
async function reportOutcome(request: Promise<{ error?: unknown }>, successMessage: string) {
  const { error } = await request;
  if (error) showErrorToast(error);
  else showToast(successMessage);
  return !error;
}

/** An admin's actions on `member`, with their confirmations. */
export function useMemberActions({ id, name, email }: MemberDetail) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isSelf = useCurrentMember().id === id;
  const [requestUpdate, updateState] = useUpdateMemberMutation();
  const [requestInvitation, invitationState] = useResendInvitationMutation();
  const [requestReset, resetState] = useResetMemberTwoFactorMutation();

  const updateMember = (memberUpdate: MemberUpdate) => requestUpdate({ id, memberUpdate });

  async function changeRole(role: Role) {
    const isConfirmed =
      !isSelf ||
      (await confirm({
        title: t("admin.member.demoteTitle"),
        message: t("admin.member.demoteMessage"),
        confirmLabel: t("admin.member.demote"),
        isDestructive: true,
      }));
    if (isConfirmed) await reportOutcome(updateMember({ role }), t("admin.member.roleChanged"));
  }

  async function resetTwoFactor() {
    const isConfirmed = await confirm({
      title: t("admin.member.resetTwoFactorTitle", { name }),
      message: t("admin.member.resetTwoFactorMessage"),
      confirmLabel: t("admin.member.reset"),
      isDestructive: true,
    });
    if (isConfirmed) await reportOutcome(requestReset({ id }), t("admin.member.twoFactorReset"));
  }

  async function deactivateMember(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t("admin.member.deactivateTitle", { name }),
      message: t(`admin.member.${isSelf ? "deactivateOwnMessage" : "deactivateMessage"}`),
      confirmLabel: t("admin.member.deactivate"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return reportOutcome(updateMember({ active: false }), t("admin.member.deactivated", { name }));
  }

  return {
    isSelf,
    isSaving: updateState.isLoading || invitationState.isLoading || resetState.isLoading,
    changeRole,
    deactivateMember,
    resetTwoFactor,
    renameMember: (newName: string) => updateMember({ name: newName }).unwrap(),
    reactivateMember: () =>
      reportOutcome(updateMember({ active: true }), t("admin.member.reactivated", { name })),
    resendInvitation: () =>
      reportOutcome(requestInvitation({ id }), t("admin.invitation.sent", { email })),
  };
}
