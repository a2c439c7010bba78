"""The extractive engine: every output line is a clause of the transcript."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from quorate.summaries.clauses import Clause, split_clauses
from quorate.summaries.cues import Cue, ProposalKind, find_cues
from quorate.summaries.interface import Language, LineKind, Segment, SummaryLine
from quorate.summaries.languages import RULES_BY_LANGUAGE
from quorate.summaries.scoring import (
    Target,
    Weights,
    compute_centralities,
    extract_features,
    load_weights,
    predict_probability,
)

_MAX_SUMMARY_LINES = 5
_MIN_DISCUSSION_SECTIONS = 10
_MAX_DISCUSSION_SECTIONS = 20
_WORDS_PER_DISCUSSION_SECTION = 1000
_MIN_LINE_WORDS = 4
_MIN_LINE_CONTENT_WORDS = 2
_MAX_TOPIC_OVERLAP = 0.5
# Implicit cues count only among this many best candidates of a kind. Explicit cues have no limit.
_MAX_IMPLICIT_RANK = 5
_MIN_IMPLICIT_PROBABILITY: dict[ProposalKind, float] = {"decision": 0.08, "task": 0.05}


@dataclass(frozen=True)
class _Candidate:
    clause: Clause
    cues: Sequence[Cue]
    scores: dict[Target, float]


class ExtractiveSummariser:
    def __init__(self, english_weights: Weights | None = None) -> None:
        self._english_weights = english_weights or load_weights()

    def summarise(self, segments: Sequence[Segment], language: Language) -> list[SummaryLine]:
        return [
            SummaryLine(kind, clause.text, clause.words[0].start_sec)
            for kind, clauses in self.rank_clauses(segments, language).items()
            for clause in sorted(clauses, key=lambda clause: clause.words[0].index)
        ]

    def rank_clauses(
        self, segments: Sequence[Segment], language: Language
    ) -> dict[LineKind, list[Clause]]:
        """Return the selected clauses of each kind. Proposals are in descending score order."""
        candidates = self._score_clauses(segments, language)
        tasks = _select_proposals(candidates, "task", excluded=[])
        decisions = _select_proposals(candidates, "decision", excluded=tasks)
        informative = [item for item in candidates if _is_informative(item.clause)]
        summary = _select_summary(informative)
        return {
            "summary": summary,
            "discussion_point": _select_discussion_points(
                informative, [*summary, *decisions, *tasks]
            ),
            "decision": decisions,
            "task": tasks,
        }

    def _score_clauses(self, segments: Sequence[Segment], language: Language) -> list[_Candidate]:
        if language not in RULES_BY_LANGUAGE:
            raise ValueError(f"language must be one of {list(RULES_BY_LANGUAGE)}, got {language!r}")
        rules = RULES_BY_LANGUAGE[language]
        clauses = split_clauses(segments, rules)
        cues = [find_cues(clause, rules) for clause in clauses]
        scores: list[dict[Target, float]] = [
            {"summary": centrality, "decision": centrality, "task": centrality}
            for centrality in compute_centralities(clauses)
        ]
        if language == "en":
            weights = self._english_weights
            rows = extract_features(clauses, cues)
            for clause, features, score in zip(clauses, rows, scores, strict=True):
                score["decision"] = predict_probability(features, weights["decision"])
                score["task"] = predict_probability(features, weights["task"])
                # The classifier and centrality both grow with length; the divisor offsets that.
                score["summary"] *= predict_probability(features, weights["summary"])
                score["summary"] /= math.sqrt(len(clause.words))
        return [_Candidate(*fields) for fields in zip(clauses, cues, scores, strict=True)]


def _select_proposals(
    candidates: Sequence[_Candidate], kind: ProposalKind, excluded: Sequence[Clause]
) -> list[Clause]:
    # Only an exact repetition is a duplicate: one differing name, number or "not" matters.
    seen_texts = {clause.normalised_text for clause in excluded}
    selected: list[Clause] = []
    for item in _sort_by_score(candidates, kind):
        is_accepted = Cue(kind, is_explicit=True) in item.cues or (
            Cue(kind, is_explicit=False) in item.cues
            and len(selected) < _MAX_IMPLICIT_RANK
            and item.scores[kind] >= _MIN_IMPLICIT_PROBABILITY[kind]
        )
        if is_accepted and item.clause.normalised_text not in seen_texts:
            seen_texts.add(item.clause.normalised_text)
            selected.append(item.clause)
    return selected


def _select_summary(candidates: Sequence[_Candidate]) -> list[Clause]:
    line_count = min(_MAX_SUMMARY_LINES, 2 + len(candidates) // 10)
    selected: list[Clause] = []
    for item in _sort_by_score(candidates, "summary"):
        if len(selected) == line_count:
            break
        if not item.clause.is_question and not _is_redundant(item.clause, selected):
            selected.append(item.clause)
    return selected


def _select_discussion_points(
    candidates: Sequence[_Candidate], excluded: Sequence[Clause]
) -> list[Clause]:
    """Return the best new clause of each equal section, so the whole meeting is covered."""
    word_count = sum(len(item.clause.words) for item in candidates)
    section_count = min(
        _MAX_DISCUSSION_SECTIONS,
        max(_MIN_DISCUSSION_SECTIONS, word_count // _WORDS_PER_DISCUSSION_SECTION),
    )
    selected: list[Clause] = []
    for section_index in range(section_count):
        start = len(candidates) * section_index // section_count
        end = len(candidates) * (section_index + 1) // section_count
        for item in _sort_by_score(candidates[start:end], "summary"):
            if not _is_redundant(item.clause, [*excluded, *selected]):
                selected.append(item.clause)
                break
    return selected


def _sort_by_score(candidates: Iterable[_Candidate], target: Target) -> list[_Candidate]:
    return sorted(candidates, key=lambda item: -item.scores[target])


def _is_informative(clause: Clause) -> bool:
    return (
        len(clause.words) >= _MIN_LINE_WORDS
        and len(clause.content_tokens) >= _MIN_LINE_CONTENT_WORDS
    )


def _is_redundant(clause: Clause, selected: Iterable[Clause]) -> bool:
    max_shared_count = _MAX_TOPIC_OVERLAP * len(clause.content_tokens)
    return any(
        len(clause.content_tokens & other.content_tokens) > max_shared_count for other in selected
    )
