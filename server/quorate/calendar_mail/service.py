"""Queues calendar mail for a change to a meeting. Nothing is sent before the commit."""

from collections.abc import Collection, Mapping

from sqlalchemy.orm import Session

from quorate.audit.service import FieldChange
from quorate.calendar_mail.jobs import send_calendar_mail
from quorate.calendar_mail.models import CalendarNotice, NoticeKind
from quorate.core.clock import get_now
from quorate.jobs.service import enqueue_job
from quorate.meetings.models import Meeting
from quorate.meetings.participants import ParticipantChange, load_participant_ids
from quorate.meetings.responses import load_agenda

CALENDAR_FIELDS = {"title", "start", "end", "link", "agenda"}


def _queue_notice(
    session: Session,
    meeting: Meeting,
    kind: NoticeKind,
    member_ids: Collection[str],
    withheld_changes: Mapping[str, FieldChange] | None = None,
) -> None:
    if not member_ids:
        return
    is_cancellation = kind == NoticeKind.CANCELLATION
    former_values = {name: change.old for name, change in (withheld_changes or {}).items()}
    notice = CalendarNotice(
        kind=kind,
        meeting_id=meeting.id,
        sequence=meeting.calendar_sequence,
        title=former_values.get("title", meeting.title),
        start=former_values.get("start", meeting.start),
        end=former_values.get("end", meeting.end),
        link=None if is_cancellation else meeting.link,
        agenda=[] if is_cancellation else load_agenda(session, meeting),
        pending_member_ids=sorted(member_ids),
    )
    session.add(notice)
    enqueue_job(session, send_calendar_mail, meeting.id)


def queue_invitations(session: Session, meeting: Meeting, member_ids: Collection[str]) -> None:
    """A meeting that is logged after its end goes into no calendar."""
    if meeting.end > get_now():
        _queue_notice(session, meeting, NoticeKind.INVITATION, member_ids)


def queue_updates(
    session: Session,
    meeting: Meeting,
    changes: Mapping[str, FieldChange],
    participants: ParticipantChange,
) -> None:
    former_end = changes["end"].old if "end" in changes else meeting.end
    if max(former_end, meeting.end) <= get_now():
        return
    meeting.calendar_sequence += 1
    queue_invitations(session, meeting, participants.added_ids)
    # Removed members may no longer see the meeting, so they get the title and times that they knew.
    _queue_notice(session, meeting, NoticeKind.CANCELLATION, participants.removed_ids, changes)
    if CALENDAR_FIELDS & changes.keys():
        retained_ids = load_participant_ids(session, meeting) - participants.added_ids
        _queue_notice(session, meeting, NoticeKind.UPDATE, retained_ids)


def queue_cancellations(session: Session, meeting: Meeting) -> None:
    if meeting.end > get_now():
        meeting.calendar_sequence += 1
        member_ids = load_participant_ids(session, meeting)
        _queue_notice(session, meeting, NoticeKind.CANCELLATION, member_ids)
