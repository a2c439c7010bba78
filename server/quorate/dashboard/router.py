from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.date_range import DateRangeQuery
from quorate.core.dependencies import DatabaseSession
from quorate.dashboard.schemas import Dashboard
from quorate.dashboard.service import load_dashboard

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
def get_dashboard(
    session: DatabaseSession, member: CurrentMember, query: Annotated[DateRangeQuery, Query()]
) -> Dashboard:
    """The range defaults to the last 30 days, today included."""
    return load_dashboard(session, member, query)
