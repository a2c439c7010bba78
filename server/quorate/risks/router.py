from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.risks import queries, service
from quorate.risks.schemas import RiskCreate, RiskDetail, RiskPage, RiskQuery, RiskUpdate

router = APIRouter(prefix="/risks", tags=["risks"])


@router.get("")
def list_risks(
    session: DatabaseSession, member: CurrentMember, query: Annotated[RiskQuery, Query()]
) -> RiskPage:
    """Highest score first."""
    return queries.list_risks(session, member, query)


@router.post("", status_code=201)
def create_risk(session: DatabaseSession, member: CurrentMember, body: RiskCreate) -> RiskDetail:
    risk = service.create_risk(session, member, body)
    return queries.load_risk_detail(session, member, risk.id)


@router.get("/{id}")
def get_risk(session: DatabaseSession, member: CurrentMember, id: str) -> RiskDetail:
    return queries.load_risk_detail(session, member, id)


@router.patch("/{id}")
def update_risk(
    session: DatabaseSession, member: CurrentMember, id: str, body: RiskUpdate
) -> RiskDetail:
    service.update_risk(session, member, id, body)
    return queries.load_risk_detail(session, member, id)


@router.delete("/{id}", status_code=204)
def delete_risk(session: DatabaseSession, member: CurrentMember, id: str) -> None:
    service.delete_risk(session, member, id)
