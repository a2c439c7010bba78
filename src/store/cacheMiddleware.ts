import { isAnyOf, type Middleware } from "@reduxjs/toolkit";

import { baseApi } from "../shared/api/baseApi";
import { getErrorStatus } from "../shared/api/errors";
import { generatedApi, type Me, type Role } from "../shared/api/generated";
import { TAG_TYPES } from "../shared/api/tags";
import { getPersistableEntries } from "./cachePersistence";
import { recordEvicted, transcriptsEvicted } from "./cacheReducer";
import type { RootState } from "./rootReducer";

export const MAX_RETAINED_ENTRY_COUNT = 200;

const ROLE_RANKS: Record<Role, number> = { member: 0, organiser: 1, admin: 2 };

const { getMe, getMeeting, getRecording, getRecordingMetadata, getRisk, getTask } =
  generatedApi.endpoints;
const { invalidateTags, resetApiState } = baseApi.util;

const isRecordRejected = isAnyOf(
  getMeeting.matchRejected,
  getRecording.matchRejected,
  getRecordingMetadata.matchRejected,
  getRisk.matchRejected,
  getTask.matchRejected,
);

/**
 * RTK Query deletes each entry that no screen shows when its tag is invalidated or the app returns
 * to the foreground, and has no option against it. That would leave little to read offline, so the
 * newest entries stay; `refetchOnMountOrArgChange` revalidates them when they are shown.
 */
export const retentionMiddleware: Middleware<object, RootState> = (store) => (next) => (action) => {
  if (!baseApi.internalActions.removeQueryResult.match(action)) return next(action);

  const isRetained = getPersistableEntries(store.getState().api.queries)
    .slice(0, MAX_RETAINED_ENTRY_COUNT)
    .some(([cacheKey]) => cacheKey === action.payload.queryCacheKey);
  return isRetained ? action : next(action);
};

function getAccessChangeActions(previous: Me, next: Me) {
  // Only the server can tell which of the cached records a lower role still sees.
  if (ROLE_RANKS[next.role] < ROLE_RANKS[previous.role]) return [resetApiState()];

  const isAiToggled = previous.organisation.aiEnabled !== next.organisation.aiEnabled;
  return [
    ...(isAiToggled && !next.organisation.aiEnabled ? [transcriptsEvicted()] : []),
    ...(isAiToggled || next.role !== previous.role ? [invalidateTags([...TAG_TYPES])] : []),
  ];
}

/** Evicts what a 404, a lower role or the AI toggle shows that the member may no longer see. */
export const evictionMiddleware: Middleware<object, RootState> = (store) => (next) => (action) => {
  const previousMember = store.getState().session.member;
  const result = next(action);

  if (getMe.matchFulfilled(action) && previousMember) {
    getAccessChangeActions(previousMember, action.payload).forEach(store.dispatch);
  } else if (isRecordRejected(action) && getErrorStatus(action.payload) === 404) {
    for (const recordId of Object.values(action.meta.arg.originalArgs))
      store.dispatch(recordEvicted(recordId));
    // The server keeps listing the notifications about a deleted record.
    store.dispatch(invalidateTags(["Notification", "Home"]));
  }
  return result;
};
