from fastapi import APIRouter

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.minutes import service
from quorate.minutes.schemas import MinutesDetail, MinutesUpdate

router = APIRouter(prefix="/meetings/{id}/minutes", tags=["minutes"])


@router.get("")
def get_minutes(session: DatabaseSession, member: CurrentMember, id: str) -> MinutesDetail:
    return service.load_minutes(session, member, id)


@router.put("")
def save_minutes(
    session: DatabaseSession, member: CurrentMember, id: str, body: MinutesUpdate
) -> MinutesDetail:
    """A save from an older version gets 409 `version_conflict`."""
    return service.save_minutes(session, member, id, body)
