import { useNavigation } from "@react-navigation/native";
import type { DateTime } from "luxon";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import type { Home, HomeTasks, MeetingListItem } from "../../../shared/api/generated";
import { EmptyState } from "../../../shared/components";
import { HappeningNowCard } from "../../meetings/components/HappeningNowCard";
import { MeetingRow } from "../../meetings/components/MeetingRow";
import { NotificationRow } from "../../notifications/components/NotificationRow";
import { TaskRow } from "../../tasks/components/TaskRow";
import { groupMeetings, groupTasks } from "../sections";
import { HomeSection } from "./HomeSection";

/** Further meetings in progress are rows, so that cards never fill the first viewport. */
const MAX_CARD_COUNT = 2;

export function HomeContent({ home, now }: { home: Home; now: DateTime }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { current, later, earlier } = groupMeetings(home.meetings, now);
  const { overdue, upcoming } = groupTasks(home, now);
  const hasMeetings = current.length + later.length + earlier.length > 0;
  const hasTasks = [overdue, upcoming, home.reviewTasks].some(({ items }) => items.length > 0);

  if (!hasMeetings && !hasTasks && home.notifications.length === 0) return <EmptyHome />;

  const currentRows = current.slice(MAX_CARD_COUNT);
  return (
    <>
      {current.slice(0, MAX_CARD_COUNT).map((meeting) => (
        <View key={meeting.id} style={styles.card}>
          <HappeningNowCard meeting={meeting} />
        </View>
      ))}
      <HomeSection
        title={t(hasMeetings && currentRows.length === 0 ? "home.laterToday" : "home.today")}
        emptyText={t(hasMeetings ? "home.noMoreMeetings" : "home.noMeetings")}
        action={{
          label: t("home.allMeetings"),
          onPress: () =>
            navigation.navigate("Tabs", { screen: "Meetings", params: { view: "upcoming" } }),
        }}
      >
        {[...currentRows, ...later].map(renderMeeting)}
      </HomeSection>
      <TaskSection filter="overdue" tasks={overdue} />
      <TaskSection filter="review" tasks={home.reviewTasks} />
      <TaskSection filter="upcoming" tasks={upcoming} />
      <HomeSection
        title={t("home.notifications")}
        count={home.unreadCount}
        countTone="accent"
        action={{
          label: t("common.seeAll"),
          "aria-label": t("home.seeAllNotifications"),
          onPress: () => navigation.navigate("Notifications"),
        }}
      >
        {home.notifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </HomeSection>
      <HomeSection title={t("home.earlierToday")}>{earlier.map(renderMeeting)}</HomeSection>
    </>
  );
}

function renderMeeting(meeting: MeetingListItem) {
  return <MeetingRow key={meeting.id} meeting={meeting} />;
}

const TASK_SECTIONS = {
  overdue: { tone: "error", actionKey: "home.seeAllOverdue" },
  review: { tone: "warning", actionKey: "home.seeAllReview" },
  upcoming: { tone: "neutral", actionKey: "home.seeAllUpcoming" },
} as const;

function TaskSection({ filter, tasks }: { filter: keyof typeof TASK_SECTIONS; tasks: HomeTasks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, actionKey } = TASK_SECTIONS[filter];
  return (
    <HomeSection
      title={t(`home.${filter}`)}
      count={tasks.totalCount || undefined}
      countTone={tone}
      emptyText={filter === "upcoming" ? t("home.noUpcomingTasks") : undefined}
      action={{
        label: t("common.seeAll"),
        "aria-label": t(actionKey),
        onPress: () => navigation.navigate("Tabs", { screen: "Tasks", params: { filter } }),
      }}
    >
      {tasks.items.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </HomeSection>
  );
}

function EmptyHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser();
  return (
    <EmptyState
      icon="circle-check"
      title={t("home.empty.title")}
      description={t("home.empty.description")}
      action={
        isOrganiser
          ? {
              label: t("home.empty.planMeeting"),
              icon: "plus",
              onPress: () => navigation.navigate("MeetingEditor", {}),
            }
          : {
              label: t("home.empty.openTasks"),
              variant: "secondary",
              onPress: () =>
                navigation.navigate("Tabs", { screen: "Tasks", params: { filter: "mine" } }),
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
