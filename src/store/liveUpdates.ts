import { baseApi } from "../shared/api/baseApi";
import { connectEventSocket } from "../shared/api/eventSocket";
import { generatedApi } from "../shared/api/generated";
import { getAffectedTags, type Tag, TAG_TYPES } from "../shared/api/tags";
import { type CachedRecord, collectCachedRecords } from "./cachedRecords";
import { recordEvicted } from "./cacheReducer";
import type { AppThunk } from "./sessionThunks";

/** The events that arrive within this time of the first share one round of refetches. */
export const COALESCING_WINDOW_MS = 250;

/** The server's limit on the ids of one `findEvictions` request. */
const MAX_EVICTION_CHECK_SIZE = 1000;

/** Returns the meetings, tasks and risks whose text `record` holds. */
function getAccessControlledIds(record: CachedRecord): string[] {
  if (record.group === "decisions") return [record.meetingId];
  const meetingId = "meetingTitle" in record && record.meetingTitle ? record.meetingId : undefined;
  return meetingId ? [record.id, meetingId] : [record.id];
}

/** Returns the cached ids that the member can no longer see. After a failure, the next connection asks again. */
function findMissedEvictions(): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const records = [...collectCachedRecords(getState().api.queries).values()];
    const cachedIds = [...new Set(records.flatMap(getAccessControlledIds))];
    const evictedIds: string[] = [];

    while (cachedIds.length > 0) {
      const evictionCheck = { ids: cachedIds.splice(0, MAX_EVICTION_CHECK_SIZE) };
      const { data } = await dispatch(
        generatedApi.endpoints.findEvictions.initiate({ evictionCheck }, { track: false }),
      );
      evictedIds.push(...(data?.ids ?? []));
    }
    return evictedIds;
  };
}

/** Applies the server's events to the cache. Returns the function that stops doing so. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, extra) => {
    const pendingTags: Tag[] = [];
    let flushTimer: ReturnType<typeof setTimeout> | undefined;

    function flushTags() {
      flushTimer = undefined;
      dispatch(baseApi.util.invalidateTags(pendingTags.splice(0)));
    }

    function queueTags(tags: readonly Tag[]) {
      pendingTags.push(...tags);
      flushTimer ??= setTimeout(flushTags, COALESCING_WINDOW_MS);
    }

    function evictRecord(id: string) {
      dispatch(recordEvicted(id));
      // The server keeps listing the notifications about a deleted record.
      queueTags(getAffectedTags({ type: "notification" }));
    }

    const disconnect = connectEventSocket(extra, ({ type, id, evicted }) => {
      if (evicted) evictRecord(id);
      if (type === "ready")
        void dispatch(findMissedEvictions()).then((ids) => ids.forEach(evictRecord));
      // The server replays nothing, so anything may have changed before `ready`.
      queueTags(type === "ready" ? TAG_TYPES : getAffectedTags({ type, id }));
    });

    return () => {
      disconnect();
      clearTimeout(flushTimer);
    };
  };
}
