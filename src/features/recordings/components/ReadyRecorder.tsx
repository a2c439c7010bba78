import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LANGUAGE_NAMES } from "../../../core/i18n/languages";
import { useServices } from "../../../core/services";
import { spacing } from "../../../core/theme";
import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { isUnavailableError } from "../../../shared/api/errors";
import { useGetMeetingQuery } from "../../../shared/api/meetings";
import {
  Banner,
  EmptyState,
  Icon,
  InputButton,
  ScrollContent,
  Text,
  UnavailableState,
} from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { selectIsRecorderBusy } from "../../../store/recorderSlice";
import { useMicrophonePermission } from "../hooks/useMicrophonePermission";
import { useRecorderCommand } from "../hooks/useRecorderCommand";
import { startRecording } from "../model/recorderThunks";
import { LanguageDrawer } from "./LanguageDrawer";
import { RecorderLayout } from "./RecorderLayout";
import { RoundButton } from "./RoundButton";

/** The recorder before it starts. It does not wait for the meeting, so it works offline. */
export function ReadyRecorder({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const member = useCurrentMember();
  const { currentData: meeting, error } = useGetMeetingQuery({ id: meetingId });
  const isGranted = useMicrophonePermission();
  const isBusy = useAppSelector(selectIsRecorderBusy);
  const runCommand = useRecorderCommand();
  const [language, setLanguage] = useState(member.locale);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const meetingTitle = meeting?.title ?? t("recordings.recorder.untitledMeeting");
  const languageLabel = t("recordings.spokenLanguage");

  if (isUnavailableError(error) || member.role === "member") return <UnavailableState />;
  if (isGranted === false) {
    return (
      <ScrollContent isPadded={false}>
        <EmptyState
          icon="mic-off"
          title={t("recordings.permission.title")}
          description={t("recordings.permission.description")}
          action={{ label: t("recordings.permission.openSettings"), onPress: links.openSettings }}
        />
      </ScrollContent>
    );
  }

  return (
    <RecorderLayout
      title={meetingTitle}
      phase="ready"
      durationSec={0}
      controls={
        <RoundButton
          icon="mic"
          isRed
          label={t("recordings.recorder.start")}
          disabled={!isGranted || isBusy}
          onPress={() =>
            runCommand(startRecording({ memberId: member.id, meetingId, meetingTitle, language }))
          }
        />
      }
    >
      <View style={styles.options}>
        {member.organisation.aiEnabled && (
          <View style={styles.field}>
            <Text variant="label">{languageLabel}</Text>
            <InputButton
              aria-label={t("common.labelledValue", {
                label: languageLabel,
                value: LANGUAGE_NAMES[language],
              })}
              leading={<Icon name="languages" size={18} color="textMuted" />}
              text={LANGUAGE_NAMES[language]}
              onPress={() => setIsChoosingLanguage(true)}
            />
          </View>
        )}
        <Banner isRounded tone="accent" icon="users" message={t("recordings.recorder.reminder")} />
        <LanguageDrawer
          title={languageLabel}
          isOpen={isChoosingLanguage}
          onClose={() => setIsChoosingLanguage(false)}
          value={language}
          onSelect={setLanguage}
        />
      </View>
    </RecorderLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.lg },
  field: { gap: spacing.xs },
});
