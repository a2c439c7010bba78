from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.audit.subject import SubjectType
from quorate.core.models import Id, Record


class AuditEvent(Record):
    """One change. Rows are only ever inserted, and outlive their subject."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "org_id", "created_at"),
        Index(None, "org_id", "subject_type", "created_at"),
        Index(None, "org_id", "action", "created_at"),
        Index(None, "actor_id", "created_at"),
    )

    org_id: Mapped[Id] = mapped_column(ForeignKey("organisations.id"))
    actor_id: Mapped[Id | None] = mapped_column(ForeignKey("members.id"))
    """Null for the operator and for background jobs."""
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[Id] = mapped_column(index=True)
    subject_title: Mapped[str] = mapped_column(String(200))
    action: Mapped[str] = mapped_column(String(40))
    changes: Mapped[dict[str, Any]] = mapped_column(JSON)
    """`{field name: {"old": value, "new": value}}`, with camelCase field names."""
