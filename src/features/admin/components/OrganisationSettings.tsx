import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { OrganisationUpdate } from "../../../shared/api/generated";
import { meApi } from "../../../shared/api/me";
import { useUpdateOrganisationMutation } from "../../../shared/api/members";
import {
  ScrollContent,
  SettingGroup,
  SettingRow,
  showErrorToast,
  SwitchRow,
  useConfirm,
} from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { NameDrawer } from "./NameDrawer";

const REFETCH_OPTIONS = { forceRefetch: true, subscribe: false };

export function OrganisationSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const member = useCurrentMember();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const [pendingUpdate, setPendingUpdate] = useState<OrganisationUpdate | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const organisation = { ...member.organisation, ...pendingUpdate };

  /** A switch shows its new value from the press until GET /me has it too. */
  async function saveToggle(organisationUpdate: OrganisationUpdate) {
    setPendingUpdate(organisationUpdate);
    const { error } = await updateOrganisation({ organisationUpdate });
    if (error) showErrorToast(error);
    else await dispatch(meApi.endpoints.getMe.initiate(undefined, REFETCH_OPTIONS));
    setPendingUpdate(null);
  }

  async function changeTwoFactorRequirement(require2fa: boolean) {
    const isConfirmed =
      !require2fa ||
      (await confirm({
        title: t("admin.organisation.requireTwoFactorTitle"),
        message: member.twoFactorEnabled
          ? t("admin.organisation.requireTwoFactorMessage")
          : t("admin.organisation.requireTwoFactorOwnMessage"),
        confirmLabel: t("admin.organisation.require"),
      }));
    if (isConfirmed) await saveToggle({ require2fa });
  }

  return (
    <ScrollContent>
      <SettingGroup
        title={t("admin.organisation.details")}
        footnote={t("admin.organisation.codeHint")}
      >
        <SettingRow
          label={t("admin.name")}
          value={organisation.name}
          onPress={() => setIsRenaming(true)}
        />
        <SettingRow label={t("auth.fields.orgCode")} value={organisation.code} />
      </SettingGroup>
      <SettingGroup title={t("admin.organisation.features")}>
        <SwitchRow
          icon="sparkles"
          label={t("admin.organisation.ai")}
          description={t("admin.organisation.aiHint")}
          value={organisation.aiEnabled}
          disabled={!!pendingUpdate}
          onChange={(aiEnabled) => saveToggle({ aiEnabled })}
        />
      </SettingGroup>
      <SettingGroup title={t("admin.organisation.security")}>
        <SwitchRow
          icon="shield-check"
          label={t("admin.organisation.requireTwoFactor")}
          description={t("admin.organisation.requireTwoFactorHint")}
          value={organisation.require2fa}
          disabled={!!pendingUpdate}
          onChange={changeTwoFactorRequirement}
        />
        <SwitchRow
          icon="eye-off"
          label={t("admin.organisation.masking")}
          description={t("admin.organisation.maskingHint")}
          value={organisation.maskScreens}
          disabled={!!pendingUpdate}
          onChange={(maskScreens) => saveToggle({ maskScreens })}
        />
      </SettingGroup>
      <NameDrawer
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        initialText={organisation.name}
        onSubmit={(name) => updateOrganisation({ organisationUpdate: { name } }).unwrap()}
      />
    </ScrollContent>
  );
}
