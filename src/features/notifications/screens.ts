import type { FeatureScreens } from "../../core/navigation/routes";

export const notificationsScreens: FeatureScreens = {};
