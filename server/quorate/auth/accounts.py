"""Lookup and locking of the member behind a set of credentials."""

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, contains_eager

from quorate.members.models import Member
from quorate.organisations.models import Organisation


def _select_accounts(*conditions: ColumnElement[bool]) -> Select[Member]:
    return (
        select(Member)
        .join(Member.organisation)
        .options(contains_eager(Member.organisation))
        .where(*conditions)
    )


def find_active_account(session: Session, org_code: str, email: str) -> Member | None:
    return session.scalar(
        _select_accounts(Organisation.code == org_code, Member.email == email).where(Member.active)
    )


def get_account(session: Session, member_id: str) -> Member:
    return session.scalars(_select_accounts(Member.id == member_id)).one()


def lock_account(session: Session, auth_uid: str) -> Member:
    """Reload the member under a row lock, which serialises every change of their credentials."""
    member_id = session.scalars(select(Member.id).where(Member.auth_uid == auth_uid)).one()
    return session.scalars(
        _select_accounts(Member.id == member_id)
        .with_for_update(of=Member)
        .execution_options(populate_existing=True)
    ).one()
