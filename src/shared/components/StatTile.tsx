import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type ColorName, spacing } from "../../core/theme";
import { Card } from "./Card";
import { Text } from "./Text";

interface StatTileProps {
  value: number;
  label: string;
  color?: ColorName;
  /** Shares the row in proportion to `label`, so that a long word does not break. */
  isSizedToLabel?: boolean;
  onPress?: () => void;
}

/** A number over its label. Tiles share the width of a parent row equally. */
export function StatTile({ value, label, color = "text", isSizedToLabel, onPress }: StatTileProps) {
  const { t, i18n } = useTranslation();
  return (
    <Card
      onPress={onPress}
      aria-label={t("common.labelledValue", { label, value })}
      style={[styles.tile, isSizedToLabel ? styles.labelWidth : styles.equalWidth]}
    >
      <Text variant="pageTitle" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {value.toLocaleString(i18n.language)}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  tile: {
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
});
