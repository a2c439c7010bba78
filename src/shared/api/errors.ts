import type { FetchBaseQueryError } from "@reduxjs/toolkit/query";
import type { ParseKeys } from "i18next";

import { i18n } from "../../core/i18n";
import { en } from "../../core/i18n/locales/en";
import type { ErrorBody } from "./generated";

/** The error of a request that was not sent because the device is offline. */
export const OFFLINE_ERROR: FetchBaseQueryError = {
  status: "FETCH_ERROR",
  error: "The device is offline.",
};

export const TIMEOUT_ERROR: FetchBaseQueryError = {
  status: "TIMEOUT_ERROR",
  error: "The request timed out.",
};

export function isQueryError(error: unknown): error is FetchBaseQueryError {
  return typeof error === "object" && error !== null && "status" in error;
}

/** Returns the `{code, fields, retryAt}` that the server sent, or an empty object. */
export function getErrorBody(error: unknown): Partial<ErrorBody> {
  return isQueryError(error) && typeof error.data === "object" ? (error.data ?? {}) : {};
}

/** Returns the HTTP status, or undefined if no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  if (!isQueryError(error)) return undefined;
  if (error.status === "PARSING_ERROR") return error.originalStatus;
  return typeof error.status === "number" ? error.status : undefined;
}

export function isOfflineError(error: unknown): boolean {
  return isQueryError(error) && error.status === "FETCH_ERROR";
}

/** True for 403 and 404: the record is deleted, hidden from the member, or switched off. */
export function isUnavailableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 403 || status === 404;
}

function findTranslation(keys: string[]): string | undefined {
  const key = keys.find((candidate) => i18n.exists(candidate));
  return key && i18n.t(key as ParseKeys);
}

/** Looks `code` up in the `errors` or `fieldErrors` object of every locale file. */
function translateCode(group: "errors" | "fieldErrors", code: string): string | undefined {
  return findTranslation(Object.keys(en).map((section) => `${section}.${group}.${code}`));
}

/** Returns a sentence for the user, in the current language, for any thrown or returned error. */
export function getErrorMessage(error: unknown): string {
  if (isOfflineError(error)) return i18n.t("errors.offline");
  if (isQueryError(error) && error.status === "TIMEOUT_ERROR") return i18n.t("errors.timeout");

  const { code } = getErrorBody(error);
  const status = getErrorStatus(error) ?? 0;
  return (
    (code && translateCode("errors", code)) ||
    findTranslation([`errors.status.${status}`]) ||
    i18n.t(status >= 500 ? "errors.server" : "errors.unknown")
  );
}

/** Returns translated messages by field name, in the shape of formik's `setErrors`. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(getErrorBody(error).fields ?? {}).map(([fieldName, code]) => [
      fieldName,
      translateCode("fieldErrors", code) ?? i18n.t("errors.invalidField"),
    ]),
  );
}
