"""Base classes and field types of requests and responses."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Any, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

FIELD_ERROR_TYPE = "field_error"
MAX_BODY_FIELD_COUNT = 100
MIN_YEAR = 1970
MAX_YEAR = 2200

Value = TypeVar("Value")
DateValue = TypeVar("DateValue", date, datetime)


class Schema(BaseModel):
    """A response or query string, with camelCase names on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )


class RequestBody(Schema):
    """A JSON body. A misspelt field is refused, since ignoring it would lose its value."""

    model_config = ConfigDict(extra="forbid")

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, body: object) -> object:
        """An error for each unknown field that fits in a body would take hundreds of MiB."""
        if isinstance(body, dict) and len(body) > MAX_BODY_FIELD_COUNT:
            raise build_field_error("too_many", f"The limit is {MAX_BODY_FIELD_COUNT} fields")
        return body

    def get_sent_values(self) -> dict[str, Any]:
        """Return the fields that the request contained, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


def build_field_error(field_code: str, reason: str) -> PydanticCustomError:
    """Return the error that a validator raises to put `field_code` in the response's `fields`."""
    return PydanticCustomError(
        FIELD_ERROR_TYPE, "{reason}", {"field_code": field_code, "reason": reason}
    )


def _reject_null(value: object) -> object:
    if value is None:
        raise build_field_error("required", "Omit the field to keep its value; null is not allowed")
    return value


def _remove_null_from_schema(schema: dict[str, Any]) -> None:
    schema.update(schema.pop("anyOf")[0])
    schema.pop("default", None)


def _check_year(value: DateValue) -> DateValue:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise build_field_error("out_of_range", f"The year must be {MIN_YEAR} to {MAX_YEAR}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


_get_time_zone_names = cache(available_timezones)


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise build_field_error("invalid", "Expected an IANA time zone, such as Asia/Kolkata")
    return name


# A PATCH field that may be omitted but not cleared: `title: Omittable[Title] = None`.
Omittable = Annotated[
    Value | None, BeforeValidator(_reject_null), Field(json_schema_extra=_remove_null_from_schema)
]

RecordId = Annotated[str, StringConstraints(max_length=64)]
Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=10_000)]
Instant = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]
CalendarDate = Annotated[date, AfterValidator(_check_year)]
TimeZoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(_check_time_zone)]
