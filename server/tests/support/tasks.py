"""Tasks for tests, created through HTTP unless a test needs a state that takes many requests."""

from datetime import date, timedelta

from quorate.core.clock import get_now
from quorate.meetings.models import Meeting, Participant
from quorate.notifications.models import Notification
from quorate.tasks.models import Task, TaskPriority, TaskStatus
from tests.support.database import insert_rows, load_rows


def post_task(actor, assignee, **fields):
    body = {
        "title": "Test the backup link",
        "assigneeId": assignee.id,
        "dueDate": "2027-03-09",
        "priority": "medium",
    }
    return actor.post("/tasks", json={**body, **fields})


def create_task(actor, assignee, **fields):
    response = post_task(actor, assignee, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def build_task(assignee, status="open", priority="medium", **values):
    values = {"title": "Run the load test", "due_date": date(2027, 3, 9), **values}
    return Task(
        org_id=assignee.org_id,
        created_by_id=assignee.id,
        assignee_id=assignee.id,
        status=TaskStatus(status),
        priority=TaskPriority(priority),
        **values,
    )


def insert_task(assignee, status="open", **values):
    task = build_task(assignee, status, **values)
    insert_rows(task)
    return task.id


def insert_task_meeting(organiser, *participants):
    meeting = Meeting(
        org_id=organiser.org_id,
        created_by_id=organiser.id,
        title="Steering committee",
        start=get_now(),
        end=get_now() + timedelta(hours=1),
        participants=[Participant(member_id=participant.id) for participant in participants],
    )
    insert_rows(meeting)
    return meeting.id


def post_transition(actor, task_id, action, **fields):
    return actor.post(f"/tasks/{task_id}/transitions", json={"action": action, **fields})


def get_task(actor, task_id):
    response = actor.get(f"/tasks/{task_id}")
    assert response.status_code == 200, response.text
    return response.json()


def load_notification_kinds(member):
    """Return `(kind, variant)` for each notification of `member`, oldest first."""
    notifications = sorted(load_rows(Notification, member_id=member.id), key=lambda row: row.id)
    return [(row.kind, row.parameters["variant"]) for row in notifications]
