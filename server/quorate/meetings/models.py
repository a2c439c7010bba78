from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from quorate.core.clock import get_now
from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Base, Id, Record
from quorate.members.models import Member


class MeetingStatus(StrEnum):
    SCHEDULED = "scheduled"
    HELD = "held"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class LinkKind(StrEnum):
    MEET = "meet"
    TEAMS = "teams"
    OTHER = "other"


class Attendance(StrEnum):
    UNKNOWN = "unknown"
    PRESENT = "present"
    ABSENT = "absent"


class AgendaItem(Record):
    __tablename__ = "agenda_items"

    meeting_id: Mapped[Id] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    order: Mapped[int]
    text: Mapped[str] = mapped_column(String(500))


class Participant(Base):
    __tablename__ = "participants"

    meeting_id: Mapped[Id] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[Id] = mapped_column(ForeignKey("members.id"), primary_key=True, index=True)
    invited_at: Mapped[datetime] = mapped_column(default=get_now)
    attendance: Mapped[Attendance] = mapped_column(default=Attendance.UNKNOWN)

    member: Mapped[Member] = relationship(lazy="raise")


class Meeting(CreatedRecord):
    __tablename__ = "meetings"
    __table_args__ = (
        build_idempotency_index(),
        Index(None, "org_id", "start"),
        Index(None, "org_id", "end", "start"),
        Index(None, "org_id", "status", "start"),
    )

    org_id: Mapped[Id] = mapped_column(ForeignKey("organisations.id"))
    title: Mapped[str] = mapped_column(String(200))
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[MeetingStatus] = mapped_column(default=MeetingStatus.SCHEDULED)
    link: Mapped[str | None] = mapped_column(String(2000))
    link_kind: Mapped[LinkKind | None]
    parent_id: Mapped[Id | None] = mapped_column(ForeignKey("meetings.id"), index=True)
    minutes_approved_at: Mapped[datetime | None]
    """Set while minutes, attendance and decisions are locked."""
    was_approved: Mapped[bool] = mapped_column(default=False)
    """Stays true after the minutes are reopened: the meeting can no longer be deleted."""
    calendar_sequence: Mapped[int] = mapped_column(default=0)
    """The iCalendar SEQUENCE of its newest calendar mail."""

    agenda_items: Mapped[list[AgendaItem]] = relationship(
        lazy="raise", order_by=AgendaItem.order, cascade="all, delete-orphan", passive_deletes=True
    )
    participants: Mapped[list[Participant]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True
    )
