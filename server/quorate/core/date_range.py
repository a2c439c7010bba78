"""The query parameters that the dashboard shares with the lists behind its numbers."""

from pydantic import Field, ValidationInfo, field_validator

from quorate.core.schemas import CalendarDate, Schema, TimeZoneName, build_field_error


class TimeZoneQuery(Schema):
    time_zone: TimeZoneName | None = None
    """Defaults to the member's last reported zone."""


class DateRangeQuery(TimeZoneQuery):
    """Both dates are inclusive, in `timeZone`."""

    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")

    @field_validator("to_date")
    @classmethod
    def check_order(cls, to_date: CalendarDate | None, info: ValidationInfo) -> CalendarDate | None:
        from_date = info.data.get("from_date")
        if from_date and to_date and to_date < from_date:
            raise build_field_error("before_start", "Expected a date on or after `from`")
        return to_date
