import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import type { MemberDetail } from "../../../shared/api/generated";
import { useGetMemberQuery } from "../../../shared/api/members";
import { useGetOpenWorkQuery } from "../../../shared/api/tasks";
import { QueryView, SelectDrawer, SettingGroup, SettingRow } from "../../../shared/components";
import { ProfileHeader } from "../../settings/components/ProfileHeader";
import { hasOpenWork, ReassignWorkDrawer } from "../../tasks/components/ReassignWorkDrawer";
import { AdminScreen } from "../components/AdminScreen";
import { MemberBadges } from "../components/MemberBadges";
import { NameDrawer } from "../components/NameDrawer";
import { useMemberActions } from "../hooks/useMemberActions";
import { useRoleOptions } from "../hooks/useRoleOptions";

export function MemberDetailPage({ route }: PageProps<"MemberDetail">) {
  const { t } = useTranslation();
  const query = useGetMemberQuery({ id: route.params.memberId });
  return (
    <AdminScreen title={t("admin.member.title")}>
      <QueryView query={query}>{(member) => <MemberSettings member={member} />}</QueryView>
    </AdminScreen>
  );
}

function MemberSettings({ member }: { member: MemberDetail }) {
  const { t } = useTranslation();
  const roleOptions = useRoleOptions();
  const actions = useMemberActions(member);
  const [openDrawer, setOpenDrawer] = useState<"name" | "role" | "reassignment" | null>(null);
  const closeDrawer = () => setOpenDrawer(null);
  const { currentData: openWork } = useGetOpenWorkQuery({ id: member.id }, { skip: member.active });

  async function deactivateMember() {
    if ((await actions.deactivateMember()) && !actions.isSelf) setOpenDrawer("reassignment");
  }

  return (
    <>
      <ProfileHeader name={member.name} email={member.email}>
        <MemberBadges member={member} />
      </ProfileHeader>
      <SettingGroup
        title={t("admin.member.profile")}
        footnote={t(`admin.roleHints.${member.role}`)}
      >
        <SettingRow icon="pencil" label={t("admin.rename")} onPress={() => setOpenDrawer("name")} />
        <SettingRow
          icon="user"
          label={t("admin.role")}
          value={t(`admin.roles.${member.role}`)}
          disabled={actions.isSaving}
          onPress={() => setOpenDrawer("role")}
        />
      </SettingGroup>
      <SettingGroup title={t("admin.member.access")}>
        <SettingRow
          icon="shield-check"
          label={t("settings.twoFactor.title")}
          value={member.twoFactorEnabled ? t("settings.on") : t("settings.off")}
        />
        {member.twoFactorEnabled && !actions.isSelf && (
          <SettingRow
            icon="rotate-ccw"
            label={t("admin.member.resetTwoFactor")}
            description={t("admin.member.resetTwoFactorHint")}
            disabled={actions.isSaving}
            onPress={actions.resetTwoFactor}
          />
        )}
        {member.active && member.invitationPending && (
          <SettingRow
            icon="mail"
            label={t("admin.invitation.resend")}
            description={t("admin.invitation.resendHint")}
            disabled={actions.isSaving}
            onPress={actions.resendInvitation}
          />
        )}
        {!member.active && openWork && hasOpenWork(openWork) && (
          <SettingRow
            icon="users"
            label={t("admin.member.reassign")}
            onPress={() => setOpenDrawer("reassignment")}
          />
        )}
        {member.active ? (
          <SettingRow
            isDestructive
            icon="user-x"
            label={t("admin.member.deactivate")}
            disabled={actions.isSaving}
            onPress={deactivateMember}
          />
        ) : (
          <SettingRow
            icon="user-check"
            label={t("admin.member.reactivate")}
            disabled={actions.isSaving}
            onPress={actions.reactivateMember}
          />
        )}
      </SettingGroup>
      <NameDrawer
        isOpen={openDrawer === "name"}
        onClose={closeDrawer}
        initialText={member.name}
        onSubmit={actions.renameMember}
      />
      <ReassignWorkDrawer
        memberId={member.id}
        memberName={member.name}
        isOpen={openDrawer === "reassignment"}
        onClose={closeDrawer}
      />
      <SelectDrawer
        isOpen={openDrawer === "role"}
        onClose={closeDrawer}
        title={t("admin.role")}
        options={roleOptions}
        value={member.role}
        onSelect={(role) => role !== member.role && actions.changeRole(role)}
      />
    </>
  );
}
