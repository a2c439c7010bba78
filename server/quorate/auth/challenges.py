"""Challenge tokens: proof of a correct password, for one 2FA step."""

from datetime import timedelta
from enum import StrEnum

from sqlalchemy.orm import Session

from quorate.auth.accounts import lock_account
from quorate.auth.keys import compute_keyed_hash
from quorate.auth.tokens import decode_token, encode_token
from quorate.core.errors import UnauthorisedError
from quorate.members.models import Member

CHALLENGE_LIFETIME = timedelta(minutes=10)


class ChallengePurpose(StrEnum):
    VERIFICATION = "2fa"
    SETUP = "2fa_setup"


def _hash_credentials(member: Member) -> str:
    """A challenge is void once the password or the TOTP secret has changed."""
    return compute_keyed_hash(member.password_hash, member.totp_secret)


def _build_challenge_error() -> UnauthorisedError:
    return UnauthorisedError("invalid_challenge", "challengeToken is invalid or expired.")


def create_challenge(member: Member, purpose: ChallengePurpose) -> str:
    claims = {"sub": member.auth_uid, "credentials": _hash_credentials(member)}
    return encode_token(purpose, CHALLENGE_LIFETIME, claims)


def authenticate_challenge(session: Session, token: str, purpose: ChallengePurpose) -> Member:
    """Return the member that `token` names, with their row locked."""
    try:
        claims = decode_token(token, purpose)
    except UnauthorisedError as error:
        raise _build_challenge_error() from error
    member = lock_account(session, claims["sub"])
    if not member.active or claims["credentials"] != _hash_credentials(member):
        raise _build_challenge_error()
    return member
