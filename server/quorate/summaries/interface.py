"""The contract between the recording pipeline and a summarisation engine."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

Language = Literal["en", "hi", "te", "kn", "es"]
LineKind = Literal["summary", "discussion_point", "decision", "task"]


@dataclass(frozen=True)
class Segment:
    """Transcribed speech that begins `start_sec` seconds into the recording."""

    start_sec: float
    text: str


@dataclass(frozen=True)
class SummaryLine:
    """One output line. `start_sec` is that of the segment containing its first word."""

    kind: LineKind
    text: str
    start_sec: float


class Summariser(Protocol):
    def summarise(self, segments: Sequence[Segment], language: Language) -> list[SummaryLine]:
        """Return lines grouped by kind, each group in time order. The list can be empty."""
        ...
