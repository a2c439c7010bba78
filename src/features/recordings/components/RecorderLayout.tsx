import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import { Badge, Banner, ScrollContent, Text } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import type { ActiveRecording } from "../../../store/recorderSlice";
import { MAX_DURATION_SEC } from "../model/limits";

const PHASE_TONES = {
  ready: "neutral",
  recording: "error",
  interrupted: "warning",
  paused: "warning",
} as const;

interface RecorderLayoutProps extends PropsWithChildren {
  title: string;
  phase: ActiveRecording["phase"] | "ready";
  durationSec: number;
  /** It and `controls` stay visible while the rest scrolls. */
  warning?: string | null;
  controls: ReactNode;
}

export function RecorderLayout({
  title,
  phase,
  durationSec,
  warning,
  controls,
  children,
}: RecorderLayoutProps) {
  const { t } = useTranslation();
  return (
    <>
      {!!warning && <Banner message={warning} />}
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="cardTitle" align="center" numberOfLines={3}>
            {title}
          </Text>
          <Badge
            label={t(`recordings.recorder.phases.${phase}`)}
            tone={PHASE_TONES[phase]}
            hasDot
            style={styles.badge}
          />
        </View>
        <View>
          <Text role="timer" variant="display" align="center" maxFontSizeMultiplier={1.1}>
            {formatTimecode(durationSec)}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t("recordings.recorder.limit", { duration: formatTimecode(MAX_DURATION_SEC) })}
          </Text>
        </View>
        {children}
      </ScrollContent>
      <View style={styles.controls}>{controls}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "space-evenly", paddingHorizontal: spacing.xxl },
  heading: { gap: spacing.sm },
  badge: { alignSelf: "center" },
  controls: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 48,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
