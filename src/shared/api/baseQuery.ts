import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from "@reduxjs/toolkit/query";

import type { Services } from "../../core/services";
import { getErrorBody, getErrorStatus, isQueryError, OFFLINE_ERROR, TIMEOUT_ERROR } from "./errors";
import { REQUEST_TIMEOUT_MS, type TokenManager } from "./tokenManager";

/** The `extra` argument of every thunk. */
export interface ThunkExtra {
  services: Services;
  tokenManager: TokenManager;
}

/** Omits null and undefined values, and repeats the key for each element of an array. */
function serializeParams(params: Record<string, unknown>): string {
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(params)) {
    for (const element of [value ?? []].flat()) searchParams.append(name, String(element));
  }
  return searchParams.toString();
}

/** Restates `retryAt` on the device's clock, which can differ from the server's. */
function adjustRetryTime(error: FetchBaseQueryError, response?: Response): FetchBaseQueryError {
  const retryAfterSeconds = Number(response?.headers.get("Retry-After"));
  if (typeof error.status !== "number" || !retryAfterSeconds) return error;
  const retryAt = new Date(Date.now() + retryAfterSeconds * 1000).toISOString();
  return { status: error.status, data: { ...getErrorBody(error), retryAt } };
}

async function sendRequest(args: string | FetchArgs, api: BaseQueryApi, accessToken?: string) {
  const { services } = api.extra as ThunkExtra;
  const result = await fetchBaseQuery({
    baseUrl: services.apiUrl,
    fetchFn: services.fetch,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: serializeParams,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  })(args, api, {});

  if (!result.error) return result;

  // Expo's fetch rejects with a generic error on abort, which RTK Query reports as FETCH_ERROR.
  const hasTimedOut = result.meta?.request.signal.aborted && !api.signal.aborted;
  return {
    error: hasTimedOut ? TIMEOUT_ERROR : adjustRetryTime(result.error, result.meta?.response),
  };
}

/** A wrong password or one-time code is also a 401, and repeating it would count twice. */
function isTokenRejected(error: unknown): boolean {
  const { code } = getErrorBody(error);
  return getErrorStatus(error) === 401 && (code === "invalid_token" || code === "session_ended");
}

export const baseQuery: BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError> = async (
  args,
  api,
) => {
  const { services, tokenManager } = api.extra as ThunkExtra;
  if (api.type === "mutation" && !services.connectivity.isOnline()) return { error: OFFLINE_ERROR };

  const accessToken = tokenManager.getCurrentAccessToken();
  const result = await sendRequest(args, api, accessToken);
  if (!accessToken || !isTokenRejected(result.error)) return result;

  try {
    return await sendRequest(args, api, await tokenManager.replaceAccessToken(accessToken));
  } catch (error) {
    if (isQueryError(error)) return { error };
    throw error;
  }
};
