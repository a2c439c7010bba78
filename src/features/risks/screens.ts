import type { FeatureScreens } from "../../core/navigation/routes";
import { FilteredRisksPage } from "./pages/FilteredRisksPage";
import { RiskDetailPage } from "./pages/RiskDetailPage";
import { RiskEditorPage } from "./pages/RiskEditorPage";
import { RisksPage } from "./pages/RisksPage";

export const risksScreens: FeatureScreens = {
  tabs: { Risks: RisksPage },
  signedIn: {
    FilteredRisks: FilteredRisksPage,
    RiskDetail: RiskDetailPage,
    RiskEditor: RiskEditorPage,
  },
};
