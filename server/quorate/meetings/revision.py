"""A counter of the changes to what an approval covers, apart from the minutes' text."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.audit.models import AuditEvent
from quorate.core.pagination import count_rows
from quorate.meetings.models import Meeting

_CONTENT_ACTIONS = (
    "updated",
    "attendance_marked",
    "decision_added",
    "decision_edited",
    "decision_removed",
    "discussion_point_added",
    "discussion_point_edited",
    "discussion_point_removed",
)


def load_revision(session: Session, meeting: Meeting) -> int:
    """Audit events are never deleted, so their count only rises."""
    events = select(AuditEvent).where(
        AuditEvent.subject_id == meeting.id, AuditEvent.action.in_(_CONTENT_ACTIONS)
    )
    return count_rows(session, events)
