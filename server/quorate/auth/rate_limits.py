"""Sliding-window rate limits. They are kept in MySQL, so no outage can lift them."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from quorate.auth.keys import compute_keyed_hash
from quorate.auth.models import RateLimitCounter
from quorate.core.clock import get_now
from quorate.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


PASSWORD_FAILURE_LIMIT = RateLimit("wrong passwords", 10, timedelta(minutes=15))
RESET_MAIL_LIMIT = RateLimit("reset mails", 3, timedelta(hours=1))
INVITATION_MAIL_LIMIT = RateLimit("repeated invitations", 3, timedelta(hours=1))


def lock_counter(session: Session, limit: RateLimit, *key: str) -> RateLimitCounter:
    """Lock the counter of `key` until the commit, and drop attempts older than the window."""
    key_hash = compute_keyed_hash(limit.name, *key)
    expires_at = get_now() + limit.window
    session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, attempt_timestamps=[], expires_at=expires_at)
        .on_duplicate_key_update(expires_at=expires_at)
    )
    counter = session.get_one(RateLimitCounter, key_hash, populate_existing=True)
    window_start = (get_now() - limit.window).timestamp()
    counter.attempt_timestamps = [
        timestamp for timestamp in counter.attempt_timestamps if timestamp > window_start
    ]
    return counter


def is_limit_reached(counter: RateLimitCounter, limit: RateLimit) -> bool:
    return len(counter.attempt_timestamps) >= limit.max_attempts


def check_limit(counter: RateLimitCounter, limit: RateLimit) -> None:
    if is_limit_reached(counter, limit):
        raise RateLimitedError(
            "rate_limited",
            f"The limit is {limit.max_attempts} {limit.name} "
            f"in {limit.window // timedelta(minutes=1)} minutes.",
            retry_at=datetime.fromtimestamp(counter.attempt_timestamps[0], UTC) + limit.window,
        )


def count_attempt(counter: RateLimitCounter) -> None:
    counter.attempt_timestamps = [*counter.attempt_timestamps, get_now().timestamp()]
