"""A 503 for a request that is still unanswered shortly before the app's 10 s timeout."""

import asyncio

from fastapi import Request
from fastapi.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

RESPONSE_TIMEOUT_SECONDS = 8.5

_TIMER_KEY = "response_timer"


async def disable_response_timeout(request: Request) -> None:
    """For uploads and exports, whose duration grows with their size."""
    request.scope["state"][_TIMER_KEY].cancel()


class ResponseTimeoutMiddleware:
    """A thread that waits for MySQL cannot be cancelled: it runs on, and may still commit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        has_timed_out = False

        async def send_timeout_response() -> None:
            nonlocal has_timed_out
            await asyncio.sleep(RESPONSE_TIMEOUT_SECONDS)
            has_timed_out = True
            message = f"No result within {RESPONSE_TIMEOUT_SECONDS} s; a write may still commit."
            response = JSONResponse({"code": "unavailable", "message": message}, 503)
            await response(scope, receive, send)

        async def send_unless_timed_out(message: Message) -> None:
            if not has_timed_out:
                timer.cancel()
                await send(message)

        timer = asyncio.create_task(send_timeout_response())
        scope.setdefault("state", {})[_TIMER_KEY] = timer
        try:
            await self.app(scope, receive, send_unless_timed_out)
        finally:
            if has_timed_out:
                await timer
            else:
                timer.cancel()
