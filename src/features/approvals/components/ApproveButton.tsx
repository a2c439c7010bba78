import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../../core/services";
import { spacing } from "../../../core/theme";
import { useApproveMinutesMutation } from "../../../shared/api/approvals";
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

export function ApproveButton({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const minutes = getVisibleData(useGetMinutesQuery({ id: meetingId }));
  const [approveMinutes, { isLoading }] = useApproveMinutesMutation();
  const hasDraft = useAppSelector(selectMinutesDrafts).some(
    (draft) => draft.meetingId === meetingId,
  );

  /** `version` is read before the dialog opens, so that an edit that arrives later is refused. */
  async function confirmApproval(version: number) {
    const isConfirmed = await confirm({
      title: t("approvals.approve.question"),
      message: t("approvals.approve.message"),
      confirmLabel: t("approvals.approve.confirm"),
    });
    if (!isConfirmed) return;
    const { error } = await approveMinutes({ id: meetingId, approvalRequest: { version } });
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
        onPress={() => void confirmApproval(minutes.version)}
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
