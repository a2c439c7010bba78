import type { FetchArgs } from "@reduxjs/toolkit/query";

export type Cursor = string | null;

/** The argument of an infinite query: a generated list argument without its cursor. */
export type ListFilters<Arg> = Omit<Arg, "cursor">;

/** The server's largest `limit`. */
export const MAX_PAGE_SIZE = 100;

/**
 * Hook options for a list that opens at its first row: mounting and `refetch` request one page
 * and drop the others. An invalidation still renews every page, which keeps the scroll position.
 */
export const RESTART_AT_FIRST_PAGE = { refetchCachedPages: false };

/** `refetch` options that renew every loaded page, which keeps the scroll position. */
export const KEEP_LOADED_PAGES = { refetchCachedPages: true };

/** Returns the options of an `infiniteQuery` over a route that answers `{items, nextCursor}`. */
export function paginate<Filters>(buildRequest: (filters: Filters) => FetchArgs) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null as Cursor,
      getNextPageParam: (page: { nextCursor?: Cursor }) => page.nextCursor,
    },
    query({ queryArg, pageParam }: { queryArg: Filters; pageParam: Cursor }): FetchArgs {
      const request = buildRequest(queryArg);
      // Each cursor comes from the page before it, so larger pages shorten a deep list's refetch.
      const limit = pageParam ? MAX_PAGE_SIZE : undefined;
      return { ...request, params: { limit, ...request.params, cursor: pageParam } };
    },
  };
}
