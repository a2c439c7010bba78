"""Detection of asserted decisions and commitments in a clause."""

import re
from dataclasses import dataclass
from typing import Literal

from quorate.summaries.clauses import Clause
from quorate.summaries.languages.rules import LanguageRules

ProposalKind = Literal["decision", "task"]


@dataclass(frozen=True)
class Cue:
    kind: ProposalKind
    is_explicit: bool


def find_cues(clause: Clause, rules: LanguageRules) -> list[Cue]:
    """Return the first explicit cue that `clause` asserts, or else its implicit cues.

    Questions, conditions, hedges, attributions and negated cues produce an empty list.
    """
    text = clause.normalised_text
    if clause.is_question or not clause.is_complete:
        return []
    if rules.condition.search(text) or rules.hedge.search(text):
        return []
    if rules.attribution.search(text):
        return []
    if _is_asserted(rules.explicit_decision, text, rules):
        return [Cue("decision", is_explicit=True)]
    if _is_asserted(rules.explicit_task, text, rules):
        return [Cue("task", is_explicit=True)]
    patterns: dict[ProposalKind, re.Pattern[str]] = {
        "decision": rules.implicit_decision,
        "task": rules.implicit_task,
    }
    return [
        Cue(kind, is_explicit=False)
        for kind, pattern in patterns.items()
        if _is_asserted(pattern, text, rules)
    ]


def _is_asserted(pattern: re.Pattern[str], text: str, rules: LanguageRules) -> bool:
    """Return whether `pattern` matches `text` without a veto, and the match has an object."""
    match = pattern.search(text)
    if not match:
        return False
    before, after = text[: match.start()].strip(), text[match.end() :].strip()
    # The subject can be inside the match ("nobody will"), so its first word is checked too.
    if rules.veto_before_cue.search(before) or rules.veto_before_cue.fullmatch(match[0].split()[0]):
        return False
    if rules.veto_after_cue.search(after):
        return False
    return any(rules.is_content_word(token) for token in f"{before} {after}".split())
