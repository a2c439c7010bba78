from uuid import uuid4

import pytest

from quorate.audit.models import AuditEvent
from quorate.search.models import SearchExcerptText
from quorate.tasks.models import Task
from tests.support.database import load_rows, run_concurrently
from tests.support.tasks import (
    create_task,
    get_task,
    insert_task,
    insert_task_meeting,
    load_notification_kinds,
    post_task,
)


def test_created_task_is_open_and_trimmed(organiser, member):
    task = create_task(organiser, member, title="  Book the venue ", description=" By Friday ")
    assert (task["title"], task["description"]) == ("Book the venue", "By Friday")
    assert (task["status"], task["assignee"]["name"]) == ("open", member.name)


def test_member_cannot_create_a_top_level_task(member):
    assert post_task(member, member).status_code == 403


def test_creation_notifies_assignee_and_reviewer(organiser, member, other_member):
    create_task(organiser, member, reviewerId=other_member.id)
    assert load_notification_kinds(member) == [("assignment", None)]
    assert load_notification_kinds(other_member) == [("assignment", "as_reviewer")]


def test_self_assignment_sends_no_notification(organiser):
    create_task(organiser, organiser)
    assert load_notification_kinds(organiser) == []


@pytest.mark.parametrize(
    ("field_name", "value", "code"),
    [
        ("title", "  ", "required"),
        ("title", "x" * 201, "too_long"),
        ("description", "x" * 10_001, "too_long"),
        ("dueDate", "2027-02-30", "invalid"),
        ("priority", "urgent", "invalid"),
        ("reviewerId", "", "not_found"),
        ("meetingId", "", "not_found"),
        ("parentTaskId", "", "not_found"),
    ],
    ids=lambda value: value[:16],
)
def test_invalid_field_is_named_and_nothing_is_stored(organiser, member, field_name, value, code):
    response = post_task(organiser, member, **{field_name: value})
    assert (response.status_code, response.json()["fields"]) == (422, {field_name: code})
    assert load_rows(Task, org_id=organiser.org_id) == []


def test_reviewer_must_differ_from_assignee(organiser, member):
    response = post_task(organiser, member, reviewerId=member.id)
    assert response.json()["fields"] == {"reviewerId": "same_as_assignee"}


def test_deactivated_member_cannot_be_assigned(organisation, organiser):
    response = post_task(organiser, organisation.add_member(active=False))
    assert response.json()["fields"] == {"assigneeId": "inactive_member"}


def test_ids_of_another_organisation_are_not_found(organiser, external_admin):
    external_ids = {
        "assigneeId": external_admin.id,
        "reviewerId": external_admin.id,
        "meetingId": insert_task_meeting(external_admin),
        "parentTaskId": insert_task(external_admin),
    }
    for field_name, record_id in external_ids.items():
        response = post_task(organiser, organiser, **{field_name: record_id})
        assert response.json()["fields"] == {field_name: "not_found"}


def test_concurrent_requests_with_one_idempotency_key_make_one_task(organiser, member):
    key = str(uuid4())
    tasks = run_concurrently(*[lambda: create_task(organiser, member, idempotencyKey=key)] * 3)
    assert len({task["id"] for task in tasks}) == 1
    assert len(load_notification_kinds(member)) == 1


def test_only_participants_get_the_meeting_title(organiser, member, other_member):
    meeting_id = insert_task_meeting(organiser, member)
    task = create_task(organiser, member, reviewerId=other_member.id, meetingId=meeting_id)
    assert get_task(member, task["id"])["meetingTitle"] == "Steering committee"
    assert get_task(other_member, task["id"])["meetingTitle"] is None


def test_history_starts_with_the_initial_values(organiser, member):
    task = create_task(organiser, member)
    [event] = load_rows(AuditEvent, subject_id=task["id"])
    assert {name: change["new"] for name, change in event.changes.items()} == {
        "title": task["title"],
        "status": "open",
        "assignee": member.name,
        "dueDate": "2027-03-09",
        "priority": "medium",
    }


def test_title_and_description_are_indexed(organiser, member):
    task = create_task(organiser, member, title="Audit", description="Shortlist firms")
    assert load_rows(SearchExcerptText, source_id=task["id"])[0].text == "Audit\nShortlist firms"
