from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Id, Record


class NoticeKind(StrEnum):
    INVITATION = "invitation"
    UPDATE = "update"
    CANCELLATION = "cancellation"


class CalendarNotice(Record):
    """Unsent calendar mail. It copies the meeting, which may be changed or deleted first."""

    __tablename__ = "calendar_notices"

    kind: Mapped[NoticeKind]
    meeting_id: Mapped[Id] = mapped_column(index=True)
    sequence: Mapped[int]
    title: Mapped[str] = mapped_column(String(200))
    start: Mapped[datetime]
    end: Mapped[datetime]
    link: Mapped[str | None] = mapped_column(String(2000))
    agenda: Mapped[list[str]] = mapped_column(JSON)
    pending_member_ids: Mapped[list[str]] = mapped_column(JSON)
