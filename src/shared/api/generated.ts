import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.meUpdate,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetReadinessApiArg = void;
export type GetMeApiResponse = /** status 200 Successful Response */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Successful Response */ Me;
export type UpdateMeApiArg = {
  meUpdate: MeUpdate;
};
export type HealthStatus = {
  status: "ok";
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
  retryAt?: string | null;
  /** Titles of the records that block a refused action. */
  blockers?: string[] | null;
};
export type Role = "admin" | "organiser" | "member";
export type Locale = "en" | "hi" | "te" | "kn" | "es";
export type OrganisationDetail = {
  id: string;
  name: string;
  code: string;
  aiEnabled: boolean;
  require2fa: boolean;
  maskScreens: boolean;
};
export type Me = {
  id: string;
  name: string;
  active: boolean;
  orgId: string;
  email: string;
  role: Role;
  locale: Locale;
  timeZone: string;
  organisation: OrganisationDetail;
};
export type MeUpdate = {
  locale?: Locale;
  timeZone?: string;
};
