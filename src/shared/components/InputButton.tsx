import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radius, sizes, spacing, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface InputButtonProps extends PropsWithChildren {
  "aria-label": string;
  text?: string;
  placeholder?: string;
  leading?: ReactNode;
  /** The icon at the end; null for none. */
  icon?: IconName | null;
  /** A control of its own, which replaces `icon`. */
  action?: ReactNode;
  hasError?: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A button that looks like an input and opens a picker. `children` replace `text`. */
export function InputButton({
  "aria-label": ariaLabel,
  text,
  placeholder,
  leading,
  icon = "chevron-down",
  action,
  hasError = false,
  disabled = false,
  onPress,
  style,
  children,
}: InputButtonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { borderColor: hasError ? colors.errorSolid : colors.border },
        disabled && { backgroundColor: colors.surface },
        style,
      ]}
    >
      <View style={styles.controls}>
        <Touchable
          aria-label={ariaLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.button}
        >
          {leading}
          <View style={styles.value}>
            {children ?? (
              <Text color={text && !disabled ? "text" : "textMuted"} numberOfLines={text ? 2 : 1}>
                {text || placeholder}
              </Text>
            )}
          </View>
          {icon && !action && !disabled && <Icon name={icon} size={18} color="textMuted" />}
        </Touchable>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.control, borderWidth: 1, borderRadius: radius.control },
  controls: { flexDirection: "row", alignItems: "center", marginVertical: -1 },
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
});
