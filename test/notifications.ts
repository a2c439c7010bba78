export function buildNotification({ parameters = {}, ...overrides } = {}) {
  return {
    id: "notification-1",
    kind: "assignment",
    targetType: "task",
    targetId: "target-1",
    subjectId: "target-1",
    read: false,
    createdAt: "2027-01-04T09:00:00Z",
    parameters: {
      title: "Budget",
      actorName: "Vikram",
      variant: null,
      start: "2027-03-23T15:00:00Z",
      dueDate: "2027-03-24",
      ...parameters,
    },
    ...overrides,
  };
}
