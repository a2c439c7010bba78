import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ColorName, MAX_FONT_SCALE, radius, sizes, spacing, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "destructive" | "text" | "subtle";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { label: "onPrimary", background: "primary", border: "primary" },
  secondary: { label: "text", border: "border" },
  destructive: { label: "onSolid", background: "errorSolid", border: "errorSolid" },
  text: { label: "accent" },
  subtle: { label: "textSecondary" },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `text` (blue) and `subtle` (grey) have no frame and no horizontal padding. */
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where `label` alone does not name the object. */
  "aria-label"?: string;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled = false,
  "aria-label": ariaLabel = label,
  maxFontScale = MAX_FONT_SCALE,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, background, border } = VARIANT_COLORS[variant];
  const isSmall = size === "small";
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.content,
          border && [styles.frame, isSmall && styles.smallFrame, { borderColor: colors[border] }],
          background && { backgroundColor: colors[background] },
        ]}
      >
        <View
          style={[styles.labelRow, isSmall && styles.smallLabelRow, isLoading && styles.hidden]}
        >
          {icon && (
            <Icon
              name={icon}
              isScaled
              size={isSmall ? 16 : 18}
              color={labelColor}
              strokeWidth={2}
            />
          )}
          <Text
            variant={isSmall ? "labelStrong" : "sectionTitle"}
            color={labelColor}
            align="center"
            maxFontSizeMultiplier={maxFontScale}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <View style={styles.spinner}>
            <Spinner color={labelColor} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  frame: {
    flexGrow: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  smallFrame: { flexGrow: 0, minHeight: sizes.smallControl, paddingHorizontal: spacing.md },
  labelRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  smallLabelRow: { gap: spacing.xs },
  label: { flexShrink: 1 },
  spinner: { position: "absolute", alignSelf: "center" },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.4 },
});
