import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { brandColors, useTheme } from "../../core/theme";

/** The same drawing as assets/logo.svg. */
export function Logo({ size = 56 }: { size?: number }) {
  const { isDark, colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={isDark ? colors.fill : brandColors.tile} />
        <G fill="none" strokeWidth={5.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M29 46A15 15 0 1 1 42.8 24" stroke={brandColors.ring} />
          <Path d="M30 36.5l8 8.5L51 29.5" stroke={brandColors.check} />
        </G>
      </Svg>
    </View>
  );
}
