"""The database and media files of each released format, migrated to the head revision.

`python -m benchmarks.operations stored-format` writes the fixture of a new format.
"""

import hashlib
import json
import secrets
import shutil
from datetime import datetime, timedelta

import pytest
import time_machine
from alembic import command
from pymysql.constants import CLIENT
from pyotp import TOTP
from sqlalchemy import NullPool, create_engine

from quorate.core.clock import get_now
from quorate.core.database import get_engine
from quorate.core.settings import get_settings
from quorate.migrations.runner import apply_migrations, build_alembic_config
from tests.support.accounts import NEW_PASSWORD, build_bearer_header
from tests.support.audio import FIXTURE_DIRECTORY
from tests.support.database import run_due_jobs

FORMAT_DIRECTORIES = sorted((FIXTURE_DIRECTORY / "formats").iterdir())
# They follow from the rules of the running release, not from stored data.
DERIVED_FIELDS = {"allowedActions"}


def clear_cached_settings():
    get_engine().dispose()
    get_engine.cache_clear()
    get_settings.cache_clear()


@pytest.fixture(scope="module", params=FORMAT_DIRECTORIES, ids=lambda directory: directory.name)
def manifest(request, client, tmp_path_factory):
    """Point the server at a migrated copy of the fixture, a minute after it was written."""
    directory = request.param
    manifest = json.loads((directory / "manifest.json").read_text(encoding="utf-8"))
    media_directory = shutil.copytree(
        directory / "media", tmp_path_factory.mktemp("format") / "media"
    )
    url = get_engine().url.set(database=f"quorate_test_{secrets.token_hex(6)}")
    options = {"client_flag": CLIENT.MULTI_STATEMENTS}
    with (
        create_engine(
            get_engine().url, poolclass=NullPool, connect_args=options
        ).connect() as connection,
        connection.connection.cursor() as cursor,
        pytest.MonkeyPatch.context() as monkeypatch,
        time_machine.travel(
            datetime.fromisoformat(manifest["createdAt"]) + timedelta(minutes=1), tick=False
        ),
    ):
        dump = (directory / "database.sql").read_text(encoding="utf-8")
        cursor.execute(f"CREATE DATABASE {url.database}; USE {url.database}; {dump} COMMIT")
        while cursor.nextset():
            pass
        monkeypatch.setenv("QUORATE_DATABASE_URL", url.render_as_string(hide_password=False))
        monkeypatch.setenv("QUORATE_MEDIA_DIRECTORY", str(media_directory))
        monkeypatch.setenv("QUORATE_SECRET_KEY", manifest["secretKey"])
        clear_cached_settings()
        try:
            apply_migrations()
            yield manifest
        finally:
            monkeypatch.undo()
            clear_cached_settings()
            cursor.execute(f"DROP DATABASE {url.database}")


def select_recorded_fields(actual, expected):
    """Return `actual` without the fields that later releases added."""
    if isinstance(expected, dict) and isinstance(actual, dict):
        return {
            name: value
            if name in DERIVED_FIELDS
            else select_recorded_fields(actual.get(name), value)
            for name, value in expected.items()
        }
    if isinstance(expected, list) and isinstance(actual, list) and len(actual) == len(expected):
        return list(map(select_recorded_fields, actual, expected))
    return actual


def verify_second_factor(client, manifest, otp_code):
    member = manifest["member"]
    body = {
        "orgCode": manifest["orgCode"],
        "email": member["email"],
        "password": member["password"],
    }
    challenge_token = client.post("/auth/sign-in", json=body).json()["challengeToken"]
    return client.post("/auth/2fa", json={"challengeToken": challenge_token, "otpCode": otp_code})


def test_migrated_fixture_matches_models(manifest):
    assert command.check(build_alembic_config()) is None


def test_stored_session_reads_every_record_and_file(client, manifest):
    tokens = client.post("/auth/refresh", json={"refreshToken": manifest["adminRefreshToken"]})
    responses = {}

    for path, expected in manifest["responses"].items():
        response = client.get(path, headers=build_bearer_header(tokens.json()))
        is_file = isinstance(expected, str)
        actual = hashlib.sha256(response.content).hexdigest() if is_file else response.json()
        responses[path] = select_recorded_fields(actual, expected)

    assert responses == manifest["responses"]


def test_stored_password_and_totp_secret_sign_in(client, manifest):
    otp_code = TOTP(manifest["member"]["totpSecret"]).at(get_now())

    assert verify_second_factor(client, manifest, otp_code).status_code == 200


def test_stored_recovery_code_signs_in(client, manifest):
    recovery_code = manifest["member"]["recoveryCode"]

    assert verify_second_factor(client, manifest, recovery_code).status_code == 200


def test_stored_invitation_can_be_accepted(client, manifest):
    body = {"orgCode": manifest["orgCode"], **manifest["invitee"], "newPassword": NEW_PASSWORD}

    assert client.post("/auth/reset", json=body).is_success


def test_stored_job_runs(manifest, mail_sink):
    run_due_jobs()

    [message] = mail_sink.get_messages_to(manifest["member"]["email"])
    assert "Unsent" in message["Subject"]
