from datetime import datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.clock import get_now
from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id


class RiskStatus(StrEnum):
    IDENTIFIED = "identified"
    MONITORING = "monitoring"
    MITIGATING = "mitigating"
    CLOSED = "closed"


class Risk(CreatedRecord):
    __tablename__ = "risks"
    __table_args__ = (build_idempotency_index(), Index(None, "org_id", "score"))

    org_id: Mapped[Id] = mapped_column(ForeignKey("organisations.id"))
    meeting_id: Mapped[Id | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str] = mapped_column(String(200))
    probability: Mapped[int]
    severity: Mapped[int]
    score: Mapped[int] = mapped_column(Computed("probability * severity", persisted=True))
    owner_id: Mapped[Id] = mapped_column(ForeignKey("members.id"), index=True)
    status: Mapped[RiskStatus] = mapped_column(default=RiskStatus.IDENTIFIED)
    mitigation: Mapped[str] = mapped_column(Text, default="")
    contingency: Mapped[str] = mapped_column(Text, default="")
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)
