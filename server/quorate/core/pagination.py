"""Keyset pagination: the cost of a page does not depend on its depth."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, and_, func, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from quorate.core.errors import InvalidFieldError
from quorate.core.schemas import Instant, Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


class PageQuery(Schema):
    """Subclass it for a list's filters and declare `Annotated[Subclass, Query()]`."""

    cursor: Annotated[str | None, Field(max_length=4000)] = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class Page(Schema, Generic[Item]):
    """Subclass it, so that the OpenAPI schema has a readable name."""

    items: list[Item]
    next_cursor: str | None


class CountedPage(Page[Item], Generic[Item]):
    total_count: int | None
    """The rows of the whole list. Null after the first page."""


@dataclass(frozen=True)
class SortKey:
    """A non-null column of the listed model. The last key of an ordering must be unique."""

    column: InstrumentedAttribute[Any]
    descending: bool = False


def encode_cursor(record: object, sort_keys: Sequence[SortKey]) -> str:
    """Return the cursor of the page that starts after `record`."""
    values = [getattr(record, key.column.key) for key in sort_keys]
    return urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, sort_keys: Sequence[SortKey]) -> list[Any]:
    value_types = [key.column.type.python_type for key in sort_keys]
    try:
        return [
            TypeAdapter(Instant if value_type is datetime else value_type).validate_python(value)
            for value_type, value in zip(
                value_types, from_json(urlsafe_b64decode(cursor)), strict=True
            )
        ]
    except (TypeError, ValueError) as error:
        raise InvalidFieldError(
            "cursor", "invalid", "Expected the nextCursor of the same list."
        ) from error


def _build_cursor_predicate(
    sort_keys: Sequence[SortKey], values: Sequence[Any]
) -> ColumnElement[bool]:
    key, value = sort_keys[0], values[0]
    is_after: ColumnElement[bool] = key.column < value if key.descending else key.column > value
    if len(sort_keys) == 1:
        return is_after
    return or_(
        is_after, and_(key.column == value, _build_cursor_predicate(sort_keys[1:], values[1:]))
    )


def load_page(
    session: Session, statement: Select[Item], sort_keys: Sequence[SortKey], query: PageQuery
) -> tuple[list[Item], str | None]:
    """Return one page of the records that `statement` selects, and the next page's cursor."""
    if query.cursor:
        values = _decode_cursor(query.cursor, sort_keys)
        statement = statement.where(_build_cursor_predicate(sort_keys, values))
    ordering = [key.column.desc() if key.descending else key.column.asc() for key in sort_keys]
    records = list(session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(records) <= query.limit:
        return records, None
    records.pop()
    return records, encode_cursor(records[-1], sort_keys)


def count_rows(session: Session, statement: Select[Any]) -> int:
    count_statement = statement.with_only_columns(func.count(), maintain_column_froms=True)
    return session.scalars(count_statement).one()


def load_total_count(session: Session, statement: Select[Any], query: PageQuery) -> int | None:
    """Count only for the first page, since a count's cost grows with the list."""
    return None if query.cursor else count_rows(session, statement)
