import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Language } from "../../../core/i18n";
import { useServices } from "../../../core/services";
import type { PickedFile } from "../../../core/services/files";
import { spacing } from "../../../core/theme";
import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { RecordingListItem } from "../../../shared/api/generated";
import {
  Badge,
  IconCircle,
  ListRow,
  QuerySection,
  SectionHeader,
  showToast,
  Text,
} from "../../../shared/components";
import { formatDateTime, formatTimecode } from "../../../shared/utils/dates";
import { useAppDispatch, useAppSelector } from "../../../store";
import { selectUnsentRecordings } from "../../../store/uploadsSlice";
import { useMeetingRecordings } from "../hooks/useRecordingQueries";
import { MAX_FILE_BYTES } from "../model/limits";
import { importRecording } from "../model/localRecordings";
import { LanguageDrawer } from "./LanguageDrawer";
import { LocalRecordingCard } from "./LocalRecordingCard";

// Meet and Teams record video. Android types some .ogg files as application/ogg.
const IMPORT_MIME_TYPES = ["audio/*", "video/*", "application/ogg"];

interface RecordingsSectionProps {
  meetingId: string;
  meetingTitle: string;
  canRecord: boolean;
}

/** A meeting's recordings: those on the server, then those still on this phone. */
export function RecordingsSection({ meetingId, meetingTitle, canRecord }: RecordingsSectionProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  const query = useMeetingRecordings(meetingId);
  const localRecordings = useAppSelector(selectUnsentRecordings).filter(
    (recording) => recording.meetingId === meetingId,
  );
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);
  const showImportError = () => showToast(t("recordings.section.importFailed"), "error");

  function queueFile(file: PickedFile, language: Language) {
    const target = { memberId: member.id, meetingId, meetingTitle, language };
    dispatch(importRecording(target, file)).catch(showImportError);
  }

  async function pickFile() {
    const file = await files.pickFile(IMPORT_MIME_TYPES);
    if (!file) return;
    if (file.sizeBytes === 0 || file.sizeBytes > MAX_FILE_BYTES) {
      const problem = file.sizeBytes === 0 ? "empty" : "tooLarge";
      showToast(t(`recordings.upload.problems.${problem}`), "error");
      await files.deleteFile(file.uri);
    } else if (member.organisation.aiEnabled) setPickedFile(file);
    else queueFile(file, member.locale);
  }

  const importAction = {
    label: t("recordings.section.import"),
    "aria-label": t("recordings.section.importLabel"),
    icon: "upload" as const,
    onPress: () => pickFile().catch(showImportError),
  };

  return (
    <View>
      <SectionHeader
        title={t("recordings.section.title")}
        count={(query.currentData?.items.length ?? 0) + localRecordings.length || undefined}
        action={canRecord ? importAction : undefined}
      />
      <QuerySection query={query}>
        {({ items }) =>
          items.length + localRecordings.length === 0 ? (
            <Text variant="bodySmall" color="textMuted">
              {t(canRecord ? "recordings.section.emptyForOrganiser" : "recordings.section.empty")}
            </Text>
          ) : (
            items.map((recording) => <RecordingRow key={recording.id} recording={recording} />)
          )
        }
      </QuerySection>
      {localRecordings.map((recording) => (
        <LocalRecordingCard key={recording.id} recording={recording} style={styles.card} />
      ))}
      <LanguageDrawer
        title={t("recordings.section.importLanguage")}
        isOpen={pickedFile !== null}
        onClose={() => setPickedFile(null)}
        value={null}
        onSelect={(language) => pickedFile && queueFile(pickedFile, language)}
      />
    </View>
  );
}

function RecordingRow({ recording }: { recording: RecordingListItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { aiEnabled } = useCurrentMember().organisation;
  const { id, state, isProcessing } = recording;
  const settledTone = state === "failed" ? "error" : "success";

  return (
    <ListRow
      hasGutter={false}
      hasChevron
      leading={<IconCircle icon="audio-lines" />}
      title={formatDateTime(recording.createdAt)}
      subtitle={
        <>
          <Text variant="bodySmall" color="textSecondary">
            {`${formatTimecode(recording.durationSec)} · ${recording.createdBy.name}`}
          </Text>
          {aiEnabled && (isProcessing || state !== "uploaded") && (
            <Badge
              label={t(`recordings.states.${state}`)}
              tone={isProcessing ? "accent" : settledTone}
            />
          )}
        </>
      }
      onPress={() => navigation.navigate("Recording", { recordingId: id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
