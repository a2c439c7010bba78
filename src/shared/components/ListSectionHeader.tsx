import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../../core/theme";
import { Text } from "./Text";

/** The grey band above a group of list rows. */
export function ListSectionHeader({ title }: { title: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <Text role="heading" variant="labelStrong" color="textSecondary">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm, borderBottomWidth: 1 },
});
