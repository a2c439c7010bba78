"""A migrated database, a Redis key prefix, a media directory and an SMTP sink per test process."""

import os
import secrets
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine, make_url, text

from quorate.core.database import get_engine
from quorate.core.redis import get_redis
from quorate.core.settings import get_settings
from quorate.migrations.runner import apply_migrations
from tests.support.ports import find_free_port

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


class MailSink:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - named by aiosmtpd
        content = envelope.content.replace(b"\r\n", b"\n")
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def get_messages_to(self, email):
        return [
            message for message in self.messages if message["To"].addresses[0].addr_spec == email
        ]


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(
        MailSink(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def environment(smtp_server, tmp_path_factory):
    """QUORATE_DATABASE_URL and QUORATE_REDIS_URL supply only the addresses of the servers."""
    server_url = make_url(os.environ["QUORATE_DATABASE_URL"]).set(database="")
    database_name = f"quorate_test_{secrets.token_hex(6)}"
    server_engine = create_engine(server_url, poolclass=NullPool)
    with server_engine.begin() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    os.environ.update(
        QUORATE_DATABASE_URL=server_url.set(database=database_name).render_as_string(False),
        QUORATE_SECRET_KEY=secrets.token_hex(32),
        QUORATE_MEDIA_DIRECTORY=str(tmp_path_factory.mktemp("media")),
        QUORATE_SMTP_URL=f"smtp://127.0.0.1:{smtp_server.port}",
        QUORATE_MAIL_FROM="Quorate <quorate@example.com>",
        QUORATE_TRANSCRIBER="pocketsphinx",
    )
    get_settings.cache_clear()
    try:
        apply_migrations()
        yield get_settings()
    finally:
        get_engine().dispose()
        with server_engine.begin() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))
        for key in get_redis().scan_iter(f"{database_name}:*"):
            get_redis().delete(key)
