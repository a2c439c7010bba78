import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { sizes, useTheme } from "../../core/theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  /** `highlight` fills the background while pressed and suits rows; `opacity` suits controls. */
  feedback?: "opacity" | "highlight";
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the button role, press feedback and the minimum touch target. */
export function Touchable({ feedback = "opacity", style, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle = feedback === "highlight" ? { backgroundColor: colors.fill } : styles.pressed;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
