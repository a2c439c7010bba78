import numpy as np
import pytest

from quorate.transcription.decoding import SPEECH_SAMPLE_RATE, read_sample_range
from quorate.transcription.playback import WAVEFORM_PEAK_COUNT, write_playback_file
from tests.support.audio import build_noise, build_silence, encode_audio, load_speech


@pytest.fixture
def playback_path(tmp_path):
    return tmp_path / "playback"


def test_index_precedes_the_audio_data(write_file, playback_path):
    write_playback_file(write_file(encode_audio(load_speech("hello"), "aac")), playback_path)
    content = playback_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize("start_sec", [0, 0.25, 5.5])
def test_sample_range_matches_the_source_at_that_time(write_file, playback_path, start_sec):
    samples = load_speech("meeting")
    write_playback_file(write_file(encode_audio(samples)), playback_path)
    expected = samples[round(start_sec * SPEECH_SAMPLE_RATE) :][:SPEECH_SAMPLE_RATE]
    actual = read_sample_range(playback_path, start_sec, start_sec + 1)
    assert np.corrcoef(actual, expected)[0, 1] > 0.95


def test_waveform_follows_the_level(write_file, playback_path):
    samples = np.concatenate([build_silence(6), build_noise(6, amplitude=2000)])
    peaks = write_playback_file(write_file(encode_audio(samples)), playback_path).waveform_peaks
    assert len(peaks) == WAVEFORM_PEAK_COUNT
    assert max(peaks[:55]) == 0
    assert 0.5 < min(peaks[65:]) <= max(peaks) == 1


def test_waveform_of_silence_is_zero(write_file, playback_path):
    info = write_playback_file(write_file(encode_audio(build_silence(0.1))), playback_path)
    assert set(info.waveform_peaks) == {0}
