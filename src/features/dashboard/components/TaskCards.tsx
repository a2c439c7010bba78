import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ColorName } from "../../../core/theme";
import type { Dashboard, TaskPriority, TaskStatus } from "../../../shared/api/generated";
import { type Bar, BarChart } from "./BarChart";
import { ChartCard } from "./ChartCard";

const PRIORITY_COLORS: Record<TaskPriority, ColorName> = {
  critical: "errorSolid",
  high: "warningSolid",
  medium: "accentSolid",
  low: "neutralSolid",
};

const STATUS_COLORS: Record<TaskStatus, ColorName> = {
  open: "neutral",
  in_progress: "accentSolid",
  in_review: "warningSolid",
  done: "successSolid",
  cancelled: "neutralSolid",
};

export function TaskCards({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to } = dashboard;

  const priorityBars = dashboard.tasksByPriority.map(({ priority, count }): Bar => {
    const title = t(`dashboard.lists.taskPriorities.${priority}`);
    return {
      label: t(`tasks.priorities.${priority}`),
      description: title,
      count,
      color: PRIORITY_COLORS[priority],
      onPress: () => navigation.navigate("FilteredTasks", { title, priority, from, to }),
    };
  });
  const statusBars = dashboard.tasksByStatus.map(({ status, count }): Bar => {
    const title = t(`dashboard.lists.taskStatuses.${status}`);
    return {
      label: t(`tasks.statuses.${status}`),
      description: title,
      count,
      color: STATUS_COLORS[status],
      onPress: () => navigation.navigate("FilteredTasks", { title, status, from, to }),
    };
  });

  return (
    <>
      <ChartCard title={t("dashboard.tasksByPriority")}>
        <BarChart bars={priorityBars} />
      </ChartCard>
      <ChartCard title={t("dashboard.tasksByStatus")}>
        <BarChart bars={statusBars} />
      </ChartCard>
    </>
  );
}
