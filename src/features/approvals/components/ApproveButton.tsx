import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../../core/services";
import { spacing } from "../../../core/theme";
import { useApproveMinutesMutation } from "../../../shared/api/approvals";
import type { ApprovalRequest, MeetingDetail } from "../../../shared/api/generated";
import { useGetMinutesQuery } from "../../../shared/api/minutes";
import {
  Button,
  getVisibleData,
  showErrorToast,
  showToast,
  Text,
  useConfirm,
} from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { selectMinutesDrafts } from "../../../store/minutesDraftsSlice";

export function ApproveButton({ meeting }: { meeting: MeetingDetail }) {
  const { id: meetingId, revision } = meeting;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const minutes = getVisibleData(useGetMinutesQuery({ id: meetingId }));
  const [approveMinutes, { isLoading }] = useApproveMinutesMutation();
  const hasDraft = useAppSelector(selectMinutesDrafts).some(
    (draft) => draft.meetingId === meetingId,
  );

  /** `approvalRequest` predates the dialog, so a change that arrives later gives a conflict. */
  async function confirmApproval(approvalRequest: ApprovalRequest) {
    const isConfirmed = await confirm({
      title: t("approvals.approve.question"),
      message: t("approvals.approve.message"),
      confirmLabel: t("approvals.approve.confirm"),
    });
    if (!isConfirmed) return;
    const { error } = await approveMinutes({ id: meetingId, approvalRequest });
    if (error) return showErrorToast(error);
    haptics.playSuccess();
    showToast(t("approvals.approve.done"));
  }

  if (!minutes) return null;
  return (
    <View style={styles.container}>
      <Button
        icon="lock"
        label={t("approvals.approve.action")}
        disabled={hasDraft}
        isLoading={isLoading}
        onPress={() => void confirmApproval({ version: minutes.version, revision })}
      />
      <Text variant="bodySmall" color="textMuted" align="center">
        {hasDraft ? t("approvals.approve.draftHint") : t("approvals.approve.hint")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md, gap: spacing.sm },
});
