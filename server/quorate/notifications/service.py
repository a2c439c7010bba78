"""Changes to notifications, within the caller's transaction."""

from collections.abc import Iterable
from datetime import date, datetime

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from quorate.audit.subject import Subject
from quorate.events.service import publish_notification_change
from quorate.members.models import Member
from quorate.notifications.models import Notification, NotificationKind, NotificationVariant
from quorate.notifications.schemas import NotificationParameters


def send_notifications(
    session: Session,
    actor: Member | None,
    subject: Subject,
    kind: NotificationKind,
    recipient_ids: Iterable[str | None],
    *,
    variant: NotificationVariant | None = None,
    start: datetime | None = None,
    due_date: date | None = None,
    recording_id: str | None = None,
) -> None:
    """Notify each of `recipient_ids` once, skipping None and `actor`."""
    actor_id = actor.id if actor else None
    member_ids = {member_id for member_id in recipient_ids if member_id and member_id != actor_id}
    if not member_ids:
        return
    parameters = NotificationParameters(
        title=subject.title,
        actor_name=actor.name if actor else None,
        variant=variant,
        start=start,
        due_date=due_date,
    )
    shared_values = {
        "kind": kind,
        "subject_type": subject.type,
        "subject_id": subject.id,
        "recording_id": recording_id,
        "parameters": parameters.model_dump(mode="json"),
    }
    session.execute(
        insert(Notification),
        [{**shared_values, "member_id": member_id} for member_id in sorted(member_ids)],
    )
    publish_notification_change(session, subject.org_id, member_ids, recording_id or subject.id)


def mark_requests_read(session: Session, actor: Member, subject: Subject) -> None:
    """Mark `actor`'s notifications about `subject` read, except comments, once they act on it."""
    # Updating by primary key locks none of the member's other notifications.
    notification_ids = session.scalars(
        select(Notification.id)
        .filter_by(member_id=actor.id, read=False, subject_id=subject.id)
        .where(Notification.kind != NotificationKind.COMMENT)
    ).all()
    if not notification_ids:
        return
    session.execute(
        update(Notification).where(Notification.id.in_(notification_ids)).values(read=True)
    )
    publish_notification_change(session, subject.org_id, [actor.id], subject.id)
