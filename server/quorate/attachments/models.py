from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id
from quorate.members.models import Member

MAX_FILE_NAME_LENGTH = 255


class ParentType(StrEnum):
    MEETING = "meeting"
    TASK = "task"


class Attachment(CreatedRecord):
    """A file on a meeting or on a task: exactly one of the two ids is set."""

    __tablename__ = "attachments"
    __table_args__ = (build_idempotency_index(),)

    meeting_id: Mapped[Id | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    task_id: Mapped[Id | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    file_ref: Mapped[str] = mapped_column(String(100))
    name: Mapped[str] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    size_bytes: Mapped[int]
    mime: Mapped[str] = mapped_column(String(255))

    uploader: Mapped[Member] = relationship(lazy="raise")

    @property
    def parent_type(self) -> ParentType:
        return ParentType.MEETING if self.meeting_id else ParentType.TASK

    @property
    def parent_id(self) -> str:
        return str(self.meeting_id or self.task_id)
