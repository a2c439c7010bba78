"""Live events for tests."""

from contextlib import contextmanager


@contextmanager
def open_socket(member):
    with member.client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": member.access_token})
        assert socket.receive_json()["type"] == "ready"
        yield socket
