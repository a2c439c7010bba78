import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "../../../core/theme";
import type { TaskStatus, TaskSummary } from "../../../shared/api/generated";
import { Banner, Text } from "../../../shared/components";

const REVIEWED_STEPS: TaskStatus[] = ["open", "in_progress", "in_review", "done"];
const UNREVIEWED_STEPS: TaskStatus[] = ["open", "in_progress", "done"];

export function StatusSteps({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (task.status === "cancelled") {
    return <Banner tone="neutral" icon="ban" message={t("tasks.cancelledNotice")} isRounded />;
  }

  const steps = task.reviewerId ? REVIEWED_STEPS : UNREVIEWED_STEPS;
  const currentIndex = steps.indexOf(task.status);
  const reachedColor = task.status === "done" ? colors.success : colors.accent;
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.labelledValue", {
        label: t("tasks.fields.status"),
        value: t(`tasks.statuses.${task.status}`),
      })}
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? reachedColor : colors.divider },
            ]}
          />
          <Text
            variant={index === currentIndex ? "captionStrong" : "caption"}
            color={index === currentIndex ? "text" : "textMuted"}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.4}
          >
            {t(`tasks.statuses.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.pill },
});
