import { generatedApi } from "./generated";

export const dashboardApi = generatedApi.enhanceEndpoints({
  endpoints: { getDashboard: { providesTags: ["Dashboard"] } },
});

export const { useGetDashboardQuery } = dashboardApi;
