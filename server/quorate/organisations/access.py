from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from quorate.core.errors import ForbiddenError
from quorate.organisations.models import Organisation, OrganisationLock


def lock_organisation(session: Session, org_id: str) -> None:
    """Serialise checks of a rule that spans rows. Take this lock before any row lock."""
    session.execute(
        insert(OrganisationLock).values(org_id=org_id).on_duplicate_key_update(org_id=org_id)
    )


def require_ai_enabled(organisation: Organisation) -> None:
    if not organisation.ai_enabled:
        raise ForbiddenError("ai_disabled", "The organisation's aiEnabled is false.")
