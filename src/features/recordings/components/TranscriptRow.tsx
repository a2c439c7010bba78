import { memo } from "react";
import { StyleSheet, Text as NativeText } from "react-native";

import { spacing, useTheme } from "../../../core/theme";
import type { TranscriptSegmentDetail } from "../../../shared/api/generated";
import { Text, Touchable } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import { splitMatches } from "../model/transcript";

interface TranscriptRowProps {
  segment: TranscriptSegmentDetail;
  isCurrent: boolean;
  searchText: string;
  onPress: (startSec: number) => void;
}

export const TranscriptRow = memo(function TranscriptRow({
  segment,
  isCurrent,
  searchText,
  onPress,
}: TranscriptRowProps) {
  const { colors } = useTheme();
  const matchStyle = { color: colors.text, backgroundColor: colors.warningTint };
  return (
    <Touchable
      feedback="highlight"
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onPress(segment.startSec)}
      style={[styles.row, isCurrent && { backgroundColor: colors.accentTint }]}
    >
      <Text variant="captionStrong" color={isCurrent ? "accent" : "textMuted"} style={styles.time}>
        {formatTimecode(segment.startSec)}
      </Text>
      <Text color={isCurrent ? "text" : "textSecondary"} style={styles.text}>
        {splitMatches(segment.text, searchText).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <NativeText key={index} style={[styles.match, matchStyle]}>
              {part}
            </NativeText>
          ),
        )}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  time: { minWidth: 46, fontVariant: ["tabular-nums"] },
  text: { flex: 1 },
  match: { fontWeight: "600" },
});
