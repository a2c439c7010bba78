import pytest

from quorate.recordings import jobs
from quorate.transcription.decoding import SPEECH_SAMPLE_RATE
from quorate.transcription.transcriber import RecognisedSegment
from tests.recordings.factories import InjectedError
from tests.support.meetings import create_meeting


class ScriptedTranscriber:
    """Returns `text` for each chunk, except those whose length is in `failing_range_sec`."""

    def __init__(self):
        self.text = "we decided to move the launch to march"
        self.failing_range_sec = (0, 0)
        self.languages = []

    def supports_language(self, language):
        return True

    def get_max_chunk_sec(self, language):
        return 28

    def transcribe(self, samples, language):
        self.languages.append(language)
        duration_sec = len(samples) / SPEECH_SAMPLE_RATE
        if self.failing_range_sec[0] < duration_sec < self.failing_range_sec[1]:
            raise InjectedError
        return [RecognisedSegment(0, duration_sec, self.text)] if self.text else []

    @property
    def call_count(self):
        return len(self.languages)


@pytest.fixture
def meeting_id(organisation, organiser, member):
    """A meeting of `organiser` and `member`, in an organisation with AI on."""
    organisation.update(ai_enabled=True)
    return create_meeting(organiser, member)["id"]


@pytest.fixture
def transcriber(monkeypatch):
    """Replaces pocketsphinx, for tests of the pipeline's control flow."""
    scripted_transcriber = ScriptedTranscriber()
    monkeypatch.setattr(jobs, "load_transcriber", lambda *settings: scripted_transcriber)
    return scripted_transcriber
