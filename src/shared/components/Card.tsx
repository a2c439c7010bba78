import type { PropsWithChildren } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, spacing, useTheme } from "../../core/theme";
import { Touchable } from "./Touchable";

interface CardProps extends PropsWithChildren {
  variant?: "outlined" | "filled" | "selected";
  /** Makes the whole card one button; its content must then hold no other control. */
  onPress?: () => void;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = "outlined",
  onPress,
  "aria-label": ariaLabel,
  style,
  children,
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { borderColor: variant === "selected" ? colors.accent : colors.divider },
    variant === "filled" && { backgroundColor: colors.surface },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      feedback="highlight"
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: "flex-start",
    gap: spacing.sm,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
