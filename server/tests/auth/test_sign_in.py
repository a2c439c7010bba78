from collections import Counter
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from quorate.auth import service
from quorate.auth.passwords import password_context
from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    Account,
    MemberAccount,
    build_bearer_header,
    get_error,
)
from tests.support.database import run_concurrently


def fail_sign_in(account, attempt_count):
    return [account.sign_in("wrong password").status_code for _ in range(attempt_count)]


def test_correct_credentials_give_tokens_of_the_member(client, account):
    tokens = account.sign_in().json()

    assert client.get("/me", headers=build_bearer_header(tokens)).json()["id"] == account.member.id


def test_org_code_and_email_ignore_case_and_surrounding_spaces(account):
    typed_identifier = {name: f" {value.upper()} " for name, value in account.identifier.items()}

    assert account.sign_in(**typed_identifier).json()["status"] == "signed_in"


@pytest.mark.parametrize("template", ["\u200b{}", "{} \u200e", "\u202a{}\u202c", "\ufeff{}"])
def test_pasted_org_code_and_email_ignore_invisible_characters(account, template):
    pasted_identifier = {name: template.format(value) for name, value in account.identifier.items()}

    assert account.sign_in(**pasted_identifier).json()["status"] == "signed_in"


@pytest.mark.parametrize("overrides", [{"orgCode": "unknown"}, {"email": "nobody@example.com"}])
def test_unknown_account_gets_the_answer_of_a_wrong_password(account, overrides):
    response = account.sign_in(**overrides)

    assert response.status_code == 401
    assert response.json() == account.sign_in("wrong password").json()


def test_unknown_account_costs_a_password_hash(account, monkeypatch):
    dummy_calls = []
    monkeypatch.setattr(password_context, "dummy_verify", lambda: dummy_calls.append(True))

    account.sign_in(email="nobody@example.com")

    assert len(dummy_calls) == 1


def test_member_who_has_not_accepted_the_invitation_is_refused(organisation):
    account = Account(organisation, organisation.add_member(password_hash=None).email)

    assert get_error(account.sign_in()) == (401, "invalid_credentials")


def test_deactivated_member_is_refused(admin, account):
    admin.patch(f"/members/{account.member.id}", json={"active": False})

    assert get_error(account.sign_in()) == (401, "invalid_credentials")


def test_password_of_30_kannada_letters_is_not_truncated(organisation):
    account = MemberAccount(organisation, password="ಕ" * 30)

    assert account.sign_in("ಕ" * 30).status_code == 200
    assert account.sign_in("ಕ" * 29 + "ಖ").status_code == 401


def test_password_ignores_unicode_composition(organisation):
    account = MemberAccount(organisation, password="contrase\u00f1a larga")

    assert account.sign_in("contrasen\u0303a larga").status_code == 200


def test_validation_error_does_not_echo_the_password(account):
    response = account.sign_in("secret" * 30)

    assert response.json()["fields"] == {"password": "too_long"}
    assert "secret" not in response.text


def test_ten_failures_refuse_even_the_correct_password(account):
    assert fail_sign_in(account, 10) == [401] * 10

    response = account.sign_in()

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_unknown_account_is_rate_limited_like_a_known_one(organisation):
    assert fail_sign_in(Account(organisation, "nobody@example.com"), 11)[-1] == 429


def test_rate_limit_ends_after_15_minutes(account, clock):
    fail_sign_in(account, 10)

    clock.shift(timedelta(minutes=15))

    assert account.sign_in().status_code == 200


def test_rate_limit_spares_other_client_addresses(client, account):
    fail_sign_in(account, 10)

    account.client = TestClient(client.app, client=("192.0.2.7", 50000))

    assert account.sign_in().status_code == 200


def test_success_clears_the_failures(account):
    fail_sign_in(account, 9)
    account.sign_in()

    assert fail_sign_in(account, 2) == [401, 401]


def test_concurrent_failures_get_ten_guesses(account):
    responses = run_concurrently(*[lambda: account.sign_in("wrong password")] * 14)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 4}


def test_password_changed_during_the_hash_refuses_the_old_one(account, monkeypatch):
    def verify_during_change(password, password_hash):
        monkeypatch.undo()
        body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
        assert account.member.post("/auth/password", json=body).status_code == 204
        return service.verify_password(password, password_hash)

    monkeypatch.setattr(service, "verify_password", verify_during_change)

    assert account.sign_in().status_code == 401
