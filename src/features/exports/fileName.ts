import { type DateInput, parseDateTime } from "../../shared/utils/dates";

/** The file service keeps the last 60 characters of a name, so a longer title would lose its start. */
const MAX_TITLE_LENGTH = 44;

/** "Steering committee 2027-01-11.pdf". */
export function buildFileName(title: string, date: DateInput, extension: string): string {
  const shortTitle = [...title].slice(0, MAX_TITLE_LENGTH).join("").trim();
  return `${shortTitle} ${parseDateTime(date).toISODate()}.${extension}`;
}
