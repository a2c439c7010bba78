import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../core/theme";
import { Icon, type IconName, Text, Touchable } from "../../../shared/components";

interface RoundButtonProps {
  label: string;
  /** `stop` is a filled square. */
  icon: IconName | "stop";
  isRed?: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A recorder control, with its label underneath. */
export function RoundButton({ label, icon, isRed = false, disabled, onPress }: RoundButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: isRed ? colors.errorSolid : colors.fill }]}>
        {icon === "stop" ? (
          <View style={[styles.square, { backgroundColor: colors.onSolid }]} />
        ) : (
          <Icon name={icon} size={28} color={isRed ? "onSolid" : "text"} />
        )}
      </View>
      <Text variant="bodySmall" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, alignItems: "center", justifyContent: "flex-start", gap: spacing.sm },
  circle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  square: { width: 24, height: 24, borderRadius: 5 },
});
