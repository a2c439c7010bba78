from enum import StrEnum
from typing import Annotated

from pydantic import Field

from quorate.core.schemas import RecordId, RequestBody, Schema

MAX_EVICTION_CHECK_SIZE = 1000


class EventType(StrEnum):
    MEETING = "meeting"
    TASK = "task"
    RISK = "risk"
    MEMBER = "member"
    ORGANISATION = "organisation"
    NOTIFICATION = "notification"
    READY = "ready"


class EventCredentials(Schema):
    """The first message that a client sends."""

    access_token: str


class LiveEvent(Schema):
    """A message of `WS /events`."""

    type: EventType
    id: str
    evicted: bool
    """The record was deleted or is no longer visible: remove it from the cache."""


class EvictionCheck(RequestBody):
    ids: Annotated[list[RecordId], Field(max_length=MAX_EVICTION_CHECK_SIZE)]
    """The meetings, tasks and risks in the client's cache."""


class Evictions(Schema):
    ids: list[str]


class Broadcast(Schema):
    """A live event and its recipients, as it travels through Redis to every API process."""

    org_id: str
    event: LiveEvent
    member_ids: set[str] | None
    """None means every member of the organisation."""
    includes_organisers: bool
    former_viewer_ids: set[str]


class SessionCheck(Schema):
    """Tells every API process to authenticate the sockets of a member again."""

    org_id: str
    checked_member_id: str
