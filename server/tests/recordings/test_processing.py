import sys
from functools import cache

import numpy as np
import pytest

from quorate.jobs.models import Job
from quorate.jobs.service import run_job
from quorate.notifications.models import Notification
from quorate.recordings import jobs
from quorate.recordings.pipeline import MAX_QUEUED_CHUNK_COUNT
from quorate.search.models import SearchDocument
from tests.recordings.factories import (
    InjectedError,
    run_jobs_until,
    run_jobs_with_retries,
    run_next_job,
    upload_recording,
)
from tests.support.audio import build_silence, encode_audio, load_speech
from tests.support.database import load_rows, run_concurrently, run_due_jobs

CHUNK_COUNT = 7
SECOND_CHUNK_RANGE_SEC = (3, 5)
ANY_CHUNK_RANGE_SEC = (0, 30)


@cache
def encode_chunked_speech():
    """Return speech in `CHUNK_COUNT` chunks, of which only the second is over 3 seconds long."""
    names = ["hello", "negation", *["hello"] * (CHUNK_COUNT - 2)]
    parts = [part for name in names for part in (load_speech(name), build_silence(2.5))]
    return encode_audio(np.concatenate(parts))


def raise_injected_error(*arguments):
    raise InjectedError


def get_status(client, path):
    recording = client.get(path).json()
    return recording["state"], recording["error"]


def count_segments(client, path):
    return len(client.get(path).json()["transcript"]["segments"])


@pytest.fixture
def path(organiser, meeting_id, transcriber):
    return upload_recording(organiser, meeting_id, encode_chunked_speech())


def test_states_and_progress_advance_in_order(organiser, path):
    responses = [organiser.get(path).json()]
    while load_rows(Job):
        run_next_job()
        responses.append(organiser.get(path).json())

    states = list(dict.fromkeys(response["state"] for response in responses))
    progress = [response["progress"] for response in responses]
    assert states == ["uploaded", "transcribing", "summarising", "done"]
    assert progress == sorted(progress)
    assert (len(set(progress)), progress[-1]) == (CHUNK_COUNT + 1, 1)


def test_jobs_delivered_twice_give_one_transcript_and_notification(organiser, meeting_id, path):
    while due_jobs := load_rows(Job):
        run_concurrently(*[lambda job=job: run_job(job.id) for job in due_jobs * 2])

    [notification] = load_rows(Notification, subject_id=meeting_id, kind="transcript_ready")
    assert notification.member_id == organiser.id
    assert path.endswith(notification.recording_id)
    assert count_segments(organiser, path) == CHUNK_COUNT


def test_transcript_is_indexed_for_search(meeting_id, path):
    run_due_jobs()

    [document] = load_rows(SearchDocument, subject_id=meeting_id, source="transcript")
    assert b"launch" in document.words


def test_long_recording_queues_a_bounded_number_of_chunks(path):
    run_jobs_until("transcribe_chunk")

    assert len(load_rows(Job, queue="transcription")) == MAX_QUEUED_CHUNK_COUNT


def test_chunk_fails_after_three_attempts(organiser, path, transcriber):
    transcriber.failing_range_sec = SECOND_CHUNK_RANGE_SEC

    run_jobs_with_retries()

    assert get_status(organiser, path) == ("failed", "transcription_failed")
    assert transcriber.call_count == CHUNK_COUNT - 1 + 3


def test_failed_chunk_keeps_the_rest_of_the_transcript(organiser, path, transcriber):
    transcriber.failing_range_sec = SECOND_CHUNK_RANGE_SEC

    run_jobs_with_retries()

    transcript = organiser.get(path).json()["transcript"]
    assert (len(transcript["segments"]), transcript["isComplete"]) == (CHUNK_COUNT - 1, False)


def test_broken_engine_stops_before_trying_every_chunk(organiser, path, transcriber):
    transcriber.failing_range_sec = ANY_CHUNK_RANGE_SEC

    run_jobs_with_retries()

    assert get_status(organiser, path) == ("failed", "transcription_failed")
    assert transcriber.call_count == 3 * MAX_QUEUED_CHUNK_COUNT


def test_retry_redoes_only_the_failed_chunk(organiser, path, transcriber):
    transcriber.failing_range_sec = SECOND_CHUNK_RANGE_SEC
    run_jobs_with_retries()
    transcriber.failing_range_sec, transcriber.languages = (0, 0), []

    organiser.post(f"{path}/retry")
    run_due_jobs()

    assert get_status(organiser, path) == ("done", None)
    assert (transcriber.call_count, count_segments(organiser, path)) == (1, CHUNK_COUNT)


