import pytest

from quorate.notifications.models import Notification
from quorate.recordings.models import Recording
from quorate.search.models import SearchDocument
from tests.recordings.factories import (
    encode_speech,
    insert_recording,
    list_stored_files,
    run_jobs_until,
    upload_recording,
)
from tests.support.database import count_queries, load_rows, run_due_jobs
from tests.support.meetings import lock_minutes

pytestmark = pytest.mark.usefixtures("transcriber")


@pytest.fixture
def recording_path(organiser, meeting_id, transcriber):
    path = upload_recording(organiser, meeting_id)
    run_due_jobs()
    return path


def test_list_has_a_waveform(member, meeting_id, recording_path):
    [recording] = member.get(f"/meetings/{meeting_id}/recordings").json()["items"]

    assert recording["isAudioReady"]
    assert max(recording["waveformPeaks"]) == 1


def test_list_query_count_does_not_grow(organisation, organiser, meeting_id):
    def send_request():
        return organiser.get(f"/meetings/{meeting_id}/recordings")

    insert_recording(meeting_id, organiser)
    expected_count = count_queries(send_request)
    other_organiser = organisation.add_member("organiser")
    for _ in range(49):
        insert_recording(meeting_id, other_organiser)

    assert count_queries(send_request) == expected_count


def test_audio_supports_ranges(member, recording_path):
    response = member.get(f"{recording_path}/audio", headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Type"] == "audio/mp4"


def test_audio_is_the_original_until_it_is_prepared(organiser, meeting_id):
    path = upload_recording(organiser, meeting_id)

    assert organiser.get(f"{path}/audio").content == encode_speech()


def test_original_is_kept_and_sent_as_an_attachment(member, recording_path):
    response = member.get(f"{recording_path}/original")

    assert response.content == encode_speech()
    assert response.headers["Content-Disposition"] == 'attachment; filename="recording.aac"'


@pytest.mark.parametrize("client_name", ["other_member", "external_admin"])
def test_hidden_recording_is_not_found(request, client_name, meeting_id, recording_path):
    client = request.getfixturevalue(client_name)

    responses = [
        client.get(f"/meetings/{meeting_id}/recordings"),
        client.get(recording_path),
        client.get(f"{recording_path}/audio"),
        client.get(f"{recording_path}/original"),
        client.post(f"{recording_path}/retry"),
        client.delete(recording_path),
    ]

    assert {response.status_code for response in responses} == {404}


def test_participant_can_only_read(member, recording_path):
    assert member.get(recording_path).json()["allowedActions"] == []
    assert member.post(f"{recording_path}/retry").status_code == 403
    assert member.delete(recording_path).status_code == 403


def test_delete_removes_files_search_text_and_notification(organiser, meeting_id, recording_path):
    assert organiser.delete(recording_path).status_code == 204
    run_due_jobs()

    assert organiser.get(recording_path).status_code == 404
    assert list_stored_files(meeting_id) == []
    assert load_rows(SearchDocument, subject_id=meeting_id, source="transcript") == []
    assert load_rows(Notification, member_id=organiser.id) == []


def test_deleting_the_meeting_removes_rows_and_files(organiser, meeting_id, recording_path):
    assert organiser.delete(f"/meetings/{meeting_id}").status_code == 204
    run_due_jobs()

    assert load_rows(Recording, meeting_id=meeting_id) == []
    assert list_stored_files(meeting_id) == []


@pytest.mark.parametrize(
    "job_name", ["prepare_audio", "split_recording", "transcribe_chunk", "summarise_recording"]
)
def test_delete_during_processing_leaves_nothing(organiser, meeting_id, job_name):
    path = upload_recording(organiser, meeting_id)
    run_jobs_until(job_name)

    organiser.delete(path)
    run_due_jobs()

    assert list_stored_files(meeting_id) == []
    assert load_rows(SearchDocument, subject_id=meeting_id, source="transcript") == []


def test_delete_while_the_engine_runs_discards_its_result(organiser, meeting_id, transcriber):
    path = upload_recording(organiser, meeting_id)
    transcribe = transcriber.transcribe

    def delete_and_transcribe(samples, language):
        assert organiser.delete(path).status_code == 204
        return transcribe(samples, language)

    transcriber.transcribe = delete_and_transcribe
    run_due_jobs()

    assert load_rows(SearchDocument, subject_id=meeting_id, source="transcript") == []


def test_approved_minutes_block_deletion(organiser, meeting_id, recording_path):
    lock_minutes({"id": meeting_id})

    response = organiser.delete(recording_path)

    assert (response.status_code, response.json()["code"]) == (409, "minutes_approved")
    assert organiser.get(recording_path).json()["allowedActions"] == []
