import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing, type Tone, useTheme } from "../../../core/theme";
import type {
  NotificationItem,
  NotificationKind,
  NotificationVariant,
} from "../../../shared/api/generated";
import { IconCircle, type IconName, ListRow, Text } from "../../../shared/components";
import { formatDate, formatDateTime, formatTimeAgo } from "../../../shared/utils/dates";
import { memoiseRow } from "../../../shared/utils/memoiseRow";
import { useClockValue } from "../../../shared/utils/useNow";
import { useOpenNotification } from "../hooks/useOpenNotification";

const ICONS: Record<NotificationKind | NotificationVariant, { icon: IconName; tone: Tone }> = {
  invite: { icon: "calendar-plus", tone: "accent" },
  rescheduled: { icon: "calendar-clock", tone: "warning" },
  cancelled: { icon: "calendar-x", tone: "error" },
  transcript_ready: { icon: "audio-lines", tone: "accent" },
  assignment: { icon: "square-check-big", tone: "success" },
  as_reviewer: { icon: "eye", tone: "accent" },
  review: { icon: "eye", tone: "warning" },
  submitted: { icon: "eye", tone: "warning" },
  returned: { icon: "undo-2", tone: "warning" },
  approved: { icon: "circle-check", tone: "success" },
  comment: { icon: "message-square", tone: "accent" },
  due_soon: { icon: "clock", tone: "warning" },
  risk_update: { icon: "shield-alert", tone: "warning" },
  as_owner: { icon: "shield-alert", tone: "warning" },
};

interface NotificationRowProps {
  notification: NotificationItem;
}

export const NotificationRow = memoiseRow(function NotificationRow({
  notification,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openNotification = useOpenNotification();
  const timeAgo = useClockValue((now) => formatTimeAgo(notification.createdAt, now));
  const { title, actorName, variant, start, dueDate } = notification.parameters;
  const messageKey = variant ?? notification.kind;
  const { icon, tone } = ICONS[messageKey];
  const message = t(`notifications.messages.${messageKey}`, {
    actor: actorName,
    start: start && formatDateTime(start),
    dueDate: dueDate && formatDate(dueDate),
  });

  return (
    <ListRow
      align="top"
      title={title}
      titleColor={notification.read ? "textSecondary" : "text"}
      subtitle={
        <View style={styles.details}>
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
          <Text variant="caption" color="textMuted">
            {timeAgo}
          </Text>
        </View>
      }
      leading={<IconCircle icon={icon} tone={notification.read ? "neutral" : tone} size={36} />}
      trailing={
        !notification.read && (
          <View
            role="img"
            aria-label={t("notifications.unread")}
            style={[styles.unreadDot, { backgroundColor: colors.accentSolid }]}
          />
        )
      }
      onPress={() => openNotification(notification)}
    />
  );
});

const styles = StyleSheet.create({
  details: { flex: 1, gap: 2 },
  unreadDot: { width: 10, height: 10, marginTop: spacing.sm, borderRadius: radius.pill },
});
