import { StyleSheet, View } from "react-native";

import type { ColorName, TextVariant } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";

interface IconTextProps {
  icon: IconName;
  text: string | number;
  variant?: TextVariant;
  color?: ColorName;
  numberOfLines?: number;
  /** Replaces `text` for screen readers, such as "4 comments" for "4". */
  "aria-label"?: string;
}

/** One line of metadata: a small icon and its text. */
export function IconText({
  icon,
  text,
  variant = "bodySmall",
  color = "textSecondary",
  numberOfLines,
  "aria-label": ariaLabel,
}: IconTextProps) {
  return (
    <View
      accessible={!!ariaLabel}
      role={ariaLabel ? "img" : undefined}
      aria-label={ariaLabel}
      style={styles.row}
    >
      <Icon name={icon} isScaled size={variant === "caption" ? 14 : 16} color={color} />
      <Text variant={variant} color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1 },
});
