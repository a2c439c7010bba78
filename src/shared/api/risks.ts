import { generatedApi, type ListRisksApiArg, type RiskDetail, type RiskPage } from "./generated";
import { cacheResult } from "./mutationResults";
import { type Cursor, type ListFilters, paginate } from "./pagination";
import { invalidateChanges, LIST } from "./tags";

export type RiskCriteria = ListFilters<ListRisksApiArg>;

const invalidateRisk = invalidateChanges(({ id }: { id: string }) => ({ type: "risk", id }));
const cacheRisk = cacheResult((risk: RiskDetail) =>
  generatedApi.util.updateQueryData("getRisk", { id: risk.id }, () => risk),
);

const risksApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getRisk: {
        // A risk embeds its meeting's title, and a meeting change invalidates the risk `LIST`.
        providesTags: (_risk, _error, { id }) => [
          { type: "Risk", id },
          { type: "Risk", id: LIST },
        ],
      },
      createRisk: { invalidatesTags: invalidateChanges(() => ({ type: "risk" })) },
      updateRisk: { invalidatesTags: invalidateRisk, onQueryStarted: cacheRisk },
      deleteRisk: { invalidatesTags: invalidateRisk },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listRiskPages: build.infiniteQuery<RiskPage, RiskCriteria, Cursor>({
        ...paginate((params) => ({ url: "/risks", params })),
        providesTags: [{ type: "Risk", id: LIST }],
      }),
    }),
  });

export const {
  useCreateRiskMutation,
  useDeleteRiskMutation,
  useGetRiskQuery,
  useListRiskPagesInfiniteQuery,
  useUpdateRiskMutation,
} = risksApi;
