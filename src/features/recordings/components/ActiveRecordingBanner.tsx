import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, useTheme } from "../../../core/theme";
import { Button, Icon, Text, Touchable } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import { useAppSelector } from "../../../store";
import { selectActiveRecording } from "../../../store/recorderSlice";
import { selectUnsentRecordings } from "../../../store/uploadsSlice";
import { useRecorderCommand } from "../hooks/useRecorderCommand";
import { stopRecording } from "../model/recorderThunks";
import { getRecorderWarning } from "../model/recorderWarning";

/** Its member returns to the recorder. Anyone else sees no title and can only stop it. */
export function ActiveRecordingBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const runCommand = useRecorderCommand();
  const active = useAppSelector(selectActiveRecording);
  const ownRecording = useAppSelector(selectUnsentRecordings).find(({ id }) => id === active?.id);
  if (!active) return null;

  const warning = getRecorderWarning(active);
  const isRecording = active.phase === "recording";
  const tone = isRecording && !warning ? "error" : "warning";
  const status = (
    <>
      <Icon name={isRecording ? "mic" : "pause"} size={16} color={tone} />
      <Text variant="labelStrong" color={tone} style={styles.status}>
        {`${t(`recordings.recorder.phases.${active.phase}`)} · ${formatTimecode(active.durationSec)}`}
      </Text>
      <Text variant="bodySmall" color={tone} numberOfLines={1} style={styles.title}>
        {ownRecording?.meetingTitle}
      </Text>
    </>
  );

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors[`${tone}Tint`] }}>
      {ownRecording ? (
        <Touchable
          accessibilityHint={t("recordings.banner.return")}
          onPress={() =>
            navigation.navigate("Recorder", { meetingId: ownRecording.meetingId }, { pop: true })
          }
          style={styles.row}
        >
          {status}
          <Icon name="chevron-right" size={18} color={tone} />
        </Touchable>
      ) : (
        <View style={styles.row}>
          {status}
          <Button
            variant="destructive"
            size="small"
            label={t("recordings.recorder.stop")}
            onPress={() => runCommand(stopRecording())}
          />
        </View>
      )}
      {warning && (
        <Text role="alert" variant="caption" color={tone} style={styles.warning}>
          {t(`recordings.warnings.${warning}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  status: { flexShrink: 1, fontVariant: ["tabular-nums"] },
  title: { flex: 1 },
  warning: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
