import type { FeatureScreens } from "../../core/navigation/routes";
import { SearchPage } from "./pages/SearchPage";

export const searchScreens: FeatureScreens = { signedIn: { Search: SearchPage } };
