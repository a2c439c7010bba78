import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type Language, LANGUAGE_NAMES } from "../../../core/i18n/languages";
import type { RecordingListItem } from "../../../shared/api/generated";
import { useRetryRecordingMutation } from "../../../shared/api/recordings";
import { Button, EmptyState, ProgressBar, showErrorToast } from "../../../shared/components";
import { LanguageDrawer } from "./LanguageDrawer";

/** Replaces the summary until the recording is done. */
export function ProcessingStatus({ recording }: { recording: RecordingListItem }) {
  const { id: recordingId, state, error, language, allowedActions } = recording;
  const { t } = useTranslation();
  const [retryRecording, { isLoading }] = useRetryRecordingMutation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const stateLabel = t(`recordings.states.${state}`);
  const chooseLanguage = () => setIsChoosingLanguage(true);

  function retryProcessing(nextLanguage?: Language) {
    retryRecording({ id: recordingId, body: { language: nextLanguage } })
      .unwrap()
      .catch(showErrorToast);
  }

  if (recording.isProcessing) {
    return (
      <EmptyState
        isCompact
        icon="sparkles"
        tone="accent"
        title={stateLabel}
        description={t("recordings.processing.hint")}
      >
        <View style={styles.progress}>
          <ProgressBar label={stateLabel} progress={recording.progress} />
        </View>
      </EmptyState>
    );
  }

  return (
    <>
      {error ? (
        <EmptyState
          isCompact
          icon="circle-alert"
          tone="error"
          title={stateLabel}
          description={t(`recordings.failures.${error}`, { language: LANGUAGE_NAMES[language] })}
        >
          {allowedActions.includes("retry") && (
            <>
              <Button
                size="small"
                label={t("common.retry")}
                isLoading={isLoading}
                onPress={() => retryProcessing()}
              />
              {(error === "language_unsupported" || error === "no_speech") && (
                <Button
                  size="small"
                  variant="text"
                  label={t("recordings.processing.changeLanguage")}
                  onPress={chooseLanguage}
                />
              )}
            </>
          )}
        </EmptyState>
      ) : (
        <EmptyState
          isCompact
          icon="sparkles"
          title={t("recordings.processing.notTranscribed")}
          description={t("recordings.processing.notTranscribedHint")}
          action={
            allowedActions.includes("transcribe")
              ? { label: t("recordings.processing.transcribe"), isLoading, onPress: chooseLanguage }
              : undefined
          }
        />
      )}
      <LanguageDrawer
        title={t("recordings.spokenLanguage")}
        isOpen={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
        value={language}
        onSelect={retryProcessing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch" },
});
