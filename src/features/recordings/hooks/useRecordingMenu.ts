import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import { useDeleteRecordingMutation } from "../../../shared/api/recordings";
import { type MenuItem, showErrorToast, showToast, useConfirm } from "../../../shared/components";
import { formatDateTime, parseDateTime } from "../../../shared/utils/dates";
import { useAppDispatch } from "../../../store";
import { downloadFile } from "../../../store/transferThunks";
import { useTranscriptExport } from "../../exports/components/useTranscriptExport";
import type { Recording } from "./useRecordingQueries";

export function useRecordingMenu(recording: Recording | undefined): MenuItem[] {
  const { t } = useTranslation();
  const { files } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [deleteRecording] = useDeleteRecordingMutation();
  const exportTranscript = useTranscriptExport();
  if (!recording) return [];
  const { id: recordingId, meetingId, meetingTitle, createdAt, transcript } = recording;

  async function shareAudio() {
    showToast(t("recordings.menu.downloading"), "neutral");
    const fileName = `${t("recordings.title")} ${parseDateTime(createdAt).toISODate()}.m4a`;
    const uri = await dispatch(
      downloadFile({ path: `/recordings/${recordingId}/audio`, fileName }),
    );
    await files.shareFile(uri, "audio/mp4");
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t("recordings.menu.deleteTitle", { date: formatDateTime(createdAt) }),
      message: t("recordings.menu.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecording({ id: recordingId }).unwrap();
    showToast(t("recordings.menu.deleted"));
    navigation.goBack();
  }

  const items: MenuItem[] = [
    {
      label: t("recordings.menu.openMeeting"),
      icon: "calendar-days",
      onPress: () => navigation.navigate("MeetingDetail", { meetingId }, { pop: true }),
    },
  ];
  if (recording.isAudioReady) {
    items.push({
      label: t("recordings.menu.share"),
      icon: "share",
      onPress: () => shareAudio().catch(showErrorToast),
    });
  }
  if (transcript && meetingTitle) {
    items.push({
      label: t("exports.transcript"),
      icon: "file-text",
      onPress: () => exportTranscript({ meetingTitle, createdAt, transcript }),
    });
  }
  if (recording.allowedActions.includes("delete")) {
    items.push({
      label: t("recordings.menu.delete"),
      icon: "trash",
      tone: "error",
      onPress: () => confirmDeletion().catch(showErrorToast),
    });
  }
  return items;
}
