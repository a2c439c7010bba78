"""Creation of organisations, and their toggles."""

from typing import Annotated

from pydantic import BaseModel, StringConstraints
from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.audit.service import CREATED, UPDATED, apply_changes, get_initial_values, record_change
from quorate.audit.subject import Subject, SubjectType
from quorate.auth.access import select_signed_in_members
from quorate.auth.codes import issue_account_code
from quorate.auth.models import CodePurpose
from quorate.auth.sessions import end_member_sessions
from quorate.core.errors import ConflictError
from quorate.core.schemas import Title
from quorate.members.access import require_admin
from quorate.members.models import Member, Role
from quorate.members.schemas import Email
from quorate.members.service import add_member
from quorate.organisations.access import lock_organisation
from quorate.organisations.models import Organisation
from quorate.organisations.schemas import OrganisationUpdate


class NewOrganisation(BaseModel):
    name: Title
    org_code: Annotated[
        str,
        StringConstraints(strip_whitespace=True, to_lower=True, pattern="^[A-Za-z0-9_-]{2,64}$"),
    ]
    admin_name: Title
    admin_email: Email


def _build_subject(organisation: Organisation) -> Subject:
    return Subject(SubjectType.ORGANISATION, organisation.id, organisation.id, organisation.name)


def create_organisation(session: Session, details: NewOrganisation) -> str:
    """Create the organisation with its first admin, and return that admin's invitation code."""
    if session.scalar(select(Organisation).where(Organisation.code == details.org_code)):
        raise ConflictError("org_code_taken", f"The org code {details.org_code!r} is in use.")
    organisation = Organisation(name=details.name, code=details.org_code)
    session.add(organisation)
    session.flush()
    initial_values = get_initial_values(organisation, "name", "code")
    record_change(session, None, _build_subject(organisation), CREATED, initial_values)
    admin = Member(
        org_id=organisation.id, name=details.admin_name, email=details.admin_email, role=Role.ADMIN
    )
    add_member(session, None, admin)
    return issue_account_code(session, admin, CodePurpose.INVITATION)


def _end_sessions_without_two_factor(session: Session, org_id: str) -> None:
    members = session.scalars(
        select_signed_in_members().where(Member.org_id == org_id, Member.totp_secret.is_(None))
    )
    for member in members.unique().all():
        end_member_sessions(session, member)


def update_organisation(session: Session, actor: Member, body: OrganisationUpdate) -> Organisation:
    require_admin(actor)
    lock_organisation(session, actor.org_id)
    organisation = session.get_one(Organisation, actor.org_id, populate_existing=True)
    changes = apply_changes(organisation, body.get_sent_values())
    if "require_2fa" in changes and organisation.require_2fa:
        _end_sessions_without_two_factor(session, organisation.id)
    if changes:
        record_change(session, actor, _build_subject(organisation), UPDATED, changes)
    return organisation
