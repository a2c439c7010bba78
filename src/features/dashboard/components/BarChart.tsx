import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { type ColorName, spacing, useTheme } from "../../../core/theme";
import { Text, Touchable } from "../../../shared/components";

const BAR_HEIGHT = 14;
const BAR_RADIUS = 4;
const DIGIT_WIDTH = 10;
const LABEL_WIDTH = 96;

export interface Bar {
  label: string;
  /** Names the bar's records without the chart's title, such as "Tasks in review". */
  description: string;
  count: number;
  color: ColorName;
  onPress: () => void;
}

/** Horizontal bars, scaled to the largest count. Each row is one button. */
export function BarChart({ bars }: { bars: Bar[] }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(1, ...bars.map((bar) => bar.count));
  // With one width for every count, all rows have the same scale.
  const countWidth = maxCount.toLocaleString(i18n.language).length * DIGIT_WIDTH * fontScale;

  return bars.map(({ label, description, count, color, onPress }) => (
    <Touchable
      key={description}
      aria-label={t("common.labelledValue", { label: description, value: count })}
      onPress={onPress}
      style={styles.row}
    >
      <Text
        variant="bodySmall"
        color="textSecondary"
        style={{ width: LABEL_WIDTH * fontScale, maxWidth: "60%" }}
      >
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { flex: count / maxCount }]}>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect
              width="100%"
              height={BAR_HEIGHT}
              rx={BAR_RADIUS}
              fill={count > 0 ? colors[color] : colors.divider}
            />
          </Svg>
        </View>
        <Text
          variant="labelStrong"
          color={count > 0 ? "text" : "textMuted"}
          style={{ minWidth: countWidth }}
        >
          {count.toLocaleString(i18n.language)}
        </Text>
        <View style={{ flex: 1 - count / maxCount }} />
      </View>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  track: { flex: 1, flexDirection: "row", alignItems: "center" },
  bar: { width: 0, minWidth: BAR_RADIUS, marginRight: spacing.sm },
});
