from tests.access.rules import (
    PUBLIC,
    SIGNED_IN,
    Route,
)
from tests.support.accounts import NEW_PASSWORD, PASSWORD


def build_verification_body(scenario):
    scenario.account.enable_two_factor()
    return {
        "challengeToken": scenario.account.get_challenge(),
        "otpCode": scenario.account.recovery_codes[0],
    }


def build_reset_body(scenario):
    return {
        **scenario.account.identifier,
        "resetCode": scenario.issue_reset_code(),
        "newPassword": NEW_PASSWORD,
    }


ROUTES = [
    Route(
        "POST /auth/sign-in",
        PUBLIC,
        json=lambda scenario: {**scenario.account.identifier, "password": PASSWORD},
    ),
    Route("POST /auth/2fa", PUBLIC, json=build_verification_body),
    Route("POST /auth/forgot", PUBLIC, json=lambda scenario: scenario.account.identifier),
    Route("POST /auth/reset", PUBLIC, json=build_reset_body),
    Route(
        "POST /auth/refresh",
        PUBLIC,
        json=lambda scenario: {"refreshToken": scenario.account.sign_in().json()["refreshToken"]},
    ),
    Route("POST /auth/2fa/setup", SIGNED_IN, json={"password": PASSWORD}),
    Route(
        "POST /auth/2fa/confirm",
        SIGNED_IN,
        json=lambda scenario: {"otpCode": scenario.start_caller_enrolment()},
    ),
    Route(
        "POST /auth/2fa/disable",
        SIGNED_IN,
        json=lambda scenario: {"password": PASSWORD, "otpCode": scenario.enrol_caller()},
    ),
    Route(
        "POST /auth/password",
        SIGNED_IN,
        json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
    ),
    Route("POST /auth/sign-out", SIGNED_IN),
]
