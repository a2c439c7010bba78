import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { ConnectedView } from "../../../shared/api/generated";
import {
  Banner,
  Card,
  IconText,
  ListCell,
  StatTile,
  useRefreshControl,
} from "../../../shared/components";
import { buildTreeRows, type TreeRow } from "../utils/treeRows";
import { ConnectedMeetingCard } from "./ConnectedMeetingCard";
import { TreeConnectors } from "./TreeConnectors";

/** The list starts at the opened meeting if this many rows or more precede it. */
const MIN_SCROLL_INDEX = 3;

interface ConnectedTreeProps {
  view: ConnectedView;
  openedId: string;
  onRefresh: () => unknown;
}

export function ConnectedTree({ view, openedId, onRefresh }: ConnectedTreeProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = buildTreeRows(view.nodes);
  const openedIndex = rows.findIndex((row) => row.meeting?.id === openedId);

  function renderRow({ item: { meeting, continuedLevels } }: { item: TreeRow }) {
    return (
      <View style={styles.row}>
        <TreeConnectors continuedLevels={continuedLevels} />
        <View style={styles.cell}>
          {meeting ? (
            <ConnectedMeetingCard meeting={meeting} isOpened={meeting.id === openedId} />
          ) : (
            <Card variant="filled">
              <IconText icon="lock" text={t("meetings.connected.restricted")} />
            </Card>
          )}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row, index) => row.meeting?.id ?? String(index)}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      initialScrollIndex={openedIndex >= MIN_SCROLL_INDEX ? openedIndex : undefined}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.tiles}>
            <StatTile value={view.decisionCount} label={t("meetings.connected.decisions")} />
            <StatTile value={view.openTaskCount} label={t("meetings.connected.openTasks")} />
            <StatTile value={view.openRiskCount} label={t("meetings.connected.openRisks")} />
          </View>
          {view.truncated && (
            <Banner isRounded tone="neutral" message={t("meetings.connected.truncated")} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.md },
  tiles: { flexDirection: "row", gap: spacing.sm },
  row: { flexDirection: "row", paddingHorizontal: spacing.gutter },
  cell: { flex: 1, paddingTop: spacing.md },
});
