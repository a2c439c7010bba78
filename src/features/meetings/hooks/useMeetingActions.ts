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

interface MeetingActions {
  menuItems: MenuItem[];
  completeButton?: ButtonProps;
}

/** Returns the controls of the detail page that the member may use. */
export function useMeetingActions(meeting: MeetingDetail | undefined): MeetingActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [completeMeeting, { isLoading: isCompleting }] = useCompleteMeetingMutation();
  const [cancelMeeting] = useCancelMeetingMutation();
  const [deleteMeeting] = useDeleteMeetingMutation();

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

  const menuItems: (MenuItem & { action?: MeetingAction })[] = [
    {
      action: "edit",
      label: t("meetings.editor.editTitle"),
      icon: "pencil",
      onPress: () => navigation.navigate("MeetingEditor", { meetingId: id }),
    },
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

  return {
    menuItems: menuItems.filter(({ action }) => !action || allowedActions.includes(action)),
    completeButton: allowedActions.includes("complete") ? completeButton : undefined,
  };
}
