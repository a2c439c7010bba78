import type { FeatureScreens } from "../../core/navigation/routes";
import { FilteredTasksPage } from "./pages/FilteredTasksPage";
import { TaskDetailPage } from "./pages/TaskDetailPage";
import { TaskEditorPage } from "./pages/TaskEditorPage";
import { TasksPage } from "./pages/TasksPage";

export const tasksScreens: FeatureScreens = {
  tabs: { Tasks: TasksPage },
  signedIn: {
    FilteredTasks: FilteredTasksPage,
    TaskDetail: TaskDetailPage,
    TaskEditor: TaskEditorPage,
  },
};
