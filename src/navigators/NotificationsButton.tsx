import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "../shared/components";

export function NotificationsButton({ unreadCount = 0 }: { unreadCount?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
