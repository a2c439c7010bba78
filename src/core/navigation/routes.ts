import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type MeetingTab = "overview" | "minutes" | "outcomes" | "files";

export type TabParams = {
  Home: undefined;

  Meetings: { view?: "upcoming" | "past" | "completed" | "decisions" } | undefined;

  Tasks: { filter?: "mine" | "review" | "overdue" | "upcoming" | "all" } | undefined;

  Risks: undefined;

  Dashboard: undefined;
};

/** The query parameters of a mailed link, or what the previous page already knows. */
export type AccountCodeParams = { orgCode?: string; email?: string; code?: string };

export type SignedOutParams = {
  SignIn: undefined;
  AcceptInvitation: AccountCodeParams | undefined;
  ForgotPassword: { orgCode: string; email: string };
  ResetPassword: AccountCodeParams | undefined;
};

export type SignedInParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  MeetingList: {
    title: string;
    view?: "now" | "upcoming" | "past" | "completed";
    status?: "scheduled" | "held" | "completed" | "cancelled";
    from?: string;
    to?: string;
  };
  MeetingDetail: { meetingId: string; tab?: MeetingTab };
  /** `previousId` prefills a new meeting as the next one after that meeting. */
  MeetingEditor: { meetingId?: string; parentId?: string; previousId?: string };
  ConnectedView: { meetingId: string };

  MinutesEditor: { meetingId: string };
  ApprovedVersion: { approvalId: string };

  Recorder: { meetingId: string };
  Recording: { recordingId: string };
  UnsentRecordings: undefined;

  FilteredTasks: {
    title: string;
    filter?: "overdue" | "upcoming" | "all";
    status?: "open" | "in_progress" | "in_review" | "done" | "cancelled";
    priority?: "low" | "medium" | "high" | "critical";
    from?: string;
    to?: string;
  };
  TaskDetail: { taskId: string };
  TaskEditor: {
    taskId?: string;
    meetingId?: string;
    parentTaskId?: string;
    summaryItemId?: string;
    title?: string;
  };

  FilteredRisks: {
    title: string;
    probability?: number;
    severity?: number;
    riskLevel?: "low" | "medium" | "high" | "critical";
    from?: string;
    to?: string;
  };
  RiskDetail: { riskId: string };
  RiskEditor: { riskId?: string; meetingId?: string };

  History: { subjectType: "meeting" | "task" | "risk"; subjectId: string };
  AuditLog: undefined;

  Notifications: undefined;
  Search: undefined;

  Settings: undefined;
  PasswordEditor: undefined;
  TwoFactorSettings: undefined;
  Admin: undefined;
  MemberDetail: { memberId: string };
  InvitationEditor: undefined;
};

export type StackParams = SignedOutParams & SignedInParams;

/** The props of a stack page: `function TaskDetailPage({ route }: PageProps<"TaskDetail">)`. */
export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabPageProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends StackParams {}
  }
}
