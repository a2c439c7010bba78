import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../core/theme";

const MIN_BUTTON_WIDTH = 112;

/** Lays buttons out in equal columns, and stacks them when large text leaves too little width. */
export function ButtonRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
