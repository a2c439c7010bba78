import Fuse from "fuse.js";

import type { CachedDocument } from "./cachedDocuments";
import type { Hit } from "./rows";
import { buildExcerptText, normaliseText, splitWords } from "../../../shared/utils/textSearch";

/** Fuse splits a pattern above 32 characters, and accepts a text that has any one of the parts. */
const PATTERN_PARTS = /[^]{1,32}/g;

/** Adds the text around a word that the title lacks, as the server does. */
function addExcerpt({ hit, title, texts }: CachedDocument, words: string[]): Hit {
  const missingWord = words.find((word) => !normaliseText(title).includes(word));
  if (!missingWord || hit.group === "decisions") return hit;

  const match = texts.find(({ text }) => normaliseText(text).includes(missingWord));
  if (!match) return hit;
  const text = buildExcerptText(match.text, [missingWord]);
  return { ...hit, excerpt: { source: match.source, sourceId: hit.id, text } };
}

/** Indexes `documents`, and returns the function that finds those with all of the normalised `words`. */
export function createOfflineSearch(documents: CachedDocument[]): (words: string[]) => Hit[] {
  const items = documents.map((document) => {
    const fullText = [document.title, ...document.texts.map(({ text }) => text)].join("\n");
    return { document, words: splitWords(fullText).join(" ") };
  });
  // Exact substrings of normalised text. Fuse's `ignoreDiacritics` would strip Indic vowel signs.
  const fuse = new Fuse(items, {
    keys: ["words"],
    threshold: 0,
    ignoreLocation: true,
    isCaseSensitive: true,
    shouldSort: false,
  });

  return (words) => {
    const patterns = words.flatMap((word) => word.match(PATTERN_PARTS) ?? []);
    if (patterns.length === 0) return [];
    return fuse
      .search({ $and: patterns.map((pattern) => ({ words: pattern })) })
      .map(({ item }) => addExcerpt(item.document, words));
  };
}
