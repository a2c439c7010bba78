import type { FeatureScreens } from "../../core/navigation/routes";
import { MinutesEditorPage } from "./pages/MinutesEditorPage";

export const minutesScreens: FeatureScreens = { signedIn: { MinutesEditor: MinutesEditorPage } };
