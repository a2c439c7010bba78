import { generatedApi, type RiskPage, type TaskPage } from "./generated";
import { type Cursor, paginate } from "./pagination";
import { LIST } from "./tags";

export const carryOverApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listCarriedTaskPages: build.infiniteQuery<TaskPage, { id: string }, Cursor>({
      ...paginate(({ id }) => ({ url: `/meetings/${id}/carried-over/tasks` })),
      providesTags: [{ type: "Task", id: LIST }],
    }),
    listCarriedRiskPages: build.infiniteQuery<RiskPage, { id: string }, Cursor>({
      ...paginate(({ id }) => ({ url: `/meetings/${id}/carried-over/risks` })),
      providesTags: [{ type: "Risk", id: LIST }],
    }),
  }),
});

export const { useListCarriedRiskPagesInfiniteQuery, useListCarriedTaskPagesInfiniteQuery } =
  carryOverApi;
