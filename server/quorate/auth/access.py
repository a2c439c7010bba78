"""Authentication of requests."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from quorate.auth.models import AuthSession
from quorate.auth.tokens import ACCESS_AUDIENCE, decode_token
from quorate.core.clock import get_now
from quorate.core.dependencies import DatabaseSession
from quorate.core.errors import UnauthorisedError
from quorate.members.models import Member

_bearer_scheme = HTTPBearer(auto_error=False)


def decode_session_id(access_token: str) -> str:
    return str(decode_token(access_token, ACCESS_AUDIENCE)["sid"])


def require_session_id(access_token: str | None) -> str:
    if access_token is None:
        raise UnauthorisedError("invalid_token", "The Authorization header has no bearer token.")
    return decode_session_id(access_token)


def build_session_ended_error() -> UnauthorisedError:
    return UnauthorisedError("session_ended", "The session has ended.")


async def _get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str | None:
    return credentials.credentials if credentials else None


BearerToken = Annotated[str | None, Depends(_get_bearer_token)]


async def _get_session_id(access_token: BearerToken) -> str:
    return require_session_id(access_token)


# The session that the bearer token names. Only `authenticate_session` shows that it is still open.
AuthSessionId = Annotated[str, Depends(_get_session_id)]


def select_signed_in_members() -> Select[Member]:
    """Select the active member of each open session."""
    return (
        select(Member)
        .join(AuthSession, AuthSession.member_id == Member.id)
        .where(AuthSession.expires_at > get_now(), Member.active)
    )


def authenticate_session(session: Session, session_id: str) -> Member:
    """Load the session's member with their organisation, so that any change applies at once."""
    member = session.scalar(
        select_signed_in_members()
        .where(AuthSession.id == session_id)
        .options(joinedload(Member.organisation, innerjoin=True))
    )
    if member is None:
        raise build_session_ended_error()
    return member


def _get_current_member(session_id: AuthSessionId, session: DatabaseSession) -> Member:
    return authenticate_session(session, session_id)


CurrentMember = Annotated[Member, Depends(_get_current_member)]
