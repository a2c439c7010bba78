import { View } from "react-native";

import { type ColorName, useTheme } from "../../core/theme";
import { type IconName, icons } from "./icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Without `label` the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 20, color = "text", strokeWidth = 1.8, label }: IconProps) {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View
      accessible={!!label}
      role={label ? "img" : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
