"""`WS /events`: the client sends `{accessToken}`, then receives `LiveEvent`s."""

import asyncio
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from quorate.auth.access import (
    CurrentMember,
    authenticate_session,
    decode_session_id,
    select_signed_in_members,
)
from quorate.auth.models import AuthSession
from quorate.core.dependencies import DatabaseSession, run_in_app_transaction, run_in_transaction
from quorate.core.errors import ApiError, UnauthorisedError, UnavailableError
from quorate.events.evictions import find_evicted_ids
from quorate.events.hub import CLOSE_TRY_AGAIN, CLOSE_UNAUTHORISED, EventHub, Subscriber
from quorate.events.schemas import EventCredentials, EventType, EvictionCheck, Evictions, LiveEvent
from quorate.members.models import Member

HANDSHAKE_TIMEOUT_SECONDS = 10


class UpgradeRequiredError(ApiError):
    status_code = 426


def _load_open_sessions(session: Session, session_ids: Collection[str]) -> dict[str, bool]:
    statement = select_signed_in_members().where(AuthSession.id.in_(session_ids))
    rows = session.execute(statement.with_only_columns(AuthSession.id, Member))
    return {session_id: member.is_organiser for session_id, member in rows}


@asynccontextmanager
async def _run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    async def load_sessions(session_ids: Collection[str]) -> dict[str, bool]:
        return await run_in_app_transaction(
            app, lambda session: _load_open_sessions(session, session_ids)
        )

    hub = app.state.event_hub = EventHub(load_sessions)
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(hub.relay_events)
        tasks.start_soon(hub.check_sessions_periodically)
        yield
        tasks.cancel_scope.cancel()


router = APIRouter(lifespan=_run_event_hub)


async def _authenticate_socket(socket: WebSocket) -> Subscriber:
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    credentials = EventCredentials.model_validate_json(message.get("text") or "")
    session_id = decode_session_id(credentials.access_token)
    member = await run_in_transaction(
        socket, lambda session: authenticate_session(session, session_id)
    )
    return Subscriber(member.org_id, member.id, session_id, member.is_organiser)


async def _send_events(socket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await subscriber.outbox.get(), LiveEvent):
            await socket.send_text(item.model_dump_json())
        await socket.close(item)


async def _serve_subscriber(socket: WebSocket, hub: EventHub, subscriber: Subscriber) -> None:
    subscriber.outbox.put_nowait(
        LiveEvent(type=EventType.READY, id=subscriber.member_id, evicted=False)
    )
    hub.add_subscriber(subscriber)
    try:
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_send_events, socket, subscriber)
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
            tasks.cancel_scope.cancel()
    finally:
        hub.remove_subscriber(subscriber)


@router.post("/events/evictions", tags=["events"])
def find_evictions(
    session: DatabaseSession, member: CurrentMember, body: EvictionCheck
) -> Evictions:
    """Those of `ids` that are deleted, hidden from the caller or unknown. Call it after `ready`."""
    return Evictions(ids=find_evicted_ids(session, member, body.ids))


# OpenAPI has no WebSocket operations, so this route puts `LiveEvent` in the document.
@router.get(
    "/events",
    tags=["events"],
    status_code=426,
    responses={"1XX": {"model": LiveEvent, "description": "Each message after the upgrade"}},
)
def upgrade_to_event_socket() -> None:
    """Open it as a WebSocket, and send `{accessToken}` as the first message."""
    raise UpgradeRequiredError("upgrade_required", "Open /events as a WebSocket.")


@router.websocket("/events")
async def stream_events(socket: WebSocket) -> None:
    hub: EventHub = socket.app.state.event_hub
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                subscriber = await _authenticate_socket(socket)
                await hub.subscribed.wait()
        except (UnauthorisedError, ValidationError):
            await socket.close(CLOSE_UNAUTHORISED)
        except (TimeoutError, SQLAlchemyError, UnavailableError):
            await socket.close(CLOSE_TRY_AGAIN)
        else:
            await _serve_subscriber(socket, hub, subscriber)
