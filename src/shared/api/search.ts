import { generatedApi, type SearchRecordsApiArg, type SearchResults } from "./generated";
import { type Cursor, type ListFilters, paginate } from "./pagination";

const { query } = paginate<ListFilters<SearchRecordsApiArg>>((params) => ({
  url: "/search",
  params,
}));

export const searchApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    searchRecordPages: build.infiniteQuery<SearchResults, ListFilters<SearchRecordsApiArg>, Cursor>(
      {
        query,
        infiniteQueryOptions: {
          initialPageParam: null,
          // Each group has a cursor of its own, so only a search of one group has further pages.
          getNextPageParam: (page, _pages, _cursor, _cursors, { group }) =>
            group && page.nextCursors[group],
        },
        providesTags: ["Search"],
        keepUnusedDataFor: 30,
      },
    ),
  }),
});

export const { useSearchRecordPagesInfiniteQuery } = searchApi;
