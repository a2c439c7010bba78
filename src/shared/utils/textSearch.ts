/** Latin combining accents and zero-width characters. Indic vowel signs distinguish words and stay. */
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u200b-\u200d\u2060\ufeff]/g;

/** A character with its marks, and the consonants that a Devanagari, Telugu or Kannada virama joins. */
const SYLLABLE = /[^](?:[\u094d\u0c4d\u0ccd][\u200c\u200d]?\p{L}|\p{M})*/gu;

const WORDS_BEFORE_MATCH = 4;
const EXCERPT_WORD_COUNT = 18;

/** Removes differences of case, Latin accents and Unicode form, as the server's `normalise_text` does. */
export function normaliseText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replaceAll("ς", "σ")
    .replace(IGNORED_CHARACTERS, "")
    .normalize("NFC");
}

/** Returns the distinct normalised words of `text`. */
export function splitWords(text: string): string[] {
  return [...new Set(normaliseText(text).match(/\S+/g))];
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` where the normalised `words` occur. It never cuts a syllable, which would break shaping. */
export function splitByMatches(text: string, words: string[]): TextSegment[] {
  if (words.length === 0) return [{ text, isMatch: false }];

  const syllables = text.match(SYLLABLE) ?? [];
  const normalisedSyllables = syllables.map(normaliseText);
  const normalisedText = normalisedSyllables.join("");
  const matchFlags = new Array<boolean>(normalisedText.length).fill(false);
  for (const word of words) {
    let index = normalisedText.indexOf(word);
    for (; index >= 0; index = normalisedText.indexOf(word, index + 1))
      matchFlags.fill(true, index, index + word.length);
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  syllables.forEach((syllable, index) => {
    const endOffset = offset + (normalisedSyllables[index]?.length ?? 0);
    const isMatch = matchFlags.slice(offset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += syllable;
    else segments.push({ text: syllable, isMatch });
    offset = endOffset;
  });
  return segments;
}

/** Returns the words of `text` around the first that contains one of the normalised `words`. */
export function buildExcerptText(text: string, words: string[]): string {
  const textWords: string[] = text.match(/\S+/g) ?? [];
  const matchIndex = textWords.findIndex((textWord) =>
    words.some((word) => normaliseText(textWord).includes(word)),
  );
  const startIndex = Math.max(0, matchIndex - WORDS_BEFORE_MATCH);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const prefix = startIndex > 0 ? "…" : "";
  const suffix = endIndex < textWords.length ? "…" : "";
  return prefix + textWords.slice(startIndex, endIndex).join(" ") + suffix;
}
