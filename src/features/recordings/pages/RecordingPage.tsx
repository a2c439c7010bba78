import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { radius, spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import {
  DetailRow,
  getVisibleData,
  PillTabs,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  useRefreshControl,
} from "../../../shared/components";
import { formatDateTime } from "../../../shared/utils/dates";
import { formatFileSize } from "../../../shared/utils/fileSize";
import { PlayerCard } from "../components/PlayerCard";
import { ProcessingStatus } from "../components/ProcessingStatus";
import { SummaryView } from "../components/SummaryView";
import { TranscriptView } from "../components/TranscriptView";
import { usePlayback } from "../hooks/usePlayback";
import { useRecordingMenu } from "../hooks/useRecordingMenu";
import { type Recording, useRecording } from "../hooks/useRecordingQueries";

const TABS = ["summary", "transcript"] as const;

export function RecordingPage({ route }: PageProps<"Recording">) {
  const { t } = useTranslation();
  const { query, isAiEnabled } = useRecording(route.params.recordingId);
  const menuItems = useRecordingMenu(getVisibleData(query));
  useScreenMasking();

  return (
    <Screen title={t("recordings.title")} menuItems={menuItems}>
      <QueryView query={query} isScrollable={false} skeleton={<RecordingSkeleton />}>
        {(recording) => (
          <RecordingContent
            recording={recording}
            isAiEnabled={isAiEnabled}
            refetch={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface RecordingContentProps {
  recording: Recording;
  isAiEnabled: boolean;
  refetch: () => unknown;
}

function RecordingContent({ recording, isAiEnabled, refetch }: RecordingContentProps) {
  const { t } = useTranslation();
  const playback = usePlayback(recording.id);
  const refreshControl = useRefreshControl(refetch);
  const [tab, setTab] = useState<(typeof TABS)[number]>("summary");
  const transcript = isAiEnabled ? recording.transcript : null;

  function renderOverview() {
    if (!isAiEnabled) {
      return (
        <View>
          <DetailRow label={t("recordings.details.addedBy")} value={recording.createdBy.name} />
          <DetailRow
            label={t("recordings.details.added")}
            value={formatDateTime(recording.createdAt)}
          />
          <DetailRow
            label={t("recordings.details.size")}
            value={formatFileSize(recording.sizeBytes)}
          />
        </View>
      );
    }
    if (!recording.summary) return <ProcessingStatus recording={recording} />;
    return (
      <SummaryView
        items={recording.summary.items}
        meetingId={recording.meetingId}
        playback={playback}
      />
    );
  }

  return (
    <>
      <PlayerCard
        playback={playback}
        durationSec={recording.durationSec}
        peaks={recording.waveformPeaks}
        disabled={recording.isProcessing && !recording.isAudioReady}
      />
      {transcript && (
        <PillTabs
          tabs={TABS.map((value) => ({ value, label: t(`recordings.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {transcript && tab === "transcript" ? (
        <TranscriptView transcript={transcript} playback={playback} />
      ) : (
        <ScrollContent refreshControl={refreshControl}>{renderOverview()}</ScrollContent>
      )}
    </>
  );
}

function RecordingSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={78} borderRadius={radius.card} />
      <SkeletonBlock width="55%" height={32} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
      <SkeletonBlock height={96} borderRadius={radius.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
