from datetime import date, datetime
from enum import StrEnum

from quorate.core.pagination import Page, PageQuery
from quorate.core.schemas import Schema
from quorate.notifications.models import NotificationKind, NotificationVariant


class NotificationParameters(Schema):
    """The values with which the app words a notification."""

    title: str
    actor_name: str | None
    variant: NotificationVariant | None
    start: datetime | None
    due_date: date | None


class TargetType(StrEnum):
    MEETING = "meeting"
    RECORDING = "recording"
    TASK = "task"
    RISK = "risk"


class NotificationItem(Schema):
    id: str
    member_id: str
    kind: NotificationKind
    target_type: TargetType
    target_id: str
    subject_id: str
    """The meeting, task or risk whose visibility applies; for a recording, its meeting."""
    parameters: NotificationParameters
    read: bool
    created_at: datetime


class NotificationQuery(PageQuery):
    read: bool | None = None


class NotificationPage(Page[NotificationItem]):
    unread_count: int
