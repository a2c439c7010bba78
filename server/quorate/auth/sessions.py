"""Sessions and the rotation of their refresh tokens."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from quorate.auth.access import authenticate_session, build_session_ended_error
from quorate.auth.models import AuthSession
from quorate.auth.schemas import Tokens
from quorate.auth.tokens import create_access_token, decode_token, encode_token
from quorate.core.clock import get_now
from quorate.core.database import commit_transaction
from quorate.events.service import publish_session_check
from quorate.members.models import Member

REFRESH_AUDIENCE = "refresh"
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


def _create_tokens(member: Member, auth_session: AuthSession) -> Tokens:
    claims = {
        "sub": member.auth_uid,
        "sid": auth_session.id,
        "generation": auth_session.refresh_generation + 1,
    }
    return Tokens(
        access_token=create_access_token(member.auth_uid, auth_session.id),
        refresh_token=encode_token(REFRESH_AUDIENCE, REFRESH_TOKEN_LIFETIME, claims),
    )


def start_session(session: Session, member: Member) -> Tokens:
    auth_session = AuthSession(member_id=member.id, expires_at=get_now() + REFRESH_TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    return _create_tokens(member, auth_session)


def end_session(session: Session, member: Member, session_id: str) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    publish_session_check(session, member)


def end_member_sessions(session: Session, member: Member, kept_session_id: str = "") -> None:
    session.execute(
        delete(AuthSession).where(
            AuthSession.member_id == member.id, AuthSession.id != kept_session_id
        )
    )
    publish_session_check(session, member)


def refresh_session(session: Session, refresh_token: str) -> Tokens:
    """Exchange `refresh_token` for its successor.

    A token stays valid until its successor is presented, since a response can be lost. Presenting
    it after that shows that it was copied, and ends the session.
    """
    claims = decode_token(refresh_token, REFRESH_AUDIENCE)
    auth_session = session.get(AuthSession, claims["sid"], with_for_update=True)
    if auth_session is None:
        raise build_session_ended_error()
    member = authenticate_session(session, auth_session.id)
    is_reused = claims["generation"] < auth_session.refresh_generation
    # A sign-in can commit while the organisation's 2FA requirement is being switched on.
    if is_reused or member.must_set_up_two_factor:
        end_session(session, member, auth_session.id)
        commit_transaction(session)
        raise build_session_ended_error()
    auth_session.refresh_generation = claims["generation"]
    auth_session.expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    return _create_tokens(member, auth_session)
