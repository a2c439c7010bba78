"""Reading a member's notifications and marking them read."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from quorate.core.lookup import get_record
from quorate.core.pagination import SortKey, count_rows, load_page
from quorate.events.service import publish_notification_change
from quorate.members.models import Member
from quorate.notifications.access import select_visible_notifications
from quorate.notifications.models import Notification
from quorate.notifications.schemas import NotificationItem, NotificationPage, NotificationQuery

NEWEST_FIRST = [SortKey(Notification.id, descending=True)]


def list_notifications(
    session: Session, member: Member, query: NotificationQuery
) -> NotificationPage:
    visible = select_visible_notifications(member)
    statement = visible if query.read is None else visible.where(Notification.read == query.read)
    notifications, next_cursor = load_page(session, statement, NEWEST_FIRST, query)
    return NotificationPage(
        items=[NotificationItem.model_validate(notification) for notification in notifications],
        next_cursor=next_cursor,
        unread_count=count_rows(session, visible.where(~Notification.read)),
    )


def mark_notification_read(
    session: Session, member: Member, notification_id: str
) -> NotificationItem:
    notification = get_record(session, select_visible_notifications(member), notification_id)
    notification.read = True
    publish_notification_change(session, member.org_id, [member.id], notification.target_id)
    return NotificationItem.model_validate(notification)


def mark_all_notifications_read(session: Session, member: Member) -> None:
    session.execute(
        update(Notification).filter_by(member_id=member.id, read=False).values(read=True)
    )
    publish_notification_change(session, member.org_id, [member.id], member.id)
