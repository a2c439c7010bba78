import { type Action } from "@reduxjs/toolkit";
import {
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from "@reduxjs/toolkit/query/react";
import { REHYDRATE } from "redux-persist";

import { baseQuery } from "./baseQuery";
import { TAG_TYPES } from "./tags";

export const CACHE_PERSIST_KEY = "apiCache";

export type ApiState = CombinedState<EndpointDefinitions, (typeof TAG_TYPES)[number], "api">;

function isCacheRehydration(action: Action): action is Action & { payload?: { api?: ApiState } } {
  return action.type === REHYDRATE && "key" in action && action.key === CACHE_PERSIST_KEY;
}

/** `generated.ts` injects the endpoints; each resource file adds their tags and exports their hooks. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
  // Cached data stays readable offline, and is revalidated whenever it is shown.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action): ApiState | undefined =>
    isCacheRehydration(action) ? action.payload?.api : undefined,
});
