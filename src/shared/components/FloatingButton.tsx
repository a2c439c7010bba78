import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { floatingShadow, radius, spacing, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The bottom padding that lets scrolling content clear the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  /** Names what is created, such as "New meeting". */
  "aria-label": string;
  onPress: () => void;
}

export function FloatingButton({ "aria-label": ariaLabel, onPress }: FloatingButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name="plus" color="onPrimary" strokeWidth={2} />
      <Text variant="sectionTitle" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {t("common.new")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.lg,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: floatingShadow,
  },
});
