import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, useTheme } from "../../../core/theme";
import { Card, Icon, Text, Touchable } from "../../../shared/components";

interface Total {
  label: string;
  count: number;
  onPress: () => void;
}

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** Controls at the end of the title row. */
  headerActions?: ReactNode;
  /** A number under the chart. */
  total?: Total;
}

export function ChartCard({ title, headerActions, total, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{headerActions}</View>
      </View>
      {children}
      {total && <TotalRow {...total} />}
    </Card>
  );
}

function TotalRow({ label, count, onPress }: Total) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t("common.labelledValue", { label, value: count })}
      onPress={onPress}
      style={[styles.total, { borderColor: colors.divider }]}
    >
      <Text variant="bodySmall" color="textSecondary" style={styles.totalLabel}>
        {label}
      </Text>
      <Text variant="labelStrong">{count.toLocaleString(i18n.language)}</Text>
      <Icon name="chevron-right" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  actions: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", columnGap: spacing.sm },
  total: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
    borderTopWidth: 1,
  },
  totalLabel: { flex: 1 },
});
