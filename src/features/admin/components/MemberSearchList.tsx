import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { MemberDetail } from "../../../shared/api/generated";
import { useListMemberPagesInfiniteQuery } from "../../../shared/api/members";
import { EmptyState, ListSkeleton, QueryList, SearchBar } from "../../../shared/components";
import { useDebouncedValue } from "../../../shared/utils/useDebouncedValue";

interface MemberSearchListProps {
  renderMember: (member: MemberDetail) => ReactNode;
  isActiveOnly?: boolean;
  excludedIds?: readonly string[];
  hasFloatingButton?: boolean;
}

/** A search box above the organisation's directory. */
export function MemberSearchList({
  renderMember,
  isActiveOnly = false,
  excludedIds = [],
  hasFloatingButton,
}: MemberSearchListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const query = useListMemberPagesInfiniteQuery({ q, active: isActiveOnly || undefined });
  const pages = query.currentData?.pages.map((page) => ({
    items: page.items.filter((member) => !excludedIds.includes(member.id)),
  }));

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          placeholder={t("admin.directory.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <QueryList<MemberDetail>
        query={{ ...query, currentData: pages && { pages } }}
        renderItem={renderMember}
        skeleton={<ListSkeleton leading="avatar" hasTrailing={false} />}
        hasFloatingButton={hasFloatingButton}
        empty={
          <EmptyState
            icon={q ? "search-x" : "users"}
            title={t("admin.directory.emptyTitle")}
            description={q ? t("admin.directory.noMatch") : t("admin.directory.nobodyElse")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
