from threading import Event

from fastapi import Depends, FastAPI
from fastapi.testclient import TestClient
from redis import RedisError

from quorate.core import response_timeout
from quorate.core.response_timeout import ResponseTimeoutMiddleware, cancel_response_timeout
from quorate.events import service as event_service
from tests.support.meetings import create_meeting


def request_blocked_route(monkeypatch, max_block_sec, dependencies=()):
    """Call a route that blocks until a response has been sent, or for `max_block_sec`."""
    monkeypatch.setattr(response_timeout, "RESPONSE_TIMEOUT_SECONDS", 0.01)
    was_answered = Event()
    app = FastAPI()
    app.get("/", dependencies=dependencies)(lambda: was_answered.wait(max_block_sec))

    async def observe_response(scope, receive, send):
        async def send_and_unblock(message):
            await send(message)
            was_answered.set()

        await ResponseTimeoutMiddleware(app)(scope, receive, send_and_unblock)

    return TestClient(observe_response).get("/")


def test_blocked_request_gets_503(monkeypatch):
    response = request_blocked_route(monkeypatch, 60)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_route_can_cancel_the_response_timeout(monkeypatch):
    response = request_blocked_route(monkeypatch, 0.1, [Depends(cancel_response_timeout)])

    assert response.status_code == 200


def test_write_succeeds_after_one_attempt_to_reach_redis(organiser, member, monkeypatch):
    messages = []

    def fail_to_publish(message):
        messages.append(message)
        raise RedisError("Timeout")

    monkeypatch.setattr(event_service, "_publish_message", fail_to_publish)

    meeting = create_meeting(organiser, member)

    assert (member.get(f"/meetings/{meeting['id']}").status_code, len(messages)) == (200, 1)
