from datetime import datetime
from typing import Any

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from quorate.core.models import Id, Record
from quorate.members.models import Member


class Approval(Record):
    """One approval of a meeting's minutes, with what was approved. `created_at` is its time."""

    __tablename__ = "approvals"

    meeting_id: Mapped[Id] = mapped_column(ForeignKey("meetings.id"), index=True)
    approved_by_id: Mapped[Id] = mapped_column(ForeignKey("members.id"))
    minutes_version: Mapped[int]
    content: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    """An `ApprovedContent`, never changed after the approval."""
    reopened_at: Mapped[datetime | None]
    reopened_by_id: Mapped[Id | None] = mapped_column(ForeignKey("members.id"))
    reopen_reason: Mapped[str | None] = mapped_column(String(2000))

    approved_by: Mapped[Member] = relationship(lazy="raise", foreign_keys=approved_by_id)
    reopened_by: Mapped[Member | None] = relationship(lazy="raise", foreign_keys=reopened_by_id)
