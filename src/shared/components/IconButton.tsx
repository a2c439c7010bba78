import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ColorName, radius, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It should include `badgeCount`, which screen readers skip. */
  label: string;
  onPress: () => void;
  variant?: "plain" | "outlined";
  color?: ColorName;
  iconSize?: number;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "text",
  iconSize = variant === "outlined" ? 20 : 24,
  badgeCount = 0,
  disabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <View style={variant === "outlined" && [styles.outline, { borderColor: colors.border }]}>
        <Icon name={icon} size={iconSize} color={color} />
      </View>
      {badgeCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.errorSolid }]}>
          <Text
            variant="tabLabel"
            color="onSolid"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  outline: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.control,
  },
  badge: {
    position: "absolute",
    top: 3,
    right: 1,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  badgeText: { fontWeight: "600" },
  disabled: { opacity: 0.4 },
});
