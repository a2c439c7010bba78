import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type PropsWithChildren, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "../../core/theme";
import { OfflineBanner } from "./Banner";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

export interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Actions that stay at the bottom edge: a `Button` or a `ButtonRow`. */
  footer?: ReactNode;
}

/**
 * The frame of every page: safe areas, the offline banner, a header if `title` is set, and a
 * footer. `children` do their own scrolling. Inside a tab, the navigator's header and tab bar
 * cover the vertical safe areas.
 */
export function Screen({ title, footer, children, ...headerProps }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        !isInTab && { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      <OfflineBanner />
      <View style={styles.fill}>{children}</View>
      {!!footer && <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
