import { type DecisionLogPage, generatedApi } from "./generated";
import { type Cursor, paginate } from "./pagination";
import { LIST } from "./tags";

const decisionLogApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listDecisionLogPages: build.infiniteQuery<DecisionLogPage, void, Cursor>({
      ...paginate(() => ({ url: "/decisions" })),
      providesTags: [{ type: "Decision", id: LIST }],
    }),
  }),
});

export const { useListDecisionLogPagesInfiniteQuery } = decisionLogApi;
