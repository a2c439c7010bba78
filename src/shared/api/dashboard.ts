import { type Dashboard, generatedApi, type GetDashboardApiArg } from "./generated";

interface RangeDashboardArg {
  params: GetDashboardApiArg;
  /** Names a range that moves with the date, so that yesterday's counts stay readable offline. */
  preset?: string;
}

const dashboardApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getRangeDashboard: build.query<Dashboard, RangeDashboardArg>({
      query: ({ params }) => ({ url: "/dashboard", params }),
      serializeQueryArgs: ({ queryArgs: { params, preset } }) => (preset ? { preset } : { params }),
      providesTags: ["Dashboard"],
    }),
  }),
});

export const { useGetRangeDashboardQuery } = dashboardApi;
