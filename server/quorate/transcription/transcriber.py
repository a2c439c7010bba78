from dataclasses import dataclass
from typing import Protocol

from quorate.transcription.decoding import Samples


@dataclass(frozen=True)
class RecognisedSegment:
    """A phrase, with times relative to the start of the transcribed samples."""

    start_sec: float
    end_sec: float
    text: str


class Transcriber(Protocol):
    """A speech recognition engine. `language` is an ISO 639-1 code."""

    def supports_language(self, language: str) -> bool: ...

    def get_max_chunk_sec(self, language: str) -> float:
        """Return the longest duration that `transcribe` accepts for `language`."""

    def transcribe(self, samples: Samples, language: str) -> list[RecognisedSegment]:
        """Recognise mono `samples` at `SPEECH_SAMPLE_RATE`, independently of earlier calls."""
