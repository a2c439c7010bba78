"""The structure of one language's word lists and patterns.

Patterns run on normalised text: NFC, lower case, no punctuation, single spaces between words.
"""

import re
import unicodedata
from dataclasses import dataclass

NO_MATCH = re.compile(r"(?!)")


def compile_phrases(*alternatives: str) -> re.Pattern[str]:
    r"""Compile `alternatives` into one pattern that matches whole words only.

    Word boundaries are whitespace, because `\b` also matches at Indic vowel signs.
    """
    source = unicodedata.normalize("NFC", "|".join(alternatives))
    return re.compile(rf"(?<!\S)(?:{source})(?!\S)")


def parse_words(text: str) -> frozenset[str]:
    return frozenset(unicodedata.normalize("NFC", text).split())


@dataclass(frozen=True, kw_only=True)
class LanguageRules:
    # Hesitation sounds, removed everywhere.
    fillers: frozenset[str]
    # Discourse markers, removed from both ends of a clause.
    connectors: frozenset[str]
    # Function words. An immediate repetition of one is a disfluency.
    stop_words: frozenset[str]
    # Greetings, numerals and other words that do not identify a topic.
    generic_words: frozenset[str]

    # A clause boundary precedes a `clause_start` match and follows a `clause_end` word, unless
    # the previous word matches `binds_next` or the following words match `binds_previous`.
    clause_start: re.Pattern[str] = NO_MATCH
    clause_end: re.Pattern[str] = NO_MATCH
    binds_next: re.Pattern[str]
    binds_previous: re.Pattern[str] = NO_MATCH

    # Explicit cues are sufficient for a proposal; implicit cues also need a classifier score.
    explicit_decision: re.Pattern[str]
    explicit_task: re.Pattern[str]
    implicit_decision: re.Pattern[str] = NO_MATCH
    implicit_task: re.Pattern[str] = NO_MATCH

    # A match anywhere in the clause rejects a proposal.
    question: re.Pattern[str]
    condition: re.Pattern[str]
    hedge: re.Pattern[str]
    # Hearsay, denial, habit or an earlier occasion. It also rejects the clause that it introduces.
    attribution: re.Pattern[str]
    # Searched in the text before and after the cue, so "decided not to renew" is accepted.
    veto_before_cue: re.Pattern[str]
    veto_after_cue: re.Pattern[str]

    def is_content_word(self, token: str) -> bool:
        return len(token) > 1 and not (
            token in self.stop_words
            or token in self.generic_words
            or token in self.connectors
            or token.isdigit()
        )
