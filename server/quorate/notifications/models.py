from datetime import date
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from quorate.audit.subject import SubjectType
from quorate.core.models import Base, Id, Record


class NotificationKind(StrEnum):
    INVITE = "invite"
    RESCHEDULED = "rescheduled"
    CANCELLED = "cancelled"
    TRANSCRIPT_READY = "transcript_ready"
    ASSIGNMENT = "assignment"
    REVIEW = "review"
    COMMENT = "comment"
    DUE_SOON = "due_soon"
    RISK_UPDATE = "risk_update"


class NotificationVariant(StrEnum):
    """Distinguishes the events that share a kind."""

    AS_REVIEWER = "as_reviewer"  # assignment
    AS_OWNER = "as_owner"  # risk_update
    SUBMITTED = "submitted"  # review
    RETURNED = "returned"  # review
    APPROVED = "approved"  # review


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "member_id", "id"), Index(None, "member_id", "read"))

    member_id: Mapped[Id] = mapped_column(ForeignKey("members.id"))
    kind: Mapped[NotificationKind]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[Id]
    recording_id: Mapped[Id | None]
    """Set when the target is a recording of the subject instead of the subject itself."""
    parameters: Mapped[dict[str, Any]] = mapped_column(JSON)
    read: Mapped[bool] = mapped_column(default=False)

    @property
    def target_type(self) -> str:
        return "recording" if self.recording_id else self.subject_type.value

    @property
    def target_id(self) -> str:
        return self.recording_id or self.subject_id


class DueReminder(Base):
    """Marks that `due_soon` was sent, so that it is sent once."""

    __tablename__ = "due_reminders"

    task_id: Mapped[Id] = mapped_column(ForeignKey("tasks.id"), primary_key=True)
    due_date: Mapped[date] = mapped_column(primary_key=True)
    member_id: Mapped[Id] = mapped_column(primary_key=True)
