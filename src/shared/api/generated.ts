import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    approveMinutes: build.mutation<
      ApproveMinutesApiResponse,
      ApproveMinutesApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/minutes/approve`,
        method: "POST",
        body: queryArg.approvalRequest,
      }),
    }),
    reopenMinutes: build.mutation<
      ReopenMinutesApiResponse,
      ReopenMinutesApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/minutes/reopen`,
        method: "POST",
        body: queryArg.reopenRequest,
      }),
    }),
    listApprovals: build.query<ListApprovalsApiResponse, ListApprovalsApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/approvals`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getApproval: build.query<GetApprovalApiResponse, GetApprovalApiArg>({
      query: (queryArg) => ({
        url: `/approvals/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listMeetingAttachments: build.query<
      ListMeetingAttachmentsApiResponse,
      ListMeetingAttachmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/attachments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTaskAttachments: build.query<
      ListTaskAttachmentsApiResponse,
      ListTaskAttachmentsApiArg
    >({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/attachments`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    uploadAttachment: build.mutation<
      UploadAttachmentApiResponse,
      UploadAttachmentApiArg
    >({
      query: (queryArg) => ({
        url: `/attachments`,
        method: "POST",
        body: queryArg.body,
        params: {
          parentType: queryArg.parentType,
          parentId: queryArg.parentId,
          idempotencyKey: queryArg.idempotencyKey,
        },
      }),
    }),
    downloadAttachment: build.query<
      DownloadAttachmentApiResponse,
      DownloadAttachmentApiArg
    >({
      query: (queryArg) => ({
        url: `/attachments/${encodeURIComponent(String(queryArg.id))}/content`,
      }),
    }),
    deleteAttachment: build.mutation<
      DeleteAttachmentApiResponse,
      DeleteAttachmentApiArg
    >({
      query: (queryArg) => ({
        url: `/attachments/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-in`,
        method: "POST",
        body: queryArg.signInRequest,
      }),
    }),
    verifyTwoFactor: build.mutation<
      VerifyTwoFactorApiResponse,
      VerifyTwoFactorApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/2fa`,
        method: "POST",
        body: queryArg.twoFactorVerification,
      }),
    }),
    setUpTwoFactor: build.mutation<
      SetUpTwoFactorApiResponse,
      SetUpTwoFactorApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/2fa/setup`,
        method: "POST",
        body: queryArg.twoFactorSetupRequest,
      }),
    }),
    confirmTwoFactor: build.mutation<
      ConfirmTwoFactorApiResponse,
      ConfirmTwoFactorApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/2fa/confirm`,
        method: "POST",
        body: queryArg.twoFactorConfirmation,
      }),
    }),
    disableTwoFactor: build.mutation<
      DisableTwoFactorApiResponse,
      DisableTwoFactorApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/2fa/disable`,
        method: "POST",
        body: queryArg.twoFactorDisableRequest,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/forgot`,
        method: "POST",
        body: queryArg.accountIdentifier,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/reset`,
        method: "POST",
        body: queryArg.passwordReset,
      }),
    }),
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.refreshRequest,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password`,
        method: "POST",
        body: queryArg.passwordChange,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    listCarriedTasks: build.query<
      ListCarriedTasksApiResponse,
      ListCarriedTasksApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/carried-over/tasks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listCarriedRisks: build.query<
      ListCarriedRisksApiResponse,
      ListCarriedRisksApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/carried-over/risks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getConnectedView: build.query<
      GetConnectedViewApiResponse,
      GetConnectedViewApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/connected`,
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: (queryArg) => ({
        url: `/dashboard`,
        params: {
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
        },
      }),
    }),
    listDecisionLog: build.query<
      ListDecisionLogApiResponse,
      ListDecisionLogApiArg
    >({
      query: (queryArg) => ({
        url: `/decisions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listDecisions: build.query<ListDecisionsApiResponse, ListDecisionsApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/decisions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createDecision: build.mutation<
      CreateDecisionApiResponse,
      CreateDecisionApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/decisions`,
        method: "POST",
        body: queryArg.outcomeCreate,
      }),
    }),
    updateDecision: build.mutation<
      UpdateDecisionApiResponse,
      UpdateDecisionApiArg
    >({
      query: (queryArg) => ({
        url: `/decisions/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.outcomeUpdate,
      }),
    }),
    deleteDecision: build.mutation<
      DeleteDecisionApiResponse,
      DeleteDecisionApiArg
    >({
      query: (queryArg) => ({
        url: `/decisions/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listDiscussionPoints: build.query<
      ListDiscussionPointsApiResponse,
      ListDiscussionPointsApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/discussion-points`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createDiscussionPoint: build.mutation<
      CreateDiscussionPointApiResponse,
      CreateDiscussionPointApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/discussion-points`,
        method: "POST",
        body: queryArg.outcomeCreate,
      }),
    }),
    updateDiscussionPoint: build.mutation<
      UpdateDiscussionPointApiResponse,
      UpdateDiscussionPointApiArg
    >({
      query: (queryArg) => ({
        url: `/discussion-points/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.outcomeUpdate,
      }),
    }),
    deleteDiscussionPoint: build.mutation<
      DeleteDiscussionPointApiResponse,
      DeleteDiscussionPointApiArg
    >({
      query: (queryArg) => ({
        url: `/discussion-points/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    findEvictions: build.mutation<
      FindEvictionsApiResponse,
      FindEvictionsApiArg
    >({
      query: (queryArg) => ({
        url: `/events/evictions`,
        method: "POST",
        body: queryArg.evictionCheck,
      }),
    }),
    upgradeToEventSocket: build.query<
      UpgradeToEventSocketApiResponse,
      UpgradeToEventSocketApiArg
    >({
      query: () => ({ url: `/events` }),
    }),
    exportTasks: build.query<ExportTasksApiResponse, ExportTasksApiArg>({
      query: (queryArg) => ({
        url: `/exports/tasks`,
        params: {
          delimiter: queryArg.delimiter,
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          filter: queryArg.filter,
          sort: queryArg.sort,
          includeFinished: queryArg.includeFinished,
          meetingId: queryArg.meetingId,
          status: queryArg.status,
          priority: queryArg.priority,
        },
      }),
    }),
    exportRisks: build.query<ExportRisksApiResponse, ExportRisksApiArg>({
      query: (queryArg) => ({
        url: `/exports/risks`,
        params: {
          delimiter: queryArg.delimiter,
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          status: queryArg.status,
          probability: queryArg.probability,
          severity: queryArg.severity,
          riskLevel: queryArg.riskLevel,
          meetingId: queryArg.meetingId,
          includeClosed: queryArg.includeClosed,
        },
      }),
    }),
    exportAuditEvents: build.query<
      ExportAuditEventsApiResponse,
      ExportAuditEventsApiArg
    >({
      query: (queryArg) => ({
        url: `/exports/audit-events`,
        params: {
          delimiter: queryArg.delimiter,
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          subjectType: queryArg.subjectType,
          actorId: queryArg.actorId,
          action: queryArg.action,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    listMeetingHistory: build.query<
      ListMeetingHistoryApiResponse,
      ListMeetingHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTaskHistory: build.query<
      ListTaskHistoryApiResponse,
      ListTaskHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listRiskHistory: build.query<
      ListRiskHistoryApiResponse,
      ListRiskHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/risks/${encodeURIComponent(String(queryArg.id))}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listAuditEvents: build.query<
      ListAuditEventsApiResponse,
      ListAuditEventsApiArg
    >({
      query: (queryArg) => ({
        url: `/audit-events`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          subjectType: queryArg.subjectType,
          actorId: queryArg.actorId,
          action: queryArg.action,
        },
      }),
    }),
    getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
      query: (queryArg) => ({
        url: `/home`,
        params: {
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    listMeetings: build.query<ListMeetingsApiResponse, ListMeetingsApiArg>({
      query: (queryArg) => ({
        url: `/meetings`,
        params: {
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          view: queryArg.view,
          status: queryArg.status,
          q: queryArg.q,
        },
      }),
    }),
    createMeeting: build.mutation<
      CreateMeetingApiResponse,
      CreateMeetingApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings`,
        method: "POST",
        body: queryArg.meetingCreate,
      }),
    }),
    getMeeting: build.query<GetMeetingApiResponse, GetMeetingApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateMeeting: build.mutation<
      UpdateMeetingApiResponse,
      UpdateMeetingApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.meetingUpdate,
      }),
    }),
    deleteMeeting: build.mutation<
      DeleteMeetingApiResponse,
      DeleteMeetingApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    completeMeeting: build.mutation<
      CompleteMeetingApiResponse,
      CompleteMeetingApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/complete`,
        method: "POST",
      }),
    }),
    cancelMeeting: build.mutation<
      CancelMeetingApiResponse,
      CancelMeetingApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
      }),
    }),
    updateAttendance: build.mutation<
      UpdateAttendanceApiResponse,
      UpdateAttendanceApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/participants/${encodeURIComponent(String(queryArg.memberId))}`,
        method: "PATCH",
        body: queryArg.attendanceUpdate,
      }),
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
    getMinutes: build.query<GetMinutesApiResponse, GetMinutesApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/minutes`,
      }),
    }),
    saveMinutes: build.mutation<SaveMinutesApiResponse, SaveMinutesApiArg>({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/minutes`,
        method: "PUT",
        body: queryArg.minutesUpdate,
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
        url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
        method: "POST",
      }),
    }),
    updateOrganisation: build.mutation<
      UpdateOrganisationApiResponse,
      UpdateOrganisationApiArg
    >({
      query: (queryArg) => ({
        url: `/organisation`,
        method: "PATCH",
        body: queryArg.organisationUpdate,
      }),
    }),
    getOpenWork: build.query<GetOpenWorkApiResponse, GetOpenWorkApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/open-work`,
      }),
    }),
    reassignWork: build.mutation<ReassignWorkApiResponse, ReassignWorkApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/reassign-work`,
        method: "POST",
        body: queryArg.reassignment,
      }),
    }),
    uploadRecording: build.mutation<
      UploadRecordingApiResponse,
      UploadRecordingApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings`,
        method: "POST",
        body: queryArg.body,
        params: {
          meetingId: queryArg.meetingId,
          language: queryArg.language,
          idempotencyKey: queryArg.idempotencyKey,
        },
      }),
    }),
    listRecordings: build.query<
      ListRecordingsApiResponse,
      ListRecordingsApiArg
    >({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.id))}/recordings`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getRecording: build.query<GetRecordingApiResponse, GetRecordingApiArg>({
      query: (queryArg) => ({
        url: `/recordings/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteRecording: build.mutation<
      DeleteRecordingApiResponse,
      DeleteRecordingApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    getRecordingMetadata: build.query<
      GetRecordingMetadataApiResponse,
      GetRecordingMetadataApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings/${encodeURIComponent(String(queryArg.id))}/metadata`,
      }),
    }),
    retryRecording: build.mutation<
      RetryRecordingApiResponse,
      RetryRecordingApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings/${encodeURIComponent(String(queryArg.id))}/retry`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getRecordingAudio: build.query<
      GetRecordingAudioApiResponse,
      GetRecordingAudioApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings/${encodeURIComponent(String(queryArg.id))}/audio`,
      }),
    }),
    getRecordingOriginal: build.query<
      GetRecordingOriginalApiResponse,
      GetRecordingOriginalApiArg
    >({
      query: (queryArg) => ({
        url: `/recordings/${encodeURIComponent(String(queryArg.id))}/original`,
      }),
    }),
    confirmSummaryItem: build.mutation<
      ConfirmSummaryItemApiResponse,
      ConfirmSummaryItemApiArg
    >({
      query: (queryArg) => ({
        url: `/summary-items/${encodeURIComponent(String(queryArg.id))}/confirm`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    dismissSummaryItem: build.mutation<
      DismissSummaryItemApiResponse,
      DismissSummaryItemApiArg
    >({
      query: (queryArg) => ({
        url: `/summary-items/${encodeURIComponent(String(queryArg.id))}/dismiss`,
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
          includeClosed: queryArg.includeClosed,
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
        url: `/risks/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateRisk: build.mutation<UpdateRiskApiResponse, UpdateRiskApiArg>({
      query: (queryArg) => ({
        url: `/risks/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.riskUpdate,
      }),
    }),
    deleteRisk: build.mutation<DeleteRiskApiResponse, DeleteRiskApiArg>({
      query: (queryArg) => ({
        url: `/risks/${encodeURIComponent(String(queryArg.id))}`,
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
    listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          timeZone: queryArg.timeZone,
          from: queryArg["from"],
          to: queryArg.to,
          filter: queryArg.filter,
          sort: queryArg.sort,
          includeFinished: queryArg.includeFinished,
          meetingId: queryArg.meetingId,
          status: queryArg.status,
          priority: queryArg.priority,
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
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.taskUpdate,
      }),
    }),
    transitionTask: build.mutation<
      TransitionTaskApiResponse,
      TransitionTaskApiArg
    >({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/transitions`,
        method: "POST",
        body: queryArg.taskTransition,
      }),
    }),
    listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/comments`,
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
        url: `/tasks/${encodeURIComponent(String(queryArg.id))}/comments`,
        method: "POST",
        body: queryArg.commentCreate,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ApproveMinutesApiResponse =
  /** status 200 Successful Response */ ApprovalSummary;
export type ApproveMinutesApiArg = {
  id: string;
  approvalRequest: ApprovalRequest;
};
export type ReopenMinutesApiResponse =
  /** status 200 Successful Response */ ApprovalSummary;
export type ReopenMinutesApiArg = {
  id: string;
  reopenRequest: ReopenRequest;
};
export type ListApprovalsApiResponse =
  /** status 200 Successful Response */ ApprovalPage;
export type ListApprovalsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type GetApprovalApiResponse =
  /** status 200 Successful Response */ ApprovalDetail;
export type GetApprovalApiArg = {
  id: string;
};
export type ListMeetingAttachmentsApiResponse =
  /** status 200 Successful Response */ AttachmentPage;
export type ListMeetingAttachmentsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListTaskAttachmentsApiResponse =
  /** status 200 Successful Response */ AttachmentPage;
export type ListTaskAttachmentsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type UploadAttachmentApiResponse =
  /** status 201 Successful Response */ AttachmentDetail;
export type UploadAttachmentApiArg = {
  parentType: ParentType;
  parentId: string;
  idempotencyKey?: string | null;
  body: {
    file: Blob;
    name?: string;
  };
};
export type DownloadAttachmentApiResponse = unknown;
export type DownloadAttachmentApiArg = {
  id: string;
};
export type DeleteAttachmentApiResponse = unknown;
export type DeleteAttachmentApiArg = {
  id: string;
};
export type SignInApiResponse =
  /** status 200 Successful Response */ SignedIn | Challenge;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type VerifyTwoFactorApiResponse =
  /** status 200 Successful Response */ SignedIn;
export type VerifyTwoFactorApiArg = {
  twoFactorVerification: TwoFactorVerification;
};
export type SetUpTwoFactorApiResponse =
  /** status 200 Successful Response */ TwoFactorSetup;
export type SetUpTwoFactorApiArg = {
  twoFactorSetupRequest: TwoFactorSetupRequest;
};
export type ConfirmTwoFactorApiResponse =
  /** status 200 Successful Response */ TwoFactorEnrolment;
export type ConfirmTwoFactorApiArg = {
  twoFactorConfirmation: TwoFactorConfirmation;
};
export type DisableTwoFactorApiResponse = unknown;
export type DisableTwoFactorApiArg = {
  twoFactorDisableRequest: TwoFactorDisableRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  accountIdentifier: AccountIdentifier;
};
export type ResetPasswordApiResponse = unknown;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ Tokens;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListCarriedTasksApiResponse =
  /** status 200 Successful Response */ TaskPage;
export type ListCarriedTasksApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListCarriedRisksApiResponse =
  /** status 200 Successful Response */ RiskPage;
export type ListCarriedRisksApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type GetConnectedViewApiResponse =
  /** status 200 Successful Response */ ConnectedView;
export type GetConnectedViewApiArg = {
  id: string;
};
export type GetDashboardApiResponse =
  /** status 200 Successful Response */ Dashboard;
export type GetDashboardApiArg = {
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
};
export type ListDecisionLogApiResponse =
  /** status 200 Successful Response */ DecisionLogPage;
export type ListDecisionLogApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListDecisionsApiResponse =
  /** status 200 Successful Response */ DecisionPage;
export type ListDecisionsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateDecisionApiResponse =
  /** status 201 Successful Response */ DecisionDetail;
export type CreateDecisionApiArg = {
  id: string;
  outcomeCreate: OutcomeCreate;
};
export type UpdateDecisionApiResponse =
  /** status 200 Successful Response */ DecisionDetail;
export type UpdateDecisionApiArg = {
  id: string;
  outcomeUpdate: OutcomeUpdate;
};
export type DeleteDecisionApiResponse = unknown;
export type DeleteDecisionApiArg = {
  id: string;
};
export type ListDiscussionPointsApiResponse =
  /** status 200 Successful Response */ DiscussionPointPage;
export type ListDiscussionPointsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateDiscussionPointApiResponse =
  /** status 201 Successful Response */ OutcomeDetail;
export type CreateDiscussionPointApiArg = {
  id: string;
  outcomeCreate: OutcomeCreate;
};
export type UpdateDiscussionPointApiResponse =
  /** status 200 Successful Response */ OutcomeDetail;
export type UpdateDiscussionPointApiArg = {
  id: string;
  outcomeUpdate: OutcomeUpdate;
};
export type DeleteDiscussionPointApiResponse = unknown;
export type DeleteDiscussionPointApiArg = {
  id: string;
};
export type FindEvictionsApiResponse =
  /** status 200 Successful Response */ Evictions;
export type FindEvictionsApiArg = {
  evictionCheck: EvictionCheck;
};
export type UpgradeToEventSocketApiResponse = unknown;
export type UpgradeToEventSocketApiArg = void;
export type ExportTasksApiResponse = unknown;
export type ExportTasksApiArg = {
  /** Excel expects `semicolon` in regions that write a decimal comma. */
  delimiter?: Delimiter;
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  filter?: TaskFilter;
  sort?: TaskSort;
  includeFinished?: boolean;
  meetingId?: string | null;
  status?: TaskStatus | null;
  priority?: TaskPriority | null;
};
export type ExportRisksApiResponse = unknown;
export type ExportRisksApiArg = {
  /** Excel expects `semicolon` in regions that write a decimal comma. */
  delimiter?: Delimiter;
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  status?: RiskStatus | null;
  probability?: number | null;
  severity?: number | null;
  riskLevel?: RiskLevel | null;
  meetingId?: string | null;
  includeClosed?: boolean;
};
export type ExportAuditEventsApiResponse = unknown;
export type ExportAuditEventsApiArg = {
  /** Excel expects `semicolon` in regions that write a decimal comma. */
  delimiter?: Delimiter;
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  subjectType?: SubjectType | null;
  actorId?: string | null;
  action?: string | null;
};
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetReadinessApiArg = void;
export type ListMeetingHistoryApiResponse =
  /** status 200 Successful Response */ HistoryPage;
export type ListMeetingHistoryApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListTaskHistoryApiResponse =
  /** status 200 Successful Response */ HistoryPage;
export type ListTaskHistoryApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListRiskHistoryApiResponse =
  /** status 200 Successful Response */ HistoryPage;
export type ListRiskHistoryApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type ListAuditEventsApiResponse =
  /** status 200 Successful Response */ HistoryPage;
export type ListAuditEventsApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  subjectType?: SubjectType | null;
  actorId?: string | null;
  action?: string | null;
};
export type GetHomeApiResponse = /** status 200 Successful Response */ Home;
export type GetHomeApiArg = {
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
};
export type ListMeetingsApiResponse =
  /** status 200 Successful Response */ MeetingPage;
export type ListMeetingsApiArg = {
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  cursor?: string | null;
  limit?: number;
  view?: MeetingView | null;
  status?: MeetingStatus | null;
  /** Words of the title or agenda. */
  q?: string | null;
};
export type CreateMeetingApiResponse =
  /** status 201 Successful Response */ MeetingDetail;
export type CreateMeetingApiArg = {
  meetingCreate: MeetingCreate;
};
export type GetMeetingApiResponse =
  /** status 200 Successful Response */ MeetingDetail;
export type GetMeetingApiArg = {
  id: string;
};
export type UpdateMeetingApiResponse =
  /** status 200 Successful Response */ MeetingDetail;
export type UpdateMeetingApiArg = {
  id: string;
  meetingUpdate: MeetingUpdate;
};
export type DeleteMeetingApiResponse = unknown;
export type DeleteMeetingApiArg = {
  id: string;
};
export type CompleteMeetingApiResponse =
  /** status 200 Successful Response */ MeetingDetail;
export type CompleteMeetingApiArg = {
  id: string;
};
export type CancelMeetingApiResponse =
  /** status 200 Successful Response */ MeetingDetail;
export type CancelMeetingApiArg = {
  id: string;
};
export type UpdateAttendanceApiResponse =
  /** status 200 Successful Response */ MeetingDetail;
export type UpdateAttendanceApiArg = {
  id: string;
  memberId: string;
  attendanceUpdate: AttendanceUpdate;
};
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
export type GetMinutesApiResponse =
  /** status 200 Successful Response */ MinutesDetail;
export type GetMinutesApiArg = {
  id: string;
};
export type SaveMinutesApiResponse =
  /** status 200 Successful Response */ MinutesDetail;
export type SaveMinutesApiArg = {
  id: string;
  minutesUpdate: MinutesUpdate;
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
  id: string;
};
export type UpdateOrganisationApiResponse =
  /** status 200 Successful Response */ OrganisationDetail;
export type UpdateOrganisationApiArg = {
  organisationUpdate: OrganisationUpdate;
};
export type GetOpenWorkApiResponse =
  /** status 200 Successful Response */ OpenWork;
export type GetOpenWorkApiArg = {
  id: string;
};
export type ReassignWorkApiResponse =
  /** status 200 Successful Response */ ReassignmentResult;
export type ReassignWorkApiArg = {
  id: string;
  reassignment: Reassignment;
};
export type UploadRecordingApiResponse =
  /** status 201 Successful Response */ RecordingListItem;
export type UploadRecordingApiArg = {
  meetingId: string;
  /** The spoken language; the default is the caller's locale. */
  language?: Locale | null;
  idempotencyKey?: string | null;
  body: {
    file: Blob;
    name?: string;
  };
};
export type ListRecordingsApiResponse =
  /** status 200 Successful Response */ RecordingPage;
export type ListRecordingsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type GetRecordingApiResponse =
  /** status 200 Successful Response */ RecordingDetail;
export type GetRecordingApiArg = {
  id: string;
};
export type DeleteRecordingApiResponse = unknown;
export type DeleteRecordingApiArg = {
  id: string;
};
export type GetRecordingMetadataApiResponse =
  /** status 200 Successful Response */ RecordingListItem;
export type GetRecordingMetadataApiArg = {
  id: string;
};
export type RetryRecordingApiResponse =
  /** status 200 Successful Response */ RecordingDetail;
export type RetryRecordingApiArg = {
  id: string;
  body: RecordingRetry | null;
};
export type GetRecordingAudioApiResponse =
  | /** status 200 Successful Response */ Blob
  | /** status 206 Partial Content */ Blob;
export type GetRecordingAudioApiArg = {
  id: string;
};
export type GetRecordingOriginalApiResponse =
  | /** status 200 Successful Response */ Blob
  | /** status 206 Partial Content */ Blob;
export type GetRecordingOriginalApiArg = {
  id: string;
};
export type ConfirmSummaryItemApiResponse =
  /** status 200 Successful Response */ SummaryItemDetail;
export type ConfirmSummaryItemApiArg = {
  id: string;
  body: SummaryItemConfirmation | null;
};
export type DismissSummaryItemApiResponse =
  /** status 200 Successful Response */ SummaryItemDetail;
export type DismissSummaryItemApiArg = {
  id: string;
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
  includeClosed?: boolean;
};
export type CreateRiskApiResponse =
  /** status 201 Successful Response */ RiskDetail;
export type CreateRiskApiArg = {
  riskCreate: RiskCreate;
};
export type GetRiskApiResponse =
  /** status 200 Successful Response */ RiskDetail;
export type GetRiskApiArg = {
  id: string;
};
export type UpdateRiskApiResponse =
  /** status 200 Successful Response */ RiskDetail;
export type UpdateRiskApiArg = {
  id: string;
  riskUpdate: RiskUpdate;
};
export type DeleteRiskApiResponse = unknown;
export type DeleteRiskApiArg = {
  id: string;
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
export type ListTasksApiResponse =
  /** status 200 Successful Response */ TaskPage;
export type ListTasksApiArg = {
  cursor?: string | null;
  limit?: number;
  /** Defaults to the member's last reported zone. */
  timeZone?: string | null;
  from?: string | null;
  to?: string | null;
  filter?: TaskFilter;
  sort?: TaskSort;
  includeFinished?: boolean;
  meetingId?: string | null;
  status?: TaskStatus | null;
  priority?: TaskPriority | null;
};
export type CreateTaskApiResponse =
  /** status 201 Successful Response */ TaskDetail;
export type CreateTaskApiArg = {
  taskCreate: TaskCreate;
};
export type GetTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type GetTaskApiArg = {
  id: string;
};
export type UpdateTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type UpdateTaskApiArg = {
  id: string;
  taskUpdate: TaskUpdate;
};
export type TransitionTaskApiResponse =
  /** status 200 Successful Response */ TaskDetail;
export type TransitionTaskApiArg = {
  id: string;
  taskTransition: TaskTransition;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ CommentPage;
export type ListCommentsApiArg = {
  id: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCommentApiResponse =
  /** status 201 Successful Response */ CommentDetail;
export type CreateCommentApiArg = {
  id: string;
  commentCreate: CommentCreate;
};
export type MemberReference = {
  id: string;
  name: string;
  active: boolean;
};
export type ApprovalSummary = {
  id: string;
  meetingId: string;
  approvedAt: string;
  approvedBy: MemberReference;
  minutesVersion: number;
  reopenedAt: string | null;
  reopenedBy: MemberReference | null;
  reopenReason: string | null;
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
export type ApprovalRequest = {
  /** The version of the minutes that the approver read. */
  version: number;
  /** The meeting's `revision` that the approver read. If it is omitted, it is not checked. */
  revision?: number | null;
};
export type ReopenRequest = {
  reason: string;
};
export type ApprovalPage = {
  items: ApprovalSummary[];
  nextCursor: string | null;
};
export type Attendance = "unknown" | "present" | "absent";
export type ApprovedAttendance = {
  memberId: string;
  name: string;
  attendance: Attendance;
};
export type ApprovedContent = {
  title: string;
  start: string;
  end: string;
  agenda: string[];
  participants: ApprovedAttendance[];
  minutesHtml: string;
  decisions: string[];
  discussionPoints: string[];
};
export type ApprovalDetail = {
  id: string;
  meetingId: string;
  approvedAt: string;
  approvedBy: MemberReference;
  minutesVersion: number;
  reopenedAt: string | null;
  reopenedBy: MemberReference | null;
  reopenReason: string | null;
  content: ApprovedContent;
  /** The fields of `content` whose value on the meeting is now different. */
  changedFields: string[];
};
export type ParentType = "meeting" | "task";
export type AttachmentDetail = {
  id: string;
  parentType: ParentType;
  parentId: string;
  fileRef: string;
  name: string;
  sizeBytes: number;
  mime: string;
  uploadedBy: string;
  uploader: MemberReference;
  createdAt: string;
  canDelete: boolean;
};
export type AttachmentPage = {
  items: AttachmentDetail[];
  nextCursor: string | null;
};
export type SignedIn = {
  accessToken: string;
  refreshToken: string;
  status: "signed_in";
};
export type Challenge = {
  status: "2fa_required" | "2fa_setup_required";
  challengeToken: string;
};
export type SignInRequest = {
  orgCode: string;
  email: string;
  password: string;
};
export type TwoFactorVerification = {
  challengeToken: string;
  /** A TOTP code or a recovery code. */
  otpCode: string;
};
export type TwoFactorSetup = {
  secret: string;
  otpauthUri: string;
};
export type TwoFactorSetupRequest = {
  challengeToken?: string | null;
  /** Required with a bearer token. */
  password?: string | null;
  /** Required to replace an active secret. */
  otpCode?: string | null;
};
export type TwoFactorEnrolment = {
  recoveryCodes: string[];
  accessToken?: string | null;
  refreshToken?: string | null;
};
export type TwoFactorConfirmation = {
  challengeToken?: string | null;
  otpCode: string;
};
export type TwoFactorDisableRequest = {
  password: string;
  otpCode: string;
};
export type AccountIdentifier = {
  orgCode: string;
  email: string;
};
export type PasswordReset = {
  orgCode: string;
  email: string;
  /** A reset code or an invitation code. */
  resetCode: string;
  newPassword: string;
};
export type Tokens = {
  accessToken: string;
  refreshToken: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type TaskStatus =
  "open" | "in_progress" | "in_review" | "done" | "cancelled";
export type TaskPriority = "low" | "medium" | "high" | "critical";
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
  /** The rows of the whole list. Null after the first page. */
  totalCount: number | null;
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
  /** The rows of the whole list. Null after the first page. */
  totalCount: number | null;
};
export type MeetingStatus = "scheduled" | "held" | "completed" | "cancelled";
export type ConnectedDecision = {
  id: string;
  text: string;
};
export type ConnectedTask = {
  id: string;
  title: string;
  status: TaskStatus;
  assignee: MemberReference;
};
export type ConnectedRisk = {
  id: string;
  title: string;
  status: RiskStatus;
  score: number;
  riskLevel: RiskLevel;
};
export type ConnectedMeeting = {
  id: string;
  title: string;
  start: string;
  end: string;
  status: MeetingStatus;
  decisions: ConnectedDecision[];
  tasks: ConnectedTask[];
  risks: ConnectedRisk[];
};
export type ConnectedNode = {
  depth: number;
  /** Null for a restricted meeting: one that the caller may not see, between visible ones. */
  meeting: ConnectedMeeting | null;
};
export type ConnectedView = {
  /** The tree in pre-order, with siblings by start. */
  nodes: ConnectedNode[];
  /** The tree has more meetings that the caller may see. */
  truncated: boolean;
  decisionCount: number;
  openTaskCount: number;
  openRiskCount: number;
};
export type MeetingStatusCount = {
  status: MeetingStatus;
  count: number;
};
export type TaskStatusCount = {
  status: TaskStatus;
  count: number;
};
export type TaskPriorityCount = {
  priority: TaskPriority;
  count: number;
};
export type RiskLevelCount = {
  riskLevel: RiskLevel;
  count: number;
};
export type RiskMatrixCell = {
  probability: number;
  severity: number;
  riskLevel: RiskLevel;
  count: number;
};
export type Dashboard = {
  from: string;
  to: string;
  meetingCount: number;
  taskCount: number;
  riskCount: number;
  /** A current total, whatever the range. */
  upcomingMeetingCount: number;
  /** A current total, whatever the range. */
  overdueTaskCount: number;
  meetingsByStatus: MeetingStatusCount[];
  tasksByStatus: TaskStatusCount[];
  tasksByPriority: TaskPriorityCount[];
  risksByLevel: RiskLevelCount[];
  riskMatrix: RiskMatrixCell[];
};
export type DecisionLogEntry = {
  id: string;
  meetingId: string;
  text: string;
  createdBy: string;
  decidedAt: string;
  meetingTitle: string;
};
export type DecisionLogPage = {
  items: DecisionLogEntry[];
  nextCursor: string | null;
};
export type DecisionDetail = {
  id: string;
  meetingId: string;
  text: string;
  createdBy: string;
  decidedAt: string;
};
export type DecisionPage = {
  items: DecisionDetail[];
  nextCursor: string | null;
};
export type OutcomeCreate = {
  idempotencyKey?: string | null;
  text: string;
};
export type OutcomeUpdate = {
  text: string;
};
export type OutcomeDetail = {
  id: string;
  meetingId: string;
  text: string;
  createdBy: string;
};
export type DiscussionPointPage = {
  items: OutcomeDetail[];
  nextCursor: string | null;
};
export type Evictions = {
  ids: string[];
};
export type EvictionCheck = {
  /** The meetings, tasks and risks in the client's cache. */
  ids: string[];
};
export type EventType =
  | "meeting"
  | "task"
  | "risk"
  | "member"
  | "organisation"
  | "notification"
  | "ready";
export type LiveEvent = {
  type: EventType;
  id: string;
  /** The record was deleted or is no longer visible: remove it from the cache. */
  evicted: boolean;
};
export type Delimiter = "comma" | "semicolon";
export type TaskFilter = "mine" | "review" | "overdue" | "upcoming" | "all";
export type TaskSort = "dueDate" | "priority";
export type SubjectType =
  "meeting" | "task" | "risk" | "member" | "organisation";
export type HealthStatus = {
  status: "ok";
};
export type HistoryChange = {
  field: string;
  old: string | boolean | number | number | string[] | null;
  new: string | boolean | number | number | string[] | null;
};
export type HistoryEntry = {
  id: string;
  createdAt: string;
  /** Null for the operator and for the server itself. */
  actor: MemberReference | null;
  action: string;
  subjectType: SubjectType;
  subjectId: string;
  subjectTitle: string;
  changes: HistoryChange[];
};
export type HistoryPage = {
  items: HistoryEntry[];
  nextCursor: string | null;
};
export type LinkKind = "meet" | "teams" | "other";
export type MeetingReference = {
  id: string;
  title: string;
};
export type MeetingAction =
  | "edit"
  | "cancel"
  | "complete"
  | "delete"
  | "record"
  | "add_related"
  | "mark_attendance"
  | "edit_decisions"
  | "edit_discussion_points"
  | "approve_minutes"
  | "reopen_minutes";
export type MeetingListItem = {
  id: string;
  title: string;
  start: string;
  end: string;
  status: MeetingStatus;
  orgId: string;
  /** The creator's member id. */
  createdBy: string;
  link: string | null;
  linkKind: LinkKind | null;
  linkHost: string | null;
  /** Set only when the host is Google Meet's or Microsoft Teams' own. */
  linkVendor: LinkKind | null;
  parentId: string | null;
  /** Null, like `parentId`, when the caller may not see the parent. */
  parent: MeetingReference | null;
  allowedActions: MeetingAction[];
  participantPreview: MemberReference[];
  participantCount: number;
  agendaCount: number;
};
export type HomeTasks = {
  /** The first few, by due date. */
  items: TaskSummary[];
  totalCount: number;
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
  memberId: string;
  kind: NotificationKind;
  targetType: TargetType;
  targetId: string;
  /** The meeting, task or risk whose visibility applies; for a recording, its meeting. */
  subjectId: string;
  parameters: NotificationParameters;
  read: boolean;
  createdAt: string;
};
export type Home = {
  today: string;
  /** The uncancelled meetings that overlap today, by start. */
  meetings: MeetingListItem[];
  overdueTasks: HomeTasks;
  upcomingTasks: HomeTasks;
  reviewTasks: HomeTasks;
  /** The newest unread ones. */
  notifications: NotificationItem[];
  unreadCount: number;
};
export type MeetingPage = {
  items: MeetingListItem[];
  nextCursor: string | null;
};
export type MeetingView = "now" | "upcoming" | "past" | "completed";
export type MeetingParticipant = {
  meetingId: string;
  memberId: string;
  member: MemberReference;
  invitedAt: string;
  attendance: Attendance;
};
export type MeetingDetail = {
  id: string;
  title: string;
  start: string;
  end: string;
  status: MeetingStatus;
  orgId: string;
  /** The creator's member id. */
  createdBy: string;
  link: string | null;
  linkKind: LinkKind | null;
  linkHost: string | null;
  /** Set only when the host is Google Meet's or Microsoft Teams' own. */
  linkVendor: LinkKind | null;
  parentId: string | null;
  /** Null, like `parentId`, when the caller may not see the parent. */
  parent: MeetingReference | null;
  allowedActions: MeetingAction[];
  agenda: string[];
  participants: MeetingParticipant[];
  minutesApprovedAt: string | null;
  /** Rises with each change to the details, attendance, decisions or discussion points. */
  revision: number;
  /** The other meetings of its tree that the caller may see. */
  connectedCount: number;
};
export type MeetingCreate = {
  idempotencyKey?: string | null;
  title: string;
  start: string;
  end: string;
  agenda?: string[];
  /** The creator is a participant whether listed or not. */
  participantIds?: string[];
  link?: string | null;
  parentId?: string | null;
};
export type MeetingUpdate = {
  title?: string;
  start?: string;
  end?: string;
  agenda?: string[];
  participantIds?: string[];
  link?: string | null;
  parentId?: string | null;
};
export type AttendanceUpdate = {
  attendance: Attendance;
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
  createdAt: string;
};
export type Me = {
  id: string;
  name: string;
  active: boolean;
  orgId: string;
  /** The subject of the member's tokens. */
  authUid: string;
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
  orgId: string;
  email: string;
  role: Role;
  locale: Locale;
  /** Null unless the caller is an admin. */
  invitationPending: boolean | null;
  /** Null unless the caller is an admin. */
  twoFactorEnabled: boolean | null;
};
export type MemberPage = {
  items: MemberDetail[];
  nextCursor: string | null;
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
export type MinutesDetail = {
  html: string;
  /** 0 until the first save. */
  version: number;
  updatedAt: string | null;
  updatedBy: MemberReference | null;
  canEdit: boolean;
};
export type MinutesUpdate = {
  html: string;
  /** The version that the edit started from. */
  version: number;
};
export type NotificationPage = {
  items: NotificationItem[];
  nextCursor: string | null;
  unreadCount: number;
};
export type OrganisationUpdate = {
  name?: string;
  aiEnabled?: boolean;
  require2fa?: boolean;
  maskScreens?: boolean;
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
export type RecordingState =
  "uploaded" | "transcribing" | "summarising" | "done" | "failed";
export type FailureReason =
  | "audio_unreadable"
  | "audio_track_missing"
  | "recording_too_long"
  | "no_speech"
  | "language_unsupported"
  | "transcriber_unavailable"
  | "preparation_failed"
  | "transcription_failed"
  | "summary_failed";
export type RecordingAction = "transcribe" | "retry" | "delete";
export type RecordingListItem = {
  id: string;
  meetingId: string;
  createdAt: string;
  createdBy: MemberReference;
  fileRef: string;
  sizeBytes: number;
  /** The stored original's MD5 in lower-case hexadecimal: phones compute no other natively. */
  md5: string;
  language: Locale;
  durationSec: number;
  state: RecordingState;
  error: FailureReason | null;
  /** Poll while true. It is false in `uploaded` if AI was off: see the action `transcribe`. */
  isProcessing: boolean;
  /** The transcribed fraction of the speech, from 0 to 1. */
  progress: number;
  /** Until true, the audio route serves the original, which may not be seekable. */
  isAudioReady: boolean;
  /** Up to 120 evenly spaced levels from 0 to 1; empty until `isAudioReady`. */
  waveformPeaks: number[];
  allowedActions: RecordingAction[];
};
export type RecordingPage = {
  items: RecordingListItem[];
  nextCursor: string | null;
};
export type TranscriptSegmentDetail = {
  startSec: number;
  endSec: number;
  text: string;
};
export type Transcript = {
  recordingId: string;
  text: string;
  segments: TranscriptSegmentDetail[];
  /** False if part of the speech failed or AI was switched off during transcription. */
  isComplete: boolean;
};
export type SummaryItemKind =
  "summary" | "discussion_point" | "decision" | "task";
export type SummaryItemState = "proposed" | "confirmed" | "dismissed";
export type SummaryItemAction = "confirm" | "create_task" | "dismiss";
export type SummaryItemDetail = {
  id: string;
  recordingId: string;
  kind: SummaryItemKind;
  text: string;
  startSec: number;
  state: SummaryItemState;
  allowedActions: SummaryItemAction[];
};
export type Summary = {
  recordingId: string;
  summary: string;
  discussionPoints: string[];
  proposedDecisions: string[];
  items: SummaryItemDetail[];
};
export type RecordingDetail = {
  id: string;
  meetingId: string;
  createdAt: string;
  createdBy: MemberReference;
  fileRef: string;
  sizeBytes: number;
  /** The stored original's MD5 in lower-case hexadecimal: phones compute no other natively. */
  md5: string;
  language: Locale;
  durationSec: number;
  state: RecordingState;
  error: FailureReason | null;
  /** Poll while true. It is false in `uploaded` if AI was off: see the action `transcribe`. */
  isProcessing: boolean;
  /** The transcribed fraction of the speech, from 0 to 1. */
  progress: number;
  /** Until true, the audio route serves the original, which may not be seekable. */
  isAudioReady: boolean;
  /** Up to 120 evenly spaced levels from 0 to 1; empty until `isAudioReady`. */
  waveformPeaks: number[];
  allowedActions: RecordingAction[];
  meetingTitle: string;
  transcript: Transcript | null;
  summary: Summary | null;
};
export type RecordingRetry = {
  /** A different spoken language discards the transcript so far. */
  language?: Locale;
};
export type SummaryItemConfirmation = {
  /** Replaces the proposed text. */
  text?: string;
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
