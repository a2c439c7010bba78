"""Members with passwords, and the steps of signing in."""

import re

from pyotp import TOTP

from quorate.auth.passwords import hash_password, password_context
from quorate.core.clock import get_now
from tests.support.database import run_due_jobs

PASSWORD = "correct horse battery"
NEW_PASSWORD = "another long passphrase"

# The cheapest cost that bcrypt allows; the default takes a third of a second per hash.
password_context.update(bcrypt_sha256__rounds=4)


def build_bearer_header(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_error(response):
    return response.status_code, response.json()["code"]


def receive_code(mail_sink, email):
    run_due_jobs()
    body = mail_sink.get_messages_to(email)[-1].get_content()
    return re.search(r"\b[0-9A-Z]{5}-[0-9A-Z]{5}\b", body).group()


class Account:
    """Sends the requests that need no token for one address in one organisation."""

    def __init__(self, organisation, email):
        self.client = organisation.client
        self.email = email
        self.identifier = {"orgCode": organisation.code, "email": email}

    def sign_in(self, password=PASSWORD, **overrides):
        body = {**self.identifier, "password": password, **overrides}
        return self.client.post("/auth/sign-in", json=body)

    def request_reset(self):
        return self.client.post("/auth/forgot", json=self.identifier)

    def reset_password(self, code, password=NEW_PASSWORD):
        body = {**self.identifier, "resetCode": code, "newPassword": password}
        return self.client.post("/auth/reset", json=body)


class MemberAccount(Account):
    """A member who has a password. `member` is their signed-in client."""

    def __init__(self, organisation, role="member", password=PASSWORD):
        self.member = organisation.add_member(role, password_hash=hash_password(password))
        super().__init__(organisation, self.member.email)

    def enable_two_factor(self):
        setup = self.member.post("/auth/2fa/setup", json={"password": PASSWORD}).json()
        self.totp = TOTP(setup["secret"])
        response = self.member.post("/auth/2fa/confirm", json={"otpCode": self.get_otp(0)})
        self.recovery_codes = response.json()["recoveryCodes"]

    def get_otp(self, step_offset=1):
        """Enrolment consumed the code of the current step."""
        return self.totp.at(get_now(), counter_offset=step_offset)

    def get_challenge(self):
        return self.sign_in().json()["challengeToken"]

    def verify_otp(self, otp_code, challenge_token=None):
        body = {"challengeToken": challenge_token or self.get_challenge(), "otpCode": otp_code}
        return self.client.post("/auth/2fa", json=body)
