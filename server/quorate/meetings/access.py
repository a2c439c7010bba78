from sqlalchemy import Select, select

from quorate.audit.subject import Subject, SubjectType
from quorate.core.errors import ConflictError
from quorate.meetings.models import Meeting, Participant
from quorate.members.models import Member

# One row for each meeting that a member sees without being an organiser.
_GRANTS = select(Participant.meeting_id.label("record_id"), Participant.member_id).subquery()


def select_visible_meetings(member: Member) -> Select[Meeting]:
    statement = select(Meeting).where(Meeting.org_id == member.org_id)
    if member.is_organiser:
        return statement
    return statement.where(
        Meeting.id.in_(select(_GRANTS.c.record_id).where(_GRANTS.c.member_id == member.id))
    )


def select_visible_meeting_ids(member: Member) -> Select[str]:
    return select_visible_meetings(member).with_only_columns(Meeting.id)


def build_meeting_subject(meeting: Meeting) -> Subject:
    viewer_ids = select(_GRANTS.c.member_id).where(_GRANTS.c.record_id == meeting.id)
    return Subject(SubjectType.MEETING, meeting.id, meeting.org_id, meeting.title, viewer_ids)


def require_minutes_unapproved(meeting: Meeting) -> None:
    """Guard a change to minutes, attendance or decisions. Load `meeting` with `lock=True`."""
    if meeting.minutes_approved_at is not None:
        raise ConflictError("minutes_approved", "The minutes are approved; reopen them first.")
