"""Meetings and their records for tests."""

from datetime import date, timedelta

from sqlalchemy import insert, update

from quorate.core.clock import get_now
from quorate.core.database import open_transaction
from quorate.core.models import generate_id
from quorate.meetings.models import Meeting
from quorate.risks.models import Risk
from quorate.tasks.models import Task
from tests.support.database import insert_rows


def build_meeting_body(start_hours=24, duration_hours=1, **values):
    """Return a valid body for a meeting that starts `start_hours` from now."""
    start = get_now() + timedelta(hours=start_hours)
    end = start + timedelta(hours=duration_hours)
    return {"title": "Budget review", "start": start.isoformat(), "end": end.isoformat(), **values}


def create_meeting(organiser, *participants, **values):
    body = build_meeting_body(participantIds=[member.id for member in participants], **values)
    response = organiser.post("/meetings", json=body)
    assert response.status_code == 201, response.text
    return response.json()


def update_meeting_row(meeting, **values):
    with open_transaction() as session:
        session.execute(update(Meeting).filter_by(id=meeting["id"]).values(**values))


def lock_minutes(meeting):
    update_meeting_row(meeting, minutes_approved_at=get_now(), was_approved=True)


def insert_meeting_task(meeting, assignee, **values):
    task = Task(
        org_id=assignee.org_id,
        created_by_id=meeting["createdBy"],
        meeting_id=meeting["id"],
        assignee_id=assignee.id,
        **{"title": "Send the budget", "due_date": date(2027, 3, 9), "priority": "low", **values},
    )
    insert_rows(task)
    return task


def insert_meeting_risk(meeting, owner, **values):
    risk = Risk(
        org_id=owner.org_id,
        created_by_id=meeting["createdBy"],
        meeting_id=meeting["id"],
        owner_id=owner.id,
        **{"title": "Late funding", "probability": 4, "severity": 5, **values},
    )
    insert_rows(risk)
    return risk


def insert_meeting_chain(organiser, length):
    """Insert `length` meetings, each the parent of the next, and return their ids."""
    meeting_ids = [generate_id() for _ in range(length)]
    shared_values = {
        "org_id": organiser.org_id,
        "created_by_id": organiser.id,
        "start": get_now(),
        "end": get_now() + timedelta(hours=1),
    }
    parent_ids = [None, *meeting_ids[:-1]]
    rows = [
        {**shared_values, "id": meeting_id, "parent_id": parent_ids[index], "title": str(index)}
        for index, meeting_id in enumerate(meeting_ids)
    ]
    with open_transaction() as session:
        session.execute(insert(Meeting), rows)
    return meeting_ids
