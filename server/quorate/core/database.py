"""The MySQL engine and transactions."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session

from quorate.core.settings import get_settings

logger = logging.getLogger(__name__)

POOL_SIZE = 16
CONNECT_TIMEOUT_SECONDS = 3
LOCK_TIMEOUT_SECONDS = 8
QUERY_TIMEOUT_SECONDS = 20

_AFTER_COMMIT_KEY = "after_commit_callbacks"


@cache
def get_engine() -> Engine:
    return create_engine(
        get_settings().database_url,
        # A rule that is checked after taking a row lock must read the newest rows.
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": QUERY_TIMEOUT_SECONDS,
            "write_timeout": QUERY_TIMEOUT_SECONDS,
            "init_command": f"SET innodb_lock_wait_timeout = {LOCK_TIMEOUT_SECONDS}",
        },
    )


def run_after_commit(session: Session, callback: Callable[[], None]) -> None:
    """Call `callback` once the current transaction has committed; a rollback discards it."""
    session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction(session: Session) -> None:
    """Commit and run the after-commit callbacks.

    Services call this only for writes that must outlive an error response, such as a failure count.
    """
    session.commit()
    try:
        for callback in session.info.pop(_AFTER_COMMIT_KEY, []):
            callback()
    except (BrokerError, RedisError) as error:
        # Each further callback would wait for its own timeout. Jobs are dispatched again later,
        # and the outage closes the sockets, whose clients refetch when they reconnect.
        logger.warning("Sending jobs and live events to Redis failed: %s", error)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits on exit, or rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        commit_transaction(session)
