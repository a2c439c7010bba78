import type { DateTime } from "luxon";

import type { MeetingListItem } from "../../../shared/api/generated";
import { useListMeetingPagesInfiniteQuery } from "../../../shared/api/meetings";
import { RESTART_AT_FIRST_PAGE } from "../../../shared/api/pagination";
import { getListItems, type ListQueryResult } from "../../../shared/components";
import { getMeetingPhase } from "../utils/phase";

/** Returns the meetings in progress and then the upcoming ones, as one list without ended ones. */
export function useUpcomingMeetings(now: DateTime): ListQueryResult<MeetingListItem> {
  const currentQuery = useListMeetingPagesInfiniteQuery({ view: "now" });
  const upcomingQuery = useListMeetingPagesInfiniteQuery(
    { view: "upcoming" },
    RESTART_AT_FIRST_PAGE,
  );
  const pagedQuery = currentQuery.hasNextPage ? currentQuery : upcomingQuery;
  const items = [
    ...getListItems(currentQuery.currentData),
    ...(currentQuery.hasNextPage ? [] : getListItems(upcomingQuery.currentData)),
  ].filter((meeting) => getMeetingPhase(meeting, now) !== "past");

  return {
    ...pagedQuery,
    currentData: currentQuery.currentData && upcomingQuery.currentData && { items },
    error: currentQuery.error ?? upcomingQuery.error,
    isFetching: currentQuery.isFetching || upcomingQuery.isFetching,
    refetch: () => Promise.all([currentQuery.refetch(), upcomingQuery.refetch()]),
  };
}
