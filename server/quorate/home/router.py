from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.date_range import TimeZoneQuery
from quorate.core.dependencies import DatabaseSession
from quorate.home.schemas import Home
from quorate.home.service import load_home

router = APIRouter(tags=["home"])


@router.get("/home")
def get_home(
    session: DatabaseSession, member: CurrentMember, query: Annotated[TimeZoneQuery, Query()]
) -> Home:
    return load_home(session, member, member.get_time_zone(query.time_zone))
