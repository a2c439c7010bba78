import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { useGetApprovalQuery, useReopenMinutesMutation } from "../../../shared/api/approvals";
import type { ApprovalSummary } from "../../../shared/api/generated";
import {
  Button,
  Card,
  getVisibleData,
  showToast,
  TextEditDrawer,
} from "../../../shared/components";
import { ApprovalByline } from "./ApprovalByline";
import { ChangeNotice } from "./ChangeNotice";

const MAX_REASON_LENGTH = 2000;

interface CurrentApprovalCardProps {
  approval: ApprovalSummary;
  canReopen: boolean;
}

export function CurrentApprovalCard({ approval, canReopen }: CurrentApprovalCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = getVisibleData(useGetApprovalQuery({ id: approval.id }));
  const [reopenMinutes] = useReopenMinutesMutation();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  async function submitReason(reason: string) {
    await reopenMinutes({ id: approval.meetingId, reopenRequest: { reason } }).unwrap();
    showToast(t("approvals.reopen.done"));
  }

  return (
    <Card style={styles.card}>
      <ApprovalByline approval={approval} />
      {detail && <ChangeNotice approval={detail} />}
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          label={t("approvals.version")}
          onPress={() => navigation.navigate("ApprovedVersion", { approvalId: approval.id })}
        />
        {canReopen && (
          <Button
            variant="subtle"
            size="small"
            icon="lock-open"
            label={t("approvals.reopen.action")}
            onPress={() => setIsDrawerOpen(true)}
          />
        )}
      </View>
      <TextEditDrawer
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
        title={t("approvals.reopen.title")}
        name="reason"
        label={t("approvals.reopen.reason")}
        hint={t("approvals.reopen.hint")}
        maxLength={MAX_REASON_LENGTH}
        multiline
        submitLabel={t("approvals.reopen.title")}
        onSubmit={submitReason}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
