import { isUnavailableError } from "../../shared/api/errors";
import type { MinutesDetail } from "../../shared/api/generated";
import type { MinutesDraft } from "../../store/minutesDraftsSlice";

export const MAX_MINUTES_LENGTH = 200_000;

/** Why the server would refuse a draft. */
type DraftProblem = "unavailable" | "locked" | "conflict" | "tooLong";

/** The server counts code points, of which a string has at most `length`. */
function isTooLong(html: string): boolean {
  return html.length > MAX_MINUTES_LENGTH && [...html].length > MAX_MINUTES_LENGTH;
}

/** A refused save refetches the minutes, so `minutes` and `loadError` explain every refusal. */
export function findDraftProblem(
  draft: MinutesDraft | undefined,
  minutes: MinutesDetail | undefined,
  loadError: unknown,
): DraftProblem | undefined {
  if (!draft) return undefined;
  if (isUnavailableError(loadError)) return "unavailable";
  if (minutes && !minutes.canEdit) return "locked";
  // While a save is unconfirmed, the newer version may be that save.
  if (minutes && minutes.version > draft.baseVersion && draft.unconfirmedHtml === null) {
    return "conflict";
  }
  return isTooLong(draft.html) ? "tooLong" : undefined;
}
