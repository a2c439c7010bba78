from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Base, Id, Record


class Organisation(Record):
    __tablename__ = "organisations"

    name: Mapped[str] = mapped_column(String(200))
    code: Mapped[str] = mapped_column(String(64), unique=True)
    ai_enabled: Mapped[bool] = mapped_column(default=False)
    require_2fa: Mapped[bool] = mapped_column(default=False)
    mask_screens: Mapped[bool] = mapped_column(default=False)


class OrganisationLock(Base):
    """The row that `lock_organisation` locks.

    Locking the organisation's own row would deadlock with the shared locks of foreign key checks.
    """

    __tablename__ = "organisation_locks"

    org_id: Mapped[Id] = mapped_column(primary_key=True)
