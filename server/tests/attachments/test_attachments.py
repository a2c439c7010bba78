from urllib.parse import quote
from uuid import uuid4

import pytest

from tests.support.database import count_queries, run_due_jobs
from tests.support.meetings import create_meeting
from tests.support.tasks import create_task

MAX_BYTES = 25 * 1024 * 1024


@pytest.fixture
def meeting(organiser, member, other_member):
    return create_meeting(organiser, member, other_member)


def upload_file(uploader, parent, content=b"%PDF-1.7", name="plan.pdf", **query):
    return uploader.post(
        "/attachments",
        params={"parentType": "meeting", "parentId": parent["id"], **query},
        files={"file": ("upload", content, "application/pdf")},
        data={"name": name},
    )


def list_stored_files(environment, parent):
    return list(environment.media_directory.glob(f"{parent['id']}/*"))


def test_download_returns_uploaded_bytes(organiser, member, meeting):
    attachment = upload_file(member, meeting, b"\x00\xffbudget").json()

    assert organiser.get(f"/attachments/{attachment['id']}/content").content == b"\x00\xffbudget"


def test_non_ascii_name_is_listed(member, meeting):
    upload_file(member, meeting, name="ವರದಿ año.pdf")

    [item] = member.get(f"/meetings/{meeting['id']}/attachments").json()["items"]
    assert item["name"] == "ವರದಿ año.pdf"


def test_non_ascii_name_is_downloaded_as_attachment(member, meeting):
    attachment = upload_file(member, meeting, name="ವರದಿ año.pdf").json()

    disposition = member.get(f"/attachments/{attachment['id']}/content").headers[
        "content-disposition"
    ]

    assert disposition == f"attachment; filename*=utf-8''{quote('ವರದಿ año.pdf')}"


def test_download_forbids_type_sniffing(member, meeting):
    attachment = upload_file(member, meeting).json()

    response = member.get(f"/attachments/{attachment['id']}/content")

    assert response.headers["x-content-type-options"] == "nosniff"


@pytest.mark.parametrize("name", ["../../plan.pdf", "C:\\Files\\plan.pdf", " plan\r\n.pdf "])
def test_name_loses_directories_and_line_breaks(member, meeting, name):
    assert upload_file(member, meeting, name=name).json()["name"] == "plan.pdf"


def test_task_assignee_attaches_file(organiser, member):
    task = create_task(organiser, member)

    upload_file(member, task, parentType="task")

    assert len(organiser.get(f"/tasks/{task['id']}/attachments").json()["items"]) == 1


def test_file_at_limit_is_accepted(member, meeting):
    assert upload_file(member, meeting, bytes(MAX_BYTES)).json()["sizeBytes"] == MAX_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_over_limit_is_refused_with_limit(member, meeting, excess_bytes):
    response = upload_file(member, meeting, bytes(MAX_BYTES + excess_bytes))

    assert (response.status_code, response.json()["message"]) == (413, "The limit is 25 MiB.")


def test_empty_file_is_refused(member, meeting):
    assert upload_file(member, meeting, b"").json()["fields"] == {"file": "empty_file"}


def test_refused_upload_stores_nothing(environment, member, meeting):
    upload_file(member, meeting, name="a" * 300)

    assert list_stored_files(environment, meeting) == []


def test_repeated_upload_keeps_one_file(environment, member, meeting):
    key = str(uuid4())

    for _ in range(2):
        upload_file(member, meeting, idempotencyKey=key)
    run_due_jobs()

    assert len(list_stored_files(environment, meeting)) == 1


def test_other_participant_cannot_delete(member, other_member, meeting):
    attachment = upload_file(member, meeting).json()

    assert other_member.delete(f"/attachments/{attachment['id']}").status_code == 403


def test_deletion_removes_stored_file(environment, member, meeting):
    attachment = upload_file(member, meeting).json()

    member.delete(f"/attachments/{attachment['id']}")
    run_due_jobs()

    assert list_stored_files(environment, meeting) == []


def test_meeting_deletion_removes_stored_files(environment, organiser, meeting):
    upload_file(organiser, meeting)

    organiser.delete(f"/meetings/{meeting['id']}")
    run_due_jobs()

    assert list_stored_files(environment, meeting) == []


def test_list_query_count_is_constant(member, other_member, meeting):
    path = f"/meetings/{meeting['id']}/attachments"
    upload_file(member, meeting)
    expected_count = count_queries(lambda: member.get(path))
    for _ in range(49):
        upload_file(other_member, meeting)

    assert count_queries(lambda: member.get(path)) == expected_count
