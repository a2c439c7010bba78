"""The participants of a meeting and their attendance."""

from collections.abc import Collection
from dataclasses import dataclass, field

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from quorate.audit.service import FieldChange, apply_changes, record_change
from quorate.core.errors import InvalidFieldError, NotFoundError
from quorate.meetings.access import build_meeting_subject, require_minutes_unapproved
from quorate.meetings.actions import MeetingAction, lock_meeting
from quorate.meetings.models import Attendance, Meeting, MeetingStatus, Participant
from quorate.meetings.responses import load_participants
from quorate.members.access import select_visible_members
from quorate.members.models import Member


@dataclass(frozen=True)
class ParticipantChange:
    added_ids: set[str] = field(default_factory=set)
    removed_ids: set[str] = field(default_factory=set)
    history: dict[str, FieldChange] = field(default_factory=dict)


def load_participant_ids(session: Session, meeting: Meeting) -> set[str]:
    return set(session.scalars(select(Participant.member_id).filter_by(meeting_id=meeting.id)))


def _load_invitees(session: Session, actor: Member, member_ids: set[str]) -> list[Member]:
    members = list(session.scalars(select_visible_members(actor).where(Member.id.in_(member_ids))))
    if len(members) < len(member_ids):
        raise InvalidFieldError("participantIds", "not_found", "No visible member has this id.")
    if not all(member.active for member in members):
        raise InvalidFieldError("participantIds", "inactive_member", "A member is deactivated.")
    return members


def replace_participants(
    session: Session, actor: Member, meeting: Meeting, member_ids: Collection[str]
) -> ParticipantChange:
    """Make `member_ids` and the creator the participants. Those who stay keep their attendance."""
    old_members = {row.member_id: row.member for row in load_participants(session, meeting)}
    new_ids = {*member_ids, meeting.created_by_id}
    added_ids, removed_ids = new_ids - set(old_members), set(old_members) - new_ids
    if not added_ids and not removed_ids:
        return ParticipantChange()
    require_minutes_unapproved(meeting)
    invitees = _load_invitees(session, actor, added_ids)
    session.execute(
        delete(Participant).where(
            Participant.meeting_id == meeting.id, Participant.member_id.in_(removed_ids)
        )
    )
    session.add_all(Participant(meeting_id=meeting.id, member=member) for member in invitees)
    old_names = sorted(member.name for member in old_members.values())
    new_names = sorted(
        member.name for member in [*old_members.values(), *invitees] if member.id in new_ids
    )
    history = {"participants": FieldChange(old_names or None, new_names)}
    return ParticipantChange(added_ids, removed_ids, history)


def mark_meeting_held(meeting: Meeting) -> dict[str, FieldChange]:
    """Move a scheduled meeting to `held`, and return the change for `record_change`."""
    if meeting.status != MeetingStatus.SCHEDULED:
        return {}
    return apply_changes(meeting, {"status": MeetingStatus.HELD})


def update_attendance(
    session: Session, actor: Member, meeting_id: str, member_id: str, attendance: Attendance
) -> Meeting:
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.MARK_ATTENDANCE)
    participant = session.get(
        Participant, (meeting.id, member_id), options=[joinedload(Participant.member)]
    )
    if participant is None:
        raise NotFoundError(Participant.__name__)
    if changes := apply_changes(participant, {"attendance": attendance}):
        changes["participant"] = FieldChange(participant.member.name, participant.member.name)
        changes |= mark_meeting_held(meeting)
        record_change(session, actor, build_meeting_subject(meeting), "attendance_marked", changes)
    return meeting
