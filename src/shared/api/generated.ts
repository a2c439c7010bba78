import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.meUpdate,
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/members`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
          active: queryArg.active,
        },
      }),
    }),
    inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
      query: (queryArg) => ({
        url: `/members`,
        method: "POST",
        body: queryArg.memberInvitation,
      }),
    }),
    getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.memberUpdate,
      }),
    }),
    resendInvitation: build.mutation<
      ResendInvitationApiResponse,
      ResendInvitationApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/resend-invitation`,
        method: "POST",
      }),
    }),
    resetMemberTwoFactor: build.mutation<
      ResetMemberTwoFactorApiResponse,
      ResetMemberTwoFactorApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/reset-2fa`,
        method: "POST",
      }),
    }),
    listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          filter: queryArg.filter,
          sort: queryArg.sort,
          includeFinished: queryArg.includeFinished,
          meetingId: queryArg.meetingId,
          status: queryArg.status,
          priority: queryArg.priority,
          from: queryArg["from"],
          to: queryArg.to,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        method: "POST",
        body: queryArg.taskCreate,
      }),
    }),
    getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
      }),
    }),
    updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}`,
        method: "PATCH",
        body: queryArg.taskUpdate,
      }),
    }),
    transitionTask: build.mutation<
      TransitionTaskApiResponse,
      TransitionTaskApiArg
    >({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/transitions`,
        method: "POST",
        body: queryArg.taskTransition,
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/comments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createComment: build.mutation<
      CreateCommentApiResponse,
      CreateCommentApiArg
    >({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.taskId))}/comments`,
        method: "POST",
        body: queryArg.commentCreate,
      }),
    }),
    getOpenWork: build.query<GetOpenWorkApiResponse, GetOpenWorkApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.memberId))}/open-work`,
      }),
    }),
    reassignWork: build.mutation<ReassignWorkApiResponse, ReassignWorkApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.memberId))}/reassign-work`,
        method: "POST",
        body: queryArg.reassignment,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          read: queryArg.read,
        },
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: () => ({ url: `/notifications/read-all`, method: "POST" }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
        method: "POST",
      }),
    }),
    listRisks: build.query<ListRisksApiResponse, ListRisksApiArg>({
      query: (queryArg) => ({
        url: `/risks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          status: queryArg.status,
          probability: queryArg.probability,
          severity: queryArg.severity,
          riskLevel: queryArg.riskLevel,
          meetingId: queryArg.meetingId,
        },
      }),
    }),
    createRisk: build.mutation<CreateRiskApiResponse, CreateRiskApiArg>({
      query: (queryArg) => ({
        url: `/risks`,
        method: "POST",
        body: queryArg.riskCreate,
      }),
    }),
    getRisk: build.query<GetRiskApiResponse, GetRiskApiArg>({
      query: (queryArg) => ({
        url: `/risks/${encodeURIComponent(String(queryArg.riskId))}`,
      }),
    }),
    updateRisk: build.mutation<UpdateRiskApiResponse, UpdateRiskApiArg>({
      query: (queryArg) => ({
        url: `/risks/${encodeURIComponent(String(queryArg.riskId))}`,
        method: "PATCH",
        body: queryArg.riskUpdate,
      }),
    }),
    deleteRisk: build.mutation<DeleteRiskApiResponse, DeleteRiskApiArg>({
      query: (queryArg) => ({
        url: `/risks/${encodeURIComponent(String(queryArg.riskId))}`,
        method: "DELETE",
      }),
    }),
    searchRecords: build.query<SearchRecordsApiResponse, SearchRecordsApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          q: queryArg.q,
          group: queryArg.group,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetReadinessApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ Me;
export type UpdateMeApiArg = {
  meUpdate: MeUpdate;
};
export type ListMembersApiResponse =
  /** status 200 Successful Response */ MemberPage;
export type ListMembersApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Words that the name or the e-mail address contains. */
  q?: string;
  active?: boolean | null;
};
export type InviteMemberApiResponse =
  /** status 201 Successful Response */ MemberDetail;
export type InviteMemberApiArg = {
  memberInvitation: MemberInvitation;
};
export type GetMemberApiResponse =
  /** status 200 Successful Response */ MemberDetail;
export type GetMemberApiArg = {
  id: string;
};
export type UpdateMemberApiResponse =
  /** status 200 Successful Response */ MemberDetail;
export type UpdateMemberApiArg = {
  id: string;
  memberUpdate: MemberUpdate;
};
export type ResendInvitationApiResponse =
  /** status 200 Successful Response */ MemberDetail;
export type ResendInvitationApiArg = {
  id: string;
};
export type ResetMemberTwoFactorApiResponse =
  /** status 200 Successful Response */ MemberDetail;
export type ResetMemberTwoFactorApiArg = {
  id: string;
};
export type ListTasksApiResponse =
  /** status 200 Successful Response */ TaskPage;
export type ListTasksApiArg = {
  cursor?: string | null;
  limit?: number;
  filter?: TaskFilter;
  sort?: TaskSort;
  includeFinished?: boolean;
  meetingId?: string | null;
  status?: TaskStatus | null;
  priority?: TaskPriority | null;
  from?: string | null;
  to?: string | null;
  timeZone?: string | null;
};
export type CreateTaskApiResponse =
  /** status 201 Successful Response */ TaskDetail;
export type CreateTaskApiArg = {
  taskCreate: TaskCreate;
};
export type GetTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type GetTaskApiArg = {
  taskId: string;
};
export type UpdateTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type UpdateTaskApiArg = {
  taskId: string;
  taskUpdate: TaskUpdate;
};
export type TransitionTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type TransitionTaskApiArg = {
  taskId: string;
  taskTransition: TaskTransition;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ CommentPage;
export type ListCommentsApiArg = {
  taskId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCommentApiResponse =
  /** status 201 Successful Response */ CommentDetail;
export type CreateCommentApiArg = {
  taskId: string;
  commentCreate: CommentCreate;
};
export type GetOpenWorkApiResponse =
  /** status 200 Successful Response */ OpenWork;
export type GetOpenWorkApiArg = {
  memberId: string;
};
export type ReassignWorkApiResponse =
  /** status 200 Successful Response */ ReassignmentResult;
export type ReassignWorkApiArg = {
  memberId: string;
  reassignment: Reassignment;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
  read?: boolean | null;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse =
  /** status 200 Successful Response */ NotificationItem;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type ListRisksApiResponse =
  /** status 200 Successful Response */ RiskPage;
export type ListRisksApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  status?: RiskStatus | null;
  probability?: number | null;
  severity?: number | null;
  riskLevel?: RiskLevel | null;
  meetingId?: string | null;
};
export type CreateRiskApiResponse =
  /** status 201 Successful Response */ RiskDetail;
export type CreateRiskApiArg = {
  riskCreate: RiskCreate;
};
export type GetRiskApiResponse =
  /** status 200 Successful Response */ RiskDetail;
export type GetRiskApiArg = {
  riskId: string;
};
export type UpdateRiskApiResponse =
  /** status 200 Successful Response */ RiskDetail;
export type UpdateRiskApiArg = {
  riskId: string;
  riskUpdate: RiskUpdate;
};
export type DeleteRiskApiResponse = unknown;
export type DeleteRiskApiArg = {
  riskId: string;
};
export type SearchRecordsApiResponse =
  /** status 200 Successful Response */ SearchResults;
export type SearchRecordsApiArg = {
  q: string;
  /** Search only this group; the others come back empty. */
  group?: SearchGroup | null;
  /** The group's entry in `nextCursors`. */
  cursor?: string | null;
  /** The most results in each group. */
  limit?: number;
};
export type HealthStatus = {
  status: "ok";
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
  retryAt?: string | null;
  /** Titles of the records that block a refused action. */
  blockers?: string[] | null;
};
export type Role = "admin" | "organiser" | "member";
export type Locale = "en" | "hi" | "te" | "kn" | "es";
export type OrganisationDetail = {
  id: string;
  name: string;
  code: string;
  aiEnabled: boolean;
  require2fa: boolean;
  maskScreens: boolean;
};
export type Me = {
  id: string;
  name: string;
  active: boolean;
  orgId: string;
  email: string;
  role: Role;
  locale: Locale;
  timeZone: string;
  twoFactorEnabled: boolean;
  organisation: OrganisationDetail;
};
export type MeUpdate = {
  locale?: Locale;
  timeZone?: string;
};
export type MemberDetail = {
  id: string;
  name: string;
  active: boolean;
  email: string;
  role: Role;
  /** Null unless the caller is an admin. */
  invitationPending: boolean | null;
  /** Null unless the caller is an admin. */
  twoFactorEnabled: boolean | null;
};
export type MemberPage = {
  items: MemberDetail[];
  nextCursor: string | null;
  totalCount: number;
};
export type MemberInvitation = {
  idempotencyKey?: string | null;
  name: string;
  email: string;
  role: Role;
  /** The language of the invitation mail; by default the caller's. */
  locale?: Locale | null;
};
export type MemberUpdate = {
  name?: string;
  role?: Role;
  active?: boolean;
};
export type TaskStatus =
  "open" | "in_progress" | "in_review" | "done" | "cancelled";
export type TaskPriority = "low" | "medium" | "high" | "critical";
export type MemberReference = {
  id: string;
  name: string;
  active: boolean;
};
export type TaskAction =
  "start" | "submit" | "complete" | "approve" | "return" | "cancel" | "reopen";
export type TaskSummary = {
  id: string;
  orgId: string;
  title: string;
  status: TaskStatus;
  priority: TaskPriority;
  dueDate: string;
  assigneeId: string;
  assignee: MemberReference;
  reviewerId: string | null;
  reviewer: MemberReference | null;
  meetingId: string | null;
  /** Null when the caller may not see the meeting. */
  meetingTitle: string | null;
  parentTaskId: string | null;
  /** Null when the caller may not see the parent. */
  parentTaskTitle: string | null;
  /** Cancelled sub-tasks are not counted. */
  subtaskCount: number;
  doneSubtaskCount: number;
  commentCount: number;
  attachmentCount: number;
  allowedActions: TaskAction[];
  updatedAt: string;
};
export type TaskPage = {
  items: TaskSummary[];
  nextCursor: string | null;
  totalCount: number;
};
export type TaskFilter = "mine" | "review" | "overdue" | "upcoming" | "all";
export type TaskSort = "dueDate" | "priority";
export type TaskDetail = {
  id: string;
  orgId: string;
  title: string;
  status: TaskStatus;
  priority: TaskPriority;
  dueDate: string;
  assigneeId: string;
  assignee: MemberReference;
  reviewerId: string | null;
  reviewer: MemberReference | null;
  meetingId: string | null;
  /** Null when the caller may not see the meeting. */
  meetingTitle: string | null;
  parentTaskId: string | null;
  /** Null when the caller may not see the parent. */
  parentTaskTitle: string | null;
  /** Cancelled sub-tasks are not counted. */
  subtaskCount: number;
  doneSubtaskCount: number;
  commentCount: number;
  attachmentCount: number;
  allowedActions: TaskAction[];
  updatedAt: string;
  description: string;
  createdAt: string;
  subtasks: TaskSummary[];
  canEdit: boolean;
  canAddSubtask: boolean;
};
export type TaskCreate = {
  idempotencyKey?: string | null;
  title: string;
  description?: string;
  assigneeId: string;
  reviewerId?: string | null;
  dueDate: string;
  priority: TaskPriority;
  meetingId?: string | null;
  parentTaskId?: string | null;
  /** A proposed task to confirm. A repeat answers with the task that confirmed it. */
  summaryItemId?: string | null;
};
export type TaskUpdate = {
  title?: string;
  description?: string;
  assigneeId?: string;
  reviewerId?: string | null;
  dueDate?: string;
  priority?: TaskPriority;
  meetingId?: string | null;
  parentTaskId?: string | null;
};
export type TaskTransition = {
  action: TaskAction;
  comment?: string | null;
};
export type CommentDetail = {
  id: string;
  taskId: string;
  authorId: string;
  author: MemberReference;
  body: string;
  createdAt: string;
};
export type CommentPage = {
  items: CommentDetail[];
  nextCursor: string | null;
};
export type CommentCreate = {
  idempotencyKey?: string | null;
  body: string;
};
export type OpenWork = {
  taskCount: number;
  reviewCount: number;
  riskCount: number;
};
export type ReassignmentResult = {
  remainingWork: OpenWork;
  /** The batch was full: repeat the request. If false, the successor cannot take the rest. */
  hasMore: boolean;
};
export type Reassignment = {
  successorId: string;
};
export type NotificationKind =
  | "invite"
  | "rescheduled"
  | "cancelled"
  | "transcript_ready"
  | "assignment"
  | "review"
  | "comment"
  | "due_soon"
  | "risk_update";
export type TargetType = "meeting" | "recording" | "task" | "risk";
export type NotificationVariant =
  "as_reviewer" | "as_owner" | "submitted" | "returned" | "approved";
export type NotificationParameters = {
  title: string;
  actorName: string | null;
  variant: NotificationVariant | null;
  start: string | null;
  dueDate: string | null;
};
export type NotificationItem = {
  id: string;
  kind: NotificationKind;
  targetType: TargetType;
  targetId: string;
  parameters: NotificationParameters;
  read: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: NotificationItem[];
  nextCursor: string | null;
  unreadCount: number;
};
export type RiskLevel = "low" | "medium" | "high" | "critical";
export type RiskStatus = "identified" | "monitoring" | "mitigating" | "closed";
export type RiskRow = {
  id: string;
  title: string;
  probability: number;
  severity: number;
  score: number;
  riskLevel: RiskLevel;
  status: RiskStatus;
  ownerId: string;
  owner: MemberReference;
  meetingId: string | null;
};
export type RiskPage = {
  items: RiskRow[];
  nextCursor: string | null;
  totalCount: number;
};
export type RiskAction = "update" | "edit" | "delete";
export type RiskDetail = {
  id: string;
  title: string;
  probability: number;
  severity: number;
  score: number;
  riskLevel: RiskLevel;
  status: RiskStatus;
  ownerId: string;
  owner: MemberReference;
  meetingId: string | null;
  orgId: string;
  mitigation: string;
  contingency: string;
  createdAt: string;
  updatedAt: string;
  /** Null when the caller may not see the meeting. */
  meetingTitle: string | null;
  allowedActions: RiskAction[];
};
export type RiskCreate = {
  idempotencyKey?: string | null;
  title: string;
  probability: number;
  severity: number;
  ownerId: string;
  status?: RiskStatus;
  mitigation?: string;
  contingency?: string;
  meetingId?: string | null;
};
export type RiskUpdate = {
  title?: string;
  probability?: number;
  severity?: number;
  ownerId?: string;
  status?: RiskStatus;
  mitigation?: string;
  contingency?: string;
  meetingId?: string | null;
};
export type SearchSource =
  "meeting" | "minutes" | "transcript" | "decision" | "task" | "risk";
export type Excerpt = {
  source: SearchSource;
  /** For a transcript, the recording's id. */
  sourceId: string;
  text: string;
};
export type MeetingStatus = "scheduled" | "held" | "completed" | "cancelled";
export type MeetingHit = {
  id: string;
  title: string;
  excerpt?: Excerpt | null;
  start: string;
  status: MeetingStatus;
};
export type DecisionHit = {
  id: string;
  text: string;
  decidedAt: string;
  meetingId: string;
  meetingTitle: string;
};
export type TaskHit = {
  id: string;
  title: string;
  excerpt?: Excerpt | null;
  status: TaskStatus;
  priority: TaskPriority;
  dueDate: string;
};
export type RiskHit = {
  id: string;
  title: string;
  excerpt?: Excerpt | null;
  status: RiskStatus;
  score: number;
  riskLevel: RiskLevel;
};
export type SearchCursors = {
  meetings: string | null;
  decisions: string | null;
  tasks: string | null;
  risks: string | null;
};
export type SearchResults = {
  meetings: MeetingHit[];
  decisions: DecisionHit[];
  tasks: TaskHit[];
  risks: RiskHit[];
  nextCursors: SearchCursors;
};
export type SearchGroup = "meetings" | "decisions" | "tasks" | "risks";
