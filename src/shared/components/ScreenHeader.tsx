import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../core/theme";
import { Button, type ButtonProps } from "./Button";
import { IconButton } from "./IconButton";
import { MenuDrawer, type MenuItem } from "./MenuDrawer";
import { Text } from "./Text";

const MAX_HEADER_FONT_SCALE = 1.4;
const BACK_ICONS = { back: "chevron-left", close: "x", minimise: "chevron-down" } as const;

export interface ScreenHeaderProps {
  /** An empty string gives a header with only its buttons. */
  title: string;
  backButton?: keyof typeof BACK_ICONS | "none";
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  /** A blue text button at the right, such as Save. */
  action?: Omit<ButtonProps, "variant" | "size">;
  /** The items behind the "more" button, which is hidden when there are none. */
  menuItems?: MenuItem[];
  /** Other content at the right, such as an `IconButton`. */
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  backButton = "back",
  onBack,
  action,
  menuItems = [],
  headerRight,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [rightWidth, setRightWidth] = useState(0);
  return (
    <View style={styles.header}>
      {/* The left side mirrors the width of the right side, which centres the title. */}
      <View style={[styles.left, { width: rightWidth }]}>
        {backButton !== "none" && (
          <IconButton
            icon={BACK_ICONS[backButton]}
            label={t(`common.${backButton}`)}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      <View style={styles.title}>
        {!!title && (
          <Text
            role="heading"
            variant="sectionTitle"
            align="center"
            numberOfLines={2}
            style={styles.titleText}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View
        style={styles.right}
        onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
      >
        {headerRight}
        {action && (
          <Button
            variant="text"
            maxFontScale={MAX_HEADER_FONT_SCALE}
            style={styles.action}
            {...action}
          />
        )}
        {menuItems.length > 0 && (
          <IconButton
            icon="ellipsis"
            label={t("common.moreActions")}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      <MenuDrawer
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        items={menuItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  left: { flexShrink: 1, minWidth: sizes.touchTarget, alignItems: "flex-start" },
  title: { flex: 1, minWidth: "34%" },
  // A line limit clips to the text box, which would cut Kannada subscripts.
  titleText: { paddingVertical: spacing.xs },
  right: {
    minWidth: sizes.touchTarget,
    maxWidth: "45%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  action: { flexShrink: 1, paddingHorizontal: 10 },
});
