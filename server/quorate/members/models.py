from datetime import datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from quorate.core.models import Id, Record, generate_id
from quorate.core.text import normalise_text
from quorate.organisations.models import Organisation

MAX_NAME_LENGTH = 200


class Role(StrEnum):
    ADMIN = "admin"
    ORGANISER = "organiser"
    MEMBER = "member"


class Locale(StrEnum):
    EN = "en"
    HI = "hi"
    TE = "te"
    KN = "kn"
    ES = "es"


class Member(Record):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("org_id", "email"),
        UniqueConstraint("invited_by_id", "idempotency_key"),
        # The trailing email lets a text search skip other members within the index.
        Index(None, "org_id", "normalised_name", "id", "email"),
    )

    org_id: Mapped[Id] = mapped_column(ForeignKey("organisations.id"))
    auth_uid: Mapped[Id] = mapped_column(unique=True, default=generate_id)
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    normalised_name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    """`name` as it is sorted and searched."""
    email: Mapped[str] = mapped_column(String(254))
    role: Mapped[Role]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    time_zone: Mapped[str] = mapped_column(String(64), default="UTC")
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str | None] = mapped_column(String(200))
    """Null until the invitation is accepted."""
    invited_by_id: Mapped[Id | None] = mapped_column(ForeignKey("members.id"))
    idempotency_key: Mapped[UUID | None]

    totp_secret: Mapped[str | None] = mapped_column(String(200))
    """Encrypted. Null unless 2FA is on."""
    pending_totp_secret: Mapped[str | None] = mapped_column(String(200))
    """Encrypted. It becomes `totp_secret` when a code confirms it."""
    last_totp_timecode: Mapped[int] = mapped_column(default=0)
    """The time step of the last accepted code. Codes up to that step are refused."""
    otp_failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship(lazy="raise")

    @validates("name")
    def _update_normalised_name(self, _key: str, name: str) -> str:
        self.normalised_name = normalise_text(name)[:MAX_NAME_LENGTH]
        return name

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_organiser(self) -> bool:
        """Admins have every permission of organisers."""
        return self.role != Role.MEMBER

    @property
    def invitation_pending(self) -> bool:
        return self.password_hash is None

    @property
    def two_factor_enabled(self) -> bool:
        return self.totp_secret is not None

    @property
    def must_set_up_two_factor(self) -> bool:
        return self.organisation.require_2fa and not self.two_factor_enabled

    def get_time_zone(self, requested_name: str | None = None) -> ZoneInfo:
        """Return the request's `timeZone`, or else the last zone that the member reported."""
        return ZoneInfo(requested_name or self.time_zone)
