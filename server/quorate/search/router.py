from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.search import service
from quorate.search.schemas import SearchQuery, SearchResults

router = APIRouter(tags=["search"])


@router.get("/search")
def search_records(
    session: DatabaseSession, member: CurrentMember, query: Annotated[SearchQuery, Query()]
) -> SearchResults:
    """Records that contain every word of `q`, whatever its case or Latin accents."""
    return service.search_records(session, member, query)
