import type { FeatureScreens } from "../../core/navigation/routes";
import { AuditLogPage } from "./pages/AuditLogPage";
import { HistoryPage } from "./pages/HistoryPage";

export const historyScreens: FeatureScreens = {
  signedIn: { AuditLog: AuditLogPage, History: HistoryPage },
};
