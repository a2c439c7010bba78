import type { FeatureScreens } from "../../core/navigation/routes";
import { DashboardPage } from "./pages/DashboardPage";

export const dashboardScreens: FeatureScreens = { tabs: { Dashboard: DashboardPage } };
