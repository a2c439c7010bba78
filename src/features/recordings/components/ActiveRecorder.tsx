import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconText } from "../../../shared/components";
import { useAppSelector } from "../../../store";
import {
  LEVEL_COUNT,
  selectActiveRecording,
  selectIsRecorderBusy,
} from "../../../store/recorderSlice";
import { useRecorderCommand } from "../hooks/useRecorderCommand";
import { pauseRecording, resumeRecording, stopRecording } from "../model/recorderThunks";
import { getRecorderWarning } from "../model/recorderWarning";
import { RecorderLayout } from "./RecorderLayout";
import { RoundButton } from "./RoundButton";
import { Waveform } from "./Waveform";

const METER_RANGE_DB = 60;
const METER_HEIGHT_FRACTION = 0.125;

/** Squaring spreads the range of speech over most of the height. */
function scaleLevel(levelDb = -METER_RANGE_DB): number {
  return Math.min(1, Math.max(0, 1 + levelDb / METER_RANGE_DB)) ** 2;
}

export function ActiveRecorder({ title }: { title: string }) {
  const { t } = useTranslation();
  const active = useAppSelector(selectActiveRecording);
  const isBusy = useAppSelector(selectIsRecorderBusy);
  const { height: windowHeight } = useWindowDimensions();
  const runCommand = useRecorderCommand();
  if (!active) return null;

  const { phase, levelsDb, canRecordInBackground } = active;
  const isRecording = phase === "recording";
  const warning = getRecorderWarning(active);

  return (
    <RecorderLayout
      title={title}
      phase={phase}
      warning={warning && t(`recordings.warnings.${warning}`)}
      durationSec={active.durationSec}
      controls={
        <>
          <RoundButton
            icon={isRecording ? "pause" : "mic"}
            label={t(isRecording ? "recordings.recorder.pause" : "recordings.recorder.resume")}
            disabled={isBusy}
            onPress={() => runCommand(isRecording ? pauseRecording("user") : resumeRecording())}
          />
          <RoundButton
            icon="stop"
            isRed
            label={t("recordings.recorder.stop")}
            disabled={isBusy}
            onPress={() => runCommand(stopRecording())}
          />
        </>
      }
    >
      <View accessible role="img" aria-label={t("recordings.recorder.level")}>
        <Waveform
          levels={Array.from({ length: LEVEL_COUNT }, (_, index) => scaleLevel(levelsDb[index]))}
          activeCount={isRecording ? levelsDb.length : 0}
          color="text"
          height={windowHeight * METER_HEIGHT_FRACTION}
        />
      </View>
      <View style={styles.hint}>
        <IconText
          icon={canRecordInBackground ? "lock" : "smartphone"}
          text={t(
            canRecordInBackground
              ? "recordings.recorder.background"
              : "recordings.recorder.foregroundOnly",
          )}
        />
      </View>
    </RecorderLayout>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: "row", justifyContent: "center" },
});
