from typing import Annotated

from fastapi import APIRouter, Depends, Request

from quorate.auth import service, sessions
from quorate.auth.access import AuthSessionId, BearerToken, CurrentMember
from quorate.auth.schemas import (
    AccountIdentifier,
    Challenge,
    PasswordChange,
    PasswordReset,
    RefreshRequest,
    SignedIn,
    SignInRequest,
    Tokens,
    TwoFactorConfirmation,
    TwoFactorDisableRequest,
    TwoFactorEnrolment,
    TwoFactorSetup,
    TwoFactorSetupRequest,
    TwoFactorVerification,
)
from quorate.core.dependencies import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


async def _get_client_address(request: Request) -> str:
    """Uvicorn takes it from X-Forwarded-For only for the proxies in --forwarded-allow-ips."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(_get_client_address)]


@router.post("/sign-in")
def sign_in(
    session: DatabaseSession, client_address: ClientAddress, body: SignInRequest
) -> SignedIn | Challenge:
    return service.sign_in(session, body, client_address)


@router.post("/2fa")
def verify_two_factor(session: DatabaseSession, body: TwoFactorVerification) -> SignedIn:
    return service.verify_two_factor(session, body)


@router.post("/2fa/setup")
def set_up_two_factor(
    session: DatabaseSession, access_token: BearerToken, body: TwoFactorSetupRequest
) -> TwoFactorSetup:
    return service.set_up_two_factor(session, access_token, body)


@router.post("/2fa/confirm")
def confirm_two_factor(
    session: DatabaseSession, access_token: BearerToken, body: TwoFactorConfirmation
) -> TwoFactorEnrolment:
    return service.confirm_two_factor(session, access_token, body)


@router.post("/2fa/disable", status_code=204)
def disable_two_factor(
    session: DatabaseSession, member: CurrentMember, body: TwoFactorDisableRequest
) -> None:
    service.disable_two_factor(session, member, body)


@router.post("/forgot", status_code=204)
def request_password_reset(session: DatabaseSession, body: AccountIdentifier) -> None:
    service.request_password_reset(session, body)


@router.post("/reset", status_code=204)
def reset_password(
    session: DatabaseSession, client_address: ClientAddress, body: PasswordReset
) -> None:
    service.reset_password(session, body, client_address)


@router.post("/refresh")
def refresh_session(session: DatabaseSession, body: RefreshRequest) -> Tokens:
    return sessions.refresh_session(session, body.refresh_token)


@router.post("/password", status_code=204)
def change_password(
    session: DatabaseSession, member: CurrentMember, session_id: AuthSessionId, body: PasswordChange
) -> None:
    service.change_password(session, member, session_id, body)


@router.post("/sign-out", status_code=204)
def sign_out(session: DatabaseSession, member: CurrentMember, session_id: AuthSessionId) -> None:
    sessions.end_session(session, member, session_id)
