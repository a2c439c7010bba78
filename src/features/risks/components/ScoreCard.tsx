import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../core/theme";
import type { RiskDetail } from "../../../shared/api/generated";
import { Card, Text } from "../../../shared/components";
import { type RatingName, RATINGS } from "./riskScale";
import { ScoreSummary } from "./ScoreSummary";

export function ScoreCard({ risk, onPress }: { risk: RiskDetail; onPress: () => void }) {
  const { probability, severity, status } = risk;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ScoreSummary probability={probability} severity={severity} isClosed={status === "closed"} />
      <View style={styles.meters}>
        <RatingMeter name="probability" value={probability} />
        <RatingMeter name="severity" value={severity} />
      </View>
    </Card>
  );
}

function RatingMeter({ name, value }: { name: RatingName; value: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rating = RATINGS[value - 1];
  return (
    <View style={styles.meter}>
      <Text variant="caption" color="textMuted">
        {t(`risks.fields.${name}`)}
      </Text>
      <Text variant="rowTitle" style={styles.ratingName}>
        {rating && t("risks.rating", { rating, name: t(`risks.ratings.${name}.${rating}`) })}
      </Text>
      <View style={styles.segments}>
        {RATINGS.map((segment) => (
          <View
            key={segment}
            style={[
              styles.segment,
              { backgroundColor: segment <= value ? colors.primary : colors.border },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  meters: { flexDirection: "row", gap: spacing.xl },
  meter: { flex: 1 },
  ratingName: { flexGrow: 1 },
  segments: { flexDirection: "row", gap: 3, marginTop: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
});
