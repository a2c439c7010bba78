import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { radius, spacing, useTheme } from "../../core/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The width of the previous tab that stays visible after scrolling to the pressed one. */
const SCROLL_MARGIN = 96;

interface PillTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hasDivider?: boolean;
}

export function PillTabs<Value extends string>({
  tabs,
  value,
  onChange,
  hasDivider = true,
}: PillTabsProps<Value>) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef(new Map<Value, number>());
  const isReducedMotion = useReducedMotion();

  function scrollToTab(tabValue: Value, animated: boolean) {
    const tabOffset = tabOffsetsRef.current.get(tabValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, tabOffset - SCROLL_MARGIN), animated });
  }

  function selectTab(tabValue: Value) {
    scrollToTab(tabValue, !isReducedMotion);
    onChange(tabValue);
  }

  return (
    <View style={[hasDivider && styles.divider, { borderColor: colors.divider }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={isSelected}
                onLayout={(event) => {
                  tabOffsetsRef.current.set(tab.value, event.nativeEvent.layout.x);
                  if (isSelected) scrollToTab(tab.value, false);
                }}
                onPress={() => selectTab(tab.value)}
              >
                <View style={[styles.pill, isSelected && { backgroundColor: colors.accentTint }]}>
                  <Text
                    variant="labelStrong"
                    color={isSelected ? "accent" : "textMuted"}
                    align="center"
                  >
                    {tab.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderBottomWidth: 1 },
  tabs: { flexDirection: "row", paddingHorizontal: spacing.gutter, paddingBottom: 6 },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radius.control },
});
