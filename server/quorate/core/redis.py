"""The shared Redis client."""

from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from quorate.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        # One immediate retry replaces a connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )
