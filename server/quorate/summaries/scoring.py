"""Clause scores: lexical centrality for every language, and linear classifiers for English."""

import json
import math
from collections import Counter
from collections.abc import Mapping, Sequence
from functools import cache
from pathlib import Path
from typing import Literal

from quorate.summaries.clauses import Clause
from quorate.summaries.cues import Cue
from quorate.summaries.languages.english import ENGLISH
from quorate.summaries.languages.rules import parse_words

Target = Literal["summary", "decision", "task"]
Features = dict[str, float]
Weights = Mapping[Target, Mapping[str, float]]

WEIGHTS_PATH = Path(__file__).with_name("english_weights.json")

# The only words that can name a feature. Every other word becomes "*", so the weights cannot
# contain the vocabulary of the training meetings' topic.
FEATURE_VOCABULARY = (
    ENGLISH.stop_words
    | ENGLISH.generic_words
    | parse_words(
        """meeting minutes agenda discuss discussed decide decided decision decisions agree agreed
        work working together use using keep include present presentation report send prepare
        find ask task tasks action actions plan goal aim important problem issue idea"""
    )
)
_POSITION_THRESHOLDS = (0.05, 0.15, 0.3, 0.5, 0.7, 0.8, 0.9, 0.95)
_LENGTH_THRESHOLDS = (4, 7, 10, 15, 22, 30)
_CONTEXT_RADII = (2, 8)


def compute_centralities(clauses: Sequence[Clause]) -> list[float]:
    """Return, per clause, how much its content words recur in the transcript, from 0 to 1."""
    clause_counts = Counter(token for clause in clauses for token in clause.content_tokens)
    scores = [
        math.fsum(math.log1p(clause_counts[token]) for token in clause.content_tokens)
        / math.sqrt(len(clause.words) + 5)
        for clause in clauses
    ]
    max_score = max(scores, default=0.0) or 1.0
    return [score / max_score for score in scores]


def extract_features(clauses: Sequence[Clause], cues: Sequence[Sequence[Cue]]) -> list[Features]:
    """Return the features of each English clause. `cues[i]` belongs to `clauses[i]`."""
    centralities = compute_centralities(clauses)
    rows = []
    for index, clause in enumerate(clauses):
        tokens = [word.token if word.token in FEATURE_VOCABULARY else "*" for word in clause.words]
        position = clause.words[0].index / (clauses[-1].words[-1].index + 1)
        names = [
            "bias",
            *(f"word:{token}" for token in tokens),
            *(f"pair:{a} {b}" for a, b in zip(["^", *tokens], tokens, strict=False)),
            *(f"position>{limit}" for limit in _POSITION_THRESHOLDS if position > limit),
            *(f"length>{limit}" for limit in _LENGTH_THRESHOLDS if len(tokens) > limit),
            *(f"cue:{cue.kind}:explicit={cue.is_explicit}" for cue in cues[index]),
        ]
        features = dict.fromkeys(names, 1.0)
        features["centrality"] = 4 * centralities[index]
        features["content_ratio"] = 2 * len(clause.content_tokens) / len(tokens)
        features["question"] = float(clause.is_question)
        for radius in _CONTEXT_RADII:
            window = range(max(0, index - radius), min(len(clauses), index + radius + 1))
            neighbours = [other for other in window if other != index]
            kind_counts = Counter(cue.kind for other in neighbours for cue in cues[other])
            for kind, count in kind_counts.items():
                features[f"context{radius}:{kind}"] = math.log1p(count)
            features[f"context{radius}:centrality"] = (
                2 * sum(centralities[other] for other in neighbours) / radius
            )
            for other in neighbours if radius == _CONTEXT_RADII[-1] else ():
                for token in clauses[other].content_tokens & FEATURE_VOCABULARY:
                    features[f"context:{token}"] = 0.5
        rows.append(features)
    return rows


def predict_probability(features: Features, weights: Mapping[str, float]) -> float:
    logit = math.fsum(weights.get(name, 0.0) * value for name, value in features.items())
    return 1 / (1 + math.exp(-logit))


@cache
def load_weights() -> Weights:
    weights: Weights = json.loads(WEIGHTS_PATH.read_text(encoding="utf-8"))["weights"]
    return weights
