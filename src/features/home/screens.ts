import type { FeatureScreens } from "../../core/navigation/routes";
import { HomePage } from "./pages/HomePage";

export const homeScreens: FeatureScreens = { tabs: { Home: HomePage } };
