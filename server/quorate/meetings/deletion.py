"""Deletion of a meeting. Its tasks, risks and child meetings outlive it."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.audit.service import DELETED, UPDATED, apply_changes, record_change
from quorate.core.clock import get_now
from quorate.jobs.media import remove_meeting_files
from quorate.jobs.service import enqueue_job
from quorate.meetings.access import build_meeting_subject
from quorate.meetings.actions import MeetingAction, lock_meeting
from quorate.meetings.models import Meeting, MeetingStatus
from quorate.meetings.service import announce_cancellation
from quorate.members.models import Member
from quorate.organisations.access import lock_organisation
from quorate.risks.access import build_risk_subject
from quorate.risks.models import Risk
from quorate.tasks.access import build_task_subject
from quorate.tasks.models import Task

# The event names no title, since readers of a task or risk may not have seen its meeting.
MEETING_DELETED = "meeting_deleted"


def delete_meeting(session: Session, actor: Member, meeting_id: str) -> None:
    lock_organisation(session, actor.org_id)
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.DELETE)
    for child in session.scalars(select(Meeting).filter_by(parent_id=meeting.id)).all():
        changes = apply_changes(child, {"parent_id": meeting.parent_id})
        record_change(session, actor, build_meeting_subject(child), UPDATED, changes)
    # The foreign keys clear meeting_id on these rows, and delete the meeting's other rows.
    for task in session.scalars(select(Task).filter_by(meeting_id=meeting.id)).all():
        record_change(session, actor, build_task_subject(task), MEETING_DELETED)
    for risk in session.scalars(select(Risk).filter_by(meeting_id=meeting.id)).all():
        record_change(session, actor, build_risk_subject(risk), MEETING_DELETED)
    record_change(session, actor, build_meeting_subject(meeting), DELETED)
    if meeting.status != MeetingStatus.CANCELLED and meeting.end > get_now():
        announce_cancellation(session, actor, meeting)
    session.delete(meeting)
    enqueue_job(session, remove_meeting_files, meeting.id)
