import { generatedApi, type RiskPage, type TaskPage } from "./generated";
import { type Cursor, paginate } from "./pagination";
import { LIST } from "./tags";

/** The lists sit above the participants, so they start short. */
const params = { limit: 10 };

const carryOverApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listCarriedTaskPages: build.infiniteQuery<TaskPage, { id: string }, Cursor>({
      ...paginate(({ id }) => ({ url: `/meetings/${id}/carried-over/tasks`, params })),
      providesTags: [{ type: "Task", id: LIST }],
    }),
    listCarriedRiskPages: build.infiniteQuery<RiskPage, { id: string }, Cursor>({
      ...paginate(({ id }) => ({ url: `/meetings/${id}/carried-over/risks`, params })),
      providesTags: [{ type: "Risk", id: LIST }],
    }),
  }),
});

export const { useListCarriedRiskPagesInfiniteQuery, useListCarriedTaskPagesInfiniteQuery } =
  carryOverApi;
