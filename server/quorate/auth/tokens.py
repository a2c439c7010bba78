"""Signed tokens. The audience claim binds each to one purpose."""

from datetime import timedelta
from typing import Any

import jwt

from quorate.core.clock import get_now
from quorate.core.errors import UnauthorisedError
from quorate.core.settings import get_settings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "access"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(audience: str, lifetime: timedelta, claims: dict[str, Any]) -> str:
    payload = {**claims, "aud": audience, "exp": get_now() + lifetime}
    return jwt.encode(payload, _load_signing_key(), ALGORITHM)


def decode_token(token: str, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(token, _load_signing_key(), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise UnauthorisedError(
            "invalid_token", f"The {audience} token is invalid or expired."
        ) from error


def create_access_token(auth_uid: str, session_id: str) -> str:
    return encode_token(
        ACCESS_AUDIENCE, ACCESS_TOKEN_LIFETIME, {"sub": auth_uid, "sid": session_id}
    )
