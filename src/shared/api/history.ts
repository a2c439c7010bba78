import { generatedApi, type HistoryPage, type ListAuditEventsApiArg } from "./generated";
import { type Cursor, type ListFilters, paginate } from "./pagination";
import { LIST } from "./tags";

export type AuditCriteria = ListFilters<ListAuditEventsApiArg>;

export interface HistorySubject {
  subjectType: "meeting" | "task" | "risk";
  subjectId: string;
}

const historyApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listHistoryPages: build.infiniteQuery<HistoryPage, HistorySubject, Cursor>({
      ...paginate(({ subjectType, subjectId }) => ({
        url: `/${subjectType}s/${subjectId}/history`,
      })),
      // A change to one record can add an entry to another: cancelling a task cancels its sub-tasks.
      providesTags: (_pages, _error, { subjectId }) => [
        { type: "History", id: subjectId },
        { type: "History", id: LIST },
      ],
    }),
    listAuditEventPages: build.infiniteQuery<HistoryPage, AuditCriteria, Cursor>({
      ...paginate((params) => ({ url: "/audit-events", params })),
      providesTags: [{ type: "History", id: LIST }],
    }),
  }),
});

export const { useListAuditEventPagesInfiniteQuery, useListHistoryPagesInfiniteQuery } = historyApi;
