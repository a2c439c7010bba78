import type { FeatureScreens } from "../../core/navigation/routes";
import { ApprovedVersionPage } from "./pages/ApprovedVersionPage";

export const approvalsScreens: FeatureScreens = {
  signedIn: { ApprovedVersion: ApprovedVersionPage },
};
