import type { FeatureScreens } from "../../core/navigation/routes";
import { ConnectedViewPage } from "./pages/ConnectedViewPage";
import { MeetingDetailPage } from "./pages/MeetingDetailPage";
import { MeetingEditorPage } from "./pages/MeetingEditorPage";
import { MeetingListPage } from "./pages/MeetingListPage";
import { MeetingsPage } from "./pages/MeetingsPage";

export const meetingsScreens: FeatureScreens = {
  tabs: { Meetings: MeetingsPage },
  signedIn: {
    ConnectedView: ConnectedViewPage,
    MeetingDetail: MeetingDetailPage,
    MeetingEditor: MeetingEditorPage,
    MeetingList: MeetingListPage,
  },
};
