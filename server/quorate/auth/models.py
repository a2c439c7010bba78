from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Base, Id, Record


class AuthSession(Record):
    """One sign-in on one device. Deleting the row ends the session."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[Id] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]
    refresh_generation: Mapped[int] = mapped_column(default=0)
    """The generation of the newest refresh token that was presented."""


class CodePurpose(StrEnum):
    INVITATION = "invitation"
    RESET = "reset"


class AccountCode(Base):
    """The newest mailed code of one purpose, with which a member sets their password."""

    __tablename__ = "account_codes"

    member_id: Mapped[Id] = mapped_column(ForeignKey("members.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64))
    expires_at: Mapped[datetime]
    failure_count: Mapped[int]


class RecoveryCode(Base):
    """An unused substitute for one TOTP code."""

    __tablename__ = "recovery_codes"

    member_id: Mapped[Id] = mapped_column(ForeignKey("members.id"), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(64), primary_key=True)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    attempt_timestamps: Mapped[list[float]] = mapped_column(JSON)
    """Unix times of the counted attempts, oldest first."""
    expires_at: Mapped[datetime] = mapped_column(index=True)
