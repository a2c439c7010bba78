import { StyleSheet, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { useTheme } from "../../../core/theme";
import type { RiskLevel } from "../../../shared/api/generated";
import { getLevelColors, RISK_LEVELS } from "../../risks/components/riskScale";

const CORNER_RADIUS = 6;
const DOT_RADIUS = 1.5;
const DOT_PITCH = 5;

interface LevelSwatchProps {
  level: RiskLevel;
  isTinted?: boolean;
  /** The dots' centre, as a percentage of the height. */
  dotY: `${number}%`;
}

/** Fills its parent with a level's colour. One to four dots show the level without colour. */
export function LevelSwatch({ level, isTinted = false, dotY }: LevelSwatchProps) {
  const { colors } = useTheme();
  const { fill, tint, text } = getLevelColors(level);
  const dotCount = RISK_LEVELS.indexOf(level) + 1;
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Rect width="100%" height="100%" rx={CORNER_RADIUS} fill={colors[isTinted ? tint : fill]} />
        {Array.from({ length: dotCount }, (_, index) => (
          <Circle
            key={index}
            cx="50%"
            cy={dotY}
            r={DOT_RADIUS}
            transform={`translate(${(index - (dotCount - 1) / 2) * DOT_PITCH} 0)`}
            fill={colors[isTinted ? "textMuted" : text]}
          />
        ))}
      </Svg>
    </View>
  );
}
