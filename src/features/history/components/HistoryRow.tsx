import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { HistoryEntry } from "../../../shared/api/generated";
import { Avatar, Button, Text } from "../../../shared/components";
import { describeChanges, summariseEntry } from "../describeEntry";

const COLLAPSED_CHARACTER_COUNT = 240;
const COLLAPSED_LINE_COUNT = 3;

interface HistoryRowProps {
  entry: HistoryEntry;
  timeText: string;
  showsChanges?: boolean;
  hasGutter?: boolean;
  /** Names the record, in a list that covers several. */
  subject?: ReactNode;
}

export function HistoryRow({
  entry,
  timeText,
  showsChanges = true,
  hasGutter = true,
  subject,
}: HistoryRowProps) {
  const { t } = useTranslation();
  // Holding the id resets the state when the list recycles this row for another entry.
  const [expandedId, setExpandedId] = useState<string>();
  const sentences = showsChanges ? describeChanges(entry) : [];
  const isCollapsed =
    expandedId !== entry.id && sentences.some(({ length }) => length > COLLAPSED_CHARACTER_COUNT);

  return (
    <View style={[styles.row, hasGutter && styles.gutter]}>
      <Avatar name={entry.actor?.name ?? t("history.system")} size="tiny" />
      <View style={styles.content}>
        {subject}
        <View style={styles.summary}>
          <Text variant="label" style={styles.content}>
            {summariseEntry(entry)}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {timeText}
          </Text>
        </View>
        {sentences.map((sentence) => (
          <Text
            key={sentence}
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          >
            {sentence}
          </Text>
        ))}
        {isCollapsed && (
          <Button
            variant="text"
            size="small"
            label={t("common.showMore")}
            onPress={() => setExpandedId(entry.id)}
            style={styles.expand}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  gutter: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  content: { flex: 1 },
  summary: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  time: { maxWidth: "30%" },
  expand: { alignSelf: "flex-start" },
});
