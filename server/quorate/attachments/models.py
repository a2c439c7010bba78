from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id


class Attachment(CreatedRecord):
    """A file on a meeting or on a task: exactly one of the two ids is set."""

    __tablename__ = "attachments"
    __table_args__ = (build_idempotency_index(),)

    meeting_id: Mapped[Id | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    task_id: Mapped[Id | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    file_ref: Mapped[str] = mapped_column(String(100))
    name: Mapped[str] = mapped_column(String(255))
    size_bytes: Mapped[int]
    mime: Mapped[str] = mapped_column(String(255))
