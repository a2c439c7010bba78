import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "../../core/theme";
import { Button, type ButtonProps } from "./Button";
import { IconCircle } from "./IconCircle";
import type { IconName } from "./icons";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Smaller, for one section of a page. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  description,
  tone,
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 48 : 80} />
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? "sectionTitle" : "appTitle"} align="center">
          {title}
        </Text>
        {!!description && (
          <Text variant={isCompact ? "bodySmall" : "body"} color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </View>
      {action && <Button size={isCompact ? "small" : "regular"} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    padding: spacing.xxxl,
  },
  compactContainer: { flexGrow: 0, gap: spacing.md, padding: spacing.xxl },
  texts: { alignSelf: "stretch", gap: spacing.xs },
});
