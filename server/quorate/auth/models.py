from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Id, Record


class AuthSession(Record):
    """One sign-in on one device. Deleting the row ends the session."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[Id] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]
