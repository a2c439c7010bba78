"""Structured logs: one JSON object per line on standard error."""

import logging
from contextvars import ContextVar

from pythonjsonlogger.json import JsonFormatter

# In a worker it holds the id of the job.
request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = request_id_variable.get()
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.setFormatter(JsonFormatter("{levelname}{name}{message}", style="{", timestamp=True))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
    # At INFO, Celery logs two lines for each task, and a periodic one runs every 5 s.
    for logger_name in ("celery.app.trace", "celery.worker.strategy"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log prints query strings; RequestContextMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True
