from fastapi import APIRouter

from quorate.auth.access import CurrentMember
from quorate.connected import service
from quorate.connected.schemas import ConnectedView
from quorate.core.dependencies import DatabaseSession

router = APIRouter(tags=["connected"])


@router.get("/meetings/{id}/connected")
def get_connected_view(session: DatabaseSession, member: CurrentMember, id: str) -> ConnectedView:
    return service.get_connected_view(session, member, id)
