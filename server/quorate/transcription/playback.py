"""The playback file: a seekable copy of a recording that both phone platforms can play.

Transcription reads this file too, so transcript times and player positions share one timeline.
"""

from array import array
from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np

from quorate.transcription.decoding import (
    SPEECH_SAMPLE_RATE,
    Samples,
    check_duration,
    decode_samples,
)

PLAYBACK_MEDIA_TYPE = "audio/mp4"
WAVEFORM_PEAK_COUNT = 120

_BIT_RATE = 40_000
_PEAK_WINDOW_SAMPLE_COUNT = SPEECH_SAMPLE_RATE // 20


@dataclass(frozen=True)
class PlaybackInfo:
    duration_sec: float
    waveform_peaks: list[float]


def write_playback_file(source_path: Path, output_path: Path) -> PlaybackInfo:
    """Encode what decodes of `source_path` as mono AAC in an MP4 with a leading index."""
    sample_count = 0
    window_peaks = array("f")
    with av.open(output_path, "w", "mp4", container_options={"movflags": "+faststart"}) as output:
        stream = output.add_stream(
            "aac", SPEECH_SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono", bit_rate=_BIT_RATE
        )
        for samples in decode_samples(source_path):
            frame = av.AudioFrame.from_ndarray(samples[np.newaxis], "s16", "mono")
            frame.sample_rate = SPEECH_SAMPLE_RATE
            frame.pts = sample_count
            output.mux(stream.encode(frame))
            window_peaks.extend(_measure_window_peaks(samples))
            sample_count += len(samples)
            check_duration(sample_count / SPEECH_SAMPLE_RATE)
        output.mux(stream.encode(None))
    return PlaybackInfo(sample_count / SPEECH_SAMPLE_RATE, _build_waveform(window_peaks))


def _measure_window_peaks(samples: Samples) -> list[float]:
    window_starts = np.arange(0, len(samples), _PEAK_WINDOW_SAMPLE_COUNT)
    return list(np.maximum.reduceat(np.abs(samples.astype(np.float32)), window_starts))


def _build_waveform(window_peaks: "array[float]") -> list[float]:
    """Reduce `window_peaks` to at most `WAVEFORM_PEAK_COUNT` values from 0 to 1."""
    # The mean, because the maximum over a minute of speech is the same for every minute.
    buckets = np.array_split(np.asarray(window_peaks), min(WAVEFORM_PEAK_COUNT, len(window_peaks)))
    levels = [float(bucket.mean()) for bucket in buckets]
    scale = max(*levels, 1.0)
    return [round(level / scale, 2) for level in levels]
