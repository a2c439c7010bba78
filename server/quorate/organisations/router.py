from fastapi import APIRouter

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.organisations import service
from quorate.organisations.schemas import OrganisationDetail, OrganisationUpdate

router = APIRouter(tags=["organisations"])


@router.patch("/organisation")
def update_organisation(
    session: DatabaseSession, actor: CurrentMember, body: OrganisationUpdate
) -> OrganisationDetail:
    return OrganisationDetail.model_validate(service.update_organisation(session, actor, body))
