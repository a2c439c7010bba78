"""Invitation and reset mail, and the removal of expired rows."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from quorate.auth.accounts import find_active_account, get_account
from quorate.auth.codes import issue_account_code
from quorate.auth.mail import build_code_mail
from quorate.auth.models import AccountCode, AuthSession, CodePurpose, RateLimitCounter
from quorate.core.clock import get_now
from quorate.core.database import open_transaction
from quorate.core.mail import send_message
from quorate.jobs.registry import define_job, define_periodic_job
from quorate.members.models import Member


def _send_code(member: Member, purpose: CodePurpose) -> None:
    # The code commits first: it must work when the mail arrives, and SMTP must hold no row lock.
    with open_transaction() as session:
        code = issue_account_code(session, member, purpose)
    send_message(build_code_mail(member, purpose, code))


@define_job()
def send_invitation_mail(session: Session, member_id: str) -> None:
    member = get_account(session, member_id)
    if member.active and member.invitation_pending:
        _send_code(member, CodePurpose.INVITATION)


@define_job()
def send_reset_mail(session: Session, org_code: str, email: str) -> None:
    if member := find_active_account(session, org_code, email):
        _send_code(member, CodePurpose.RESET)


@define_periodic_job(timedelta(hours=1))
def delete_expired_credentials(session: Session) -> None:
    for model in (RateLimitCounter, AccountCode, AuthSession):
        session.execute(delete(model).where(model.expires_at <= get_now()))
