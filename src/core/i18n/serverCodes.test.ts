import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { en } from "./locales/en";

const SERVER_DIRECTORY = join(__dirname, "../../../server/quorate");

const ERROR_CODE_PATTERNS = [
  /\b(?!InvalidField|NotFound)[A-Z]\w+Error\(\s*"([a-z_]+)",/g,
  /ErrorBody\(\s*code="(\w+)"/g,
];

const FIELD_CODE_PATTERNS = [
  /InvalidFieldError\(\s*[^,]+,\s*"(\w+)"/g,
  /build_field_error\(\s*"(\w+)"/g,
  /fields=\{[^:]+: "(\w+)"/g,
];

/** Codes that show the message of their HTTP status, or that the app never receives. */
const GENERIC_ERROR_CODES = [
  "forbidden",
  "incomplete_body",
  "internal_error",
  "invalid_input",
  "invalid_token",
  "org_code_taken",
  "rate_limited",
  "session_ended",
  "storage_unavailable",
  "summary_item_not_confirmable",
  "task_changed",
  "too_large",
  "unavailable",
  "upgrade_required",
  "version_conflict",
];

/** Field codes that show `errors.invalidField`. */
const GENERIC_FIELD_CODES = ["invalid"];

const serverSource = readdirSync(SERVER_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith(".py"))
  .map((path) => readFileSync(join(SERVER_DIRECTORY, path), "utf8"))
  .join("\n");

function findServerCodes(patterns) {
  const matches = patterns.flatMap((pattern) => [...serverSource.matchAll(pattern)]);
  return [...new Set(matches.map(([, code]) => code))];
}

describe.each([
  ["errors", ERROR_CODE_PATTERNS, GENERIC_ERROR_CODES],
  ["fieldErrors", FIELD_CODE_PATTERNS, GENERIC_FIELD_CODES],
])("%s", (group, patterns, genericCodes) => {
  const serverCodes = findServerCodes(patterns);
  const translatedCodes = Object.values(en).flatMap((section) => Object.keys(section[group] ?? {}));

  test("every server code is translated or listed as generic", () => {
    const knownCodes = [...translatedCodes, ...genericCodes];
    expect(serverCodes.filter((code) => !knownCodes.includes(code))).toEqual([]);
  });

  test("every generic code is found in the server's source", () => {
    expect(serverCodes).toEqual(expect.arrayContaining(genericCodes));
  });

  test("no code has two translations", () => {
    expect(translatedCodes).toEqual([...new Set(translatedCodes)]);
  });
});
