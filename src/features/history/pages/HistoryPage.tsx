import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useListHistoryPagesInfiniteQuery } from "../../../shared/api/history";
import { EmptyState, getListItems, getVisibleData, Screen, Text } from "../../../shared/components";
import { HistoryList } from "../components/HistoryList";

export function HistoryPage({ route }: PageProps<"History">) {
  const { t } = useTranslation();
  const query = useListHistoryPagesInfiniteQuery(route.params);
  const title = getListItems(getVisibleData(query))[0]?.subjectTitle;
  useScreenMasking();

  return (
    <Screen title={t("history.title")}>
      <HistoryList
        query={query}
        header={
          title ? (
            <Text role="heading" variant="cardTitle" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
          ) : null
        }
        empty={
          <EmptyState
            icon="rotate-ccw-clock"
            title={t("history.empty")}
            description={t("history.emptyHint")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
