import hashlib
from uuid import uuid4

import pytest

from quorate.meetings.models import Meeting
from quorate.recordings import router
from quorate.recordings.models import Recording
from quorate.transcription.decoding import MAX_DURATION_SEC
from tests.recordings.factories import (
    encode_speech,
    list_stored_files,
    post_recording,
    upload_recording,
)
from tests.support.audio import build_long_aac, encode_video
from tests.support.database import load_rows, run_concurrently, run_due_jobs
from tests.support.meetings import lock_minutes, update_meeting_row


def test_response_has_the_checksum_of_the_stored_file(organiser, meeting_id):
    recording = post_recording(organiser, meeting_id).json()

    [path] = list_stored_files(meeting_id)
    assert path.read_bytes() == encode_speech()
    assert recording["md5"] == hashlib.md5(encode_speech(), usedforsecurity=False).hexdigest()


def test_server_measures_the_duration(organiser, meeting_id):
    assert (
        post_recording(organiser, meeting_id, encode_speech("meeting")).json()["durationSec"] == 8
    )


def test_language_defaults_to_the_locale_of_the_organiser(organisation, meeting_id):
    organiser = organisation.add_member("organiser", locale="kn")

    response = organiser.post(
        "/recordings", params={"meetingId": meeting_id}, files={"file": encode_speech()}
    )

    assert response.json()["language"] == "kn"


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("scheduled", "held"), ("completed", "completed"), ("cancelled", "cancelled")],
)
def test_upload_marks_only_a_scheduled_meeting_held(organiser, meeting_id, status, expected_status):
    update_meeting_row({"id": meeting_id}, status=status)

    upload_recording(organiser, meeting_id)

    assert load_rows(Meeting, id=meeting_id)[0].status == expected_status


def test_approved_minutes_do_not_refuse_a_late_upload(organiser, meeting_id):
    lock_minutes({"id": meeting_id})

    assert post_recording(organiser, meeting_id).status_code == 201


def test_repeat_after_a_lost_response_keeps_one_recording(organiser, meeting_id, transcriber):
    key = str(uuid4())
    first = post_recording(organiser, meeting_id, idempotencyKey=key).json()

    second = post_recording(organiser, meeting_id, idempotencyKey=key).json()
    run_due_jobs()

    assert (second["id"], second["md5"]) == (first["id"], first["md5"])
    assert len(list_stored_files(meeting_id)) == 2  # The original and its playback file.


def test_concurrent_repeats_keep_one_recording(organiser, meeting_id):
    key = str(uuid4())

    responses = run_concurrently(
        *[lambda: post_recording(organiser, meeting_id, idempotencyKey=key)] * 3
    )

    [recording] = load_rows(Recording, meeting_id=meeting_id)
    assert [response.json()["id"] for response in responses] == [recording.id] * 3


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"Minutes of the meeting\n" * 50, "audio_unreadable", id="text"),
        pytest.param(encode_video(), "audio_track_missing", id="silent video"),
        pytest.param(build_long_aac(MAX_DURATION_SEC + 1), "recording_too_long", id="too long"),
    ],
)
def test_unusable_file_is_refused_and_not_stored(organiser, meeting_id, content, expected_code):
    response = post_recording(organiser, meeting_id, content)

    assert (response.status_code, response.json()["fields"]) == (422, {"file": expected_code})
    assert list_stored_files(meeting_id) == []
    assert load_rows(Recording, meeting_id=meeting_id) == []


def test_file_over_the_size_limit_is_refused(organiser, meeting_id, monkeypatch):
    monkeypatch.setattr(router, "MAX_RECORDING_BYTES", len(encode_speech()) - 1)

    assert post_recording(organiser, meeting_id).status_code == 413
    assert list_stored_files(meeting_id) == []


def test_upload_needs_a_token(client, meeting_id):
    assert post_recording(client, meeting_id).status_code == 401


def test_participant_cannot_upload(member, meeting_id):
    assert post_recording(member, meeting_id).status_code == 403
    assert list_stored_files(meeting_id) == []


def test_hidden_meeting_is_refused_like_a_missing_one(external_admin, meeting_id):
    hidden = post_recording(external_admin, meeting_id)

    assert hidden.status_code == 422
    assert hidden.json() == post_recording(external_admin, "../missing").json()
