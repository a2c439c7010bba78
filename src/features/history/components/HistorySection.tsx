import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type HistorySubject, useListHistoryPagesInfiniteQuery } from "../../../shared/api/history";
import { getListItems, QuerySection, SectionHeader } from "../../../shared/components";
import { formatShortDate } from "../../../shared/utils/dates";
import { HistoryRow } from "./HistoryRow";

const PREVIEW_ENTRY_COUNT = 3;

/** A record's latest changes, for a page that supplies the gutter and the scrolling. */
export function HistorySection(subject: HistorySubject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListHistoryPagesInfiniteQuery(subject);

  return (
    <View>
      <SectionHeader
        title={t("history.title")}
        action={{
          label: t("common.seeAll"),
          "aria-label": t("history.seeAll"),
          onPress: () => navigation.navigate("History", subject),
        }}
      />
      <QuerySection query={query}>
        {(data) =>
          getListItems(data)
            .slice(0, PREVIEW_ENTRY_COUNT)
            .map((entry) => (
              <HistoryRow
                key={entry.id}
                entry={entry}
                timeText={formatShortDate(entry.createdAt)}
                // The summary of any other action is complete without its fields.
                showsChanges={entry.action === "updated"}
                hasGutter={false}
              />
            ))
        }
      </QuerySection>
    </View>
  );
}
