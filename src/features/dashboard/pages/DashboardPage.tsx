import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../core/theme";
import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { Banner, QueryView, Screen, Text } from "../../../shared/components";
import { useNow } from "../../../shared/utils/useNow";
import { DashboardSkeleton } from "../components/DashboardSkeleton";
import { MeetingCard } from "../components/MeetingCard";
import { RangePicker } from "../components/RangePicker";
import { RiskCard } from "../components/RiskCard";
import { TaskCards } from "../components/TaskCards";
import { TotalTiles } from "../components/TotalTiles";
import type { RangeSelection } from "../dateRange";
import { useDashboardQuery } from "../hooks/useDashboardQuery";

export function DashboardPage() {
  const { t } = useTranslation();
  const isOrganiser = useIsOrganiser();
  const now = useNow();
  const [selection, setSelection] = useState<RangeSelection>("last30Days");
  const query = useDashboardQuery(selection, now);
  useScreenMasking();

  return (
    <Screen>
      <RangePicker
        selection={selection}
        loadedRange={query.currentData}
        now={now}
        onChange={setSelection}
      />
      <QueryView query={query} skeleton={<DashboardSkeleton />} contentContainerStyle={styles.page}>
        {(dashboard) => (
          <>
            {dashboard.meetingCount + dashboard.taskCount + dashboard.riskCount === 0 && (
              <Banner tone="neutral" icon="info" message={t("dashboard.empty")} isRounded />
            )}
            <TotalTiles dashboard={dashboard} />
            <RiskCard dashboard={dashboard} />
            <TaskCards dashboard={dashboard} />
            <MeetingCard dashboard={dashboard} />
            <Text variant="caption" color="textMuted">
              {t("dashboard.explanation")}
            </Text>
            {!isOrganiser && (
              <Text variant="caption" color="textMuted">
                {t("dashboard.memberScope")}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingTop: spacing.xs },
});
