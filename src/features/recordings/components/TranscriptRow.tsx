import { memo } from "react";
import { StyleSheet, Text as NativeText } from "react-native";

import { spacing, useTheme } from "../../../core/theme";
import type { TranscriptSegmentDetail } from "../../../shared/api/generated";
import { Text, Touchable } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import { splitByMatches } from "../../../shared/utils/textSearch";

interface TranscriptRowProps {
  segment: TranscriptSegmentDetail;
  isCurrent: boolean;
  searchWords: string[];
  onPress: (startSec: number) => void;
}

export const TranscriptRow = memo(function TranscriptRow({
  segment,
  isCurrent,
  searchWords,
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
        {splitByMatches(segment.text, searchWords).map(({ text, isMatch }, index) =>
          isMatch ? (
            <NativeText key={index} style={[styles.match, matchStyle]}>
              {text}
            </NativeText>
          ) : (
            text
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
