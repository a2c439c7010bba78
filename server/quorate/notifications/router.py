from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.notifications import feed
from quorate.notifications.schemas import NotificationItem, NotificationPage, NotificationQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(
    session: DatabaseSession, member: CurrentMember, query: Annotated[NotificationQuery, Query()]
) -> NotificationPage:
    return feed.list_notifications(session, member, query)


@router.post("/read-all", status_code=204)
def mark_all_notifications_read(session: DatabaseSession, member: CurrentMember) -> None:
    feed.mark_all_notifications_read(session, member)


@router.post("/{id}/read")
def mark_notification_read(
    session: DatabaseSession, member: CurrentMember, id: str
) -> NotificationItem:
    return feed.mark_notification_read(session, member, id)
