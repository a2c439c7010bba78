import type { FeatureScreens } from "../../core/navigation/routes";

export const dashboardScreens: FeatureScreens = {};
