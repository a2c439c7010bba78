import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { type ColorName, sizes, spacing, useIsLargeText, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: ReactNode;
  titleColor?: ColorName;
  titleLineCount?: number;
  /** A string, or elements such as `IconText` and `Badge`, which wrap in a row. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control of its own. It is a sibling of the row's button, so screen readers reach both. */
  action?: ReactNode;
  /** The vertical alignment of `leading` and `trailing`. */
  align?: "top" | "center";
  hasChevron?: boolean;
  hasDivider?: boolean;
  /** Set it to false inside a container that has its own horizontal padding. */
  hasGutter?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  "aria-label"?: string;
  /** Makes the row a switch with this value. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  leading,
  trailing,
  action,
  align = "center",
  hasChevron = false,
  hasDivider = true,
  hasGutter = true,
  onPress,
  disabled,
  "aria-label": ariaLabel,
  isChecked,
  style,
}: ListRowProps) {
  const { colors } = useTheme();
  const lineCount = useIsLargeText() ? 2 * titleLineCount : titleLineCount;
  const contentStyle = [
    styles.content,
    align === "top" && styles.topAligned,
    hasGutter && styles.gutter,
    style,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {typeof subtitle === "string" ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle && <View style={styles.subtitleRow}>{subtitle}</View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, hasDivider && styles.divider, { borderColor: colors.divider }]}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          role={isChecked === undefined ? "button" : "switch"}
          aria-label={ariaLabel}
          aria-checked={isChecked}
          disabled={disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <View style={[styles.action, hasGutter && styles.actionGutter]}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  divider: { borderBottomWidth: 1 },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  topAligned: { alignItems: "flex-start" },
  gutter: { paddingHorizontal: spacing.gutter },
  texts: { flex: 1 },
  subtitleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  action: { maxWidth: "60%" },
  actionGutter: { marginRight: spacing.gutter },
});
