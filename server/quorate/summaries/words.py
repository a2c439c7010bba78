"""Tokenisation of transcript segments, and removal of disfluencies."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace

from quorate.summaries.interface import Segment
from quorate.summaries.languages.rules import LanguageRules

_PUNCTUATION = ".,;:!?¿¡।॥…\"'“”‘«»()[]-–—"
_TRANSLATION = str.maketrans({"\u2019": "'", "\u200c": None, "\u200d": None})
_TERMINATOR = re.compile(r"(?:[!?।॥]|(?<!\.)\.)[\"'”»)]*$")
_ABBREVIATION = re.compile(r"(?i:mrs?|ms|dr|dra|prof|rs|sr|sra|st|vs|e\.g|i\.e|डॉ|रु|రూ|ರೂ)\.")
_INITIAL = re.compile(r"[A-Z]\.")
_MERIDIEM = re.compile(r"[ap]\.m\.")

# A segment has no end time, so silence is inferred from its word count and the next start.
_MAX_SEC_PER_WORD = 1.0
_MAX_PAUSE_SEC = 8.0


@dataclass(frozen=True)
class Word:
    text: str
    token: str
    # Position among all whitespace-separated words of the transcript.
    index: int
    start_sec: float
    starts_segment: bool
    follows_silence: bool
    ends_sentence: bool
    has_question_mark: bool


def normalise_token(text: str) -> str:
    return unicodedata.normalize("NFC", text.translate(_TRANSLATION)).lower().strip(_PUNCTUATION)


def read_words(segments: Sequence[Segment], rules: LanguageRules) -> list[Word]:
    """Return the words of `segments` in time order, without fillers and stuttered words."""
    words: list[Word] = []
    word_index = 0
    latest_end_sec = 0.0
    for segment in sorted(segments, key=lambda segment: segment.start_sec):
        texts = segment.text.split()
        previous_count = len(words)
        for text, next_text in zip(texts, [*texts[1:], ""], strict=False):
            starts_segment = len(words) == previous_count
            word = Word(
                text=text,
                token=normalise_token(text),
                index=word_index,
                start_sec=segment.start_sec,
                starts_segment=starts_segment,
                follows_silence=starts_segment and segment.start_sec > latest_end_sec,
                ends_sentence=_is_sentence_end(text, next_text),
                has_question_mark="?" in text or "¿" in text,
            )
            word_index += 1
            if not _is_disfluency(word, words[-1] if words else None, rules):
                words.append(word)
            elif words and word.ends_sentence and not starts_segment:
                words[-1] = replace(
                    words[-1], ends_sentence=True, has_question_mark=word.has_question_mark
                )
        latest_end_sec = segment.start_sec + len(texts) * _MAX_SEC_PER_WORD + _MAX_PAUSE_SEC
    return words


def _is_sentence_end(text: str, next_text: str) -> bool:
    if _ABBREVIATION.fullmatch(text) or (_INITIAL.fullmatch(text) and next_text.istitle()):
        return False
    if _MERIDIEM.fullmatch(text) and next_text.islower():
        return False
    return bool(_TERMINATOR.search(text))


def _is_disfluency(word: Word, previous: Word | None, rules: LanguageRules) -> bool:
    if not word.token or word.token in rules.fillers:
        return True
    return (
        previous is not None
        and not word.starts_segment
        and previous.text.lower() == word.text.lower() == word.token
        and word.token in rules.stop_words
    )
