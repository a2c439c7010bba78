import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useIsOnline } from "../../core/connectivity";
import { radius, sizes, spacing, type Tone, useTheme } from "../../core/theme";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  success: "circle-check",
  warning: "triangle-alert",
  error: "circle-alert",
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Rounds the corners, for a banner inside padded content. */
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = "warning",
  icon = TONE_ICONS[tone],
  action,
  isRounded = false,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.banner,
        isRounded && styles.rounded,
        { backgroundColor: colors[`${tone}Tint`] },
        style,
      ]}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text
        role={tone === "error" ? "alert" : undefined}
        aria-live="polite"
        variant="label"
        color={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="labelStrong" color={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner icon="wifi-off" style={styles.offline} message={t("common.offline")} />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.smallControl,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  offline: { marginBottom: spacing.xs },
  rounded: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: "40%" },
  actionLabel: { textDecorationLine: "underline" },
});
