import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { ApprovalSummary } from "../../../shared/api/generated";
import { IconCircle, Text } from "../../../shared/components";
import { formatDateTime } from "../../../shared/utils/dates";

/** Who approved and when, and who reopened and why. */
export function ApprovalByline({ approval }: { approval: ApprovalSummary }) {
  const { t } = useTranslation();
  const { approvedBy, approvedAt, reopenedBy, reopenedAt, reopenReason } = approval;
  return (
    <View style={styles.byline}>
      <IconCircle
        icon={reopenedAt ? "lock-open" : "lock"}
        tone={reopenedAt ? "neutral" : "accent"}
        size={40}
      />
      <View style={styles.text}>
        <Text variant="rowTitle">{t("approvals.approvedBy", { name: approvedBy.name })}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatDateTime(approvedAt)}
        </Text>
        {!!reopenedAt && (
          <View style={styles.reopening}>
            <Text variant="label">
              {t("approvals.reopenedBy", {
                name: reopenedBy?.name,
                time: formatDateTime(reopenedAt),
              })}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t("approvals.reason", { reason: reopenReason })}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  text: { flex: 1 },
  reopening: { marginTop: spacing.sm },
});