def test_retry_in_another_language_starts_again(organiser, path, transcriber):
    transcriber.failing_range_sec = SECOND_CHUNK_RANGE_SEC
    run_jobs_with_retries()
    transcriber.failing_range_sec, transcriber.languages = (0, 0), []

    organiser.post(f"{path}/retry", json={"language": "es"})
    run_due_jobs()

    assert transcriber.languages == ["es"] * CHUNK_COUNT
    assert count_segments(organiser, path) == CHUNK_COUNT


def test_failed_summary_keeps_the_transcript(organiser, path, monkeypatch):
    monkeypatch.setattr(jobs, "get_summariser", raise_injected_error)

    run_jobs_with_retries()

    recording = organiser.get(path).json()
    assert (recording["error"], recording["summary"]) == ("summary_failed", None)
    assert recording["transcript"]["isComplete"]
    assert "retry" in recording["allowedActions"]


def test_retry_of_a_summary_does_not_transcribe_again(organiser, meeting_id, path, transcriber):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(jobs, "get_summariser", raise_injected_error)
        run_jobs_with_retries()

    organiser.post(f"{path}/retry")
    run_due_jobs()

    assert get_status(organiser, path) == ("done", None)
    assert transcriber.call_count == CHUNK_COUNT
    assert len(load_rows(Notification, subject_id=meeting_id, kind="transcript_ready")) == 1


def test_failed_preparation_can_be_retried(organiser, path):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(jobs, "write_playback_file", raise_injected_error)
        run_jobs_with_retries()
    assert get_status(organiser, path) == ("failed", "preparation_failed")

    organiser.post(f"{path}/retry")
    run_due_jobs()

    assert get_status(organiser, path) == ("done", None)


def test_sound_without_recognised_words_fails_as_no_speech(organiser, path, transcriber):
    transcriber.text = ""

    run_due_jobs()

    assert get_status(organiser, path) == ("failed", "no_speech")


def test_retry_while_processing_enqueues_nothing(organiser, path):
    assert organiser.post(f"{path}/retry").status_code == 200
    assert len(load_rows(Job, queue="transcription")) == 1


def test_language_cannot_change_while_processing(organiser, path):
    assert organiser.post(f"{path}/retry", json={"language": "es"}).status_code == 409
    assert organiser.get(path).json()["language"] == "en"


def test_finished_recording_cannot_be_retried(organiser, path):
    run_due_jobs()

    assert organiser.post(f"{path}/retry").json()["code"] == "recording_processed"


@pytest.mark.parametrize("job_name", ["split_recording", "transcribe_chunk", "summarise_recording"])
def test_switching_ai_off_suspends_processing(organisation, organiser, path, transcriber, job_name):
    run_jobs_until(job_name)
    expected_call_count = transcriber.call_count

    organisation.update(ai_enabled=False)
    run_due_jobs()
    organisation.update(ai_enabled=True)

    assert get_status(organiser, path) == ("uploaded", None)
    assert transcriber.call_count == expected_call_count


def test_suspended_transcription_resumes_where_it_stopped(
    organisation, organiser, path, transcriber
):
    run_jobs_until("transcribe_chunk")
    run_next_job()
    organisation.update(ai_enabled=False)
    run_due_jobs()
    organisation.update(ai_enabled=True)

    organiser.post(f"{path}/retry")
    run_due_jobs()

    assert transcriber.call_count == count_segments(organiser, path) == CHUNK_COUNT


@pytest.fixture
def missing_whisper(environment, monkeypatch):
    monkeypatch.setattr(environment, "transcriber", "whisper")
    monkeypatch.setitem(sys.modules, "whisper", None)


@pytest.mark.usefixtures("missing_whisper")
def test_recording_fails_with_the_reason_when_whisper_is_missing(organiser, meeting_id):
    path = upload_recording(organiser, meeting_id)

    run_due_jobs()

    assert get_status(organiser, path) == ("failed", "transcriber_unavailable")


@pytest.mark.usefixtures("missing_whisper")
def test_start_check_logs_that_whisper_is_missing(caplog):
    jobs.log_missing_engine()

    assert "requirements-whisper.txt" in caplog.text
