from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from quorate.core.pagination import MAX_PAGE_SIZE
from quorate.core.schemas import RecordId, Schema
from quorate.meetings.models import MeetingStatus
from quorate.risks.models import RiskLevel, RiskStatus
from quorate.search.models import SearchGroup, SearchSource
from quorate.tasks.models import TaskPriority, TaskStatus


class SearchQuery(Schema):
    q: Annotated[str, StringConstraints(strip_whitespace=True, min_length=2, max_length=200)]
    group: SearchGroup | None = None
    """Search only this group; the others come back empty."""
    cursor: RecordId | None = None
    """The group's entry in `nextCursors`."""
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 20
    """The most results in each group."""


class Excerpt(Schema):
    """The text around a word that the result's title lacks."""

    source: SearchSource
    source_id: str
    """For a transcript, the recording's id."""
    text: str


class SearchHit(Schema):
    id: str
    title: str
    excerpt: Excerpt | None = None


class MeetingHit(SearchHit):
    start: datetime
    status: MeetingStatus


class DecisionHit(Schema):
    id: str
    text: str
    decided_at: datetime
    meeting_id: str
    meeting_title: str


class TaskHit(SearchHit):
    status: TaskStatus
    priority: TaskPriority
    due_date: date


class RiskHit(SearchHit):
    status: RiskStatus
    score: int
    risk_level: RiskLevel


class SearchCursors(Schema):
    meetings: str | None
    decisions: str | None
    tasks: str | None
    risks: str | None


class SearchResults(Schema):
    meetings: list[MeetingHit]
    decisions: list[DecisionHit]
    tasks: list[TaskHit]
    risks: list[RiskHit]
    next_cursors: SearchCursors
