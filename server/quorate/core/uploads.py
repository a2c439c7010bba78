"""Multipart uploads and file downloads.

An upload route declares no body parameter, since FastAPI would read the body before
authentication. It authorises with `run_in_transaction` and then enters `receive_upload`.
"""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from quorate.core.body_limit import build_too_large_error, set_body_limit
from quorate.core.errors import ApiError, InvalidFieldError, UnavailableError
from quorate.core.response_timeout import cancel_response_timeout
from quorate.core.storage import StoredFile, get_file_path, remove_file, store_file

logger = logging.getLogger(__name__)

MULTIPART_OVERHEAD_BYTES = 64 * 1024

UPLOAD_OPENAPI_EXTRA: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {
                        "file": {"type": "string", "format": "binary"},
                        "name": {"type": "string"},
                    },
                }
            }
        },
    }
}


@dataclass(frozen=True)
class Upload:
    file: StoredFile
    name: str
    content_type: str | None


async def _store_upload(request: Request, parent_id: str, max_file_bytes: int) -> Upload:
    await cancel_response_timeout(request)
    set_body_limit(request, max_file_bytes, MULTIPART_OVERHEAD_BYTES)
    async with request.form(max_files=1, max_fields=8) as form:
        part, name = form.get("file"), form.get("name")
        if not isinstance(part, UploadFile):
            raise InvalidFieldError("file", "required", "Expected a multipart file part.")
        if not part.size:
            raise InvalidFieldError("file", "empty_file", "The file has 0 bytes.")
        if part.size > max_file_bytes:
            raise build_too_large_error(max_file_bytes)
        stored_file = await run_in_threadpool(store_file, parent_id, part.file)
        sent_name = name.strip() if isinstance(name, str) else ""
        return Upload(stored_file, sent_name or part.filename or "", part.content_type)


@asynccontextmanager
async def receive_upload(
    request: Request, parent_id: str, max_file_bytes: int
) -> AsyncIterator[Upload]:
    """Store the `file` part, and remove it again if the block refuses the request.

    After a database error the file stays, because the commit may have succeeded.
    """
    try:
        upload = await _store_upload(request, parent_id, max_file_bytes)
    except OSError as error:
        logger.error("Storing an upload failed: %s", error.strerror)
        raise UnavailableError("storage_unavailable", "The file could not be stored.") from error
    try:
        yield upload
    except ApiError:
        remove_file(upload.file.file_ref)
        raise


def build_download_response(file_ref: str, file_name: str, media_type: str) -> FileResponse:
    """Send a stored file as an attachment, with `Range` support."""
    return FileResponse(get_file_path(file_ref), filename=file_name, media_type=media_type)
