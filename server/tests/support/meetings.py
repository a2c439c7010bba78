"""Meetings for tests, created through HTTP."""

from datetime import timedelta

from sqlalchemy import update

from quorate.core.clock import get_now
from quorate.core.database import open_transaction
from quorate.meetings.models import Meeting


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
