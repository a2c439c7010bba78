"""Publication of live events, after the commit."""

from collections.abc import Collection
from functools import partial

from sqlalchemy.orm import Session

from quorate.audit.subject import Subject
from quorate.core.database import run_after_commit
from quorate.core.redis import get_redis
from quorate.core.settings import get_settings
from quorate.events.schemas import Broadcast, EventType, LiveEvent, SessionCheck
from quorate.members.models import Member


def get_event_channel() -> str:
    return f"{get_settings().redis_prefix}events"


def _publish_message(message: Broadcast | SessionCheck) -> None:
    get_redis().publish(get_event_channel(), message.model_dump_json())


def publish_subject_change(
    session: Session,
    subject: Subject,
    former_viewer_ids: Collection[str | None] = (),
    *,
    is_deleted: bool = False,
) -> None:
    """Tell those who see `subject` to refetch it. Use it directly for a change with no history."""
    broadcast = Broadcast(
        org_id=subject.org_id,
        event=LiveEvent(type=EventType(subject.type), id=subject.id, evicted=is_deleted),
        member_ids=None if subject.viewer_ids is None else set(session.scalars(subject.viewer_ids)),
        includes_organisers=True,
        former_viewer_ids={member_id for member_id in former_viewer_ids if member_id},
    )
    run_after_commit(session, partial(_publish_message, broadcast))


def publish_notification_change(
    session: Session, org_id: str, member_ids: Collection[str], target_id: str
) -> None:
    broadcast = Broadcast(
        org_id=org_id,
        event=LiveEvent(type=EventType.NOTIFICATION, id=target_id, evicted=False),
        member_ids=set(member_ids),
        includes_organisers=False,
        former_viewer_ids=set(),
    )
    run_after_commit(session, partial(_publish_message, broadcast))


def publish_session_check(session: Session, member: Member) -> None:
    """Call it when a session of `member` ends, or their role or active flag changes."""
    check = SessionCheck(org_id=member.org_id, checked_member_id=member.id)
    run_after_commit(session, partial(_publish_message, check))
