"""The start of an API or worker process."""

import logging
import os
import sys
from typing import NoReturn

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from quorate.core.logs import configure_logging
from quorate.core.settings import get_settings

logger = logging.getLogger(__name__)


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid setting or argument, and never its value."""
    lines = []
    for detail in error.errors():
        name = str(detail["loc"][0])
        label = f"QUORATE_{name.upper()}" if error.title.endswith("Settings") else name
        lines.append(f"{label}: {detail['msg']}")
    return "\n".join(lines)


def _abort_start(reason: str) -> NoReturn:
    logger.critical("Invalid settings. %s", reason)
    # After any other exit code, `uvicorn --workers` starts the process again.
    sys.exit(STARTUP_FAILURE)


def prepare_process() -> None:
    """Set up logging and the media directory. Exit if a setting is missing or invalid."""
    configure_logging()
    try:
        media_directory = get_settings().media_directory
        media_directory.mkdir(parents=True, exist_ok=True)
    except ValidationError as error:
        _abort_start(describe_validation_error(error))
    except OSError as error:
        _abort_start(f"QUORATE_MEDIA_DIRECTORY: {error}")
    if not os.access(media_directory, os.W_OK):
        _abort_start(f"QUORATE_MEDIA_DIRECTORY: {media_directory} is not writable")
