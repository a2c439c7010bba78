import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useServices } from "../../../core/services";
import { spacing } from "../../../core/theme";
import {
  Badge,
  Button,
  type ButtonProps,
  Card,
  IconButton,
  MenuDrawer,
  type MenuItem,
  ProgressBar,
  showToast,
  Text,
  useConfirm,
} from "../../../shared/components";
import { formatDateTime, formatTimecode } from "../../../shared/utils/dates";
import { useAppDispatch, useAppSelector } from "../../../store";
import {
  type LocalRecording,
  localRecordingChanged,
  QUEUED,
  selectUploadProgress,
} from "../../../store/uploadsSlice";
import { MeetingPickerDrawer } from "../../meetings/components/MeetingPickerDrawer";
import { deleteLocalRecording, joinSegments } from "../model/localRecordings";

const STATUS_TONES = {
  recording: "error",
  recovered: "warning",
  queued: "neutral",
  failed: "error",
  refused: "error",
} as const;

interface LocalRecordingCardProps {
  recording: LocalRecording;
  showsMeeting?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A recording that is only on this phone, with its upload state and its actions. */
export function LocalRecordingCard({ recording, showsMeeting, style }: LocalRecordingCardProps) {
  const { id, meetingId, meetingTitle, status, problem, durationSec } = recording;
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const progress = useAppSelector((state) => selectUploadProgress(state, id));
  const [openDrawer, setOpenDrawer] = useState<"menu" | "meetings" | null>(null);
  const isUploading = progress !== null;
  const date = formatDateTime(recording.createdAt);
  const duration =
    durationSec === null ? t("recordings.upload.importedFile") : formatTimecode(durationSec);

  const queueRecording = (changes?: Partial<LocalRecording>) =>
    dispatch(localRecordingChanged({ id, ...QUEUED, ...changes }));

  async function shareRecording() {
    try {
      await files.shareFile(await dispatch(joinSegments(id)));
    } catch {
      showToast(t("recordings.upload.shareFailed"), "error");
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("recordings.upload.deleteTitle", { title: meetingTitle }),
      message: t("recordings.upload.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteLocalRecording(id));
  }

  const retryAction = { label: t("common.retry"), onPress: () => queueRecording() };
  const moveAction = {
    label: t("recordings.upload.move"),
    onPress: () => setOpenDrawer("meetings"),
  };
  const shareAction = { label: t("recordings.upload.share"), onPress: shareRecording };
  const menuItems: MenuItem[] = [
    { ...retryAction, label: t("recordings.upload.upload"), icon: "cloud-upload" },
    // An attempt whose response was lost may have stored it in the first meeting already.
    ...(status === "refused" ? [{ ...moveAction, icon: "calendar-days" as const }] : []),
    { ...shareAction, icon: "share" },
    {
      label: t("recordings.upload.delete"),
      icon: "trash",
      tone: "error",
      onPress: confirmDeletion,
    },
  ];

  function getMainAction(): ButtonProps | undefined {
    if (status === "recording") {
      const onPress = () => navigation.navigate("Recorder", { meetingId });
      return { label: t("recordings.upload.open"), onPress };
    }
    if (status === "recovered") return { ...retryAction, label: t("recordings.upload.upload") };
    if (status === "refused") return problem === "meetingGone" ? moveAction : shareAction;
    return problem ? retryAction : undefined;
  }
  const mainAction = getMainAction();

  return (
    <Card style={style}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {showsMeeting ? meetingTitle : date}
          </Text>
          <View style={styles.details}>
            <Badge
              label={t(
                isUploading
                  ? "recordings.upload.uploading"
                  : `recordings.upload.statuses.${status}`,
              )}
              tone={isUploading ? "accent" : STATUS_TONES[status]}
            />
            {status !== "recording" && (
              <Text variant="bodySmall" color="textSecondary">
                {showsMeeting ? `${duration} · ${date}` : duration}
              </Text>
            )}
          </View>
        </View>
        {status !== "recording" && !isUploading && (
          <IconButton
            icon="ellipsis"
            label={t("common.moreActions")}
            onPress={() => setOpenDrawer("menu")}
            style={styles.menuButton}
          />
        )}
      </View>
      {isUploading && <ProgressBar label={t("recordings.upload.uploading")} progress={progress} />}
      {!isUploading && problem && (
        <Text variant="bodySmall" color="textSecondary">
          {t(`recordings.upload.problems.${problem}`)}
        </Text>
      )}
      {!isUploading && mainAction && <Button variant="secondary" size="small" {...mainAction} />}
      <MenuDrawer
        title={date}
        isOpen={openDrawer === "menu"}
        onClose={() => setOpenDrawer((drawer) => (drawer === "menu" ? null : drawer))}
        items={menuItems}
      />
      <MeetingPickerDrawer
        title={moveAction.label}
        isOpen={openDrawer === "meetings"}
        onClose={() => setOpenDrawer(null)}
        excludedId={meetingId}
        onSelect={(meeting) =>
          queueRecording({
            meetingId: meeting.id,
            meetingTitle: meeting.title,
            idempotencyKey: randomUUID(),
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start" },
  texts: { flex: 1, gap: spacing.xs },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  menuButton: { marginTop: -10, marginRight: -10 },
});
