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
          <Path d="M28.2 44.9A15 15 0 1 1 44.1 24.9" stroke={brandColors.ring} />
          <Path d="M30.5 36l8 9L52 29" stroke={brandColors.check} />
        </G>
      </Svg>
    </View>
  );
}
