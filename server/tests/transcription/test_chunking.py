from itertools import chain, pairwise, repeat

import numpy as np
import pytest

from quorate.transcription.chunking import find_speech_chunks
from quorate.transcription.decoding import SPEECH_SAMPLE_RATE
from tests.support.audio import build_noise, build_silence, load_speech

SPEECH = load_speech("negation")
SPEECH_SEC = len(SPEECH) / SPEECH_SAMPLE_RATE
TONE = (8000 * np.sin(np.arange(10 * SPEECH_SAMPLE_RATE) * 0.2)).astype(np.int16)


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(build_silence(0), id="no samples"),
        pytest.param(build_silence(10), id="silence"),
        pytest.param(build_noise(40, amplitude=4000), id="loud noise"),
        pytest.param(TONE, id="tone"),
    ],
)
def test_audio_without_speech_has_no_chunk(samples):
    assert find_speech_chunks([samples], 28) == []


def test_speech_in_loud_noise_is_kept():
    samples = SPEECH // 2 + build_noise(SPEECH_SEC, amplitude=SPEECH.std() / 2)
    assert len(find_speech_chunks([samples], 28)) == 1


def test_speech_at_both_ends_of_a_long_silence_keeps_its_times():
    pause = chain(repeat(build_silence(10), 532), [build_silence(10 - SPEECH_SEC)])
    chunks = find_speech_chunks(chain([build_silence(10), SPEECH], pause, [SPEECH]), 28)
    assert [chunk.start_sec for chunk in chunks] == pytest.approx([10, 89 * 60], abs=0.5)


@pytest.mark.parametrize("max_chunk_sec", [8, 28])
def test_continuous_speech_is_covered_by_bounded_chunks(max_chunk_sec):
    chunks = find_speech_chunks([SPEECH] * 20, max_chunk_sec)
    assert (chunks[0].start_sec, chunks[-1].end_sec) == pytest.approx((0, 20 * SPEECH_SEC), abs=0.1)
    assert all(first.end_sec == second.start_sec for first, second in pairwise(chunks))
    assert max(chunk.end_sec - chunk.start_sec for chunk in chunks) <= max_chunk_sec


def test_cut_is_inside_a_pause():
    chunks = find_speech_chunks([SPEECH, SPEECH, build_silence(0.5), SPEECH], 8)
    assert chunks[0].end_sec == pytest.approx(2 * SPEECH_SEC + 0.25, abs=0.4)


def test_block_size_does_not_change_the_chunks():
    samples = np.concatenate([SPEECH, build_silence(3), SPEECH])
    assert find_speech_chunks(np.array_split(samples, 977), 28) == find_speech_chunks([samples], 28)
