import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, spacing, type Tone, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";

/** `critical` is white on solid red; the other tones are text on a tint. */
export type BadgeTone = Tone | "critical";

interface BadgeProps {
  /** A status or a count. */
  label: string | number;
  tone?: BadgeTone;
  hasDot?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = "neutral",
  hasDot = false,
  icon,
  trailingIcon,
  style,
}: BadgeProps) {
  const { colors } = useTheme();
  const color = tone === "critical" ? "onSolid" : tone;
  const backgroundColor = tone === "critical" ? colors.errorSolid : colors[`${tone}Tint`];
  return (
    <View style={[styles.wrapper, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[color] }]} />}
        {icon && <Icon name={icon} size={12} color={color} strokeWidth={2} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={12} color={color} strokeWidth={2} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The wrapper keeps the pill at its content width inside a column that stretches its children.
  wrapper: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
