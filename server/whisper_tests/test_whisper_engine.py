"""Runs the real openai-whisper library on tiny random checkpoints: `pytest whisper_tests`.

These tests prove the calls, not the accuracy. They need requirements-whisper.txt and no download.
"""

from dataclasses import asdict

import pytest
import torch
from whisper.model import ModelDimensions, Whisper

from quorate.transcription.decoding import SPEECH_SAMPLE_RATE
from quorate.transcription.engines import load_transcriber
from quorate.transcription.errors import ProcessingError
from tests.support.audio import load_speech

LANGUAGES = ["en", "hi", "te", "kn", "es"]
MULTILINGUAL_VOCABULARY_SIZE = 51_865
ENGLISH_VOCABULARY_SIZE = 51_864


def write_checkpoint(path, vocabulary_size):
    torch.manual_seed(0)
    dimensions = ModelDimensions(
        n_mels=80,
        n_audio_ctx=1500,
        n_audio_state=16,
        n_audio_head=1,
        n_audio_layer=1,
        n_vocab=vocabulary_size,
        n_text_ctx=16,
        n_text_state=16,
        n_text_head=1,
        n_text_layer=1,
    )
    model = Whisper(dimensions)
    torch.nn.init.normal_(model.decoder.positional_embedding)  # Whisper leaves it uninitialised.
    torch.save({"dims": asdict(dimensions), "model_state_dict": model.state_dict()}, path)
    return str(path)


@pytest.fixture(scope="module")
def transcriber(tmp_path_factory):
    path = tmp_path_factory.mktemp("whisper") / "multilingual.pt"
    return load_transcriber("whisper", write_checkpoint(path, MULTILINGUAL_VOCABULARY_SIZE))


@pytest.mark.filterwarnings("error::UserWarning")
@pytest.mark.parametrize("language", LANGUAGES)
def test_segments_have_text_and_times_inside_the_audio(transcriber, language):
    samples = load_speech("negation")
    segments = transcriber.transcribe(samples, language)
    assert segments
    for segment in segments:
        assert segment.text
        assert 0 <= segment.start_sec < segment.end_sec <= len(samples) / SPEECH_SAMPLE_RATE


def test_decoder_receives_the_language_and_no_previous_text(transcriber, monkeypatch):
    received_options = []
    decode = Whisper.decode

    def record_decode(model, mel, options):
        received_options.append((options.language, options.task, list(options.prompt)))
        return decode(model, mel, options)

    monkeypatch.setattr(Whisper, "decode", record_decode)
    transcriber.transcribe(load_speech("meeting"), "kn")
    assert received_options
    assert all(options == ("kn", "transcribe", []) for options in received_options)


def test_multilingual_checkpoint_supports_the_five_languages(transcriber):
    assert all(map(transcriber.supports_language, LANGUAGES))


def test_english_checkpoint_supports_only_english(tmp_path):
    path = write_checkpoint(tmp_path / "english.pt", ENGLISH_VOCABULARY_SIZE)
    assert list(filter(load_transcriber("whisper", path).supports_language, LANGUAGES)) == ["en"]


@pytest.mark.parametrize("language", ["kn", "te"])
def test_token_heavy_scripts_get_short_chunks(transcriber, language):
    assert transcriber.get_max_chunk_sec(language) == 8


def test_missing_checkpoint_is_reported(tmp_path):
    with pytest.raises(ProcessingError, match="QUORATE_WHISPER_MODEL") as failure:
        load_transcriber("whisper", str(tmp_path / "missing.pt"))
    assert failure.value.reason == "transcriber_unavailable"
