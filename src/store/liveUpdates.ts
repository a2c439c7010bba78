import { baseApi } from "../shared/api/baseApi";
import { connectEventSocket } from "../shared/api/eventSocket";
import { getAffectedTags, type Tag, TAG_TYPES } from "../shared/api/tags";
import { recordEvicted } from "./cacheReducer";
import type { AppThunk } from "./sessionThunks";

/** The events that arrive within this time of the first share one round of refetches. */
export const COALESCING_WINDOW_MS = 250;

/** Applies the server's events to the cache. Returns the function that stops doing so. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, extra) => {
    const pendingTags: Tag[] = [];
    let flushTimer: ReturnType<typeof setTimeout> | undefined;

    function flushTags() {
      flushTimer = undefined;
      dispatch(baseApi.util.invalidateTags(pendingTags.splice(0)));
    }

    const disconnect = connectEventSocket(extra, ({ type, id, evicted }) => {
      if (evicted) {
        dispatch(recordEvicted(id));
        pendingTags.push("Notification");
      }
      // The server replays nothing, so anything may have changed before `ready`.
      pendingTags.push(...(type === "ready" ? TAG_TYPES : getAffectedTags({ type, id })));
      flushTimer ??= setTimeout(flushTags, COALESCING_WINDOW_MS);
    });

    return () => {
      disconnect();
      clearTimeout(flushTimer);
    };
  };
}
