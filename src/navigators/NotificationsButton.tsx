import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useTimeZone } from "../hooks/useTimeZone";
import { useGetHomeQuery } from "../shared/api/home";
import { IconButton } from "../shared/components";

export function NotificationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The badge shares Home's cache entry, so it costs no request of its own.
  const { unreadCount } = useGetHomeQuery(
    { timeZone: useTimeZone() },
    { selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }) },
  );

  return (
    <IconButton
      icon="bell"
      label={
        unreadCount > 0
          ? t("navigation.openUnreadNotifications", { count: unreadCount })
          : t("navigation.openNotifications")
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
