"""TOTP secrets, recovery codes and the lockout. Callers hold the member's row lock."""

from datetime import timedelta
from typing import NoReturn

from pyotp import TOTP, random_base32
from pyotp.exceptions import OTPVerificationError
from sqlalchemy import delete
from sqlalchemy.orm import Session

from quorate.audit.service import record_change
from quorate.auth.codes import generate_code, hash_code, normalise_code
from quorate.auth.keys import decrypt_text, encrypt_text
from quorate.auth.models import RecoveryCode
from quorate.auth.schemas import TwoFactorSetup
from quorate.auth.sessions import end_member_sessions
from quorate.core.clock import get_now
from quorate.core.database import commit_transaction
from quorate.core.errors import ConflictError, LockedError, UnauthorisedError
from quorate.members.access import build_member_subject
from quorate.members.models import Member

ISSUER_NAME = "Quorate"
MAX_OTP_FAILURES = 5
LOCK_DURATION = timedelta(minutes=15)
RECOVERY_CODE_COUNT = 10
CLOCK_DRIFT_STEPS = 1


def check_not_locked(member: Member) -> None:
    if member.locked_until and member.locked_until > get_now():
        raise LockedError(
            "account_locked",
            f"{MAX_OTP_FAILURES} wrong codes locked the account until retryAt.",
            retry_at=member.locked_until,
        )


def _reject_otp(session: Session, member: Member) -> NoReturn:
    member.otp_failure_count += 1
    if member.otp_failure_count >= MAX_OTP_FAILURES:
        member.otp_failure_count = 0
        member.locked_until = get_now() + LOCK_DURATION
        record_change(session, None, build_member_subject(member), "account_locked")
    commit_transaction(session)
    check_not_locked(member)
    raise UnauthorisedError(
        "invalid_otp", "otpCode is wrong or was already used.", fields={"otpCode": "invalid_otp"}
    )


def _find_timecode(encrypted_secret: str, otp_code: str) -> int | None:
    """Return the 30-second step for which `otp_code` is valid."""
    try:
        return TOTP(decrypt_text(encrypted_secret)).verify_and_get_timecode(
            normalise_code(otp_code), for_time=get_now(), valid_window=CLOCK_DRIFT_STEPS
        )
    except OTPVerificationError:
        return None


def verify_otp(session: Session, member: Member, otp_code: str) -> None:
    """Consume a TOTP code or a recovery code, or raise 401 or 423."""
    if member.totp_secret is None:
        raise ConflictError("two_factor_not_enabled", "The member has no active TOTP secret.")
    check_not_locked(member)
    timecode = _find_timecode(member.totp_secret, otp_code)
    if timecode is not None and timecode > member.last_totp_timecode:
        member.last_totp_timecode = timecode
    elif recovery_code := session.get(RecoveryCode, (member.id, hash_code(member, otp_code))):
        session.delete(recovery_code)
        record_change(session, member, build_member_subject(member), "recovery_code_used")
    else:
        _reject_otp(session, member)
    member.otp_failure_count = 0


def create_pending_secret(member: Member) -> TwoFactorSetup:
    secret = random_base32()
    member.pending_totp_secret = encrypt_text(secret)
    account_name = f"{member.email} ({member.organisation.code})"
    return TwoFactorSetup(
        secret=secret,
        otpauth_uri=TOTP(secret).provisioning_uri(account_name, issuer_name=ISSUER_NAME),
    )


def _delete_recovery_codes(session: Session, member: Member) -> None:
    session.execute(delete(RecoveryCode).where(RecoveryCode.member_id == member.id))


def activate_pending_secret(session: Session, member: Member, otp_code: str) -> list[str]:
    """Make the pending secret the active one, and return new recovery codes."""
    if member.pending_totp_secret is None:
        raise ConflictError("two_factor_setup_not_started", "Call /auth/2fa/setup first.")
    check_not_locked(member)
    timecode = _find_timecode(member.pending_totp_secret, otp_code)
    if timecode is None:
        _reject_otp(session, member)
    member.totp_secret, member.pending_totp_secret = member.pending_totp_secret, None
    member.last_totp_timecode = timecode
    member.otp_failure_count = 0
    _delete_recovery_codes(session, member)
    recovery_codes = [generate_code() for _ in range(RECOVERY_CODE_COUNT)]
    session.add_all(
        RecoveryCode(member_id=member.id, code_hash=hash_code(member, code))
        for code in recovery_codes
    )
    record_change(session, member, build_member_subject(member), "two_factor_enabled")
    return recovery_codes


def clear_two_factor(session: Session, member: Member) -> None:
    member.totp_secret = member.pending_totp_secret = member.locked_until = None
    member.otp_failure_count = 0
    _delete_recovery_codes(session, member)


def reset_two_factor(session: Session, actor: Member | None, member: Member) -> None:
    """Clear the 2FA of a member who lost their phone. `actor` is None for the operator."""
    clear_two_factor(session, member)
    end_member_sessions(session, member)
    record_change(session, actor, build_member_subject(member), "two_factor_reset")
