import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RiskDetail, RiskStatus } from "../../../shared/api/generated";
import { useUpdateRiskMutation } from "../../../shared/api/risks";
import { DetailRow, SelectDrawer, showErrorToast, showToast } from "../../../shared/components";
import { MemberDetailRow } from "../../admin/components/MemberDetailRow";
import { buildStatusOptions, RiskStatusBadge } from "./RiskStatusBadge";

export function RiskProperties({ risk }: { risk: RiskDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateRisk] = useUpdateRiskMutation();
  const [isStatusDrawerOpen, setIsStatusDrawerOpen] = useState(false);
  const { id, meetingId, meetingTitle } = risk;

  async function changeStatus(status: RiskStatus) {
    if (status === risk.status) return;
    const { error } = await updateRisk({ id, riskUpdate: { status } });
    if (error) showErrorToast(error);
    else showToast(t("risks.statusChanged", { status: t(`risks.statuses.${status}`) }));
  }

  return (
    <View>
      <DetailRow label={t("risks.fields.status")} onPress={() => setIsStatusDrawerOpen(true)}>
        <RiskStatusBadge status={risk.status} trailingIcon="chevron-down" />
      </DetailRow>
      <MemberDetailRow label={t("risks.fields.owner")} member={risk.owner} />
      {!!meetingId && !!meetingTitle && (
        <DetailRow
          label={t("risks.fields.meeting")}
          value={meetingTitle}
          onPress={() => navigation.navigate("MeetingDetail", { meetingId })}
        />
      )}
      <SelectDrawer
        isOpen={isStatusDrawerOpen}
        onClose={() => setIsStatusDrawerOpen(false)}
        title={t("risks.fields.status")}
        options={buildStatusOptions(t)}
        value={risk.status}
        onSelect={changeStatus}
      />
    </View>
  );
}
