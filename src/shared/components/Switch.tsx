import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../core/theme";

/** The track and thumb of a `SwitchRow`, which is itself the control. */
export function Switch({ value, disabled }: { value: boolean; disabled?: boolean }) {
  const { colors } = useTheme();
  const trackColor = value ? colors.accentSolid : colors.textMuted;
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: trackColor },
        value && styles.checked,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onSolid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.pill },
  checked: { alignItems: "flex-end" },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
