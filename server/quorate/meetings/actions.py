"""What an organiser may do in each state of a meeting: the guards and `allowedActions`."""

from collections.abc import Callable
from enum import StrEnum

from sqlalchemy.orm import Session

from quorate.core.clock import get_now
from quorate.core.errors import ConflictError
from quorate.core.lookup import get_record
from quorate.meetings.access import require_minutes_unapproved, select_visible_meetings
from quorate.meetings.models import Meeting, MeetingStatus
from quorate.members.access import require_organiser
from quorate.members.models import Member


class MeetingAction(StrEnum):
    EDIT = "edit"
    CANCEL = "cancel"
    COMPLETE = "complete"
    DELETE = "delete"
    RECORD = "record"
    ADD_RELATED = "add_related"
    MARK_ATTENDANCE = "mark_attendance"
    EDIT_DECISIONS = "edit_decisions"
    EDIT_DISCUSSION_POINTS = "edit_discussion_points"
    APPROVE_MINUTES = "approve_minutes"
    REOPEN_MINUTES = "reopen_minutes"


def _require_uncancelled(meeting: Meeting) -> None:
    if meeting.status == MeetingStatus.CANCELLED:
        raise ConflictError("meeting_cancelled", "The meeting's status is cancelled.")


def _require_uncompleted(meeting: Meeting) -> None:
    if meeting.status == MeetingStatus.COMPLETED:
        raise ConflictError("meeting_completed", "The meeting's status is completed.")


def _require_started(meeting: Meeting) -> None:
    if meeting.start > get_now():
        raise ConflictError("meeting_not_started", "The meeting's start is in the future.")


def _require_never_approved(meeting: Meeting) -> None:
    if meeting.was_approved:
        raise ConflictError("meeting_was_approved", "A meeting with approved minutes is permanent.")


def _require_approved(meeting: Meeting) -> None:
    if meeting.minutes_approved_at is None:
        raise ConflictError("minutes_not_approved", "The minutes are not approved.")


_GUARDS_BY_ACTION = {
    MeetingAction.EDIT: [_require_uncancelled],
    MeetingAction.CANCEL: [_require_uncancelled, _require_uncompleted, require_minutes_unapproved],
    MeetingAction.COMPLETE: [_require_uncancelled, _require_uncompleted, _require_started],
    MeetingAction.DELETE: [_require_never_approved],
    MeetingAction.RECORD: [_require_uncancelled],
    MeetingAction.MARK_ATTENDANCE: [_require_uncancelled, require_minutes_unapproved],
    MeetingAction.EDIT_DECISIONS: [require_minutes_unapproved],
    MeetingAction.APPROVE_MINUTES: [
        _require_uncancelled,
        _require_started,
        require_minutes_unapproved,
    ],
    MeetingAction.REOPEN_MINUTES: [_require_approved],
}
_GUARDS = {guard for guards in _GUARDS_BY_ACTION.values() for guard in guards}


def require_action(member: Member, meeting: Meeting, action: MeetingAction) -> None:
    """Raise 403 for the role of `member`, or 409 for the state of `meeting`."""
    require_organiser(member)
    for guard in _GUARDS_BY_ACTION.get(action, []):
        guard(meeting)


def lock_meeting(
    session: Session, actor: Member, meeting_id: str, action: MeetingAction
) -> Meeting:
    """Load and lock the meeting that a path names, if `actor` may apply `action` to it."""
    meeting = get_record(session, select_visible_meetings(actor), meeting_id, lock=True)
    require_action(actor, meeting, action)
    return meeting


def _is_guard_satisfied(guard: Callable[[Meeting], None], meeting: Meeting) -> bool:
    try:
        guard(meeting)
    except ConflictError:
        return False
    return True


def list_allowed_actions(member: Member, meeting: Meeting) -> list[MeetingAction]:
    if not member.is_organiser:
        return []
    satisfied_guards = {guard for guard in _GUARDS if _is_guard_satisfied(guard, meeting)}
    return [
        action
        for action in MeetingAction
        if satisfied_guards.issuperset(_GUARDS_BY_ACTION.get(action, []))
    ]
