import type { FetchBaseQueryError } from "@reduxjs/toolkit/query";
import { jwtDecode } from "jwt-decode";

import type { Services } from "../../core/services";
import type { Tokens } from "../../core/services/tokens";
import { getErrorStatus, OFFLINE_ERROR, TIMEOUT_ERROR } from "./errors";

export const REQUEST_TIMEOUT_MS = 10_000;

const EXPIRY_MARGIN_MS = 60_000;
const SIGNED_OUT_ERROR: FetchBaseQueryError = { status: 401, data: undefined };

/** An opaque token counts as unexpired; the server decides. */
function isTokenExpired(token: string): boolean {
  try {
    return (jwtDecode(token).exp ?? Infinity) * 1000 < Date.now() + EXPIRY_MARGIN_MS;
  } catch {
    return false;
  }
}

async function requestTokens(services: Services, refreshToken: string): Promise<Tokens> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  let response: Response;
  try {
    response = await services.fetch(`${services.apiUrl}/auth/refresh`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ refreshToken }),
      signal,
    });
    if (response.ok) return (await response.json()) as Tokens;
  } catch {
    throw signal.aborted ? TIMEOUT_ERROR : OFFLINE_ERROR;
  }
  throw { status: response.status, data: undefined } satisfies FetchBaseQueryError;
}

async function requestSignOut(services: Services, tokens: Tokens): Promise<void> {
  // The server's clock decides expiry, and a refresh succeeds whatever the device's clock says.
  const { accessToken } = await requestTokens(services, tokens.refreshToken);
  await services.fetch(`${services.apiUrl}/auth/sign-out`, {
    method: "POST",
    headers: { Authorization: `Bearer ${accessToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/**
 * Holds the session's tokens, outside Redux so that they are never persisted with it.
 * Methods that need the network reject with a `FetchBaseQueryError`, as `unwrap()` does.
 */
export class TokenManager {
  private tokens: Tokens | null = null;
  /** The access tokens that refreshes have replaced since the session began. */
  private readonly replacedAccessTokens = new Set<string>();
  private pendingRefresh: Promise<string> | null = null;

  constructor(
    private readonly services: Services,
    private readonly onSessionExpired: () => void,
  ) {}

  /** Loads the stored tokens and reports whether they still permit a session. */
  async restoreTokens(): Promise<"valid" | "expired" | "missing"> {
    this.tokens = await this.services.tokens.loadTokens();
    if (!this.tokens) return "missing";
    return isTokenExpired(this.tokens.refreshToken) ? "expired" : "valid";
  }

  async saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.services.tokens.saveTokens(this.tokens);
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    this.replacedAccessTokens.clear();
    await this.services.tokens.clearTokens();
  }

  /** Ends the current session on the server. `clearTokens` need not wait for it. */
  async revokeSession(): Promise<void> {
    if (this.tokens) await requestSignOut(this.services, this.tokens);
  }

  getCurrentAccessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  /** Returns an access token that is valid for at least `EXPIRY_MARGIN_MS`. */
  async getValidAccessToken(): Promise<string> {
    if (!this.tokens) throw SIGNED_OUT_ERROR;
    const { accessToken } = this.tokens;
    return isTokenExpired(accessToken) ? this.replaceAccessToken(accessToken) : accessToken;
  }

  /** Returns the successor of `rejectedToken`. Concurrent callers share one refresh request. */
  async replaceAccessToken(rejectedToken: string): Promise<string> {
    if (!this.tokens) throw SIGNED_OUT_ERROR;
    if (this.tokens.accessToken !== rejectedToken) {
      // A request of an earlier session must not be repeated as the member who signed in since.
      if (!this.replacedAccessTokens.has(rejectedToken)) throw SIGNED_OUT_ERROR;
      return this.tokens.accessToken;
    }
    this.pendingRefresh ??= this.rotateTokens(this.tokens).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async rotateTokens(previousTokens: Tokens): Promise<string> {
    // A sign-out or sign-in during the request makes its outcome obsolete.
    const isObsolete = () => this.tokens !== previousTokens;
    try {
      const nextTokens = await requestTokens(this.services, previousTokens.refreshToken);
      if (isObsolete()) throw SIGNED_OUT_ERROR;
      this.replacedAccessTokens.add(previousTokens.accessToken);
      await this.saveTokens(nextTokens);
      return nextTokens.accessToken;
    } catch (error) {
      if (getErrorStatus(error) === 401 && !isObsolete()) this.onSessionExpired();
      throw error;
    }
  }
}
