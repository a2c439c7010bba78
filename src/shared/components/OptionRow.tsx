import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../core/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  /** `checkbox` for a list that takes several selections. */
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  role = "radio",
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isSelected ? "accent" : "text"} numberOfLines={3}>
          {label}
        </Text>
        {!!description && (
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {role === "checkbox" ? (
        <Icon
          name={isSelected ? "square-check-big" : "square"}
          color={isSelected ? "accent" : "textMuted"}
        />
      ) : (
        isSelected && <Icon name="check" color="accent" strokeWidth={2.2} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
