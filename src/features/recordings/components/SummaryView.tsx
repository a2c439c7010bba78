import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { SummaryItemDetail } from "../../../shared/api/generated";
import { Button, EmptyState, SectionHeader, Text } from "../../../shared/components";
import type { Playback } from "../model/Playback";
import { SummaryItemCard } from "./SummaryItemCard";
import { TimeButton } from "./TimeButton";

const PROPOSAL_KINDS = ["decision", "task", "discussion_point"] as const;
const PREVIEW_LINE_COUNT = 3;

interface SummaryViewProps {
  items: SummaryItemDetail[];
  meetingId: string;
  playback: Playback;
}

export function SummaryView({ items, meetingId, playback }: SummaryViewProps) {
  const { t } = useTranslation();
  const [showsAllLines, setShowsAllLines] = useState(false);
  const [showsDismissed, setShowsDismissed] = useState(false);
  const visibleItems = items.filter(({ state }) => showsDismissed || state !== "dismissed");
  const dismissedCount = items.filter(({ state }) => state === "dismissed").length;
  const lines = visibleItems.filter(({ kind }) => kind === "summary");
  const visibleLines = showsAllLines ? lines : lines.slice(0, PREVIEW_LINE_COUNT);

  if (items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="sparkles"
        title={t("recordings.summary.empty")}
        description={t("recordings.summary.emptyHint")}
      />
    );
  }

  return (
    <View style={styles.sections}>
      {lines.length > 0 && (
        <View>
          {visibleLines.map(({ id, text, startSec }) => (
            <View key={id} style={styles.line}>
              <TimeButton startSec={startSec} playback={playback} />
              <Text color="textSecondary" style={styles.lineText}>
                {text}
              </Text>
            </View>
          ))}
          {visibleLines.length < lines.length && (
            <Button
              variant="text"
              size="small"
              label={t("common.showMoreCount", { count: lines.length - visibleLines.length })}
              onPress={() => setShowsAllLines(true)}
            />
          )}
        </View>
      )}
      {PROPOSAL_KINDS.map((kind) => {
        const proposals = visibleItems.filter((item) => item.kind === kind);
        if (proposals.length === 0) return null;
        return (
          <View key={kind}>
            <SectionHeader title={t(`recordings.summary.${kind}`)} count={proposals.length} />
            <View style={styles.cards}>
              {proposals.map((item) => (
                <SummaryItemCard
                  key={item.id}
                  item={item}
                  meetingId={meetingId}
                  playback={playback}
                />
              ))}
            </View>
          </View>
        );
      })}
      {dismissedCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={
            showsDismissed
              ? t("recordings.summary.hideDismissed")
              : t("recordings.summary.showDismissed", { count: dismissedCount })
          }
          onPress={() => setShowsDismissed(!showsDismissed)}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t("recordings.summary.disclaimer")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  lineText: { flex: 1, paddingTop: 10 },
  cards: { gap: spacing.sm },
});
