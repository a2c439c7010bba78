"""Declaration of background jobs."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from sqlalchemy.orm import Session

DEFAULT_QUEUE = "default"
TRANSCRIPTION_QUEUE = "transcription"

# Takes a session and string ids. Its writes commit together with the removal of the job's row.
JobHandler = Callable[..., None]
PeriodicHandler = Callable[[Session], None]

Handler = TypeVar("Handler", bound=JobHandler)


@dataclass(frozen=True)
class JobDefinition:
    handler: JobHandler
    queue: str
    max_attempts: int
    on_failure: JobHandler | None


@dataclass(frozen=True)
class PeriodicJobDefinition:
    handler: PeriodicHandler
    interval: timedelta


job_definitions: dict[str, JobDefinition] = {}
periodic_job_definitions: dict[str, PeriodicJobDefinition] = {}


def define_job(
    *, queue: str = DEFAULT_QUEUE, max_attempts: int = 100, on_failure: JobHandler | None = None
) -> Callable[[Handler], Handler]:
    """Register a handler under its function name, which stored jobs refer to.

    `on_failure` gets the handler's arguments once `max_attempts` attempts have raised or died.
    The default number of attempts spans about four days.
    """

    def register_handler(handler: Handler) -> Handler:
        job_definitions[handler.__name__] = JobDefinition(handler, queue, max_attempts, on_failure)
        return handler

    return register_handler


def define_periodic_job(interval: timedelta) -> Callable[[PeriodicHandler], PeriodicHandler]:
    """Register an idempotent handler that `celery beat` schedules every `interval`."""

    def register_handler(handler: PeriodicHandler) -> PeriodicHandler:
        periodic_job_definitions[handler.__name__] = PeriodicJobDefinition(handler, interval)
        return handler

    return register_handler
