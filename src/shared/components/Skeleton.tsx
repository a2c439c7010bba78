import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius, sizes, spacing, useTheme } from "../../core/theme";

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ["80%", "62%", "90%", "70%", "55%", "84%", "66%"] as const;

/** Announces loading and pulses its blocks. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ style, children }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} aria-busy>
      <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = "100%",
  height = 16,
  borderRadius = radius.control,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.divider }} />;
}

const LEADING_BLOCKS = {
  icon: { width: 20, height: 20, borderRadius: radius.pill },
  avatar: { width: 36, height: 36 },
  time: { width: 44, height: 16 },
};

interface ListSkeletonProps {
  rowCount?: number;
  leading?: keyof typeof LEADING_BLOCKS;
  hasTrailing?: boolean;
}

export function ListSkeleton({
  rowCount = TITLE_WIDTHS.length,
  leading = "icon",
  hasTrailing = true,
}: ListSkeletonProps) {
  const { colors } = useTheme();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { borderColor: colors.divider }]}>
          <SkeletonBlock {...LEADING_BLOCKS[leading]} />
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <SkeletonBlock width="38%" height={14} />
          </View>
          {hasTrailing && <SkeletonBlock width={28} height={28} />}
        </View>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton style={styles.detail}>
      <SkeletonBlock width="78%" height={28} />
      <SkeletonBlock width="58%" />
      <SkeletonBlock width="42%" />
      <SkeletonBlock height={sizes.control} />
      <SkeletonBlock width="30%" height={20} />
      <SkeletonBlock height={96} borderRadius={radius.card} />
      <SkeletonBlock width="36%" height={20} />
      <SkeletonBlock height={96} borderRadius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    borderBottomWidth: 1,
  },
  lines: { flex: 1, gap: spacing.md, paddingTop: 2 },
  detail: { gap: spacing.lg, padding: spacing.gutter },
});
