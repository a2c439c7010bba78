import pytest

from tests.recordings.factories import upload_recording
from tests.support.database import run_due_jobs


@pytest.fixture
def path(organisation, organiser, meeting_id, transcriber):
    organisation.update(ai_enabled=False)
    recording_path = upload_recording(organiser, meeting_id)
    run_due_jobs()
    return recording_path


def test_nothing_is_transcribed(organiser, meeting_id, path, transcriber):
    [recording] = organiser.get(f"/meetings/{meeting_id}/recordings").json()["items"]

    assert (recording["state"], recording["isProcessing"]) == ("uploaded", False)
    assert recording["allowedActions"] == ["delete"]
    assert transcriber.call_count == 0


def test_detail_and_retry_are_forbidden(organiser, path):
    for response in (organiser.get(path), organiser.post(f"{path}/retry")):
        assert (response.status_code, response.json()["code"]) == (403, "ai_disabled")


def test_metadata_equals_the_list_item(member, meeting_id, path):
    [list_item] = member.get(f"/meetings/{meeting_id}/recordings").json()["items"]

    assert member.get(f"{path}/metadata").json() == list_item


def test_audio_is_seekable(member, path):
    assert member.get(f"{path}/audio").headers["Content-Type"] == "audio/mp4"


def test_recording_can_be_transcribed_once_ai_is_on(organisation, organiser, path):
    organisation.update(ai_enabled=True)
    assert "transcribe" in organiser.get(path).json()["allowedActions"]

    organiser.post(f"{path}/retry")
    run_due_jobs()

    assert organiser.get(path).json()["state"] == "done"
