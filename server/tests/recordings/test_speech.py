"""Spoken clips through the API, pocketsphinx and the summariser."""

import pytest

from quorate.decisions.models import Decision
from quorate.transcription.decoding import SPEECH_SAMPLE_RATE
from tests.recordings.factories import encode_speech, upload_recording
from tests.support.audio import build_long_aac, build_noise, encode_audio, load_speech
from tests.support.database import load_rows, run_due_jobs


@pytest.fixture
def process_audio(organiser, meeting_id):
    def upload_and_process(content, **parameters):
        path = upload_recording(organiser, meeting_id, content, **parameters)
        run_due_jobs()
        return organiser.get(path).json()

    return upload_and_process


def test_spoken_decision_is_proposed_but_not_recorded(process_audio, meeting_id):
    recording = process_audio(encode_speech("meeting"))

    [proposal] = recording["summary"]["proposedDecisions"]
    assert "move the launch to march" in proposal.lower()
    assert load_rows(Decision, meeting_id=meeting_id) == []


def test_greeting_has_a_transcript_and_no_summary(process_audio):
    recording = process_audio(encode_speech("hello"))

    assert recording["transcript"]["text"].startswith("hello")
    assert (recording["state"], recording["summary"]["items"]) == ("done", [])


def test_negation_and_question_are_not_proposed(process_audio):
    recording = process_audio(encode_speech("negation"))

    assert "not agreed" in recording["transcript"]["text"]
    assert recording["summary"]["proposedDecisions"] == []


def test_speech_around_89_minutes_of_silence_keeps_its_times(process_audio):
    speech = encode_speech("hello")
    speech_sec = len(load_speech("hello")) / SPEECH_SAMPLE_RATE
    content = build_long_aac(10) + speech + build_long_aac(89 * 60 - 10 - speech_sec) + speech

    segments = process_audio(content)["transcript"]["segments"]

    assert [segment["startSec"] for segment in segments] == pytest.approx([10, 89 * 60], abs=0.5)


def test_recording_cut_off_by_a_crash_is_transcribed(process_audio):
    recording = process_audio(encode_speech("negation")[:-3001])

    assert recording["transcript"]["text"].startswith("we have not agreed")


@pytest.mark.parametrize("amplitude", [0, 3000])
def test_audio_without_speech_fails_with_that_reason(process_audio, amplitude):
    recording = process_audio(encode_audio(build_noise(3, amplitude)))

    assert (recording["state"], recording["error"]) == ("failed", "no_speech")
    assert recording["transcript"] is None


def test_language_that_the_engine_lacks_fails_with_that_reason(process_audio):
    recording = process_audio(encode_speech(), language="te")

    assert (recording["state"], recording["error"]) == ("failed", "language_unsupported")
