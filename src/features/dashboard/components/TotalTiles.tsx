import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { Dashboard } from "../../../shared/api/generated";
import { StatTile } from "../../../shared/components";

export function TotalTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to, meetingCount, taskCount, overdueTaskCount } = dashboard;
  const meetingsTitle = t("dashboard.totals.meetings");
  const tasksTitle = t("dashboard.totals.tasks");

  return (
    <View style={styles.tiles}>
      <StatTile
        value={meetingCount}
        label={meetingsTitle}
        onPress={() => navigation.navigate("MeetingList", { title: meetingsTitle, from, to })}
      />
      <StatTile
        value={taskCount}
        label={tasksTitle}
        onPress={() => navigation.navigate("FilteredTasks", { title: tasksTitle, from, to })}
      />
      <StatTile
        value={overdueTaskCount}
        label={t("dashboard.totals.overdue")}
        color={overdueTaskCount > 0 ? "error" : "text"}
        onPress={() =>
          navigation.navigate("FilteredTasks", {
            title: t("dashboard.lists.overdueTasks"),
            filter: "overdue",
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.sm },
});
