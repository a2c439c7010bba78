"""Transcript summarisation. The package has no database or settings dependency."""

from quorate.summaries.extractive import ExtractiveSummariser
from quorate.summaries.interface import Language, LineKind, Segment, Summariser, SummaryLine

__all__ = ["Language", "LineKind", "Segment", "Summariser", "SummaryLine", "get_summariser"]


def get_summariser() -> Summariser:
    """Return the engine that summary jobs use."""
    return ExtractiveSummariser()
