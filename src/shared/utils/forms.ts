import type { TFunction } from "i18next";
import { string } from "yup";

/** The server's limit for the title of a meeting, task or risk. */
export const MAX_TITLE_LENGTH = 200;

/** Returns the schema of a trimmed text of at most `maxLength` characters. */
export function buildTextSchema(t: TFunction, maxLength: number) {
  // The server counts code points; yup's `max` counts UTF-16 units.
  return string()
    .trim()
    .test(
      "maxLength",
      t("common.validation.maxLength", { count: maxLength }),
      (text = "") => [...text].length <= maxLength,
    );
}

/** Omits unchanged fields, so that a save keeps another member's concurrent edit to them. */
export function getChangedFields<Body extends object>(
  initialBody: Body,
  body: Body,
): Partial<Body> {
  const changedFields: Partial<Body> = {};
  for (const name in body) {
    if (JSON.stringify(body[name]) !== JSON.stringify(initialBody[name])) {
      changedFields[name] = body[name];
    }
  }
  return changedFields;
}
