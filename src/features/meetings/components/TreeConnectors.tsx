import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../core/theme";
import type { TreeRow } from "../utils/treeRows";

const INDENT_WIDTH = 16;
const LINE_OFFSET = 8;
const ELBOW_HEIGHT = 36;

/** Indents a row of the tree, and draws the lines to its parent and past it to later siblings. */
export function TreeConnectors({ continuedLevels }: Pick<TreeRow, "continuedLevels">) {
  const { colors } = useTheme();
  const lineColor = { borderColor: colors.border };

  return continuedLevels.map((isContinued, index) => (
    <View key={index} style={styles.level}>
      {isContinued && <View style={[styles.line, styles.continuation, lineColor]} />}
      {index === continuedLevels.length - 1 && (
        <View style={[styles.line, styles.elbow, lineColor]} />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  level: { width: INDENT_WIDTH },
  line: { position: "absolute", top: 0, left: LINE_OFFSET, right: 0, borderLeftWidth: 1 },
  continuation: { bottom: 0 },
  elbow: { height: ELBOW_HEIGHT, borderBottomWidth: 1, borderBottomLeftRadius: radius.control },
});
