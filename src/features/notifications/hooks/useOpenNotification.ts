import { useNavigation } from "@react-navigation/native";

import type { NotificationItem, TargetType } from "../../../shared/api/generated";
import { useMarkNotificationReadMutation } from "../../../shared/api/notifications";

/** Returns the function that opens a notification's target and marks the notification read. */
export function useOpenNotification(): (notification: NotificationItem) => void {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();

  const openTargetByType: Record<TargetType, (id: string) => void> = {
    meeting: (meetingId) => navigation.navigate("MeetingDetail", { meetingId }),
    recording: (recordingId) => navigation.navigate("Recording", { recordingId }),
    task: (taskId) => navigation.navigate("TaskDetail", { taskId }),
    risk: (riskId) => navigation.navigate("RiskDetail", { riskId }),
  };

  return ({ id, read, targetType, targetId }) => {
    // If this fails, as it does offline, the notification stays unread and the target still opens.
    if (!read) void markRead({ id });
    openTargetByType[targetType](targetId);
  };
}
