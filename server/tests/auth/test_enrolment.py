import pytest
from pyotp import TOTP, parse_uri

from quorate.auth.models import RecoveryCode
from quorate.members.models import Member
from tests.support.accounts import PASSWORD, build_bearer_header, get_error
from tests.support.database import load_rows


@pytest.fixture
def challenge(organisation, account):
    organisation.update(require_2fa=True)
    return {"challengeToken": account.get_challenge()}


def enrol_with_challenge(client, challenge):
    secret = client.post("/auth/2fa/setup", json=challenge).json()["secret"]
    return client.post("/auth/2fa/confirm", json={**challenge, "otpCode": TOTP(secret).now()})


def start_setup(account, **body):
    return account.member.post("/auth/2fa/setup", json={"password": PASSWORD, **body})


def disable_two_factor(account, otp_code):
    body = {"password": PASSWORD, "otpCode": otp_code}
    return account.member.post("/auth/2fa/disable", json=body)


def test_requirement_asks_a_member_without_two_factor_to_enrol(organisation, account):
    organisation.update(require_2fa=True)

    assert account.sign_in().json()["status"] == "2fa_setup_required"


def test_enrolment_during_sign_in_gives_tokens_and_ten_recovery_codes(client, challenge):
    enrolment = enrol_with_challenge(client, challenge).json()

    assert len(set(enrolment["recoveryCodes"])) == 10
    assert client.get("/me", headers=build_bearer_header(enrolment)).status_code == 200


def test_otpauth_uri_carries_the_secret_and_issuer(account):
    setup = start_setup(account).json()

    totp = parse_uri(setup["otpauthUri"])
    assert (totp.secret, totp.issuer) == (setup["secret"], "Quorate")


def test_abandoned_setup_leaves_sign_in_as_before(account):
    start_setup(account)

    assert account.sign_in().json()["status"] == "signed_in"


def test_five_wrong_codes_during_enrolment_lock_the_account(client, account, challenge):
    client.post("/auth/2fa/setup", json=challenge)

    for _ in range(5):
        client.post("/auth/2fa/confirm", json={**challenge, "otpCode": "wrong"})

    assert account.sign_in().status_code == 423


def test_confirmation_without_setup_conflicts(account):
    response = account.member.post("/auth/2fa/confirm", json={"otpCode": "123456"})

    assert get_error(response) == (409, "two_factor_setup_not_started")


def test_used_setup_challenge_cannot_replace_the_secret(client, challenge):
    enrol_with_challenge(client, challenge)

    assert client.post("/auth/2fa/setup", json=challenge).status_code == 401


def test_verification_challenge_cannot_replace_the_secret(client, enrolled_account):
    challenge = {"challengeToken": enrolled_account.get_challenge()}

    assert client.post("/auth/2fa/setup", json=challenge).status_code == 401


def test_setup_challenge_cannot_verify_a_code(client, account, challenge):
    secret = client.post("/auth/2fa/setup", json=challenge).json()["secret"]

    response = account.verify_otp(TOTP(secret).now(), challenge["challengeToken"])

    assert get_error(response) == (401, "invalid_challenge")


@pytest.mark.parametrize(
    ("password", "field_code"), [(None, "required"), ("wrong password", "wrong_password")]
)
def test_setup_from_a_session_needs_the_password(account, password, field_code):
    assert start_setup(account, password=password).json()["fields"] == {"password": field_code}


@pytest.mark.parametrize(("otp_code", "field_code"), [(None, "required"), ("1", "invalid_otp")])
def test_replacing_a_secret_needs_a_current_code(enrolled_account, otp_code, field_code):
    response = start_setup(enrolled_account, otpCode=otp_code)

    assert response.json()["fields"] == {"otpCode": field_code}


def test_old_secret_works_until_the_new_one_is_confirmed(enrolled_account):
    start_setup(enrolled_account, otpCode=enrolled_account.recovery_codes[0])

    assert enrolled_account.verify_otp(enrolled_account.get_otp()).status_code == 200


def test_new_secret_revokes_the_old_recovery_codes(enrolled_account):
    secret = start_setup(enrolled_account, otpCode=enrolled_account.get_otp()).json()["secret"]
    enrolled_account.member.post("/auth/2fa/confirm", json={"otpCode": TOTP(secret).now()})

    assert enrolled_account.verify_otp(enrolled_account.recovery_codes[0]).status_code == 401


def test_secret_and_recovery_codes_are_not_stored_in_clear(enrolled_account):
    member_id = enrolled_account.member.id
    rows = [*load_rows(Member, id=member_id), *load_rows(RecoveryCode, member_id=member_id)]
    stored_text = repr([vars(row) for row in rows])

    assert enrolled_account.totp.secret not in stored_text
    assert enrolled_account.recovery_codes[0].replace("-", "") not in stored_text.replace("-", "")


def test_member_turns_two_factor_off(enrolled_account):
    disable_two_factor(enrolled_account, enrolled_account.get_otp())

    assert enrolled_account.sign_in().json()["status"] == "signed_in"


def test_turning_off_needs_a_current_code(enrolled_account):
    assert get_error(disable_two_factor(enrolled_account, "wrong")) == (401, "invalid_otp")


def test_required_two_factor_cannot_be_turned_off(organisation, enrolled_account):
    organisation.update(require_2fa=True)

    assert disable_two_factor(enrolled_account, enrolled_account.get_otp()).status_code == 403


def test_turning_off_without_a_secret_conflicts(account):
    assert get_error(disable_two_factor(account, "123456")) == (409, "two_factor_not_enabled")
