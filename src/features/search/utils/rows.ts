import type { SearchGroup, SearchResults } from "../../../shared/api/generated";

export const SEARCH_GROUPS = ["meetings", "decisions", "tasks", "risks"] as const;

/** The number of results of each group while all groups are shown. */
export const PREVIEW_SIZE = 5;

/** A result of any group. */
export type Hit = {
  [Group in SearchGroup]: SearchResults[Group][number] & { group: Group };
}[SearchGroup];

/** `hasMore` marks the last row of a group that has further results. */
export type SearchRow = Hit & { hasMore?: boolean };

/** Flattens one response into rows, in the order of `SEARCH_GROUPS`. */
export function getResponseRows(results: SearchResults): SearchRow[] {
  return SEARCH_GROUPS.flatMap((group) =>
    results[group].map((hit, index, hits) => {
      const hasMore = index === hits.length - 1 && !!results.nextCursors[group];
      return { ...hit, group, hasMore } as SearchRow;
    }),
  );
}

/** Keeps the first `PREVIEW_SIZE` of `hits` in each group. */
export function getPreviewRows(hits: Hit[]): SearchRow[] {
  return SEARCH_GROUPS.flatMap((group) => {
    const groupHits = hits.filter((hit) => hit.group === group);
    return groupHits.slice(0, PREVIEW_SIZE).map((hit, index) => ({
      ...hit,
      hasMore: index === PREVIEW_SIZE - 1 && groupHits.length > PREVIEW_SIZE,
    }));
  });
}
