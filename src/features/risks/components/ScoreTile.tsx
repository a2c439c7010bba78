import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../core/theme";
import { Text } from "../../../shared/components";
import { getLevelColors, getRiskLevel } from "./riskScale";

const SIZES = {
  regular: { length: 40, variant: "sectionTitle" },
  large: { length: 52, variant: "pageTitle" },
} as const;

const MUTED_COLORS = { fill: "fill", text: "textSecondary" } as const;

interface ScoreTileProps {
  /** Undefined until both ratings are chosen. */
  score?: number;
  size?: keyof typeof SIZES;
  isClosed?: boolean;
}

export function ScoreTile({ score, size = "regular", isClosed = false }: ScoreTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { length, variant } = SIZES[size];
  const { fill, text } = score && !isClosed ? getLevelColors(getRiskLevel(score)) : MUTED_COLORS;
  return (
    <View
      accessible
      role="img"
      aria-label={score ? t("risks.score", { score }) : t("risks.editor.unscored")}
      style={[styles.tile, { minWidth: length, minHeight: length, backgroundColor: colors[fill] }]}
    >
      <Text variant={variant} color={text} maxFontSizeMultiplier={1.4}>
        {score ?? "–"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
});
