import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryStatus } from "@reduxjs/toolkit/query";
import { createTransform, type PersistedState } from "redux-persist";

import { type ApiState, CACHE_PERSIST_KEY } from "../shared/api/baseApi";
import type { searchApi } from "../shared/api/search";

/** Increment when a response changes shape; a cache of another version is discarded. */
const CACHE_VERSION = 1;

/** Android limits an AsyncStorage entry to about 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

/** Their responses hold transcript text, which is too large and sensitive for unencrypted storage. */
export const TRANSCRIPT_ENDPOINTS: ReadonlySet<string> = new Set([
  "getRecording",
  "searchRecords",
  "searchRecordPages",
] satisfies (keyof typeof searchApi.endpoints)[]);

/** True for a list that is filtered by typed text, as in the member and meeting pickers. */
function isTextSearch(args: unknown): boolean {
  return typeof args === "object" && args !== null && "q" in args && !!args.q;
}

/** Returns the `[cacheKey, entry]` pairs that may be kept for offline reading, newest first. */
export function getPersistableEntries(queries: ApiState["queries"]) {
  return Object.entries(queries)
    .filter(
      ([, entry]) =>
        entry?.data !== undefined &&
        !TRANSCRIPT_ENDPOINTS.has(entry.endpointName ?? "") &&
        !isTextSearch(entry.originalArgs),
    )
    .sort(
      ([, first], [, second]) =>
        (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
    );
}

/** Returns the most recently loaded entries that fit `MAX_CACHE_LENGTH`, marked as fulfilled. */
function selectPersistedCache({ queries, provided }: ApiState) {
  const persistedQueries: Record<string, unknown> = {};
  const persistedTags: Record<string, unknown> = {};
  let totalLength = 0;

  for (const [cacheKey, entry] of getPersistableEntries(queries)) {
    const entryLength = JSON.stringify(entry).length;
    if (totalLength + entryLength > MAX_CACHE_LENGTH) continue;

    totalLength += entryLength;
    // RTK Query drops pending entries on rehydration, which would lose a list during its refetch.
    persistedQueries[cacheKey] = { ...entry, status: QueryStatus.fulfilled, error: undefined };
    persistedTags[cacheKey] = provided.keys[cacheKey as keyof typeof provided.keys];
  }
  return { queries: persistedQueries, mutations: {}, provided: { tags: {}, keys: persistedTags } };
}

export const cachePersistConfig = {
  key: CACHE_PERSIST_KEY,
  storage: AsyncStorage,
  version: CACHE_VERSION,
  whitelist: ["api"],
  throttle: 250,
  timeout: 0,
  transforms: [
    createTransform(selectPersistedCache, (storedCache) => storedCache as ApiState, {
      whitelist: ["api"],
    }),
  ],
  migrate: async (state: PersistedState) =>
    state?._persist.version === CACHE_VERSION ? state : undefined,
  // The API's own reducer merges the stored entries, through `extractRehydrationInfo`.
  stateReconciler: false as const,
};
