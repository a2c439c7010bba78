from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.pagination import PageQuery
from quorate.history.schemas import AuditQuery, HistoryPage
from quorate.history.service import load_history_page, load_record_history, select_audit_events
from quorate.meetings.access import select_visible_meetings
from quorate.risks.access import select_visible_risks
from quorate.tasks.access import select_visible_tasks

router = APIRouter(tags=["history"])


@router.get("/meetings/{id}/history")
def list_meeting_history(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> HistoryPage:
    return load_record_history(session, member, select_visible_meetings(member), id, query)


@router.get("/tasks/{id}/history")
def list_task_history(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> HistoryPage:
    return load_record_history(session, member, select_visible_tasks(member), id, query)


@router.get("/risks/{id}/history")
def list_risk_history(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> HistoryPage:
    return load_record_history(session, member, select_visible_risks(member), id, query)


@router.get("/audit-events")
def list_audit_events(
    session: DatabaseSession, member: CurrentMember, query: Annotated[AuditQuery, Query()]
) -> HistoryPage:
    """The organisation's log, newest first. Admins only."""
    return load_history_page(session, member, select_audit_events(member, query), query)
