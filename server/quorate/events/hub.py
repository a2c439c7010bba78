"""Delivery of live events from Redis to the WebSockets of this API process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable, Collection
from dataclasses import dataclass, field

from pydantic import TypeAdapter
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.exc import SQLAlchemyError

from quorate.core.errors import UnavailableError
from quorate.core.redis import REDIS_TIMEOUT_SECONDS
from quorate.core.settings import get_settings
from quorate.events.schemas import Broadcast, LiveEvent, SessionCheck
from quorate.events.service import get_event_channel

logger = logging.getLogger(__name__)

CLOSE_UNAUTHORISED = 4401
CLOSE_TRY_AGAIN = 1013
MAX_QUEUED_EVENTS = 1000
RECONNECT_DELAY_SECONDS = 1
REDIS_PING_INTERVAL_SECONDS = 1
SESSION_CHECK_INTERVAL_SECONDS = 60

# Maps the open sessions among the given ids to whether their member is an organiser.
SessionLoader = Callable[[Collection[str]], Awaitable[dict[str, bool]]]

_message_adapter: TypeAdapter[Broadcast | SessionCheck] = TypeAdapter(Broadcast | SessionCheck)


@dataclass(eq=False)
class Subscriber:
    org_id: str
    member_id: str
    session_id: str
    is_organiser: bool
    outbox: asyncio.Queue[LiveEvent | int] = field(default_factory=asyncio.Queue)
    """Events to send; an integer is the code with which to close the socket."""


def get_event_for_subscriber(broadcast: Broadcast, subscriber: Subscriber) -> LiveEvent | None:
    if (
        broadcast.member_ids is None
        or subscriber.member_id in broadcast.member_ids
        or (broadcast.includes_organisers and subscriber.is_organiser)
    ):
        return broadcast.event
    if subscriber.member_id in broadcast.former_viewer_ids:
        return broadcast.event.model_copy(update={"evicted": True})
    return None


class EventHub:
    """Closes its sockets whenever it may have missed an event, so that clients refetch."""

    def __init__(self, load_sessions: SessionLoader) -> None:
        self.subscribed = asyncio.Event()
        self._load_sessions = load_sessions
        self._subscribers_by_org: defaultdict[str, set[Subscriber]] = defaultdict(set)

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers_by_org[subscriber.org_id].add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers_by_org[subscriber.org_id].discard(subscriber)

    async def relay_events(self) -> None:
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                logger.warning("The live event subscription failed: %s", error)
            self.subscribed.clear()
            for subscriber in self._get_all_subscribers():
                self._close_subscriber(subscriber, CLOSE_TRY_AGAIN)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def check_sessions_periodically(self) -> None:
        """Catch sessions that expired, or whose `SessionCheck` Redis lost."""
        while True:
            await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
            await self._check_sessions(self._get_all_subscribers())

    def _get_all_subscribers(self) -> list[Subscriber]:
        return [subscriber for group in self._subscribers_by_org.values() for subscriber in group]

    def _close_subscriber(self, subscriber: Subscriber, close_code: int) -> None:
        self.remove_subscriber(subscriber)
        subscriber.outbox.put_nowait(close_code)

    async def _read_channel(self) -> None:
        client = Redis.from_url(
            get_settings().redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # A silent reconnection would hide the events missed meanwhile.
            retry=Retry(NoBackoff(), retries=0),
        )
        async with client, client.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel())
            while True:
                message = await pubsub.get_message(timeout=REDIS_PING_INTERVAL_SECONDS)
                if message is None:
                    # Publishers time out on an unresponsive Redis, but this socket stays open.
                    await pubsub.ping()
                    message = await pubsub.get_message(timeout=REDIS_TIMEOUT_SECONDS)
                if message is None:
                    raise RedisError(f"No reply to PING within {REDIS_TIMEOUT_SECONDS} s.")
                if message["type"] == "subscribe":
                    self.subscribed.set()
                elif message["type"] == "message":
                    await self._handle_message(_message_adapter.validate_json(message["data"]))

    async def _handle_message(self, message: Broadcast | SessionCheck) -> None:
        subscribers = list(self._subscribers_by_org.get(message.org_id, ()))
        if isinstance(message, SessionCheck):
            await self._check_sessions(
                [
                    subscriber
                    for subscriber in subscribers
                    if subscriber.member_id == message.checked_member_id
                ]
            )
            return
        for subscriber in subscribers:
            if subscriber.outbox.qsize() >= MAX_QUEUED_EVENTS:
                self._close_subscriber(subscriber, CLOSE_TRY_AGAIN)
            elif event := get_event_for_subscriber(message, subscriber):
                subscriber.outbox.put_nowait(event)

    async def _check_sessions(self, subscribers: list[Subscriber]) -> None:
        if not subscribers:
            return
        try:
            open_sessions = await self._load_sessions(
                [subscriber.session_id for subscriber in subscribers]
            )
            close_code = CLOSE_UNAUTHORISED
        except (SQLAlchemyError, UnavailableError):
            open_sessions, close_code = {}, CLOSE_TRY_AGAIN
        for subscriber in subscribers:
            if subscriber.session_id in open_sessions:
                subscriber.is_organiser = open_sessions[subscriber.session_id]
            else:
                self._close_subscriber(subscriber, close_code)
