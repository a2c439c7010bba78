import { StyleSheet } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from "react-native-keyboard-controller";

import { spacing } from "../../core/theme";

/** The distance between the keyboard and the caret, which leaves a field's error visible. */
const KEYBOARD_OFFSET = 64;

interface ScrollContentProps extends KeyboardAwareScrollViewProps {
  /** Adds the page gutter and the gap between children. */
  isPadded?: boolean;
}

/** The scrolling body of a page. It keeps the focused input above the keyboard. */
export function ScrollContent({
  isPadded = true,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isPadded && styles.padded, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xxl },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
