import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme } from "../../../core/theme";
import { SectionHeader, Text } from "../../../shared/components";

interface HomeSectionProps extends ComponentProps<typeof SectionHeader> {
  /** Shown when there are no rows. Without it, an empty section is omitted. */
  emptyText?: string;
  children: ReactNode[];
}

export function HomeSection({ emptyText, children, ...headerProps }: HomeSectionProps) {
  const { colors } = useTheme();
  const isEmpty = children.length === 0;
  if (isEmpty && !emptyText) return null;

  return (
    <View style={styles.section}>
      <SectionHeader hasGutter {...headerProps} style={styles.header} />
      {isEmpty ? (
        <View style={[styles.empty, { borderColor: colors.divider }]}>
          <Text variant="bodySmall" color="textSecondary">
            {emptyText}
          </Text>
        </View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  header: { marginBottom: -spacing.xs, zIndex: 1 },
  empty: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
  },
});
