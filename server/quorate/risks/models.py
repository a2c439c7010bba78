from datetime import datetime
from enum import StrEnum

from sqlalchemy import Computed, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from quorate.core.clock import get_now
from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id
from quorate.members.models import Member


class RiskStatus(StrEnum):
    IDENTIFIED = "identified"
    MONITORING = "monitoring"
    MITIGATING = "mitigating"
    CLOSED = "closed"


class RiskLevel(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CRITICAL = "critical"


SCORE_RANGE_BY_LEVEL = {
    RiskLevel.LOW: range(1, 5),
    RiskLevel.MEDIUM: range(5, 10),
    RiskLevel.HIGH: range(10, 17),
    RiskLevel.CRITICAL: range(20, 26),
}


def get_risk_level(score: int) -> RiskLevel:
    return next(level for level, scores in SCORE_RANGE_BY_LEVEL.items() if score in scores)


class Risk(CreatedRecord):
    __tablename__ = "risks"
    __table_args__ = (
        build_idempotency_index(),
        Index(None, "org_id", "score"),
        Index(None, "org_id", "status", "score"),
        # Covers the dashboard's matrix.
        Index(None, "org_id", "probability", "severity", "status", "created_at"),
    )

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

    owner: Mapped[Member] = relationship(lazy="raise", foreign_keys=owner_id)

    @property
    def risk_level(self) -> RiskLevel:
        return get_risk_level(self.score)
