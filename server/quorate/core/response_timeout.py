"""A 503 for a request that is still unanswered shortly before the app's 10 s timeout."""

import asyncio

from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

RESPONSE_TIMEOUT_SECONDS = 8.5

_TIMEOUT_KEY = "response_timeout"


class _ResponseTimeout:
    def __init__(self, scope: Scope, receive: Receive, send: Send) -> None:
        self.has_expired = False
        self._connection = (scope, receive, send)
        self.timer = asyncio.create_task(self._send_timeout_response())

    def cancel(self) -> None:
        if not self.has_expired:
            self.timer.cancel()

    def restart(self) -> None:
        if not self.has_expired:
            self.timer.cancel()
            self.timer = asyncio.create_task(self._send_timeout_response())

    async def _send_timeout_response(self) -> None:
        await asyncio.sleep(RESPONSE_TIMEOUT_SECONDS)
        self.has_expired = True
        message = f"No result within {RESPONSE_TIMEOUT_SECONDS} s; a write may still commit."
        await JSONResponse({"code": "unavailable", "message": message}, 503)(*self._connection)


async def cancel_response_timeout(connection: HTTPConnection) -> None:
    """For a transfer or an export, whose duration grows with its size."""
    connection.scope["state"][_TIMEOUT_KEY].cancel()


def restart_response_timeout(connection: HTTPConnection) -> None:
    if connection.scope["type"] == "http":
        connection.scope["state"][_TIMEOUT_KEY].restart()


class ResponseTimeoutMiddleware:
    """A thread that waits for MySQL cannot be cancelled: it runs on, and may still commit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        timeout = _ResponseTimeout(scope, receive, send)
        scope.setdefault("state", {})[_TIMEOUT_KEY] = timeout

        async def send_unless_expired(message: Message) -> None:
            if not timeout.has_expired:
                timeout.cancel()
                await send(message)

        try:
            await self.app(scope, receive, send_unless_expired)
        finally:
            timeout.cancel()
            if timeout.has_expired:
                await timeout.timer
