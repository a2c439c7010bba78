import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { radius, sizes, spacing, typography, useTheme } from "../../core/theme";

export interface InputProps extends Omit<TextInputProps, "style"> {
  "aria-label": string;
  leading?: ReactNode;
  /** Usually an `IconButton`. */
  trailing?: ReactNode;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A framed text input, without a label or form state. */
export function Input({
  leading,
  trailing,
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...textInputProps
}: InputProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <View
      style={[
        styles.frame,
        { borderColor: hasError ? colors.errorSolid : validBorderColor },
        style,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textInputProps.multiline && styles.multilineInput,
          !!leading && styles.inputAfterLeading,
          !!trailing && styles.inputBeforeTrailing,
          { color: textInputProps.editable === false ? colors.textMuted : colors.text },
        ]}
        {...textInputProps}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: radius.control,
  },
  leading: { justifyContent: "center", paddingLeft: spacing.md },
  // The negative margins let the 44-point children overlap the border of the 44-point frame.
  trailing: { flexDirection: "row", alignItems: "center", marginVertical: -1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    marginVertical: -1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    // The frame's border shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multilineInput: {
    maxHeight: 220,
    paddingTop: 10,
    paddingBottom: 10,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  inputAfterLeading: { paddingLeft: spacing.sm },
  inputBeforeTrailing: { paddingRight: 0 },
});
