import type { FeatureScreens } from "../../core/navigation/routes";
import { NotificationsPage } from "./pages/NotificationsPage";

export const notificationsScreens: FeatureScreens = {
  signedIn: { Notifications: NotificationsPage },
};
