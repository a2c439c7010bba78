import { useMemo } from "react";

import { useIsOnline } from "../../../core/connectivity";
import { isOfflineError } from "../../../shared/api/errors";
import type { SearchGroup } from "../../../shared/api/generated";
import { useSearchRecordPagesInfiniteQuery } from "../../../shared/api/search";
import type { ListQueryResult } from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { collectCachedDocuments } from "../utils/cachedDocuments";
import { createOfflineSearch } from "../utils/offlineSearch";
import { getPreviewRows, getResponseRows, PREVIEW_SIZE, type SearchRow } from "../utils/rows";
import { splitWords } from "../../../shared/utils/textSearch";

const PAGE_SIZE = 30;

/** Returns the cached records that match `text`, or undefined unless `isEnabled`. */
function useCachedHits(text: string, isEnabled: boolean) {
  const queries = useAppSelector((state) => (isEnabled ? state.api.queries : undefined));
  const searchCache = useMemo(
    () => queries && createOfflineSearch(collectCachedDocuments(queries)),
    [queries],
  );
  return useMemo(() => searchCache?.(splitWords(text)), [searchCache, text]);
}

/** Searches one `group`, or the first results of all: on the server, or in the cache when offline. */
export function useSearchResults(
  text: string,
  group?: SearchGroup,
): { query: ListQueryResult<SearchRow>; isOffline: boolean } {
  const isOnline = useIsOnline();
  const query = useSearchRecordPagesInfiniteQuery(
    { q: text, group, limit: group ? PAGE_SIZE : PREVIEW_SIZE },
    { skip: !isOnline },
  );
  const cachedHits = useCachedHits(text, !isOnline || isOfflineError(query.error));

  if (cachedHits) {
    const items = group
      ? cachedHits.filter((hit) => hit.group === group)
      : getPreviewRows(cachedHits);
    const refetch = () => isOnline && query.refetch();
    return { query: { currentData: { items }, isFetching: false, refetch }, isOffline: true };
  }

  // The previous results stay while the next load, so that typing does not flash the skeleton.
  const data = query.isFetching ? query.data : query.currentData;
  const items = data?.pages.flatMap(getResponseRows).filter((row) => !group || row.group === group);
  const isLoading = !items || (items.length === 0 && !query.currentData);
  return { query: { ...query, currentData: isLoading ? undefined : { items } }, isOffline: false };
}
