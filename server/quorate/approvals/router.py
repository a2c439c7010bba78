from typing import Annotated

from fastapi import APIRouter, Query

from quorate.approvals import service
from quorate.approvals.schemas import (
    ApprovalDetail,
    ApprovalPage,
    ApprovalRequest,
    ApprovalSummary,
    ReopenRequest,
)
from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.pagination import PageQuery

router = APIRouter(tags=["approvals"])


@router.post("/meetings/{id}/minutes/approve")
def approve_minutes(
    session: DatabaseSession, member: CurrentMember, id: str, body: ApprovalRequest
) -> ApprovalSummary:
    """Lock the minutes, attendance and decisions, and keep a copy of them."""
    return ApprovalSummary.model_validate(service.approve_minutes(session, member, id, body))


@router.post("/meetings/{id}/minutes/reopen")
def reopen_minutes(
    session: DatabaseSession, member: CurrentMember, id: str, body: ReopenRequest
) -> ApprovalSummary:
    return ApprovalSummary.model_validate(service.reopen_minutes(session, member, id, body.reason))


@router.get("/meetings/{id}/approvals")
def list_approvals(
    session: DatabaseSession, member: CurrentMember, id: str, query: Annotated[PageQuery, Query()]
) -> ApprovalPage:
    """Newest first. An approval that was not reopened is in force."""
    return service.list_approvals(session, member, id, query)


@router.get("/approvals/{id}")
def get_approval(session: DatabaseSession, member: CurrentMember, id: str) -> ApprovalDetail:
    return service.load_approval(session, member, id)
