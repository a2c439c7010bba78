import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { Text } from "../../../shared/components";
import { getRiskLevel } from "./riskScale";
import { ScoreTile } from "./ScoreTile";

interface ScoreSummaryProps {
  /** A rating of 0 means that none is chosen. */
  probability: number;
  severity: number;
  isClosed?: boolean;
}

/** The score with its level and its factors. */
export function ScoreSummary({ probability, severity, isClosed }: ScoreSummaryProps) {
  const { t } = useTranslation();
  const score = probability * severity || undefined;
  return (
    <View aria-live="polite" style={styles.summary}>
      <ScoreTile score={score} size="large" isClosed={isClosed} />
      <View style={styles.texts}>
        <Text variant="sectionTitle">
          {score ? t(`risks.levels.${getRiskLevel(score)}`) : t("risks.editor.unscored")}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {score ? t("risks.formula", { probability, severity }) : t("risks.editor.unscoredHint")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
