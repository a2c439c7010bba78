import type { FetchArgs } from "@reduxjs/toolkit/query";

export type Cursor = string | null;

/** The argument of an infinite query: a generated list argument without its cursor. */
export type ListFilters<Arg> = Omit<Arg, "cursor">;

/** Returns the options of an `infiniteQuery` over a route that answers `{items, nextCursor}`. */
export function paginate<Filters>(buildRequest: (filters: Filters) => FetchArgs) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null as Cursor,
      getNextPageParam: (page: { nextCursor?: Cursor }) => page.nextCursor,
    },
    query({ queryArg, pageParam }: { queryArg: Filters; pageParam: Cursor }): FetchArgs {
      const request = buildRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}
