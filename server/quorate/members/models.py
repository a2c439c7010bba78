from enum import StrEnum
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
    __table_args__ = (UniqueConstraint("org_id", "email"), Index(None, "org_id", "normalised_name"))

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

    def get_time_zone(self, requested_name: str | None = None) -> ZoneInfo:
        """Return the request's `timeZone`, or else the last zone that the member reported."""
        return ZoneInfo(requested_name or self.time_zone)
