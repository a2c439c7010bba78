import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TabParams } from "../core/navigation/routes";
import { spacing, useTheme } from "../core/theme";
import { Icon, type IconName, Text, Touchable } from "../shared/components";

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: "house",
  Meetings: "calendar-days",
  Tasks: "square-check-big",
  Risks: "shield-alert",
  Dashboard: "chart-column",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParams;
        const label = t(`navigation.tabs.${tabName}`);
        const isSelected = index === state.index;
        const color = isSelected ? "text" : "textMuted";

        function selectTab() {
          // `useScrollToTop` listens to this event.
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[tabName]}
              size={24}
              color={color}
              strokeWidth={isSelected ? 2.2 : 1.6}
            />
            <Text
              variant="tabLabel"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={isSelected && styles.selectedLabel}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  selectedLabel: { fontWeight: "600" },
});
