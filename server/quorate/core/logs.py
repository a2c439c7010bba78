"""Structured logs: one JSON object per line on standard error."""

import logging
from contextvars import ContextVar

from pythonjsonlogger.json import JsonFormatter

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = request_id_variable.get()
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.setFormatter(JsonFormatter("{levelname}{name}{message}", style="{", timestamp=True))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log prints query strings; RequestContextMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True
