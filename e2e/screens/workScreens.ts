import {
  LIST_STATES,
  OPEN_MENU,
  RECORD_STATES,
  type RecordIds,
  type Route,
  type Screen,
} from "./types";

const home: Route = ["Tabs", { screen: "Home" }];
const dashboard: Route = ["Tabs", { screen: "Dashboard" }];
const tasks: Route = ["Tabs", { screen: "Tasks" }];
const getTaskRoute = ({ taskId }: RecordIds): Route => ["TaskDetail", { taskId }];
const getRiskRoute = ({ riskId }: RecordIds): Route => ["RiskDetail", { riskId }];

export const HOME_SCREENS: Screen[] = [
  { name: "home", route: home, states: LIST_STATES, isScrolled: true },
  { name: "create-drawer", route: home, steps: [{ press: "navigation.openCreate" }] },
  { name: "notifications", route: ["Notifications"], states: LIST_STATES },
  { name: "search", route: ["Search"], states: ["offline"] },
  {
    name: "search-results",
    route: ["Search"],
    steps: [{ fill: "search.placeholder", text: "generator" }],
    states: LIST_STATES,
  },
  { name: "dashboard", route: dashboard, states: LIST_STATES, isScrolled: true },
  { name: "dashboard-range", route: dashboard, steps: [{ press: "dashboard.range.title" }] },
  {
    name: "dashboard-custom-range",
    route: dashboard,
    steps: [{ press: "dashboard.range.title" }, { selectOption: "dashboard.range.custom" }],
  },
];

export const TASK_SCREENS: Screen[] = [
  { name: "tasks", route: tasks, states: LIST_STATES },
  { name: "tasks-all", route: ["Tabs", { screen: "Tasks", params: { filter: "all" } }] },
  { name: "tasks-sort", route: tasks, steps: [{ press: "tasks.sortBy" }] },
  {
    name: "tasks-filtered",
    route: ["FilteredTasks", { title: "Q4", filter: "overdue" }],
    states: ["empty"],
  },
  { name: "task", route: getTaskRoute, states: RECORD_STATES, isScrolled: true },
  {
    name: "attachment-delete",
    route: getTaskRoute,
    steps: [{ press: "attachments.delete.label" }],
  },
  { name: "task-menu", route: getTaskRoute, steps: [OPEN_MENU] },
  {
    name: "task-cancel",
    route: getTaskRoute,
    steps: [OPEN_MENU, { press: "tasks.actions.cancel" }],
    states: ["long"],
  },
  { name: "task-return", route: getTaskRoute, steps: [{ press: "tasks.actions.return" }] },
  {
    name: "task-edit",
    route: ({ taskId }) => ["TaskEditor", { taskId }],
    states: ["long", "unavailable"],
    isScrolled: true,
  },
  { name: "task-invalid", route: ["TaskEditor", {}], steps: [{ press: "common.save" }] },
  {
    name: "member-picker",
    route: ["TaskEditor", {}],
    steps: [{ press: "tasks.fields.assignee" }],
    states: ["loading", "error", "long"],
  },
  {
    name: "meeting-picker",
    route: ["TaskEditor", {}],
    steps: [{ press: "tasks.fields.meeting" }],
    states: ["empty", "long"],
  },
];

export const RISK_SCREENS: Screen[] = [
  { name: "risks", route: ["Tabs", { screen: "Risks" }], states: LIST_STATES },
  {
    name: "risks-filtered",
    route: ["FilteredRisks", { title: "Q4", riskLevel: "high" }],
    states: ["empty"],
  },
  { name: "risk", route: getRiskRoute, states: RECORD_STATES, isScrolled: true },
  { name: "risk-status", route: getRiskRoute, steps: [{ press: "risks.fields.status" }] },
  { name: "risk-plan", route: getRiskRoute, steps: [{ press: "risks.plans.mitigation.edit" }] },
  {
    name: "risk-delete",
    route: getRiskRoute,
    steps: [OPEN_MENU, { press: "risks.delete.action" }],
  },
  { name: "risk-edit", route: ({ riskId }) => ["RiskEditor", { riskId }], isScrolled: true },
  { name: "risk-invalid", route: ["RiskEditor", {}], steps: [{ press: "common.save" }] },
  {
    name: "history",
    route: ({ taskId }) => ["History", { subjectType: "task", subjectId: taskId }],
    states: RECORD_STATES,
  },
];
