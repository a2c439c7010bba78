"""One database transaction per request."""

from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

import anyio
from fastapi import Depends, FastAPI
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from quorate.core.database import open_transaction
from quorate.core.errors import UnavailableError
from quorate.core.response_timeout import restart_response_timeout

CONNECTION_WAIT_SECONDS = 8

Result = TypeVar("Result")


@asynccontextmanager
async def _hold_connection_permit(app: FastAPI) -> AsyncIterator[None]:
    """Wait for a database connection on the event loop.

    Waiting in the pool instead would block the threads that the holders need to finish.
    """
    semaphore: anyio.Semaphore = app.state.database_semaphore
    with anyio.move_on_after(CONNECTION_WAIT_SECONDS) as wait_scope:
        await semaphore.acquire()
    if wait_scope.cancelled_caught:
        raise UnavailableError(
            "unavailable", f"No database connection was free within {CONNECTION_WAIT_SECONDS} s."
        )
    try:
        yield
    finally:
        semaphore.release()


async def _acquire_connection_permit(connection: HTTPConnection) -> AsyncIterator[None]:
    async with _hold_connection_permit(connection.app):
        yield


def _open_request_transaction(
    _permit: Annotated[None, Depends(_acquire_connection_permit, scope="function")],
) -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# With scope="function" the commit precedes the response, and a download holds no connection.
DatabaseSession = Annotated[Session, Depends(_open_request_transaction, scope="function")]


async def run_in_app_transaction(app: FastAPI, operation: Callable[[Session], Result]) -> Result:
    """Run `operation` from the event loop, in a transaction of its own."""

    def run_operation() -> Result:
        with open_transaction() as session:
            return operation(session)

    async with _hold_connection_permit(app):
        return await run_in_threadpool(run_operation)


async def run_in_transaction(
    connection: HTTPConnection, operation: Callable[[Session], Result]
) -> Result:
    """Run one short transaction of a long-lived upload or WebSocket."""
    restart_response_timeout(connection)
    return await run_in_app_transaction(connection.app, operation)
