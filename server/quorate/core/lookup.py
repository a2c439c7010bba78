"""Loading one record through its visibility statement."""

from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import Session

from quorate.core.errors import InvalidFieldError, NotFoundError
from quorate.core.models import Record

RecordType = TypeVar("RecordType", bound=Record)


def get_selected_model(statement: Select[RecordType]) -> type[RecordType]:
    model: type[RecordType] = statement.column_descriptions[0]["entity"]
    return model


def _find_record(
    session: Session, statement: Select[RecordType], record_id: str, *, lock: bool
) -> RecordType | None:
    model = get_selected_model(statement)
    statement = statement.where(model.id == record_id)
    if lock:
        statement = statement.with_for_update(of=model).execution_options(populate_existing=True)
    return session.scalars(statement).one_or_none()


def get_record(
    session: Session, statement: Select[RecordType], record_id: str, *, lock: bool = False
) -> RecordType:
    """Load the record that a path names, or raise 404. `lock` holds its row until the commit."""
    record = _find_record(session, statement, record_id, lock=lock)
    if record is None:
        raise NotFoundError(get_selected_model(statement).__name__)
    return record


def get_referenced_record(
    session: Session,
    statement: Select[RecordType],
    record_id: str,
    field_name: str,
    *,
    lock: bool = False,
) -> RecordType:
    """Load the record that the request field `field_name` names, or raise 422."""
    record = _find_record(session, statement, record_id, lock=lock)
    if record is None:
        raise InvalidFieldError(field_name, "not_found", "No visible record has this id.")
    return record
