"""Idempotent creates: a request that repeats an `idempotencyKey` gets the first one's record."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey, Select, UniqueConstraint, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Mapped, Session, mapped_column

from quorate.core.errors import ConflictError
from quorate.core.lookup import get_selected_model
from quorate.core.models import Id, Record
from quorate.core.schemas import RequestBody


class CreatedRecord(Record):
    """A record that a member creates. Its `__table_args__` include `build_idempotency_index()`."""

    __abstract__ = True

    created_by_id: Mapped[Id] = mapped_column(ForeignKey("members.id"))
    idempotency_key: Mapped[UUID | None]


class CreateBody(RequestBody):
    idempotency_key: UUID | None = None


Created = TypeVar("Created", bound=CreatedRecord)


def build_idempotency_index() -> UniqueConstraint:
    return UniqueConstraint("created_by_id", "idempotency_key")


def find_repeated_record(
    session: Session, visible_records: Select[Created], creator_id: str, key: UUID | None
) -> Created | None:
    """Return the record that `creator_id` made with `key`; raise 409 if it is now hidden."""
    if key is None:
        return None
    model = get_selected_model(visible_records)
    record_id = session.scalar(
        select(model.id).where(model.created_by_id == creator_id, model.idempotency_key == key)
    )
    if record_id is None:
        return None
    record = session.scalar(visible_records.where(model.id == record_id))
    if record is None:
        raise ConflictError("already_created", "idempotencyKey names a record that is not visible.")
    return record


def create_once(
    session: Session,
    visible_records: Select[Created],
    creator_id: str,
    key: UUID | None,
    create_record: Callable[[], Created],
) -> Created:
    """Call `create_record`, which stores `creator_id` and `key`, unless the key was used before."""
    if record := find_repeated_record(session, visible_records, creator_id, key):
        return record
    try:
        with session.begin_nested():
            return create_record()
    except IntegrityError:
        # A concurrent request with the same key committed first.
        if record := find_repeated_record(session, visible_records, creator_id, key):
            return record
        raise
