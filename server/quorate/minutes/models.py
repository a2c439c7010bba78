from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Base, Id


class Minutes(Base):
    """Stored apart from the meeting, so that lists never read the text."""

    __tablename__ = "minutes"

    meeting_id: Mapped[Id] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    html: Mapped[str] = mapped_column(MEDIUMTEXT)
    version: Mapped[int]
    updated_at: Mapped[datetime]
    updated_by_id: Mapped[Id] = mapped_column(ForeignKey("members.id"))
