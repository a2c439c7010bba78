import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";

import type { Tokens } from "../core/services/tokens";
import { baseApi } from "../shared/api/baseApi";
import type { ThunkExtra } from "../shared/api/baseQuery";
import type { RootState } from "./rootReducer";
import { sessionEnded, type SessionEndReason, sessionStarted } from "./sessionSlice";

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

/** Decides at start-up, without the network, whether the stored tokens permit a session. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenManager }) => {
    // The keystore can lose its key, as when the screen lock is reset; signing in replaces the entry.
    const tokenStatus = await tokenManager.restoreTokens().catch(() => "missing");
    if (tokenStatus === "valid") dispatch(sessionStarted());
    else await dispatch(endSession(tokenStatus === "expired" ? "expired" : null));
  };
}

/** Stores `tokens` and opens the signed-in screens. */
export function startSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenManager }) => {
    await tokenManager.saveTokens(tokens);
    dispatch(sessionStarted());
  };
}

/** Purges the tokens, the API cache and downloads, and returns to sign-in. It calls no route. */
export function endSession(reason: SessionEndReason | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, tokenManager }) => {
    const clearing = tokenManager.clearTokens();
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    await Promise.all([clearing, services.files.deleteTemporaryFiles()]);
  };
}

/** Ends the session on the device at once, and on the server as far as the network allows. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { tokenManager }) => {
    // A failure is ignored: without its tokens this device cannot use the session again.
    tokenManager.revokeSession().catch(() => {});
    return dispatch(endSession("signedOut"));
  };
}

/**
 * Returns a bearer token for a request outside RTK Query: an upload, audio or the WebSocket.
 * Rejects with an error that `getErrorMessage` understands.
 */
export function getAccessToken(): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { tokenManager }) => tokenManager.getValidAccessToken();
}
