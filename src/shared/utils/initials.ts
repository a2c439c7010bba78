// A letter with its combining marks; a virama joins the next letter into the same syllable.
const FIRST_SYLLABLE = /[\p{L}\p{N}](?:\p{M}*[\u094D\u0C4D\u0CCD]\p{L})*\p{M}*/u;

/**
 * Returns the initials of the first and last word of `name`. A script without letter case gives
 * one syllable, since two would read as a word and overflow an avatar.
 */
export function getInitials(name: string): string {
  const syllables = name.split(/\s+/).flatMap((word) => FIRST_SYLLABLE.exec(word)?.[0] ?? []);
  const [first = "", ...rest] = syllables;
  const hasLetterCase = first.toUpperCase() !== first.toLowerCase();
  return hasLetterCase ? (first + (rest.at(-1) ?? "")).toUpperCase() : first;
}
