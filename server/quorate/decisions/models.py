from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.clock import get_now
from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id


class Decision(CreatedRecord):
    __tablename__ = "decisions"
    __table_args__ = (build_idempotency_index(), Index(None, "org_id", "decided_at"))

    org_id: Mapped[Id] = mapped_column(ForeignKey("organisations.id"))
    meeting_id: Mapped[Id] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str] = mapped_column(String(2000))
    decided_at: Mapped[datetime] = mapped_column(default=get_now)


class DiscussionPoint(CreatedRecord):
    __tablename__ = "discussion_points"
    __table_args__ = (build_idempotency_index(),)

    meeting_id: Mapped[Id] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str] = mapped_column(String(2000))
