"""An English-only engine whose model ships in its package. For development and tests."""

import re
from collections.abc import Iterable, Iterator

from pocketsphinx import Decoder

from quorate.transcription.decoding import SPEECH_SAMPLE_RATE, Samples
from quorate.transcription.transcriber import RecognisedSegment

_FRAMES_PER_SEC = 100
_MAX_CHUNK_SEC = 28.0
_PHRASE_PAUSE_SEC = 0.4
_FILLER_PREFIXES = ("<", "[", "(")  # <sil>, [NOISE], (NULL)
_PRONUNCIATION_SUFFIX = re.compile(r"\(\d+\)$")


class PocketsphinxTranscriber:
    def __init__(self) -> None:
        self._decoder = Decoder(samprate=SPEECH_SAMPLE_RATE, loglevel="FATAL")

    def supports_language(self, language: str) -> bool:
        return language == "en"

    def get_max_chunk_sec(self, language: str) -> float:
        return _MAX_CHUNK_SEC

    def transcribe(self, samples: Samples, language: str) -> list[RecognisedSegment]:
        # The noise estimate of the previous call would make the result depend on the job order.
        self._decoder.reinit_feat()
        self._decoder.start_utt()
        try:
            self._decoder.process_raw(samples.tobytes(), full_utt=True)
        finally:
            self._decoder.end_utt()
        words = (
            RecognisedSegment(
                start_sec=entry.start_frame / _FRAMES_PER_SEC,
                end_sec=(entry.end_frame + 1) / _FRAMES_PER_SEC,
                text=_PRONUNCIATION_SUFFIX.sub("", entry.word),
            )
            for entry in self._decoder.seg() or []
            if not entry.word.startswith(_FILLER_PREFIXES)
        )
        return list(_join_phrases(words))


def _join_phrases(words: Iterable[RecognisedSegment]) -> Iterator[RecognisedSegment]:
    """Join consecutive `words` that are less than `_PHRASE_PAUSE_SEC` apart."""
    phrase = None
    for word in words:
        if phrase and word.start_sec - phrase.end_sec < _PHRASE_PAUSE_SEC:
            phrase = RecognisedSegment(phrase.start_sec, word.end_sec, f"{phrase.text} {word.text}")
            continue
        if phrase:
            yield phrase
        phrase = word
    if phrase:
        yield phrase
