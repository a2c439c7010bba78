"""Segmentation of a word sequence into clauses, with or without punctuation."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from quorate.summaries.interface import Segment
from quorate.summaries.languages.rules import LanguageRules
from quorate.summaries.words import Word, read_words

# A sentence longer than this is treated as unpunctuated.
_MAX_SENTENCE_WORDS = 60
_MIN_CLAUSE_WORDS = 3
_LOOKAHEAD_WORDS = 6
# Without punctuation, a longer run is taken to include the clause that its attribution introduces.
_MAX_ATTRIBUTION_WORDS = 5


@dataclass(frozen=True)
class Clause:
    words: tuple[Word, ...]
    content_tokens: frozenset[str]
    is_question: bool
    # False for the parts of a run that was cut at _MAX_SENTENCE_WORDS: a negation or condition
    # that governs one part can be in another.
    is_complete: bool

    @cached_property
    def normalised_text(self) -> str:
        return _join_tokens(self.words)

    @property
    def text(self) -> str:
        first, *rest = (word.text for word in self.words)
        return " ".join([first.capitalize() if first.islower() else first, *rest]).rstrip(",;:")


def split_clauses(segments: Sequence[Segment], rules: LanguageRules) -> list[Clause]:
    """Return the clauses of `segments` in time order."""
    clauses = []
    for sentence in _split_sentences(read_words(segments, rules)):
        is_punctuated = sentence[-1].ends_sentence and len(sentence) <= _MAX_SENTENCE_WORDS
        has_question_mark = is_punctuated and any(word.has_question_mark for word in sentence)
        runs = [sentence] if has_question_mark else _split_runs(sentence, is_punctuated, rules)
        for run in runs:
            for offset in range(0, len(run), _MAX_SENTENCE_WORDS):
                part = run[offset : offset + _MAX_SENTENCE_WORDS]
                if words := _strip_connectors(part, rules):
                    clauses.append(_build_clause(words, len(part) == len(run), rules))
    return clauses


def _split_sentences(words: Sequence[Word]) -> Iterator[list[Word]]:
    """Split at terminal punctuation and silence; a sentence can span segments."""
    sentence: list[Word] = []
    for word in words:
        if sentence and (sentence[-1].ends_sentence or word.follows_silence):
            yield sentence
            sentence = []
        sentence.append(word)
    if sentence:
        yield sentence


def _split_runs(
    sentence: Sequence[Word], is_punctuated: bool, rules: LanguageRules
) -> Iterator[Sequence[Word]]:
    start = 0
    has_consequence = False
    for index in range(1, len(sentence)):
        if not _is_boundary(sentence, index, is_punctuated, rules):
            continue
        run = _strip_connectors(sentence[start:index], rules)
        is_pause = sentence[index].starts_segment and not is_punctuated
        if len(run) < _MIN_CLAUSE_WORDS and not is_pause:
            continue
        # A condition is never split from its consequence. In a punctuated sentence, a condition,
        # hedge or initial negation governs every later clause.
        text = _join_tokens(run[-_MAX_SENTENCE_WORDS:])
        if is_punctuated and (rules.hedge.search(text) or rules.veto_before_cue.match(text)):
            continue
        if rules.attribution.search(text) and (is_punctuated or len(run) <= _MAX_ATTRIBUTION_WORDS):
            continue
        if rules.condition.search(text):
            is_coordinated = sentence[index - 1].token in rules.connectors
            is_pending = not has_consequence and not rules.clause_end.search(run[-1].token)
            has_consequence = True
            if is_punctuated or is_coordinated or is_pending:
                continue
        yield sentence[start:index]
        start = index
        has_consequence = False
    yield sentence[start:]


def _is_boundary(
    sentence: Sequence[Word], index: int, is_punctuated: bool, rules: LanguageRules
) -> bool:
    previous = sentence[index - 1]
    if is_punctuated and not (
        previous.token in rules.connectors
        or sentence[index].token in rules.connectors
        or previous.text.endswith((",", ";"))
    ):
        return False
    following_text = _join_tokens(sentence[index : index + _LOOKAHEAD_WORDS])
    if rules.binds_next.fullmatch(previous.token) or rules.binds_previous.match(following_text):
        return False
    return bool(
        (sentence[index].starts_segment and not is_punctuated)
        or rules.clause_end.fullmatch(previous.token)
        or rules.clause_start.match(following_text)
    )


def _strip_connectors(words: Sequence[Word], rules: LanguageRules) -> Sequence[Word]:
    start, end = 0, len(words)
    while start < end and words[start].token in rules.connectors:
        if words[start].has_question_mark:
            break
        start += 1
    while start < end and words[end - 1].token in rules.connectors:
        # A final "well" or "okay" that ends a sentence is part of it: "It went well."
        if words[end - 1].ends_sentence:
            break
        end -= 1
    return words[start:end]


def _build_clause(words: Sequence[Word], is_complete: bool, rules: LanguageRules) -> Clause:
    return Clause(
        words=tuple(words),
        content_tokens=frozenset(word.token for word in words if rules.is_content_word(word.token)),
        is_question=any(word.has_question_mark for word in words)
        or bool(rules.question.search(_join_tokens(words))),
        is_complete=is_complete,
    )


def _join_tokens(words: Sequence[Word]) -> str:
    return " ".join(word.token for word in words)
