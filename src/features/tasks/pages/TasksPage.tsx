import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { TabPageProps } from "../../../core/navigation/routes";
import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import type { TaskFilter } from "../../../shared/api/generated";
import {
  Button,
  EmptyState,
  FloatingButton,
  type IconName,
  PillTabs,
  Screen,
} from "../../../shared/components";
import { TaskList } from "../components/TaskList";

const FILTERS: TaskFilter[] = ["mine", "review", "overdue", "upcoming", "all"];

const EMPTY_ICONS: Record<TaskFilter, IconName> = {
  mine: "square-check-big",
  review: "eye",
  overdue: "check-check",
  upcoming: "calendar-clock",
  all: "list-checks",
};

export function TasksPage({ navigation, route }: TabPageProps<"Tasks">) {
  const { t } = useTranslation();
  const isOrganiser = useIsOrganiser();
  // A link can carry any value.
  const filter = FILTERS.find((value) => value === route.params?.filter) ?? "mine";
  // Only these two filters can match finished tasks.
  const [includesFinished, setIncludesFinished] = useState<Partial<Record<TaskFilter, boolean>>>({
    mine: false,
    all: true,
  });
  const includeFinished = includesFinished[filter];

  return (
    <Screen>
      <PillTabs
        tabs={FILTERS.map((value) => ({ value, label: t(`tasks.filters.${value}`) }))}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      <TaskList
        criteria={{ filter, includeFinished }}
        hasFloatingButton={isOrganiser}
        toolbarAction={
          includeFinished !== undefined && (
            <Button
              variant="subtle"
              size="small"
              label={includeFinished ? t("tasks.hideFinished") : t("tasks.showFinished")}
              onPress={() =>
                setIncludesFinished({ ...includesFinished, [filter]: !includeFinished })
              }
            />
          )
        }
        empty={
          <EmptyState
            icon={EMPTY_ICONS[filter]}
            title={
              includeFinished === false
                ? t("tasks.empty.unfinished")
                : t(`tasks.empty.${filter}.title`)
            }
            description={t(`tasks.empty.${filter}.description`)}
          />
        }
      />
      {isOrganiser && (
        <FloatingButton
          aria-label={t("tasks.newTask")}
          onPress={() => navigation.navigate("TaskEditor", {})}
        />
      )}
    </Screen>
  );
}
