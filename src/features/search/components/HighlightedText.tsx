import { StyleSheet, Text } from "react-native";

import { useTheme } from "../../../core/theme";
import { splitByMatches } from "../../../shared/utils/textSearch";

/** Inline content for a `Text`, whose style it inherits. `words` are normalised. */
export function HighlightedText({ text, words }: { text: string; words: string[] }) {
  const { colors } = useTheme();
  const matchStyle = [styles.match, { color: colors.accent, backgroundColor: colors.accentTint }];

  return splitByMatches(text, words).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: "600" },
});
