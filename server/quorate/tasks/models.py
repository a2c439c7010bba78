from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.clock import get_now
from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id


class TaskPriority(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


class TaskStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    IN_REVIEW = "in_review"
    DONE = "done"
    CANCELLED = "cancelled"


UNFINISHED_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS, TaskStatus.IN_REVIEW)
FINISHED_STATUSES = (TaskStatus.DONE, TaskStatus.CANCELLED)


class Task(CreatedRecord):
    __tablename__ = "tasks"
    __table_args__ = (
        build_idempotency_index(),
        # The trailing status lets a scan in list order skip finished tasks within the index.
        Index(None, "org_id", "due_date", "id", "status"),
        Index(None, "org_id", "priority_rank", "due_date", "id", "status"),
        Index(None, "org_id", "status", "due_date"),
        # Covers the dashboard's counts.
        Index(None, "org_id", "finished_at", "created_at", "status", "priority"),
        Index(None, "assignee_id", "status", "due_date"),
        Index(None, "reviewer_id", "status"),
    )

    org_id: Mapped[Id] = mapped_column(ForeignKey("organisations.id"))
    meeting_id: Mapped[Id | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    parent_task_id: Mapped[Id | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    title: Mapped[str] = mapped_column(String(200))
    description: Mapped[str] = mapped_column(Text, default="")
    assignee_id: Mapped[Id] = mapped_column(ForeignKey("members.id"))
    reviewer_id: Mapped[Id | None] = mapped_column(ForeignKey("members.id"))
    due_date: Mapped[date]
    priority: Mapped[TaskPriority]
    priority_rank: Mapped[int] = mapped_column(
        Computed("field(priority, 'critical', 'high', 'medium', 'low')", persisted=True)
    )
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    finished_at: Mapped[datetime | None]
    """Set while the status is done or cancelled."""
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    @property
    def is_finished(self) -> bool:
        return self.status not in UNFINISHED_STATUSES


class Comment(CreatedRecord):
    __tablename__ = "comments"
    __table_args__ = (build_idempotency_index(),)

    task_id: Mapped[Id] = mapped_column(ForeignKey("tasks.id"), index=True)
    body: Mapped[str] = mapped_column(String(2000))
