from collections import Counter
from datetime import datetime, timedelta

import pytest

from quorate.core.clock import get_now
from tests.support.accounts import (
    NEW_PASSWORD,
    PASSWORD,
    build_bearer_header,
    get_error,
    receive_code,
)
from tests.support.database import run_concurrently

WRONG_CODE = "00000-00000"


def send_wrong_codes(account, code_count):
    challenge_token = account.get_challenge()
    return [account.verify_otp(WRONG_CODE, challenge_token) for _ in range(code_count)]


def test_password_alone_gives_only_a_challenge(enrolled_account):
    body = enrolled_account.sign_in().json()

    assert (body["status"], set(body)) == ("2fa_required", {"status", "challengeToken"})


def test_challenge_is_not_an_access_token(client, enrolled_account):
    headers = build_bearer_header({"accessToken": enrolled_account.get_challenge()})

    assert client.get("/me", headers=headers).status_code == 401


def test_correct_code_signs_in(client, enrolled_account):
    tokens = enrolled_account.verify_otp(enrolled_account.get_otp()).json()

    assert client.get("/me", headers=build_bearer_header(tokens)).json()["twoFactorEnabled"]


def test_code_ignores_spaces_and_digit_script(enrolled_account):
    code = enrolled_account.get_otp().translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    assert enrolled_account.verify_otp(f"{code[:3]} {code[3:]}").status_code == 200


def test_code_two_steps_ahead_is_refused(enrolled_account):
    response = enrolled_account.verify_otp(enrolled_account.get_otp(2))

    assert get_error(response) == (401, "invalid_otp")


@pytest.mark.parametrize("is_recovery_code", [False, True])
def test_code_works_once_under_concurrency(enrolled_account, is_recovery_code):
    code = enrolled_account.recovery_codes[0] if is_recovery_code else enrolled_account.get_otp()

    responses = run_concurrently(*[lambda: enrolled_account.verify_otp(code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_recovery_code_ignores_case_and_separator(enrolled_account):
    code = enrolled_account.recovery_codes[3].lower().replace("-", " ")

    assert enrolled_account.verify_otp(code).status_code == 200


def test_fifth_wrong_code_locks_for_15_minutes(enrolled_account):
    responses = send_wrong_codes(enrolled_account, 5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]
    retry_at = datetime.fromisoformat(responses[-1].json()["retryAt"])
    assert retry_at == get_now() + timedelta(minutes=15)


def test_wrong_codes_count_across_sign_ins(enrolled_account):
    send_wrong_codes(enrolled_account, 3)

    assert send_wrong_codes(enrolled_account, 2)[-1].status_code == 423


def test_lock_refuses_a_correct_code(enrolled_account):
    challenge_token = enrolled_account.get_challenge()
    send_wrong_codes(enrolled_account, 5)

    response = enrolled_account.verify_otp(enrolled_account.get_otp(), challenge_token)

    assert response.status_code == 423


def test_lock_is_revealed_only_to_the_correct_password(enrolled_account):
    send_wrong_codes(enrolled_account, 5)

    assert enrolled_account.sign_in().status_code == 423
    assert enrolled_account.sign_in("wrong password").status_code == 401


def test_lock_ends_after_15_minutes(enrolled_account, clock):
    send_wrong_codes(enrolled_account, 5)

    clock.shift(timedelta(minutes=15))

    assert enrolled_account.verify_otp(enrolled_account.get_otp()).status_code == 200


def test_correct_code_clears_the_failures(enrolled_account):
    send_wrong_codes(enrolled_account, 4)
    enrolled_account.verify_otp(enrolled_account.get_otp())

    assert send_wrong_codes(enrolled_account, 1)[0].status_code == 401


def test_20_concurrent_wrong_codes_get_5_guesses(enrolled_account):
    challenge_token = enrolled_account.get_challenge()

    responses = run_concurrently(
        *[lambda: enrolled_account.verify_otp(WRONG_CODE, challenge_token)] * 20
    )

    # The fifth guess is among the 423s.
    assert Counter(response.status_code for response in responses) == {401: 4, 423: 16}


def test_challenge_expires_after_10_minutes(enrolled_account, clock):
    challenge_token = enrolled_account.get_challenge()
    clock.shift(timedelta(minutes=10, seconds=1))

    response = enrolled_account.verify_otp(enrolled_account.get_otp(), challenge_token)

    assert get_error(response) == (401, "invalid_challenge")


def test_password_change_voids_the_challenge(enrolled_account):
    challenge_token = enrolled_account.get_challenge()
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    enrolled_account.member.post("/auth/password", json=body)

    response = enrolled_account.verify_otp(enrolled_account.get_otp(), challenge_token)

    assert get_error(response) == (401, "invalid_challenge")


def test_deactivation_voids_the_challenge(admin, enrolled_account):
    challenge_token = enrolled_account.get_challenge()
    admin.patch(f"/members/{enrolled_account.member.id}", json={"active": False})

    response = enrolled_account.verify_otp(enrolled_account.get_otp(), challenge_token)

    assert get_error(response) == (401, "invalid_challenge")


def test_password_reset_keeps_two_factor(enrolled_account, mail_sink):
    enrolled_account.request_reset()
    enrolled_account.reset_password(receive_code(mail_sink, enrolled_account.email))

    assert enrolled_account.sign_in(NEW_PASSWORD).json()["status"] == "2fa_required"


def test_admin_reset_lifts_two_factor_and_the_lock(admin, enrolled_account):
    send_wrong_codes(enrolled_account, 5)

    admin.post(f"/members/{enrolled_account.member.id}/reset-2fa")

    assert enrolled_account.sign_in().json()["status"] == "signed_in"


def test_admin_reset_ends_the_sessions(admin, enrolled_account):
    admin.post(f"/members/{enrolled_account.member.id}/reset-2fa")

    assert enrolled_account.member.get("/me").status_code == 401


def test_admin_cannot_reset_their_own_two_factor(admin):
    assert get_error(admin.post(f"/members/{admin.id}/reset-2fa")) == (409, "own_two_factor")
