import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { sizes, spacing } from "../../core/theme";
import { Badge, type BadgeTone } from "./Badge";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

const MAX_ACTION_FONT_SCALE = 1.5;

interface SectionHeaderProps {
  title: string;
  count?: number;
  countTone?: BadgeTone;
  /** Secondary text after the title, such as "5 of 8 present". */
  detail?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "icon" | "aria-label" | "isLoading">;
  /** Adds the page gutter, for a header above full-width rows. */
  hasGutter?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  count,
  countTone,
  detail,
  action,
  hasGutter = false,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, hasGutter && styles.gutter, style]}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </Text>
        {count !== undefined && <Badge label={count} tone={countTone} />}
        {!!detail && (
          <Text variant="bodySmall" color="textSecondary" style={styles.title}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="text"
          size="small"
          maxFontScale={MAX_ACTION_FONT_SCALE}
          style={styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  gutter: { paddingHorizontal: spacing.gutter },
  titleRow: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  action: { maxWidth: "50%", alignItems: "flex-end" },
});
