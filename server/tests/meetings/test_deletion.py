from io import BytesIO

import pytest

from quorate.audit.models import AuditEvent
from quorate.core.storage import get_file_path, store_file
from quorate.decisions.models import Decision
from quorate.risks.models import Risk
from quorate.search.models import SearchDocument
from quorate.tasks.models import Task
from tests.support.database import load_rows, run_due_jobs
from tests.support.meetings import (
    create_meeting,
    insert_meeting_risk,
    insert_meeting_task,
    update_meeting_row,
)


def delete_meeting(actor, meeting):
    return actor.delete(f"/meetings/{meeting['id']}")


def test_tasks_and_risks_stay_without_their_link(organiser, member):
    meeting = create_meeting(organiser)
    insert_meeting_task(meeting, member)
    insert_meeting_risk(meeting, member)

    delete_meeting(organiser, meeting)

    rows = load_rows(Task, org_id=member.org_id) + load_rows(Risk, org_id=member.org_id)
    assert [row.meeting_id for row in rows] == [None, None]


def test_task_history_records_the_lost_link(organiser, member):
    meeting = create_meeting(organiser)
    task = insert_meeting_task(meeting, member)

    delete_meeting(organiser, meeting)

    assert [row.action for row in load_rows(AuditEvent, subject_id=task.id)] == ["meeting_deleted"]


def test_children_move_to_the_parent(organiser):
    parent = create_meeting(organiser)
    meeting = create_meeting(organiser, parentId=parent["id"])
    child = create_meeting(organiser, parentId=meeting["id"])

    delete_meeting(organiser, meeting)

    assert organiser.get(f"/meetings/{child['id']}").json()["parentId"] == parent["id"]


def test_decisions_and_search_text_are_removed(organiser):
    meeting = create_meeting(organiser, agenda=["Costs"])
    organiser.post(f"/meetings/{meeting['id']}/decisions", json={"text": "Sell the depot"})

    delete_meeting(organiser, meeting)

    assert load_rows(Decision, org_id=organiser.org_id) == []
    assert load_rows(SearchDocument, org_id=organiser.org_id) == []


def test_files_are_removed_from_storage(organiser):
    meeting = create_meeting(organiser)
    stored_file = store_file(meeting["id"], BytesIO(b"budget"))

    delete_meeting(organiser, meeting)
    run_due_jobs()

    assert not get_file_path(stored_file.file_ref).exists()


def test_meeting_with_once_approved_minutes_is_kept(organiser):
    meeting = create_meeting(organiser)
    update_meeting_row(meeting, was_approved=True)

    response = delete_meeting(organiser, meeting)

    assert (response.status_code, response.json()["code"]) == (409, "meeting_was_approved")


def list_notification_kinds(member):
    return [item["kind"] for item in member.get("/notifications").json()["items"]]


@pytest.mark.parametrize(
    ("start_hours", "expected_kinds"), [(24, ["cancelled", "invite"]), (-24, ["invite"])]
)
def test_participants_are_notified_unless_it_has_ended(
    organiser, member, start_hours, expected_kinds
):
    meeting = create_meeting(organiser, member, start_hours=start_hours)

    delete_meeting(organiser, meeting)

    assert list_notification_kinds(member) == expected_kinds


def test_cancelled_meeting_is_not_announced_twice(organiser, member):
    meeting = create_meeting(organiser, member)
    organiser.post(f"/meetings/{meeting['id']}/cancel")

    delete_meeting(organiser, meeting)

    assert list_notification_kinds(member) == ["cancelled", "invite"]
