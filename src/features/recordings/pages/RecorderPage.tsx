import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { Button, EmptyState, Screen, ScrollContent } from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { selectActiveRecordingId } from "../../../store/recorderSlice";
import { selectUnsentRecordings, selectUploadedRecordingId } from "../../../store/uploadsSlice";
import { ActiveRecorder } from "../components/ActiveRecorder";
import { LocalRecordingCard } from "../components/LocalRecordingCard";
import { ReadyRecorder } from "../components/ReadyRecorder";
import { useRecorderCommand } from "../hooks/useRecorderCommand";
import { stopRecording } from "../model/recorderThunks";

export function RecorderPage({ navigation, route }: PageProps<"Recorder">) {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const isFocused = useIsFocused();
  const runCommand = useRecorderCommand();
  const activeId = useAppSelector(selectActiveRecordingId);
  const recordings = useAppSelector(selectUnsentRecordings);
  const active = recordings.find((local) => local.id === activeId && local.meetingId === meetingId);
  useScreenMasking();

  // The page follows the recording that it showed through Stop and the upload.
  const [shownId, setShownId] = useState(active?.id);
  if (active && active.id !== shownId) setShownId(active.id);
  const stopped = active ? undefined : recordings.find(({ id }) => id === shownId);
  const recordingId = useAppSelector((state) => selectUploadedRecordingId(state, shownId));

  useEffect(() => {
    if (recordingId && isFocused) navigation.replace("Recording", { recordingId });
  }, [isFocused, navigation, recordingId]);

  function renderContent() {
    if (active) return <ActiveRecorder title={active.meetingTitle} />;
    if (recordingId) return null;
    if (!stopped && !activeId) return <ReadyRecorder meetingId={meetingId} />;
    return (
      <ScrollContent isPadded={false}>
        {stopped ? (
          <EmptyState
            icon="circle-check"
            tone="success"
            title={t("recordings.saved.title")}
            description={t("recordings.saved.description")}
          >
            <LocalRecordingCard recording={stopped} showsMeeting style={styles.card} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="mic"
            tone="error"
            title={t("recordings.conflict.title")}
            description={t("recordings.conflict.description")}
            action={{
              label: t("recordings.conflict.stop"),
              onPress: () => runCommand(stopRecording()),
            }}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={t("recordings.recorder.title")}
      backButton={active ? "minimise" : "close"}
      footer={stopped && <Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: "stretch" },
});
