from fastapi import APIRouter

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.reassignment import service
from quorate.reassignment.schemas import OpenWork, Reassignment, ReassignmentResult

router = APIRouter(prefix="/members/{id}", tags=["members"])


@router.get("/open-work")
def get_open_work(session: DatabaseSession, actor: CurrentMember, id: str) -> OpenWork:
    return service.count_open_work(session, actor, id)


@router.post("/reassign-work")
def reassign_work(
    session: DatabaseSession, actor: CurrentMember, id: str, body: Reassignment
) -> ReassignmentResult:
    return service.reassign_work(session, actor, id, body)
