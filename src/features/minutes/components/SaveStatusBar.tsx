import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type ColorName, spacing, useTheme } from "../../../core/theme";
import { type IconName, IconText, Text } from "../../../shared/components";

const STATUS_STYLES = {
  new: { icon: "cloud-upload", color: "textMuted" },
  unsaved: { icon: "pencil", color: "textMuted" },
  saving: { icon: "cloud-upload", color: "textMuted" },
  saved: { icon: "circle-check", color: "success" },
  local: { icon: "smartphone", color: "warning" },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export type SaveStatus = keyof typeof STATUS_STYLES;

interface SaveStatusBarProps {
  meetingTitle: string;
  status: SaveStatus;
}

export function SaveStatusBar({ meetingTitle, status }: SaveStatusBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.divider }]}>
      <Text variant="captionStrong" color="textSecondary" numberOfLines={1} style={styles.title}>
        {meetingTitle}
      </Text>
      <IconText variant="caption" text={t(`minutes.status.${status}`)} {...STATUS_STYLES[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
});
