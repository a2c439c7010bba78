from typing import Annotated, Literal

from pydantic import BeforeValidator, StringConstraints

from quorate.core.schemas import RequestBody, Schema
from quorate.members.schemas import Email, remove_invisible_characters

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Code = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]
Token = Annotated[str, StringConstraints(max_length=2000)]


class AccountIdentifier(RequestBody):
    org_code: Annotated[
        Code, StringConstraints(to_lower=True), BeforeValidator(remove_invisible_characters)
    ]
    email: Email


class SignInRequest(AccountIdentifier):
    password: Password


class Tokens(Schema):
    access_token: str
    refresh_token: str


class SignedIn(Tokens):
    status: Literal["signed_in"]


class Challenge(Schema):
    status: Literal["2fa_required", "2fa_setup_required"]
    challenge_token: str


class RefreshRequest(RequestBody):
    refresh_token: Token


class PasswordReset(AccountIdentifier):
    reset_code: Code
    """A reset code or an invitation code."""
    new_password: NewPassword


class PasswordChange(RequestBody):
    current_password: Password
    new_password: NewPassword


class TwoFactorVerification(RequestBody):
    challenge_token: Token
    otp_code: Code
    """A TOTP code or a recovery code."""


class TwoFactorSetupRequest(RequestBody):
    challenge_token: Token | None = None
    password: Password | None = None
    """Required with a bearer token."""
    otp_code: Code | None = None
    """Required to replace an active secret."""


class TwoFactorSetup(Schema):
    secret: str
    otpauth_uri: str


class TwoFactorConfirmation(RequestBody):
    challenge_token: Token | None = None
    otp_code: Code


class TwoFactorEnrolment(Schema):
    """The tokens are set after a challenge."""

    recovery_codes: list[str]
    access_token: str | None = None
    refresh_token: str | None = None


class TwoFactorDisableRequest(RequestBody):
    password: Password
    otp_code: Code
