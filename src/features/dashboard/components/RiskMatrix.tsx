import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { RiskMatrixCell } from "../../../shared/api/generated";
import { Text, Touchable } from "../../../shared/components";
import { getLevelColors, RATINGS, RISK_LEVELS } from "../../risks/components/riskScale";
import { LevelSwatch } from "./LevelSwatch";

const AXIS_TITLE_WIDTH = 18;
const AXIS_TITLE_LENGTH = 200;
const AXIS_TICK_WIDTH = 18;
/** Larger text would not fit the grid; each cell's label carries the same values. */
const MAX_FONT_SCALE = 1.3;

interface RiskMatrixProps {
  /** In ascending order of severity within each probability. */
  cells: RiskMatrixCell[];
  onCellPress: (cell: RiskMatrixCell) => void;
}

/** Probability increases upwards and severity to the right. */
export function RiskMatrix({ cells, onCellPress }: RiskMatrixProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.verticalAxis}>
          <View style={styles.verticalAxisTitle}>
            <AxisText text={t("risks.fields.probability")} />
          </View>
        </View>
        <View style={styles.fill}>
          {[...RATINGS].reverse().map((probability) => (
            <View key={probability} style={styles.row}>
              <View style={styles.verticalTick}>
                <AxisText text={probability} />
              </View>
              {cells
                .filter((cell) => cell.probability === probability)
                .map((cell) => (
                  <MatrixCell key={cell.severity} cell={cell} onPress={() => onCellPress(cell)} />
                ))}
            </View>
          ))}
        </View>
      </View>
      <View style={styles.horizontalAxis}>
        <View style={styles.row}>
          {RATINGS.map((severity) => (
            <View key={severity} style={styles.fill}>
              <AxisText text={severity} />
            </View>
          ))}
        </View>
        <AxisText text={t("risks.fields.severity")} />
      </View>
      <View aria-hidden style={styles.legend}>
        {RISK_LEVELS.map((level) => (
          <View key={level} style={styles.legendItem}>
            <View style={styles.legendSwatch}>
              <LevelSwatch level={level} dotY="50%" />
            </View>
            <Text variant="caption" color="textSecondary">
              {t(`risks.levels.${level}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function AxisText({ text }: { text: string | number }) {
  return (
    <Text
      aria-hidden
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

function MatrixCell({ cell, onPress }: { cell: RiskMatrixCell; onPress: () => void }) {
  const { t, i18n } = useTranslation();
  const { probability, severity, riskLevel, count } = cell;
  const level = t(`risks.levels.${riskLevel}`);
  return (
    <Touchable
      aria-label={t("dashboard.matrix.cell", { probability, severity, level, count })}
      onPress={onPress}
      style={styles.cellTarget}
    >
      <View style={styles.cell}>
        <LevelSwatch level={riskLevel} isTinted={count === 0} dotY="82%" />
        {count > 0 && (
          <Text
            variant="sectionTitle"
            color={getLevelColors(riskLevel).text}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {count.toLocaleString(i18n.language)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  fill: { flex: 1 },
  verticalAxis: { width: AXIS_TITLE_WIDTH, alignItems: "center", justifyContent: "center" },
  verticalAxisTitle: { width: AXIS_TITLE_LENGTH, transform: [{ rotate: "-90deg" }] },
  verticalTick: { width: AXIS_TICK_WIDTH, justifyContent: "center" },
  horizontalAxis: { marginLeft: AXIS_TITLE_WIDTH + AXIS_TICK_WIDTH },
  cellTarget: { flex: 1, padding: 2 },
  cell: { height: 44, justifyContent: "center", paddingBottom: spacing.xs },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  legendSwatch: { width: 24, height: 14 },
});
