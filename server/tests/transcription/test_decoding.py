import numpy as np
import pytest

from quorate.transcription.decoding import (
    MAX_DURATION_SEC,
    SPEECH_SAMPLE_RATE,
    decode_samples,
    probe_audio,
)
from quorate.transcription.errors import ProcessingError
from tests.support.audio import FORMATS, build_long_aac, build_noise, encode_audio, encode_video

SAMPLES = build_noise(3, amplitude=2000)


def measure_decoded_sec(path):
    return sum(map(len, decode_samples(path))) / SPEECH_SAMPLE_RATE


def get_probe_failure(path):
    with pytest.raises(ProcessingError) as failure:
        probe_audio(path)
    return failure.value.reason


@pytest.mark.parametrize("extension", FORMATS)
def test_probe_measures_duration_of_each_format(write_file, extension):
    path = write_file(encode_audio(SAMPLES, extension))
    assert probe_audio(path).duration_sec == pytest.approx(3, abs=0.1)


@pytest.mark.parametrize("extension", FORMATS)
def test_each_format_decodes_in_stereo(write_file, extension):
    path = write_file(encode_audio(SAMPLES, extension, layout="stereo"))
    assert measure_decoded_sec(path) == pytest.approx(3, abs=0.1)


def test_video_yields_its_audio_stream(write_file):
    assert measure_decoded_sec(write_file(encode_video(SAMPLES))) == pytest.approx(3, abs=0.1)


@pytest.mark.parametrize("extension", ["aac", "flac", "mp3", "wav", "webm"])
def test_truncated_file_keeps_what_decodes(write_file, extension):
    content = encode_audio(build_noise(10, amplitude=2000), extension)
    path = write_file(content[: len(content) // 2 + 1])
    assert probe_audio(path).duration_sec == pytest.approx(5, abs=0.5)
    assert measure_decoded_sec(path) == pytest.approx(5, abs=0.5)


def test_segment_after_a_truncated_segment_is_kept(write_file):
    segment = encode_audio(SAMPLES, "aac")
    path = write_file(segment[:-100] + segment)
    assert measure_decoded_sec(path) == pytest.approx(6, abs=0.2)


def test_concatenated_segments_may_differ_in_sample_rate(write_file):
    segments = [encode_audio(SAMPLES, "aac", sample_rate=rate) for rate in (44_100, 16_000)]
    assert measure_decoded_sec(write_file(b"".join(segments))) == pytest.approx(6, abs=0.2)


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        pytest.param(b"", "audio_unreadable", id="empty"),
        pytest.param(b"%PDF-1.7\n" * 100, "audio_unreadable", id="document"),
        pytest.param(np.random.default_rng(0).bytes(20_000), "audio_unreadable", id="random"),
        pytest.param(encode_audio(SAMPLES)[:44], "audio_unreadable", id="header only"),
        pytest.param(encode_audio(SAMPLES, "m4a")[:5000], "audio_unreadable", id="no index"),
        pytest.param(encode_video(), "audio_track_missing", id="silent video"),
    ],
)
def test_unusable_file_has_a_reason(write_file, content, expected_reason):
    assert get_probe_failure(write_file(content)) == expected_reason


def test_header_with_an_impossible_sample_rate_is_unreadable(write_file):
    content = bytearray(encode_audio(SAMPLES))
    content[24:28] = (2_000_000_011).to_bytes(4, "little")
    assert get_probe_failure(write_file(content)) == "audio_unreadable"


def test_playlist_does_not_open_the_file_it_names(write_file, tmp_path):
    (tmp_path / "other.wav").write_bytes(encode_audio(SAMPLES))
    path = write_file(b"ffconcat version 1.0\nfile other.wav\n")
    assert get_probe_failure(path) == "audio_unreadable"


def test_duration_within_the_tolerance_is_accepted(write_file):
    path = write_file(build_long_aac(MAX_DURATION_SEC - 1))
    assert probe_audio(path).duration_sec == pytest.approx(MAX_DURATION_SEC - 1, abs=0.5)


def test_duration_over_the_limit_is_refused(write_file):
    path = write_file(build_long_aac(MAX_DURATION_SEC + 1))
    assert get_probe_failure(path) == "recording_too_long"
