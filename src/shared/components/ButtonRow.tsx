import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../core/theme";

/** Lays buttons out in two columns, and stacks them when a label needs more than its half. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
});
