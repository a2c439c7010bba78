from datetime import UTC, date, datetime

import pytest
import time_machine

from quorate.attachments.models import Attachment
from tests.support.database import count_queries, insert_rows
from tests.support.tasks import build_task, insert_task, insert_task_meeting


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel(datetime(2027, 3, 9, 19, tzinfo=UTC)):
        yield


def list_ids(actor, **params):
    response = actor.get("/tasks", params=params)
    assert response.status_code == 200, response.text
    ids = [task["id"] for task in response.json()["items"]]
    assert response.json()["totalCount"] == len(ids)
    return ids


def test_overdue_follows_the_requested_time_zone(member):
    task_id = insert_task(member, due_date=date(2027, 3, 9))
    assert list_ids(member, filter="overdue", timeZone="Asia/Kolkata") == [task_id]
    assert list_ids(member, filter="overdue", timeZone="Europe/Madrid") == []


def test_overdue_defaults_to_the_last_reported_time_zone(organisation):
    member = organisation.add_member(time_zone="Asia/Kolkata")
    task_id = insert_task(member, due_date=date(2027, 3, 9))
    assert list_ids(member, filter="overdue") == [task_id]


def test_overdue_subtask_is_listed_once_without_its_parent(member):
    parent_id = insert_task(member, due_date=date(2027, 4, 9))
    subtask_id = insert_task(member, due_date=date(2027, 3, 8), parent_task_id=parent_id)
    assert list_ids(member, filter="overdue") == [subtask_id]


def test_overdue_omits_finished_tasks(member):
    ids = [
        insert_task(member, status, due_date=date(2027, 3, 8))
        for status in ("open", "in_progress", "in_review", "done", "cancelled")
    ]
    assert list_ids(member, filter="overdue") == ids[:3]


def test_upcoming_spans_today_to_seven_days_later(member):
    ids = [insert_task(member, due_date=date(2027, 3, day)) for day in (8, 9, 16, 17)]
    insert_task(member, "done", due_date=date(2027, 3, 10))
    assert list_ids(member, filter="upcoming") == ids[1:3]


def test_mine_lists_only_tasks_assigned_to_the_caller(organiser, member):
    insert_task(member, reviewer_id=organiser.id)
    task_id = insert_task(organiser)
    assert list_ids(organiser, filter="mine") == [task_id]


def test_review_lists_only_tasks_that_await_the_caller(organiser, member, other_member):
    insert_task(member, "in_progress", reviewer_id=organiser.id)
    insert_task(member, "in_review", reviewer_id=other_member.id)
    task_id = insert_task(member, "in_review", reviewer_id=organiser.id)
    assert list_ids(organiser, filter="review") == [task_id]


def test_all_lists_what_the_caller_may_see(organiser, member, other_member, external_admin):
    reviewed_id = insert_task(other_member, reviewer_id=member.id)
    subtask_id = insert_task(other_member, parent_task_id=reviewed_id)
    hidden_id = insert_task(other_member)
    assert list_ids(member) == [reviewed_id, subtask_id]
    assert list_ids(organiser) == [reviewed_id, subtask_id, hidden_id]
    assert list_ids(external_admin) == []


def test_status_priority_and_finished_filters_narrow_the_list(member):
    done_id = insert_task(member, "done")
    high_id = insert_task(member, priority="high")
    assert list_ids(member, status="done") == [done_id]
    assert list_ids(member, priority="high") == [high_id]
    assert list_ids(member, includeFinished=False) == [high_id]


def test_meeting_filter_matches_nothing_for_a_hidden_meeting(organiser, member):
    meeting_id = insert_task_meeting(organiser)
    task_id = insert_task(member, meeting_id=meeting_id)
    insert_task(member)
    assert list_ids(organiser, meetingId=meeting_id) == [task_id]
    assert list_ids(member, meetingId=meeting_id) == []


def test_range_has_tasks_created_by_its_end_and_not_finished_before_its_start(member):
    january, range_start = datetime(2027, 1, 1, tzinfo=UTC), datetime(2027, 2, 1, tzinfo=UTC)
    expected_ids = [
        insert_task(member, created_at=january),
        insert_task(member, "done", created_at=january, finished_at=range_start),
        insert_task(member, created_at=datetime(2027, 2, 28, 23, 59, tzinfo=UTC)),
    ]
    insert_task(member, "done", created_at=january, finished_at=january)
    insert_task(member, created_at=datetime(2027, 3, 1, tzinfo=UTC))
    assert list_ids(member, **{"from": "2027-02-01", "to": "2027-02-28"}) == expected_ids


@pytest.mark.parametrize(
    ("sort", "expected_order"), [("dueDate", [0, 3, 4, 1, 2]), ("priority", [2, 3, 4, 1, 0])]
)
def test_pages_follow_the_sort_without_gap_or_repeat(member, sort, expected_order):
    rows = [("low", 1), ("medium", 3), ("critical", 4), ("high", 2), ("high", 2)]
    ids = [
        insert_task(member, priority=priority, due_date=date(2027, 3, day))
        for priority, day in rows
    ]
    listed_ids, params = [], {"sort": sort, "limit": 2}
    for _ in range(3):
        page = member.get("/tasks", params=params).json()
        listed_ids += [task["id"] for task in page["items"]]
        params["cursor"] = page["nextCursor"]
    assert listed_ids == [ids[index] for index in expected_order]
    assert params["cursor"] is None


def test_row_counts_subtasks_comments_and_attachments(member):
    task_id = insert_task(member)
    for status in ("open", "done", "cancelled"):
        insert_task(member, status, parent_task_id=task_id)
    for body in ("First", "Second", "Third"):
        member.post(f"/tasks/{task_id}/comments", json={"body": body})
    file_values = {"file_ref": "plan", "name": "plan.pdf", "size_bytes": 1, "mime": "text/plain"}
    insert_rows(Attachment(task_id=task_id, created_by_id=member.id, **file_values))
    row = member.get("/tasks").json()["items"][0]
    assert (row["doneSubtaskCount"], row["subtaskCount"]) == (1, 2)
    assert (row["commentCount"], row["attachmentCount"]) == (3, 1)


@pytest.mark.parametrize("path", ["/tasks", "/tasks/{task_id}"])
def test_query_count_does_not_grow_with_rows(organiser, member, path):
    task_id = insert_task(member)
    url = path.format(task_id=task_id)
    initial_count = count_queries(lambda: member.get(url))
    values = {"parent_task_id": task_id, "meeting_id": insert_task_meeting(organiser, member)}
    insert_rows(*(build_task(organiser, **values) for _ in range(49)))
    assert count_queries(lambda: member.get(url)) == initial_count


def test_only_the_first_page_has_the_total_count(member):
    for _ in range(3):
        insert_task(member)

    first_page = member.get("/tasks", params={"limit": 2}).json()
    second_page = member.get("/tasks", params={"cursor": first_page["nextCursor"]}).json()

    assert (first_page["totalCount"], second_page["totalCount"]) == (3, None)
