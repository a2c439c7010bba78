"""The declarative base, column types and mixins of all tables."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import Dialect, Enum, MetaData, String, Table, TypeDecorator, event
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid6 import uuid7

from quorate.core.clock import get_now

Id = Annotated[str, "id"]


def generate_id() -> str:
    """Return a time-ordered id, so that ordering by id is ordering by creation."""
    return uuid7().hex


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)

    @property
    def python_type(self) -> type[datetime]:
        return datetime


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        Id: String(32),
        datetime: UtcDateTime,
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
    }


@event.listens_for(Table, "after_parent_attach")
def _set_table_collation(table: Table, metadata: Any) -> None:
    # MySQL's default collation equates different words, such as "año" and "ano".
    if metadata is Base.metadata:
        table.dialect_kwargs["mysql_charset"] = "utf8mb4"
        table.dialect_kwargs["mysql_collate"] = "utf8mb4_0900_bin"


class Record(Base):
    """A row with a generated id and a creation time. Both are set by the first flush."""

    __abstract__ = True

    id: Mapped[Id] = mapped_column(primary_key=True, default=generate_id, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)
