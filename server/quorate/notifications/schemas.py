from datetime import date, datetime

from quorate.core.schemas import Schema
from quorate.notifications.models import NotificationVariant


class NotificationParameters(Schema):
    """The values with which the app words a notification."""

    title: str
    actor_name: str | None
    variant: NotificationVariant | None
    start: datetime | None
    due_date: date | None
