from enum import StrEnum


class FailureReason(StrEnum):
    """Why a recording was refused or failed. The app translates these codes."""

    AUDIO_UNREADABLE = "audio_unreadable"
    AUDIO_TRACK_MISSING = "audio_track_missing"
    RECORDING_TOO_LONG = "recording_too_long"
    NO_SPEECH = "no_speech"
    LANGUAGE_UNSUPPORTED = "language_unsupported"
    TRANSCRIBER_UNAVAILABLE = "transcriber_unavailable"
    PREPARATION_FAILED = "preparation_failed"
    TRANSCRIPTION_FAILED = "transcription_failed"
    SUMMARY_FAILED = "summary_failed"


class ProcessingError(Exception):
    """A deterministic failure: another attempt with the same input and settings fails too."""

    def __init__(self, reason: FailureReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
