"""Sign-in, passwords and 2FA enrolment."""

from sqlalchemy.orm import Session

from quorate.audit.service import record_change
from quorate.auth.access import authenticate_session, require_session_id
from quorate.auth.accounts import find_active_account, lock_account
from quorate.auth.challenges import ChallengePurpose, authenticate_challenge, create_challenge
from quorate.auth.codes import revoke_account_codes, verify_account_code
from quorate.auth.jobs import send_reset_mail
from quorate.auth.passwords import hash_password, verify_password
from quorate.auth.rate_limits import (
    PASSWORD_FAILURE_LIMIT,
    RESET_MAIL_LIMIT,
    check_limit,
    count_attempt,
    is_limit_reached,
    lock_counter,
)
from quorate.auth.schemas import (
    AccountIdentifier,
    Challenge,
    PasswordChange,
    PasswordReset,
    SignedIn,
    SignInRequest,
    TwoFactorConfirmation,
    TwoFactorDisableRequest,
    TwoFactorEnrolment,
    TwoFactorSetup,
    TwoFactorSetupRequest,
    TwoFactorVerification,
)
from quorate.auth.sessions import end_member_sessions, start_session
from quorate.auth.two_factor import (
    activate_pending_secret,
    check_not_locked,
    clear_two_factor,
    create_pending_secret,
    verify_otp,
)
from quorate.core.database import commit_transaction
from quorate.core.errors import ForbiddenError, InvalidFieldError, UnauthorisedError
from quorate.jobs.service import enqueue_job
from quorate.members.access import build_member_subject
from quorate.members.models import Member


def _authenticate_password(
    session: Session, member: Member | None, password: str, *limit_key: str
) -> Member | None:
    """Return `member` with their row locked if `password` is theirs; else commit the failure.

    No lock is held during the slow hash. The limit is checked after it, under the counter's lock,
    so concurrent requests learn the results of no more guesses than the limit allows.
    """
    password_hash = member.password_hash if member else None
    is_correct = verify_password(password, password_hash)
    counter = lock_counter(session, PASSWORD_FAILURE_LIMIT, *limit_key)
    check_limit(counter, PASSWORD_FAILURE_LIMIT)
    if member and is_correct:
        member = lock_account(session, member.auth_uid)
        if member.active and member.password_hash == password_hash:
            counter.attempt_timestamps = []
            return member
    count_attempt(counter)
    commit_transaction(session)
    return None


def _reauthenticate_member(
    session: Session, member: Member, password: str, field_name: str
) -> None:
    if not _authenticate_password(session, member, password, member.id):
        raise UnauthorisedError(
            "wrong_password", f"{field_name} is wrong.", fields={field_name: "wrong_password"}
        )


def _complete_sign_in(session: Session, member: Member) -> SignedIn:
    return SignedIn(status="signed_in", **start_session(session, member).model_dump())


def sign_in(session: Session, body: SignInRequest, client_address: str) -> SignedIn | Challenge:
    account = find_active_account(session, body.org_code, body.email)
    member = _authenticate_password(
        session, account, body.password, body.org_code, body.email, client_address
    )
    if member is None:
        raise UnauthorisedError("invalid_credentials", "orgCode, email or password is wrong.")
    check_not_locked(member)
    if member.two_factor_enabled:
        token = create_challenge(member, ChallengePurpose.VERIFICATION)
        return Challenge(status="2fa_required", challenge_token=token)
    if member.must_set_up_two_factor:
        token = create_challenge(member, ChallengePurpose.SETUP)
        return Challenge(status="2fa_setup_required", challenge_token=token)
    return _complete_sign_in(session, member)


def verify_two_factor(session: Session, body: TwoFactorVerification) -> SignedIn:
    member = authenticate_challenge(session, body.challenge_token, ChallengePurpose.VERIFICATION)
    verify_otp(session, member, body.otp_code)
    return _complete_sign_in(session, member)


