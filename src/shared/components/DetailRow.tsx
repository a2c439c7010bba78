import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useIsLargeText } from "../../core/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface DetailRowProps extends PropsWithChildren {
  label: string;
  /** Shown as a link when `onPress` is set. */
  value?: string;
  /** Makes the row one button. */
  onPress?: () => void;
}

/** A label beside its value. `children` follow `value` in a wrapping row. */
export function DetailRow({ label, value, onPress, children }: DetailRowProps) {
  const isStacked = useIsLargeText();
  const rowStyle = isStacked ? styles.stack : styles.row;
  const content = (
    <>
      <Text variant="bodySmall" color="textMuted" style={!isStacked && styles.label}>
        {label}
      </Text>
      <View style={[styles.values, !isStacked && styles.fill]}>
        {!!value && (
          <Text
            variant={onPress ? "labelStrong" : "bodySmall"}
            color={onPress ? "accent" : "text"}
            numberOfLines={onPress && 3}
            style={styles.value}
          >
            {value}
          </Text>
        )}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={[rowStyle, styles.staticRow]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xs },
  staticRow: { minHeight: 38 },
  label: { minWidth: "31%", maxWidth: "50%" },
  stack: { paddingVertical: spacing.xs },
  fill: { flex: 1 },
  values: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  value: { flexShrink: 1 },
});
