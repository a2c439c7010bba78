import { generatedApi, type ListRisksApiArg, type RiskPage } from "./generated";
import { type Cursor, type ListFilters, paginate } from "./pagination";
import { invalidateChanges, LIST } from "./tags";

export type RiskCriteria = ListFilters<ListRisksApiArg>;

const invalidateRisk = invalidateChanges(({ id }: { id: string }) => ({ type: "risk", id }));

export const risksApi = generatedApi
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
      updateRisk: {
        invalidatesTags: invalidateRisk,
        // Until the refetch ends, a reopened editor would start from the former values.
        async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
          const result = await queryFulfilled.catch(() => undefined);
          if (result)
            dispatch(generatedApi.util.updateQueryData("getRisk", { id }, () => result.data));
        },
      },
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
