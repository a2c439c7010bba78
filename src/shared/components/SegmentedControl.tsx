import { StyleSheet, View } from "react-native";

import { radius, sizes, spacing, type Tone, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The segments share one row, so larger labels would break inside their words. */
const MAX_LABEL_FONT_SCALE = 1.4;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The tone and the icon appear while the segment is selected. */
  tone?: Tone;
  icon?: IconName;
  "aria-label"?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  /** Also called for a press on the selected segment, so that the caller can clear it. */
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment, index) => {
        const { tone = "accent" } = segment;
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment["aria-label"]}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                index === 0 && styles.firstSegment,
                index === segments.length - 1 && styles.lastSegment,
                { borderColor: colors.border },
                isSelected && { backgroundColor: colors[`${tone}Tint`] },
              ]}
            >
              {isSelected && segment.icon && (
                <Icon name={segment.icon} size={14} color={tone} strokeWidth={2} />
              )}
              <Text
                variant="label"
                color={isSelected ? tone : "textMuted"}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row" },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: sizes.smallControl,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderLeftWidth: 0,
  },
  firstSegment: {
    borderLeftWidth: 1,
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
  },
  lastSegment: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
  label: { flexShrink: 1 },
});
