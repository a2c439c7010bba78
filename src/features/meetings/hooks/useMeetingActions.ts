import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { MeetingAction, MeetingDetail } from "../../../shared/api/generated";
import {
  useCancelMeetingMutation,
  useCompleteMeetingMutation,
  useDeleteMeetingMutation,
} from "../../../shared/api/meetings";
import {
  type ButtonProps,
  type MenuItem,
  showErrorToast,
  showToast,
  useConfirm,
} from "../../../shared/components";
import { useRecordExport } from "../../exports/components/useRecordExport";

interface MeetingActions {
  menuItems: MenuItem[];
  footerButton?: ButtonProps;
}

/** Returns the controls of the detail page that the member may use. */
export function useMeetingActions(meeting: MeetingDetail | undefined): MeetingActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [completeMeeting, { isLoading: isCompleting }] = useCompleteMeetingMutation();
  const [cancelMeeting] = useCancelMeetingMutation();
  const [deleteMeeting] = useDeleteMeetingMutation();
  const exportRecord = useRecordExport();

  if (!meeting) return { menuItems: [] };
  const { id, title, allowedActions } = meeting;
  const mutations = { complete: completeMeeting, cancel: cancelMeeting, delete: deleteMeeting };

  async function confirmAction(action: keyof typeof mutations) {
    const isConfirmed = await confirm({
      title: t(`meetings.${action}.question`, { title }),
      message: t(`meetings.${action}.message`),
      confirmLabel: t(`meetings.${action}.action`),
      cancelLabel: t(`meetings.${action}.dismiss`),
      isDestructive: action !== "complete",
    });
    if (!isConfirmed) return;
    const { error } = await mutations[action]({ id });
    if (error) return showErrorToast(error);
    showToast(t(`meetings.${action}.done`));
    if (action === "delete" && navigation.isFocused()) navigation.goBack();
  }

  const scheduleNextItem: MenuItem = {
    label: t("meetings.scheduleNext"),
    icon: "calendar-clock",
    onPress: () => navigation.navigate("MeetingEditor", { previousId: id }),
  };

  const menuItems: (MenuItem & { action?: MeetingAction })[] = [
    {
      action: "edit",
      label: t("meetings.editor.editTitle"),
      icon: "pencil",
      onPress: () => navigation.navigate("MeetingEditor", { meetingId: id }),
    },
    { action: "add_related", ...scheduleNextItem },
    {
      action: "add_related",
      label: t("meetings.addRelated"),
      icon: "calendar-plus",
      onPress: () => navigation.navigate("MeetingEditor", { parentId: id }),
    },
    {
      label: t("meetings.connected.title"),
      icon: "git-fork",
      onPress: () => navigation.navigate("ConnectedView", { meetingId: id }),
    },
    { label: t("exports.pdf"), icon: "share", onPress: () => exportRecord(id) },
    {
      label: t("history.title"),
      icon: "rotate-ccw-clock",
      onPress: () => navigation.navigate("History", { subjectType: "meeting", subjectId: id }),
    },
    {
      action: "cancel",
      label: t("meetings.cancel.action"),
      icon: "calendar-x",
      tone: "error",
      onPress: () => confirmAction("cancel"),
    },
    {
      action: "delete",
      label: t("meetings.delete.action"),
      icon: "trash",
      tone: "error",
      onPress: () => confirmAction("delete"),
    },
  ];

  const completeButton: ButtonProps = {
    label: t("meetings.complete.action"),
    icon: "circle-check",
    isLoading: isCompleting,
    onPress: () => confirmAction("complete"),
  };

  const isNextDue = meeting.status === "completed" && allowedActions.includes("add_related");
  const nextButton = isNextDue ? scheduleNextItem : undefined;

  return {
    menuItems: menuItems.filter(({ action }) => !action || allowedActions.includes(action)),
    footerButton: allowedActions.includes("complete") ? completeButton : nextButton,
  };
}
