"""Streaming audio decoding with PyAV. Memory use does not depend on the duration."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from itertools import groupby
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from quorate.transcription.errors import FailureReason, ProcessingError

Samples = NDArray[np.int16]

SPEECH_SAMPLE_RATE = 16_000
MAX_DURATION_SEC = 3 * 3600 + 60  # Three hours, plus one minute of tolerance.

# The permitted demuxers. Playlist demuxers (hls, concat) would open other files and URLs.
_EXTENSION_BY_DEMUXER = {
    "aac": "aac",
    "flac": "flac",
    "matroska": "webm",
    "mov": "mp4",
    "mp3": "mp3",
    "ogg": "ogg",
    "wav": "wav",
}
_OPEN_OPTIONS = {
    "format_whitelist": ",".join(_EXTENSION_BY_DEMUXER),
    "protocol_whitelist": "file",
}
# An AAC decoder needs the preceding packets to reconstruct the first samples after a seek.
_SEEK_PREROLL_SEC = 0.5
_UNREADABLE_MESSAGE = "The file is damaged or not in a supported format."


@dataclass(frozen=True)
class AudioInfo:
    duration_sec: float
    file_extension: str


def probe_audio(path: Path) -> AudioInfo:
    """Validate `path` and measure its duration without decoding all of it.

    The duration is the sum of the packet durations: a header can be absent, estimated or stale.
    """
    try:
        if next(decode_samples(path), None) is None:
            raise ProcessingError(FailureReason.AUDIO_UNREADABLE, _UNREADABLE_MESSAGE)
        return _scan_packets(path)
    except av.FFmpegError as error:
        raise ProcessingError(FailureReason.AUDIO_UNREADABLE, _UNREADABLE_MESSAGE) from error


def round_duration(duration_sec: float) -> int:
    """Return whole seconds; audio is never shown as 0 seconds long."""
    return max(1, round(duration_sec))


def check_duration(duration_sec: float) -> None:
    if duration_sec > MAX_DURATION_SEC:
        raise ProcessingError(
            FailureReason.RECORDING_TOO_LONG,
            f"The duration exceeds the limit of {MAX_DURATION_SEC} seconds.",
        )


def decode_samples(path: Path) -> Iterator[Samples]:
    """Yield mono 16-bit samples at `SPEECH_SAMPLE_RATE`, in blocks of up to one second."""
    with _open_audio(path) as container:
        yield from _resample_frames(_decode_frames(container))


def read_sample_range(playback_path: Path, start_sec: float, end_sec: float) -> Samples:
    """Decode `start_sec` to `end_sec` of a file written by `write_playback_file`."""
    with _open_audio(playback_path) as container:
        container.seek(int(max(0.0, start_sec - _SEEK_PREROLL_SEC) * av.time_base))
        frames = []
        for frame in _decode_frames(container):
            frames.append(frame)
            if (frame.time or 0) >= end_sec:
                break
        first_frame_sec = frames[0].time or 0
        samples = np.concatenate(list(_resample_frames(frames)))
    start_index = max(0, round((start_sec - first_frame_sec) * SPEECH_SAMPLE_RATE))
    end_index = round((end_sec - first_frame_sec) * SPEECH_SAMPLE_RATE)
    return samples[start_index:end_index]


def _scan_packets(path: Path) -> AudioInfo:
    with _open_audio(path) as container:
        time_base = float(container.streams.audio[0].time_base or 0)
        duration_sec = 0.0
        for packet in _demux_packets(container):
            duration_sec += (packet.duration or 0) * time_base
            check_duration(duration_sec)
        demuxer = container.format.name.partition(",")[0]
    return AudioInfo(duration_sec, _EXTENSION_BY_DEMUXER[demuxer])


@contextmanager
def _open_audio(path: Path) -> Iterator[InputContainer]:
    """Open `path` as a container with an audio stream, or raise `ProcessingError`."""
    try:
        container = av.open(path, "r", container_options=_OPEN_OPTIONS)
    except av.FFmpegError as error:
        raise ProcessingError(FailureReason.AUDIO_UNREADABLE, _UNREADABLE_MESSAGE) from error
    with container:
        if not container.streams.audio:
            raise ProcessingError(
                FailureReason.AUDIO_TRACK_MISSING, "The file has no audio stream."
            )
        yield container


def _decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Yield the frames of the first audio stream, skipping packets that fail to decode."""
    stream = container.streams.audio[0]
    if stream.codec_context is None:
        return
    for packet in _demux_packets(container):
        with suppress(av.FFmpegError):
            yield from stream.decode(packet)


def _resample_frames(frames: Iterable[av.AudioFrame]) -> Iterator[Samples]:
    # Concatenated ADTS segments can differ in format, and a resampler accepts only one.
    for _, uniform_frames in groupby(frames, key=_get_frame_format):
        resampler = av.AudioResampler(
            "s16", "mono", SPEECH_SAMPLE_RATE, frame_size=SPEECH_SAMPLE_RATE
        )
        for frame in uniform_frames:
            frame.pts = None
            yield from map(_get_samples, resampler.resample(frame))
        yield from map(_get_samples, resampler.resample(None))


def _demux_packets(container: InputContainer) -> Iterator["av.Packet[av.AudioStream]"]:
    # A truncated file raises at its last packet; the preceding packets remain valid.
    with suppress(av.InvalidDataError, av.EOFError):
        yield from container.demux(container.streams.audio[0])


def _get_frame_format(frame: av.AudioFrame) -> tuple[int, str, str]:
    return frame.sample_rate, frame.layout.name, frame.format.name


def _get_samples(frame: av.AudioFrame) -> Samples:
    return np.asarray(frame.to_ndarray()[0], dtype=np.int16)
