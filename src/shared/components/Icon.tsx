import { useWindowDimensions, View } from "react-native";

import { type ColorName, useTheme } from "../../core/theme";
import { type IconName, icons } from "./icons";

const MAX_ICON_SCALE = 1.5;

interface IconProps {
  name: IconName;
  size?: number;
  /** Grows with the text size setting, for an icon within a line of text. */
  isScaled?: boolean;
  color?: ColorName;
  strokeWidth?: number;
  /** Without `label` the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({
  name,
  size = 20,
  isScaled = false,
  color = "text",
  strokeWidth = 1.8,
  label,
}: IconProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = isScaled ? Math.min(fontScale, MAX_ICON_SCALE) : 1;
  const Glyph = icons[name];
  return (
    <View
      accessible={!!label}
      role={label ? "img" : undefined}
      aria-label={label}
      aria-hidden={!label}
    >
      <Glyph size={size * scale} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
