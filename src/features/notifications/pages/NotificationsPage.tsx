import { useTranslation } from "react-i18next";

import { useScreenMasking } from "../../../hooks/useScreenMasking";
import {
  useListNotificationPagesInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from "../../../shared/api/notifications";
import { RESTART_AT_FIRST_PAGE } from "../../../shared/api/pagination";
import {
  EmptyState,
  getVisibleData,
  ListSkeleton,
  QueryList,
  Screen,
  SectionHeader,
  showErrorToast,
} from "../../../shared/components";
import { formatRelativeDay } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { NotificationRow } from "../components/NotificationRow";

export function NotificationsPage() {
  useScreenMasking();
  const { t } = useTranslation();
  const now = useNow();
  const query = useListNotificationPagesInfiniteQuery(undefined, RESTART_AT_FIRST_PAGE);
  const [markAllRead, { isLoading }] = useMarkAllNotificationsReadMutation();
  const unreadCount = getVisibleData(query)?.pages[0]?.unreadCount ?? 0;

  return (
    <Screen title={t("notifications.title")}>
      {unreadCount > 0 && (
        <SectionHeader
          hasGutter
          title={t("notifications.unreadCount", { count: unreadCount })}
          action={{
            label: t("notifications.markAllRead"),
            icon: "check-check",
            isLoading,
            onPress: () => void markAllRead().unwrap().catch(showErrorToast),
          }}
        />
      )}
      <QueryList
        query={query}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        getSectionTitle={({ createdAt }) => formatRelativeDay(createdAt, now)}
        skeleton={<ListSkeleton leading="avatar" hasTrailing={false} />}
        empty={
          <EmptyState
            icon="bell"
            title={t("notifications.empty.title")}
            description={t("notifications.empty.description")}
          />
        }
      />
    </Screen>
  );
}
