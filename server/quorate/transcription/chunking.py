"""Speech detection: cuts a recording at silence into chunks that can be transcribed separately."""

from array import array
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from pocketsphinx import Vad

from quorate.transcription.decoding import SPEECH_SAMPLE_RATE, Samples

_FRAME_SEC = 0.03
_FRAME_SAMPLE_COUNT = round(_FRAME_SEC * SPEECH_SAMPLE_RATE)
_FRAME_WINDOW = np.hanning(_FRAME_SAMPLE_COUNT)
_SPEECH_BAND_BINS = slice(round(250 * _FRAME_SEC), round(2500 * _FRAME_SEC))  # 250 to 2,500 Hz.
_PADDING_FRAME_COUNT = 10  # Kept on both sides of speech, for soft onsets and endings.
_MAX_PAUSE_FRAME_COUNT = 66  # A longer pause ends a chunk: engines invent text on silence.
_MIN_VOICED_FRAME_COUNT = 8  # A shorter sound is a click.
_SMOOTHING_FRAME_COUNT = 5  # About one syllable.
_MIN_MODULATION_DB = 2.5  # Hum, hiss and tones pass the detector, but their level is constant.


@dataclass(frozen=True)
class SpeechChunk:
    start_sec: float
    end_sec: float


def find_speech_chunks(blocks: Iterable[Samples], max_chunk_sec: float) -> list[SpeechChunk]:
    """Return the ordered, disjoint spans of `blocks` that hold speech, up to `max_chunk_sec` each.

    `blocks` is audio at `SPEECH_SAMPLE_RATE`. Only five bytes per 30 ms frame stay in memory.
    """
    levels_db, is_voiced = _analyse_frames(blocks)
    max_frame_count = int(max_chunk_sec / _FRAME_SEC)
    return [
        SpeechChunk(round(start * _FRAME_SEC, 2), round(end * _FRAME_SEC, 2))
        for region in _find_voiced_regions(is_voiced)
        for start, end in _split_region(region, levels_db, max_frame_count)
        if _is_speech(levels_db[start:end][is_voiced[start:end]])
    ]


def _analyse_frames(blocks: Iterable[Samples]) -> tuple[NDArray[np.float32], NDArray[np.bool_]]:
    """Return each frame's level and the voice activity detector's result for it."""
    detector = Vad(Vad.MEDIUM_LOOSE, SPEECH_SAMPLE_RATE, _FRAME_SEC)
    levels_db = array("f")
    is_voiced = bytearray()
    remainder: Samples = np.empty(0, np.int16)
    for block in blocks:
        samples = np.concatenate([remainder, block])
        complete_count = len(samples) - len(samples) % _FRAME_SAMPLE_COUNT
        frames = samples[:complete_count].reshape(-1, _FRAME_SAMPLE_COUNT)
        remainder = samples[complete_count:]
        levels_db.extend(_measure_speech_band_levels(frames))
        is_voiced.extend(detector.is_speech(frame.tobytes()) for frame in frames)
    return np.asarray(levels_db, np.float32), np.frombuffer(is_voiced, np.bool_)


def _measure_speech_band_levels(frames: Samples) -> NDArray[np.float64]:
    """Return the level of each row of `frames` in dB, without rumble below or hiss above speech."""
    spectrum = np.fft.rfft(frames * _FRAME_WINDOW)[:, _SPEECH_BAND_BINS]
    return np.asarray(10 * np.log10(np.square(np.abs(spectrum)).mean(axis=1) + 1))


def _find_voiced_regions(is_voiced: NDArray[np.bool_]) -> Iterator[tuple[int, int]]:
    """Yield padded (start, end) frame indices of the voiced runs between long pauses."""
    indices = np.flatnonzero(is_voiced)
    if indices.size == 0:
        return
    for run in np.split(indices, np.flatnonzero(np.diff(indices) > _MAX_PAUSE_FRAME_COUNT) + 1):
        yield (
            max(0, int(run[0]) - _PADDING_FRAME_COUNT),
            min(len(is_voiced), int(run[-1]) + 1 + _PADDING_FRAME_COUNT),
        )


def _split_region(
    region: tuple[int, int], levels_db: NDArray[np.float32], max_frame_count: int
) -> Iterator[tuple[int, int]]:
    """Cut `region` at the lowest level in the second half of each `max_frame_count` frames."""
    start, end = region
    while end - start > max_frame_count:
        search_start = start + max_frame_count // 2
        smoothed_db = _smooth_levels(levels_db[search_start : start + max_frame_count])
        cut = search_start + int(smoothed_db.argmin()) + _SMOOTHING_FRAME_COUNT // 2
        yield start, cut
        start = cut
    yield start, end


def _is_speech(voiced_levels_db: NDArray[np.float32]) -> bool:
    if len(voiced_levels_db) < _MIN_VOICED_FRAME_COUNT:
        return False
    median_db, peak_db = np.percentile(_smooth_levels(voiced_levels_db), [50, 98])
    return bool(peak_db - median_db >= _MIN_MODULATION_DB)


def _smooth_levels(levels_db: NDArray[np.float32]) -> NDArray[np.float64]:
    kernel = np.full(_SMOOTHING_FRAME_COUNT, 1 / _SMOOTHING_FRAME_COUNT)
    return np.asarray(np.convolve(levels_db, kernel, mode="valid"))
