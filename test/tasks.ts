export const ASHA = { id: "member-1", name: "Asha Rao", active: true };
export const VIKRAM = { id: "member-2", name: "Vikram Kumar", active: true };

/** Returns a `TaskDetail`, which also serves as a list row. */
export function buildTask(overrides = {}) {
  return {
    id: "task-1",
    orgId: "organisation-1",
    title: "Test the backup link",
    description: "",
    status: "open",
    priority: "high",
    dueDate: "2100-01-15",
    assigneeId: ASHA.id,
    assignee: ASHA,
    reviewerId: null,
    reviewer: null,
    meetingId: null,
    meetingTitle: null,
    parentTaskId: null,
    parentTaskTitle: null,
    subtasks: [],
    subtaskCount: 0,
    doneSubtaskCount: 0,
    commentCount: 0,
    attachmentCount: 0,
    allowedActions: [],
    canEdit: false,
    canAddSubtask: false,
    createdAt: "2027-01-04T09:00:00Z",
    updatedAt: "2027-01-04T09:00:00Z",
    ...overrides,
  };
}
