from functools import partial

import pytest

from quorate.audit.models import AuditEvent
from quorate.events import service as event_service
from quorate.search.models import SearchExcerptText
from tests.support.database import load_rows, run_concurrently
from tests.support.tasks import (
    create_task,
    get_task,
    insert_task,
    insert_task_meeting,
    load_notification_kinds,
    post_task,
)


@pytest.fixture
def broadcasts(monkeypatch):
    messages = []
    monkeypatch.setattr(event_service, "_publish_message", messages.append)
    return messages


def patch_task(actor, task_id, **fields):
    return actor.patch(f"/tasks/{task_id}", json=fields)


def test_update_changes_only_the_sent_fields(organiser, member, other_member):
    task = create_task(organiser, member, reviewerId=other_member.id, description="Full load")
    updated_task = patch_task(organiser, task["id"], priority="high").json()
    assert updated_task == {**task, "priority": "high", "updatedAt": updated_task["updatedAt"]}


def test_required_field_cannot_be_cleared(organiser):
    response = patch_task(organiser, insert_task(organiser), assigneeId=None)
    assert response.json()["fields"] == {"assigneeId": "required"}


def test_assignee_edits_only_the_subtasks_that_they_added(organiser, member, other_member):
    parent = create_task(organiser, member)
    own_subtask = create_task(member, other_member, parentTaskId=parent["id"])
    other_subtask = create_task(organiser, member, parentTaskId=parent["id"])
    for task, status_code in ((own_subtask, 200), (other_subtask, 403), (parent, 403)):
        assert patch_task(member, task["id"], title="Renamed").status_code == status_code
        assert get_task(member, task["id"])["canEdit"] == (status_code == 200)


def test_member_sets_a_reviewer_but_cannot_remove_one(member, other_member):
    subtask = create_task(member, member, parentTaskId=insert_task(member))
    assert patch_task(member, subtask["id"], reviewerId=other_member.id).status_code == 200
    assert patch_task(member, subtask["id"], reviewerId=None).status_code == 403


def test_member_cannot_detach_a_subtask(member):
    subtask = create_task(member, member, parentTaskId=insert_task(member))
    assert patch_task(member, subtask["id"], parentTaskId=None).status_code == 403


def test_removing_the_reviewer_moves_a_task_in_review_to_in_progress(organiser, member):
    task_id = insert_task(member, "in_review", reviewer_id=organiser.id)
    assert patch_task(organiser, task_id, reviewerId=None).json()["status"] == "in_progress"


def test_reviewer_cannot_become_the_assignee(organiser, member):
    task_id = insert_task(member, reviewer_id=organiser.id)
    response = patch_task(organiser, task_id, assigneeId=organiser.id)
    assert response.json()["fields"] == {"reviewerId": "same_as_assignee"}
    assert get_task(organiser, task_id)["assigneeId"] == member.id


def test_deactivated_assignee_may_stay_on_an_edited_task(organisation, organiser):
    inactive_member = organisation.add_member(active=False)
    task_id = insert_task(inactive_member)
    response = patch_task(organiser, task_id, title="Renamed", assigneeId=inactive_member.id)
    assert response.json()["assignee"]["active"] is False


def test_task_with_subtasks_cannot_become_a_subtask(organiser):
    task_id = insert_task(organiser)
    insert_task(organiser, parent_task_id=task_id)
    response = patch_task(organiser, task_id, parentTaskId=insert_task(organiser))
    assert response.json()["fields"] == {"parentTaskId": "nested_subtask"}


def test_new_assignee_is_notified(organiser, member, other_member):
    patch_task(organiser, insert_task(member), assigneeId=other_member.id)
    assert load_notification_kinds(other_member) == [("assignment", None)]


def test_history_names_the_old_and_new_assignee(organiser, member, other_member):
    task_id = insert_task(member)
    patch_task(organiser, task_id, assigneeId=other_member.id)
    [event] = load_rows(AuditEvent, subject_id=task_id)
    assert event.changes == {"assignee": {"old": member.name, "new": other_member.name}}


def test_update_without_a_difference_writes_no_history(organiser):
    task_id = insert_task(organiser, title="Audit")
    assert patch_task(organiser, task_id, title="Audit").is_success
    assert load_rows(AuditEvent, subject_id=task_id) == []


def test_new_title_is_indexed(organiser):
    task_id = insert_task(organiser, description="Shortlist firms")
    patch_task(organiser, task_id, title="Audit")
    assert load_rows(SearchExcerptText, source_id=task_id)[0].text == "Audit\nShortlist firms"


def test_former_assignee_is_evicted_from_task_and_subtasks(organiser, member, broadcasts):
    parent_id = insert_task(member)
    subtask_id = insert_task(organiser, parent_task_id=parent_id)
    patch_task(organiser, parent_id, assigneeId=organiser.id)
    evicted_ids = {
        message.event.id
        for message in broadcasts
        if member.id in message.former_viewer_ids - message.member_ids
    }
    assert evicted_ids == {parent_id, subtask_id}


def test_former_parents_assignee_is_evicted_from_a_detached_subtask(organiser, member, broadcasts):
    subtask_id = insert_task(organiser, parent_task_id=insert_task(member))
    patch_task(organiser, subtask_id, parentTaskId=None)
    [message] = [message for message in broadcasts if message.event.id == subtask_id]
    assert message.former_viewer_ids - message.member_ids == {member.id}


def test_linking_a_meeting_does_not_deadlock_with_a_new_subtask(organiser):
    meeting_id = insert_task_meeting(organiser)

    for _ in range(10):
        task_id = insert_task(organiser)
        responses = run_concurrently(
            partial(patch_task, organiser, task_id, meetingId=meeting_id),
            partial(post_task, organiser, organiser, meetingId=meeting_id, parentTaskId=task_id),
        )

        assert [response.status_code for response in responses] == [200, 201]
