from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.carry_over import service
from quorate.core.dependencies import DatabaseSession
from quorate.core.pagination import PageQuery
from quorate.risks.schemas import RiskPage
from quorate.tasks.schemas import TaskPage

router = APIRouter(prefix="/meetings/{id}/carried-over", tags=["meetings"])


@router.get("/tasks")
def list_carried_tasks(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> TaskPage:
    """The unfinished tasks of the earlier connected meetings."""
    return service.list_carried_tasks(session, member, id, query)


@router.get("/risks")
def list_carried_risks(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> RiskPage:
    """The unclosed risks of the earlier connected meetings."""
    return service.list_carried_risks(session, member, id, query)
