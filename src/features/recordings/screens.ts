import type { FeatureScreens } from "../../core/navigation/routes";
import { RecorderPage } from "./pages/RecorderPage";
import { RecordingPage } from "./pages/RecordingPage";
import { UnsentRecordingsPage } from "./pages/UnsentRecordingsPage";

export const recordingsScreens: FeatureScreens = {
  signedIn: {
    Recorder: RecorderPage,
    Recording: RecordingPage,
    UnsentRecordings: UnsentRecordingsPage,
  },
};
