import sys

import numpy as np
import pytest

from quorate.transcription.engines import load_transcriber
from quorate.transcription.errors import ProcessingError
from tests.support.audio import build_silence, load_speech


@pytest.fixture
def transcriber():
    return load_transcriber("pocketsphinx", "turbo")


def test_pocketsphinx_returns_words_without_markup(transcriber):
    (segment,) = transcriber.transcribe(load_speech("negation"), "en")
    assert segment.text == "we have not agreed to sell should we approve it"


def test_pocketsphinx_starts_a_segment_after_a_pause(transcriber):
    samples = np.concatenate([load_speech("hello"), build_silence(1), load_speech("hello")])
    start_times = [segment.start_sec for segment in transcriber.transcribe(samples, "en")]
    assert start_times == pytest.approx([0.1, 2.6], abs=0.2)


def test_missing_whisper_package_is_reported_with_the_install_command(monkeypatch):
    monkeypatch.setitem(sys.modules, "whisper", None)
    with pytest.raises(ProcessingError, match=r"requirements-whisper\.txt") as failure:
        load_transcriber("whisper", "turbo")
    assert failure.value.reason == "transcriber_unavailable"
