"""The size limit of request bodies."""

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from quorate.core.errors import TooLargeError

MEBIBYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = 2 * MEBIBYTE

_BODY_LIMIT_KEY = "body_limit"


def build_too_large_error(max_bytes: int) -> TooLargeError:
    return TooLargeError("too_large", f"The limit is {max_bytes // MEBIBYTE} MiB.")


def set_body_limit(request: Request, max_bytes: int, overhead_bytes: int) -> None:
    """Replace the JSON limit for this request, before its body is read."""
    request.scope["state"][_BODY_LIMIT_KEY] = (max_bytes, overhead_bytes)


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text; this one raises an `ApiError`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        state = scope.setdefault("state", {})
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            max_bytes, overhead_bytes = state.get(_BODY_LIMIT_KEY, (MAX_JSON_BODY_BYTES, 0))
            if size_bytes > max_bytes + overhead_bytes:
                raise build_too_large_error(max_bytes)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
