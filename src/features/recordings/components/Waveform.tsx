import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, useTheme } from "../../../core/theme";

const BAR_WIDTH = 3;

interface WaveformProps {
  /** One bar for each level, from 0 to 1. */
  levels: number[];
  /** The number of leading bars that take `color`. */
  activeCount: number;
  color: ColorName;
  height: number;
}

export const Waveform = memo(function Waveform({
  levels,
  activeCount,
  color,
  height,
}: WaveformProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, level * height),
              backgroundColor: colors[index < activeCount ? color : "border"],
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
