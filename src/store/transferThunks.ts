import type { FetchBaseQueryError } from "@reduxjs/toolkit/query";

import type { TransferOptions } from "../core/services/files";
import type { ThunkExtra } from "../shared/api/baseQuery";
import { OFFLINE_ERROR, TIMEOUT_ERROR } from "../shared/api/errors";
import type { AppThunk } from "./sessionThunks";

export const INACTIVITY_TIMEOUT_MS = 60_000;

const IDLE_CHECK_INTERVAL_MS = 5_000;

interface TransferRequest {
  /** The API path, such as "/attachments". */
  path: string;
  params?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface UploadRequest extends TransferRequest {
  uri: string;
  mimeType?: string;
  /** Send a file's name here: the part's own name is mangled unless it is ASCII. */
  fields?: Record<string, string>;
}

type Transfer<Result> = (url: string, options: TransferOptions) => Promise<Result>;

async function runWithInactivityTimeout<Result>(
  { signal, onProgress }: TransferRequest,
  runRequest: (options: Omit<TransferOptions, "headers">) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener("abort", abortTransfer);

  // Counting intervals excludes the time during which iOS suspends the app but not the transfer.
  let idleMs = 0;
  const idleTimer = setInterval(() => {
    idleMs += IDLE_CHECK_INTERVAL_MS;
    if (idleMs >= INACTIVITY_TIMEOUT_MS) abortTransfer();
  }, IDLE_CHECK_INTERVAL_MS);

  try {
    return await runRequest({
      signal: controller.signal,
      onProgress(fraction) {
        idleMs = 0;
        onProgress?.(fraction);
      },
    });
  } catch {
    throw idleMs >= INACTIVITY_TIMEOUT_MS ? TIMEOUT_ERROR : OFFLINE_ERROR;
  } finally {
    clearInterval(idleTimer);
    signal?.removeEventListener("abort", abortTransfer);
  }
}

/** Runs `transfer` with a bearer token, and once more with a refreshed token after a 401. */
async function runTransfer<Result extends { status: number }>(
  { services, tokenManager }: ThunkExtra,
  request: TransferRequest,
  transfer: Transfer<Result>,
): Promise<Result> {
  if (!services.connectivity.isOnline()) throw OFFLINE_ERROR;
  const query = new URLSearchParams(request.params).toString();
  const url = `${services.apiUrl}${request.path}${query && `?${query}`}`;
  const sendWithToken = (token: string) =>
    runWithInactivityTimeout(request, (options) =>
      transfer(url, { ...options, headers: { Authorization: `Bearer ${token}` } }),
    );

  const accessToken = await tokenManager.getValidAccessToken();
  const result = await sendWithToken(accessToken);
  return result.status === 401
    ? sendWithToken(await tokenManager.replaceAccessToken(accessToken))
    : result;
}

function parseResponse<Body>({ status, body }: { status: number; body: string }): Body {
  let data: unknown;
  try {
    data = JSON.parse(body);
  } catch (error) {
    throw {
      status: "PARSING_ERROR",
      originalStatus: status,
      data: body,
      error: String(error),
    } satisfies FetchBaseQueryError;
  }
  if (status >= 300) throw { status, data } satisfies FetchBaseQueryError;
  return data as Body;
}

/** Posts a file and resolves with the JSON response. Rejects as RTK Query's `unwrap()` does. */
export function uploadFile<Body>(request: UploadRequest): AppThunk<Promise<Body>> {
  const { uri, fields, mimeType } = request;
  return async (_dispatch, _getState, extra) =>
    parseResponse<Body>(
      await runTransfer(extra, request, (url, options) =>
        extra.services.files.uploadFile(url, uri, { ...options, fields, mimeType }),
      ),
    );
}

/** Resolves with the URI of a temporary file. Rejects as RTK Query's `unwrap()` does. */
export function downloadFile(
  request: TransferRequest & { fileName: string },
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, extra) => {
    const { status, uri } = await runTransfer(extra, request, (url, options) =>
      extra.services.files.downloadFile(url, request.fileName, options),
    );
    if (uri === null) throw { status, data: undefined } satisfies FetchBaseQueryError;
    return uri;
  };
}
