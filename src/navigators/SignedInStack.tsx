import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { StackParams } from "../core/navigation/routes";
import { AdminPage } from "../features/admin/pages/AdminPage";
import { InvitationEditorPage } from "../features/admin/pages/InvitationEditorPage";
import { MemberDetailPage } from "../features/admin/pages/MemberDetailPage";
import { ApprovedVersionPage } from "../features/approvals/pages/ApprovedVersionPage";
import { AuditLogPage } from "../features/history/pages/AuditLogPage";
import { HistoryPage } from "../features/history/pages/HistoryPage";
import { ConnectedViewPage } from "../features/meetings/pages/ConnectedViewPage";
import { MeetingDetailPage } from "../features/meetings/pages/MeetingDetailPage";
import { MeetingEditorPage } from "../features/meetings/pages/MeetingEditorPage";
import { MeetingListPage } from "../features/meetings/pages/MeetingListPage";
import { MinutesEditorPage } from "../features/minutes/pages/MinutesEditorPage";
import { NotificationsPage } from "../features/notifications/pages/NotificationsPage";
import { RecorderPage } from "../features/recordings/pages/RecorderPage";
import { RecordingPage } from "../features/recordings/pages/RecordingPage";
import { UnsentRecordingsPage } from "../features/recordings/pages/UnsentRecordingsPage";
import { FilteredRisksPage } from "../features/risks/pages/FilteredRisksPage";
import { RiskDetailPage } from "../features/risks/pages/RiskDetailPage";
import { RiskEditorPage } from "../features/risks/pages/RiskEditorPage";
import { SearchPage } from "../features/search/pages/SearchPage";
import { PasswordEditorPage } from "../features/settings/pages/PasswordEditorPage";
import { SettingsPage } from "../features/settings/pages/SettingsPage";
import { TwoFactorSettingsPage } from "../features/settings/pages/TwoFactorSettingsPage";
import { FilteredTasksPage } from "../features/tasks/pages/FilteredTasksPage";
import { TaskDetailPage } from "../features/tasks/pages/TaskDetailPage";
import { TaskEditorPage } from "../features/tasks/pages/TaskEditorPage";
import { useLanguageReport } from "../hooks/useLanguageReport";
import { useLiveUpdates } from "../hooks/useLiveUpdates";
import { usePushMessages } from "../hooks/usePushMessages";
import { useTimeZoneReport } from "../hooks/useTimeZoneReport";
import { useConfirmCleanup } from "../shared/components";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackParams>();

export function SignedInStack() {
  // A dialog can name a record, and must not stay open over the sign-in page.
  useConfirmCleanup();
  useLanguageReport();
  useLiveUpdates();
  usePushMessages();
  useTimeZoneReport();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        // Editors slide up but are not native modals, which would cover drawers and toasts on iOS.
        animation: route.name.endsWith("Editor") ? "slide_from_bottom" : "default",
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Admin" component={AdminPage} />
      <Stack.Screen name="InvitationEditor" component={InvitationEditorPage} />
      <Stack.Screen name="MemberDetail" component={MemberDetailPage} />
      <Stack.Screen name="ApprovedVersion" component={ApprovedVersionPage} />
      <Stack.Screen name="AuditLog" component={AuditLogPage} />
      <Stack.Screen name="History" component={HistoryPage} />
      <Stack.Screen name="ConnectedView" component={ConnectedViewPage} />
      <Stack.Screen name="MeetingDetail" component={MeetingDetailPage} />
      <Stack.Screen name="MeetingEditor" component={MeetingEditorPage} />
      <Stack.Screen name="MeetingList" component={MeetingListPage} />
      <Stack.Screen name="MinutesEditor" component={MinutesEditorPage} />
      <Stack.Screen name="Notifications" component={NotificationsPage} />
      <Stack.Screen name="Recorder" component={RecorderPage} />
      <Stack.Screen name="Recording" component={RecordingPage} />
      <Stack.Screen name="UnsentRecordings" component={UnsentRecordingsPage} />
      <Stack.Screen name="FilteredRisks" component={FilteredRisksPage} />
      <Stack.Screen name="RiskDetail" component={RiskDetailPage} />
      <Stack.Screen name="RiskEditor" component={RiskEditorPage} />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="Settings" component={SettingsPage} />
      <Stack.Screen name="PasswordEditor" component={PasswordEditorPage} />
      <Stack.Screen name="TwoFactorSettings" component={TwoFactorSettingsPage} />
      <Stack.Screen name="FilteredTasks" component={FilteredTasksPage} />
      <Stack.Screen name="TaskDetail" component={TaskDetailPage} />
      <Stack.Screen name="TaskEditor" component={TaskEditorPage} />
    </Stack.Navigator>
  );
}
