"""Builders of audio files and samples for tests."""

import io
from pathlib import Path

import av
import numpy as np

from quorate.transcription.decoding import SPEECH_SAMPLE_RATE, decode_samples

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"

# File extension: (muxer, encoder, sample rate).
FORMATS = {
    "aac": ("adts", "aac", 44_100),
    "flac": ("flac", "flac", 16_000),
    "m4a": ("ipod", "aac", 44_100),
    "mp3": ("mp3", "libmp3lame", 44_100),
    "mp4": ("mp4", "aac", 48_000),
    "ogg": ("ogg", "libopus", 48_000),
    "wav": ("wav", "pcm_s16le", 16_000),
    "webm": ("webm", "libopus", 48_000),
}


def load_speech(name):
    return np.concatenate(list(decode_samples(FIXTURE_DIRECTORY / f"{name}.flac")))


def build_silence(duration_sec):
    return np.zeros(round(duration_sec * SPEECH_SAMPLE_RATE), np.int16)


def build_noise(duration_sec, amplitude):
    sample_count = round(duration_sec * SPEECH_SAMPLE_RATE)
    return np.random.default_rng(0).normal(0, amplitude, sample_count).astype(np.int16)


def encode_audio(samples, extension="wav", *, sample_rate=None, layout="mono"):
    muxer, encoder, default_sample_rate = FORMATS[extension]
    buffer = io.BytesIO()
    with av.open(buffer, "w", muxer) as container:
        stream = container.add_stream(encoder, sample_rate or default_sample_rate, layout=layout)
        stream.codec_context.bit_rate = 48_000
        _mux_samples(container, stream, samples)
    return buffer.getvalue()


def encode_video(samples=None):
    """Return an MP4 with one video frame, and with an audio stream if `samples` is given."""
    buffer = io.BytesIO()
    with av.open(buffer, "w", "mp4") as container:
        video_stream = container.add_stream("mpeg4", 1, width=32, height=32)
        if samples is not None:
            _mux_samples(container, container.add_stream("aac", 48_000), samples)
        frame = av.VideoFrame.from_ndarray(np.zeros((32, 32, 3), np.uint8), "rgb24")
        container.mux(video_stream.encode(frame) + video_stream.encode(None))
    return buffer.getvalue()


def build_long_aac(duration_sec):
    """Return about `duration_sec` of silence as ADTS, by repeating one encoded frame."""
    sample_rate = 8_000
    encoded = encode_audio(build_silence(1), "aac", sample_rate=sample_rate)
    with av.open(io.BytesIO(encoded), "r") as container:
        frame = [bytes(packet) for packet in container.demux()][2]
    return frame * round(duration_sec * sample_rate / 1024)


def _mux_samples(container, stream, samples):
    for start_index in range(0, len(samples), SPEECH_SAMPLE_RATE):
        block = samples[np.newaxis, start_index : start_index + SPEECH_SAMPLE_RATE]
        frame = av.AudioFrame.from_ndarray(block, "s16", "mono")
        frame.sample_rate = SPEECH_SAMPLE_RATE
        frame.pts = start_index
        container.mux(stream.encode(frame))
    container.mux(stream.encode(None))
