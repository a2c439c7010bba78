"""The production engine: openai-whisper, installed from requirements-whisper.txt."""

import fcntl
from pathlib import Path

import numpy as np
import whisper

from quorate.transcription.decoding import SPEECH_SAMPLE_RATE, Samples
from quorate.transcription.errors import FailureReason, ProcessingError
from quorate.transcription.transcriber import RecognisedSegment

_MAX_CHUNK_SEC = 28.0  # Whisper's window is 30 seconds.
# A window decodes at most 224 tokens, and these scripts take several tokens per letter.
_MAX_CHUNK_SEC_BY_LANGUAGE = {"hi": 12.0, "kn": 8.0, "te": 8.0}
_INT16_SCALE = 32_768


class WhisperTranscriber:
    def __init__(self, model_name: str) -> None:
        """Load `model_name`: a checkpoint path, or a name that Whisper downloads on first use."""
        # Whisper downloads without a lock; this one serialises the processes of a host.
        with Path(__file__).open() as lock_file:
            fcntl.flock(lock_file, fcntl.LOCK_EX)
            try:
                self._model = whisper.load_model(model_name)
            except Exception as error:
                raise ProcessingError(
                    FailureReason.TRANSCRIBER_UNAVAILABLE,
                    f"QUORATE_WHISPER_MODEL={model_name} failed to load: {error}",
                ) from error

    def supports_language(self, language: str) -> bool:
        # An English-only checkpoint would ignore `language` and produce English text.
        if not self._model.is_multilingual:
            return language == "en"
        return language in whisper.tokenizer.LANGUAGES

    def get_max_chunk_sec(self, language: str) -> float:
        return _MAX_CHUNK_SEC_BY_LANGUAGE.get(language, _MAX_CHUNK_SEC)

    def transcribe(self, samples: Samples, language: str) -> list[RecognisedSegment]:
        result = self._model.transcribe(
            samples.astype(np.float32) / _INT16_SCALE,
            language=language,
            condition_on_previous_text=False,
            fp16=self._model.device.type == "cuda",
        )
        # Whisper pads its window with silence; text that starts in the padding is invented.
        duration_sec = len(samples) / SPEECH_SAMPLE_RATE
        return [
            RecognisedSegment(segment["start"], min(segment["end"], duration_sec), text)
            for segment in result["segments"]
            if (text := segment["text"].strip()) and segment["start"] < duration_sec
        ]
