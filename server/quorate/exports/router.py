from typing import Annotated

from fastapi import APIRouter, Depends, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.response_timeout import cancel_response_timeout
from quorate.exports.csv_file import CsvResponse, build_csv_response
from quorate.exports.rows import generate_audit_rows, generate_risk_rows, generate_task_rows
from quorate.exports.schemas import AuditExportQuery, RiskExportQuery, TaskExportQuery

router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=CsvResponse,
    dependencies=[Depends(cancel_response_timeout)],
)


@router.get("/tasks")
def export_tasks(
    session: DatabaseSession, member: CurrentMember, query: Annotated[TaskExportQuery, Query()]
) -> CsvResponse:
    rows = generate_task_rows(session, member, query)
    return build_csv_response("tasks.csv", rows, query.delimiter)


@router.get("/risks")
def export_risks(
    session: DatabaseSession, member: CurrentMember, query: Annotated[RiskExportQuery, Query()]
) -> CsvResponse:
    rows = generate_risk_rows(session, member, query)
    return build_csv_response("risks.csv", rows, query.delimiter)


@router.get("/audit-events")
def export_audit_events(
    session: DatabaseSession, member: CurrentMember, query: Annotated[AuditExportQuery, Query()]
) -> CsvResponse:
    """Admins only."""
    rows = generate_audit_rows(session, member, query)
    return build_csv_response("audit-log.csv", rows, query.delimiter)
