"""Selection of the engine that QUORATE_TRANSCRIBER names."""

from functools import cache
from importlib.util import find_spec

from quorate.transcription.errors import FailureReason, ProcessingError
from quorate.transcription.pocketsphinx_engine import PocketsphinxTranscriber
from quorate.transcription.transcriber import Transcriber


def check_engine_installed(engine_name: str) -> None:
    """Raise `ProcessingError` if the optional package behind `engine_name` is missing."""
    if engine_name == "whisper" and find_spec("whisper") is None:
        raise ProcessingError(
            FailureReason.TRANSCRIBER_UNAVAILABLE,
            "QUORATE_TRANSCRIBER is whisper, but openai-whisper is not installed, so transcription"
            " will fail. Run: pip install -r requirements-whisper.txt",
        )


@cache
def load_transcriber(engine_name: str, whisper_model: str) -> Transcriber:
    """Return the engine, loading its model once per process."""
    if engine_name == "pocketsphinx":
        return PocketsphinxTranscriber()
    check_engine_installed(engine_name)
    from quorate.transcription.whisper_engine import WhisperTranscriber

    return WhisperTranscriber(whisper_model)
