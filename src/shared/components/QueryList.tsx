import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../core/theme";
import { ErrorState, StaleDataBanner } from "./ErrorState";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import { ListCell } from "./ListCell";
import { ListSectionHeader } from "./ListSectionHeader";
import { getVisibleData, hasQueryFailed, type QueryResult, useRefreshControl } from "./queryState";
import { ScrollContent } from "./ScrollContent";
import { ListSkeleton } from "./Skeleton";
import { Spinner } from "./Spinner";

const KEEP_SCROLL_OFFSET = { disabled: true };

interface Page<Item> {
  items: Item[];
}

/** The result of an infinite query, or of a plain query that returns one page. */
export interface ListQueryResult<Item> extends QueryResult<Page<Item> | { pages: Page<Item>[] }> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> {
  query: ListQueryResult<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Usually an `EmptyState`. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the rows, and also shows above the empty, loading and error states. */
  header?: ReactElement | null;
  /** Consecutive items with the same title share one section header. */
  getSectionTitle?: (item: Item) => string;
  hasFloatingButton?: boolean;
}

/** Returns the items of all pages. An item that moved between two page requests is kept once. */
export function getListItems<Item extends { id: string }>(
  data: ListQueryResult<Item>["currentData"],
): Item[] {
  if (!data) return [];
  const items = "pages" in data ? data.pages.flatMap((page) => page.items) : data.items;
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** A virtualised list with its loading, empty and error states, pull to refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton = <ListSkeleton />,
  header,
  getSectionTitle,
  hasFloatingButton = false,
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const data = getVisibleData(query);
  const items = getListItems(data);
  const hasFailed = hasQueryFailed(query);

  if (!data) {
    return (
      <ScrollContent isPadded={false}>
        {header}
        {hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
        {hasFloatingButton && <View style={styles.floatingButtonFooter} />}
      </ScrollContent>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    const sectionTitle = getSectionTitle?.(item);
    const previousItem = index > 0 ? items.at(index - 1) : undefined;
    const startsSection = !previousItem || sectionTitle !== getSectionTitle?.(previousItem);
    return (
      <>
        {!!sectionTitle && startsSection && <ListSectionHeader title={sectionTitle} />}
        {renderItem(item)}
      </>
    );
  }

  return (
    <>
      {hasFailed && (
        <StaleDataBanner onRetry={query.isFetchNextPageError ? loadNextPage : query.refetch} />
      )}
      {items.length === 0 ? (
        <ScrollContent isPadded={false} refreshControl={refreshControl}>
          {header}
          {empty}
        </ScrollContent>
      ) : (
        <FlashList
          tabIndex={0}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          ListHeaderComponent={header}
          ListFooterComponent={
            <View style={[styles.footer, hasFloatingButton && styles.floatingButtonFooter]}>
              {query.isFetchingNextPage && <Spinner />}
            </View>
          }
          refreshControl={refreshControl}
          // Without the `hasFailed` guard, each render at the end would repeat a failed request.
          onEndReached={hasFailed ? undefined : loadNextPage}
          onEndReachedThreshold={1}
          // By default FlashList keeps the first visible row in view, which hides new rows above it.
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          keyboardShouldPersistTaps="handled"
          // Under a search bar, the keyboard would otherwise cover the last rows.
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
  floatingButtonFooter: { minHeight: FLOATING_BUTTON_CLEARANCE },
});
