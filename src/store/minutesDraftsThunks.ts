import { getErrorStatus, OFFLINE_ERROR } from "../shared/api/errors";
import { minutesApi } from "../shared/api/minutes";
import {
  type DraftId,
  saveConfirmed,
  saveRefused,
  saveStarted,
  selectDraft,
} from "./minutesDraftsSlice";
import { selectMember } from "./sessionSlice";
import type { AppThunk } from "./sessionThunks";

/** After these statuses the server does not hold the sent text, so it need not be repeated. */
const REFUSAL_STATUSES = [409, 413, 422];

function sendSaveRequest(id: DraftId): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const draft = selectDraft(getState(), id);
    if (!draft || selectMember(getState())?.id !== id.memberId) return;
    if (!services.connectivity.isOnline()) throw OFFLINE_ERROR;

    const request = { html: draft.unconfirmedHtml ?? draft.html, version: draft.baseVersion };
    dispatch(saveStarted({ ...id, request }));
    try {
      const minutes = await dispatch(
        minutesApi.endpoints.saveMinutes.initiate(
          { id: id.meetingId, minutesUpdate: request },
          { track: false },
        ),
      ).unwrap();
      dispatch(
        minutesApi.util.updateQueryData("getMinutes", { id: id.meetingId }, (cachedMinutes) =>
          minutes.version > cachedMinutes.version ? minutes : undefined,
        ),
      );
      dispatch(saveConfirmed({ ...id, request, version: minutes.version }));
    } catch (error) {
      if (REFUSAL_STATUSES.includes(getErrorStatus(error) ?? 0)) {
        dispatch(saveRefused({ ...id, request }));
      }
      throw error;
    }
  };
}

/**
 * Saves the draft, if there is one, and rejects as `unwrap()` does. An unconfirmed save is repeated
 * first: the server answers a repeat with its version, which the newer text then builds on. That
 * also makes concurrent calls safe.
 */
export function saveDraft(id: DraftId): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    if (draft && draft.unconfirmedHtml !== null) await dispatch(sendSaveRequest(id));
    await dispatch(sendSaveRequest(id));
  };
}
