import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ColorName } from "../../../core/theme";
import type { Dashboard, MeetingStatus } from "../../../shared/api/generated";
import { type Bar, BarChart } from "./BarChart";
import { ChartCard } from "./ChartCard";

const STATUS_COLORS: Record<MeetingStatus, ColorName> = {
  scheduled: "accentSolid",
  held: "warningSolid",
  completed: "successSolid",
  cancelled: "neutralSolid",
};

export function MeetingCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to } = dashboard;
  const upcomingTitle = t("dashboard.allUpcomingMeetings");

  const bars = dashboard.meetingsByStatus.map(({ status, count }): Bar => {
    const title = t(`dashboard.lists.meetingStatuses.${status}`);
    return {
      label: t(`dashboard.meetingStatuses.${status}`),
      description: title,
      count,
      color: STATUS_COLORS[status],
      onPress: () => navigation.navigate("MeetingList", { title, status, from, to }),
    };
  });

  return (
    <ChartCard
      title={t("dashboard.meetingsByStatus")}
      total={{
        label: upcomingTitle,
        count: dashboard.upcomingMeetingCount,
        onPress: () =>
          navigation.navigate("MeetingList", { title: upcomingTitle, view: "upcoming" }),
      }}
    >
      <BarChart bars={bars} />
    </ChartCard>
  );
}
