import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { radius, spacing, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Logo } from "./Logo";
import { Text } from "./Text";

const TILE_SIZE = 56;
const CELL_SIZE = 32;
const CELL_COUNT = 10;
const GRID_SIZE = CELL_SIZE * CELL_COUNT;
const GRID_PATH = Array.from({ length: CELL_COUNT }, (_, index) => {
  const offset = index * CELL_SIZE + 0.5;
  return `M${offset} 0V${GRID_SIZE}M0 ${offset}H${GRID_SIZE}`;
}).join("");

interface IconHeaderProps {
  /** The logo is shown when `icon` is omitted. */
  icon?: IconName;
  title: string;
  description?: string;
}

/** The heading of an entry screen: an icon on a fading grid, a title and a description. */
export function IconHeader({ icon, title, description }: IconHeaderProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.header}>
      <View aria-hidden style={styles.grid}>
        <Svg width={GRID_SIZE} height={GRID_SIZE}>
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={GRID_SIZE / 2}
              cy={GRID_SIZE / 2}
              r={GRID_SIZE / 2}
            >
              <Stop offset={0} stopColor={colors.divider} stopOpacity={1} />
              <Stop offset={1} stopColor={colors.divider} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={GRID_PATH} fill="none" stroke={`url(#${gradientId})`} />
        </Svg>
      </View>
      {icon ? (
        <View
          style={[styles.tile, { borderColor: colors.border, backgroundColor: colors.background }]}
        >
          <Icon name={icon} size={28} />
        </View>
      ) : (
        <Logo size={TILE_SIZE} />
      )}
      <Text role="heading" variant="pageTitle" align="center" style={styles.title}>
        {title}
      </Text>
      {!!description && (
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xxxl },
  grid: {
    position: "absolute",
    top: spacing.xxxl + (TILE_SIZE - GRID_SIZE) / 2,
    pointerEvents: "none",
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.card,
  },
  title: { marginTop: spacing.md },
});
