import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../../core/theme";
import type { SearchGroup } from "../../../shared/api/generated";
import {
  Banner,
  Button,
  EmptyState,
  ListSkeleton,
  PillTabs,
  QueryList,
} from "../../../shared/components";
import { useSearchResults } from "../hooks/useSearchResults";
import { SEARCH_GROUPS, type SearchRow } from "../utils/rows";
import { splitWords } from "../../../shared/utils/textSearch";
import { SearchResultRow } from "./SearchResultRow";

export function SearchResultList({ text }: { text: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [tab, setTab] = useState<SearchGroup | "all">("all");
  const group = tab === "all" ? undefined : tab;
  const { query, isOffline } = useSearchResults(text, group);
  const words = splitWords(text);
  const groupTabs = SEARCH_GROUPS.map((value) => ({ value, label: t(`search.groups.${value}`) }));

  function renderRow(row: SearchRow) {
    return (
      <>
        <SearchResultRow hit={row} words={words} />
        {!group && row.hasMore && (
          <View style={[styles.more, { borderColor: colors.divider }]}>
            <Button
              variant="text"
              size="small"
              label={t(`search.showMore.${row.group}`)}
              onPress={() => setTab(row.group)}
            />
          </View>
        )}
      </>
    );
  }

  return (
    <>
      <PillTabs
        tabs={[{ value: "all", label: t("search.all") }, ...groupTabs]}
        value={tab}
        onChange={setTab}
      />
      {isOffline && <Banner tone="neutral" icon="smartphone" message={t("search.offlineNotice")} />}
      <QueryList
        // Another search starts at the top.
        key={`${tab} ${text}`}
        query={query}
        renderItem={renderRow}
        getSectionTitle={group ? undefined : (row) => t(`search.groups.${row.group}`)}
        skeleton={<ListSkeleton leading="avatar" hasTrailing={false} />}
        empty={
          <EmptyState
            isCompact
            icon="search-x"
            title={t("search.empty.title")}
            description={t("search.empty.description", { text })}
            action={
              group && {
                label: t("search.empty.searchAll"),
                variant: "secondary",
                onPress: () => setTab("all"),
              }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  more: { borderBottomWidth: 1 },
});
