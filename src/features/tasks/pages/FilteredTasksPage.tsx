import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { EmptyState, Screen } from "../../../shared/components";
import { TaskList } from "../components/TaskList";

/** The tasks behind one number or bar of the dashboard. */
export function FilteredTasksPage({ route }: PageProps<"FilteredTasks">) {
  const { t } = useTranslation();
  const { title, ...criteria } = route.params;
  return (
    <Screen title={title}>
      <TaskList
        criteria={criteria}
        empty={
          <EmptyState
            icon="list-checks"
            title={t("tasks.empty.filtered.title")}
            description={t("tasks.empty.filtered.description")}
          />
        }
      />
    </Screen>
  );
}
