from datetime import timedelta

import pytest

from quorate.auth import service
from quorate.auth.codes import normalise_code
from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    Account,
    build_bearer_header,
    get_error,
    receive_code,
)
from tests.support.database import run_concurrently, run_due_jobs


@pytest.fixture
def reset_code(account, mail_sink):
    account.request_reset()
    return receive_code(mail_sink, account.email)


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.member.post("/auth/password", json=body)


def test_reset_replaces_the_password(account, reset_code):
    account.reset_password(reset_code)

    assert account.sign_in(NEW_PASSWORD).status_code == 200
    assert account.sign_in(PASSWORD).status_code == 401


def test_reset_ends_all_sessions(account, reset_code):
    account.reset_password(reset_code)

    assert account.member.get("/me").status_code == 401


def test_reset_lifts_the_sign_in_limit(account, reset_code):
    for _ in range(10):
        account.sign_in("wrong password")

    account.reset_password(reset_code)

    assert account.sign_in(NEW_PASSWORD).status_code == 200


def test_reset_code_works_once_under_concurrency(account, reset_code):
    responses = run_concurrently(*[lambda: account.reset_password(reset_code)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 401, 401]


def test_reset_code_expires_after_10_minutes(account, reset_code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(account.reset_password(reset_code)) == (401, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 401)])
def test_reset_code_allows_five_attempts(account, reset_code, failure_count, expected_status):
    for _ in range(failure_count):
        account.reset_password("00000-00000")

    assert account.reset_password(reset_code).status_code == expected_status


def test_reset_code_fits_only_its_own_account(organisation, member, reset_code):
    assert Account(organisation, member.email).reset_password(reset_code).status_code == 401


def test_reset_of_unknown_account_gets_the_answer_of_a_wrong_code(organisation, account):
    response = Account(organisation, "nobody@example.com").reset_password("00000-00000")

    assert response.json() == account.reset_password("00000-00000").json()


def test_reset_of_unknown_account_costs_a_password_hash(organisation, monkeypatch):
    hashed_passwords = []
    monkeypatch.setattr(service, "hash_password", hashed_passwords.append)

    Account(organisation, "nobody@example.com").reset_password("7K2QX-M9TBD")

    assert hashed_passwords == [NEW_PASSWORD]


def test_typed_code_is_normalised():
    assert normalise_code(" 7k2ox – m9tbl ") == normalise_code("7K20X-M9TB1")


@pytest.mark.parametrize(("password", "code"), [("x" * 9, "too_short"), ("x" * 129, "too_long")])
def test_invalid_new_password_does_not_consume_the_code(account, reset_code, password, code):
    assert account.reset_password(reset_code, password).json()["fields"] == {"newPassword": code}
    assert account.reset_password(reset_code).status_code == 204


def test_reset_request_for_unknown_account_succeeds_without_mail(organisation, mail_sink):
    response = Account(organisation, "nobody@example.com").request_reset()
    run_due_jobs()

    assert (response.status_code, mail_sink.messages) == (204, [])


def test_fourth_reset_request_in_an_hour_succeeds_without_mail(account, mail_sink):
    statuses = {account.request_reset().status_code for _ in range(4)}
    run_due_jobs()

    assert (statuses, len(mail_sink.messages)) == ({204}, 3)


def test_change_replaces_the_password(account):
    change_password(account)

    assert account.sign_in(NEW_PASSWORD).status_code == 200


def test_change_ends_only_the_other_sessions(client, account):
    other_tokens = account.sign_in().json()

    change_password(account)

    assert client.get("/me", headers=build_bearer_header(other_tokens)).status_code == 401
    assert account.member.get("/me").status_code == 200


def test_change_revokes_a_pending_reset_code(account, reset_code):
    change_password(account)

    assert account.reset_password(reset_code).status_code == 401


def test_change_needs_the_current_password(account):
    assert get_error(change_password(account, "wrong password")) == (401, "wrong_password")


def test_guesses_of_the_current_password_are_rate_limited(account):
    for _ in range(10):
        change_password(account, "wrong password")

    assert change_password(account).status_code == 429
