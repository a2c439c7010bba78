from datetime import timedelta

import pytest

from quorate.auth.jobs import delete_expired_credentials
from quorate.auth.models import AuthSession
from quorate.core.database import open_transaction
from tests.support.accounts import build_bearer_header, get_error
from tests.support.database import load_rows, run_concurrently


@pytest.fixture
def tokens(account):
    return account.sign_in().json()


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_me(client, tokens):
    return client.get("/me", headers=build_bearer_header(tokens))


def test_access_token_expires_after_15_minutes(client, tokens, clock):
    clock.shift(timedelta(minutes=15, seconds=1))

    assert get_error(get_me(client, tokens)) == (401, "invalid_token")


def test_refresh_gives_a_working_access_token(client, tokens, clock):
    clock.shift(timedelta(hours=1))

    assert get_me(client, refresh_tokens(client, tokens).json()).status_code == 200


def test_refresh_token_expires_after_30_days(client, tokens, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert refresh_tokens(client, tokens).status_code == 401


def test_refresh_extends_the_session(client, tokens, clock):
    clock.shift(timedelta(days=29))
    successor = refresh_tokens(client, tokens).json()
    clock.shift(timedelta(days=29))

    assert refresh_tokens(client, successor).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    successor = refresh_tokens(client, tokens).json()

    assert refresh_tokens(client, successor).status_code == 200


def test_concurrent_refreshes_all_succeed(client, tokens):
    responses = run_concurrently(*[lambda: refresh_tokens(client, tokens)] * 5)

    assert [get_me(client, response.json()).status_code for response in responses] == [200] * 5


def test_token_presented_after_its_successor_ends_the_session(client, tokens):
    newest_tokens = refresh_tokens(client, refresh_tokens(client, tokens).json()).json()

    assert get_error(refresh_tokens(client, tokens)) == (401, "session_ended")
    assert get_error(get_me(client, newest_tokens)) == (401, "session_ended")


def test_tokens_cannot_replace_each_other(client, tokens):
    swapped = {"accessToken": tokens["refreshToken"], "refreshToken": tokens["accessToken"]}

    assert get_me(client, swapped).status_code == 401
    assert refresh_tokens(client, swapped).status_code == 401


def test_sign_out_revokes_both_tokens(client, tokens):
    client.post("/auth/sign-out", headers=build_bearer_header(tokens))

    assert get_me(client, tokens).status_code == 401
    assert refresh_tokens(client, tokens).status_code == 401


def test_sign_out_keeps_other_sessions(client, account, tokens):
    client.post("/auth/sign-out", headers=build_bearer_header(tokens))

    assert account.member.get("/me").status_code == 200


def test_session_that_lacks_required_two_factor_is_not_refreshed(client, organisation, tokens):
    organisation.update(require_2fa=True)

    assert get_error(refresh_tokens(client, tokens)) == (401, "session_ended")


@pytest.mark.usefixtures("tokens")
def test_cleanup_deletes_only_expired_sessions(account, clock):
    clock.shift(timedelta(days=31))

    with open_transaction() as session:
        delete_expired_credentials(session)

    remaining_ids = [row.id for row in load_rows(AuthSession, member_id=account.member.id)]
    assert remaining_ids == [account.member.session_id]