def set_up_two_factor(
    session: Session, access_token: str | None, body: TwoFactorSetupRequest
) -> TwoFactorSetup:
    if body.challenge_token is not None:
        member = authenticate_challenge(session, body.challenge_token, ChallengePurpose.SETUP)
        return create_pending_secret(member)
    member = authenticate_session(session, require_session_id(access_token))
    if body.password is None:
        raise InvalidFieldError("password", "required", "Required without a challengeToken.")
    _reauthenticate_member(session, member, body.password, "password")
    if member.two_factor_enabled:
        if body.otp_code is None:
            raise InvalidFieldError("otpCode", "required", "Required to replace an active secret.")
        verify_otp(session, member, body.otp_code)
    return create_pending_secret(member)


def confirm_two_factor(
    session: Session, access_token: str | None, body: TwoFactorConfirmation
) -> TwoFactorEnrolment:
    if body.challenge_token is not None:
        member = authenticate_challenge(session, body.challenge_token, ChallengePurpose.SETUP)
        recovery_codes = activate_pending_secret(session, member, body.otp_code)
        tokens = start_session(session, member)
        return TwoFactorEnrolment(recovery_codes=recovery_codes, **tokens.model_dump())
    member = authenticate_session(session, require_session_id(access_token))
    member = lock_account(session, member.auth_uid)
    return TwoFactorEnrolment(
        recovery_codes=activate_pending_secret(session, member, body.otp_code)
    )


def disable_two_factor(session: Session, member: Member, body: TwoFactorDisableRequest) -> None:
    if member.organisation.require_2fa:
        raise ForbiddenError("two_factor_required", "The organisation's require2fa is true.")
    _reauthenticate_member(session, member, body.password, "password")
    verify_otp(session, member, body.otp_code)
    clear_two_factor(session, member)
    record_change(session, member, build_member_subject(member), "two_factor_disabled")


def _store_password(
    session: Session, member: Member, password_hash: str, action: str, kept_session_id: str = ""
) -> None:
    member.password_hash = password_hash
    member.pending_totp_secret = None
    revoke_account_codes(session, member)
    end_member_sessions(session, member, kept_session_id)
    record_change(session, member, build_member_subject(member), action)


def change_password(
    session: Session, member: Member, session_id: str, body: PasswordChange
) -> None:
    password_hash = hash_password(body.new_password)
    _reauthenticate_member(session, member, body.current_password, "currentPassword")
    _store_password(session, member, password_hash, "password_changed", session_id)


def request_password_reset(session: Session, body: AccountIdentifier) -> None:
    """Only the job looks the account up, so neither the answer nor its time reveals one."""
    counter = lock_counter(session, RESET_MAIL_LIMIT, body.org_code, body.email)
    if not is_limit_reached(counter, RESET_MAIL_LIMIT):
        count_attempt(counter)
        enqueue_job(session, send_reset_mail, body.org_code, body.email)


def reset_password(session: Session, body: PasswordReset, client_address: str) -> None:
    """Set the password with a reset code or an invitation code."""
    # Hashing first holds no lock, and outweighs the queries that only a known account costs.
    password_hash = hash_password(body.new_password)
    counter = lock_counter(
        session, PASSWORD_FAILURE_LIMIT, body.org_code, body.email, client_address
    )
    account = find_active_account(session, body.org_code, body.email)
    member = account and lock_account(session, account.auth_uid)
    if member is None or not verify_account_code(session, member, body.reset_code):
        commit_transaction(session)
        raise UnauthorisedError(
            "invalid_code",
            "resetCode is wrong, expired or used, or belongs to another orgCode or email.",
            fields={"resetCode": "invalid_code"},
        )
    # The member who forgot their password has often used up their sign-in attempts.
    counter.attempt_timestamps = []
    action = "invitation_accepted" if member.invitation_pending else "password_reset"
    _store_password(session, member, password_hash, action)
