import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}

export const deviceHaptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
