import {
  createAction,
  createReducer,
  isRejectedWithValue,
  original,
  type Reducer,
} from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query";

import { type ApiState, baseApi } from "../shared/api/baseApi";
import { isUnavailableError } from "../shared/api/errors";
import { TRANSCRIPT_ENDPOINTS } from "./cachePersistence";
import { belongsToRecord, removeRecord } from "./recordRemoval";

/** The meeting, task, risk or recording with this id was deleted or is no longer visible. */
export const recordEvicted = createAction<string>("cache/recordEvicted");

export const transcriptsEvicted = createAction("cache/transcriptsEvicted");

const NOT_FOUND_ERROR = { status: 404, data: undefined };

function getEntries({ queries }: ApiState) {
  return Object.values(queries).filter((entry) => entry !== undefined);
}

const evictionReducer = createReducer(baseApi.reducer(undefined, { type: "" }), (builder) =>
  builder
    .addCase(recordEvicted, (cache, { payload: recordId }) => {
      for (const entry of getEntries(cache)) {
        // Serialising is much cheaper than walking a draft, and most entries lack the record.
        if (!JSON.stringify(original(entry)).includes(recordId)) continue;

        const isRequestedById = Object.values(entry.originalArgs ?? {}).includes(recordId);
        if (isRequestedById || belongsToRecord(entry.data, recordId)) {
          // Without its `requestId`, the entry ignores a response that is still in transit.
          const failure = { status: QueryStatus.rejected, error: NOT_FOUND_ERROR };
          Object.assign(entry, failure, { data: undefined, requestId: undefined });
        } else {
          removeRecord(entry.data, recordId);
        }
      }
    })
    .addCase(transcriptsEvicted, (cache) => {
      for (const entry of getEntries(cache)) {
        if (TRANSCRIPT_ENDPOINTS.has(entry.endpointName ?? "")) entry.data = undefined;
      }
    })
    // RTK Query keeps `data` after an error, and a later offline error would make it visible again.
    .addMatcher(isRejectedWithValue, (cache, { payload, meta }) => {
      if (!isUnavailableError(payload)) return;
      const entry = getEntries(cache).find(({ requestId }) => requestId === meta.requestId);
      if (entry) entry.data = undefined;
    }),
);

/** RTK Query's reducer, followed by the removal of what the member may no longer see. */
export const cacheReducer: Reducer<ReturnType<typeof baseApi.reducer>> = (cache, action) =>
  evictionReducer(baseApi.reducer(cache, action), action);
