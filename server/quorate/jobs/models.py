from datetime import datetime

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Record


class Job(Record):
    """Unfinished background work. The row is authoritative; Redis only carries its id."""

    __tablename__ = "jobs"

    name: Mapped[str] = mapped_column(String(100))
    arguments: Mapped[list[str]] = mapped_column(JSON)
    queue: Mapped[str] = mapped_column(String(32))
    attempt_count: Mapped[int] = mapped_column(default=0)
    run_after: Mapped[datetime]
    """The earliest start of the next attempt."""
    dispatch_after: Mapped[datetime] = mapped_column(index=True)
    """When to send the id to Redis again, if the job is still unfinished and not running."""
