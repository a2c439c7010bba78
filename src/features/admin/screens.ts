import type { FeatureScreens } from "../../core/navigation/routes";
import { AdminPage } from "./pages/AdminPage";
import { InvitationEditorPage } from "./pages/InvitationEditorPage";
import { MemberDetailPage } from "./pages/MemberDetailPage";

export const adminScreens: FeatureScreens = {
  signedIn: {
    Admin: AdminPage,
    InvitationEditor: InvitationEditorPage,
    MemberDetail: MemberDetailPage,
  },
};
