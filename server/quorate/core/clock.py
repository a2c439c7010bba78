"""The current time. Queries take it as a parameter and never read MySQL's clock."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: ZoneInfo) -> date:
    return datetime.now(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive end of `day`: the start of the next day."""
    return get_day_start(day + timedelta(days=1), time_zone)
