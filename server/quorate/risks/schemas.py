from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from quorate.core.date_range import DateRangeQuery
from quorate.core.idempotency import CreateBody
from quorate.core.pagination import CountedPage, PageQuery
from quorate.core.schemas import LongText, Omittable, RecordId, RequestBody, Schema, Title
from quorate.members.schemas import MemberReference
from quorate.risks.models import RiskLevel, RiskStatus

Rating = Annotated[int, Field(ge=1, le=5)]
StrictRating = Annotated[Rating, Field(strict=True)]


class RiskAction(StrEnum):
    UPDATE = "update"
    """Change the status, ratings and plans."""
    EDIT = "edit"
    """Also change the title, owner and meeting."""
    DELETE = "delete"


class RiskCreate(CreateBody):
    title: Title
    probability: StrictRating
    severity: StrictRating
    owner_id: RecordId
    status: RiskStatus = RiskStatus.IDENTIFIED
    mitigation: LongText = ""
    contingency: LongText = ""
    meeting_id: RecordId | None = None


class RiskUpdate(RequestBody):
    title: Omittable[Title] = None
    probability: Omittable[StrictRating] = None
    severity: Omittable[StrictRating] = None
    owner_id: Omittable[RecordId] = None
    status: Omittable[RiskStatus] = None
    mitigation: Omittable[LongText] = None
    contingency: Omittable[LongText] = None
    meeting_id: RecordId | None = None


class RiskFilters(DateRangeQuery):
    """With `from` or `to` and no `status`, closed risks are left out, as on the dashboard."""

    status: RiskStatus | None = None
    probability: Rating | None = None
    severity: Rating | None = None
    risk_level: RiskLevel | None = None
    meeting_id: RecordId | None = None
    include_closed: bool = True


class RiskQuery(RiskFilters, PageQuery):
    pass


class RiskRow(Schema):
    id: str
    title: str
    probability: int
    severity: int
    score: int
    risk_level: RiskLevel
    status: RiskStatus
    owner_id: str
    owner: MemberReference
    meeting_id: str | None


class RiskRecord(RiskRow):
    org_id: str
    mitigation: str
    contingency: str
    created_at: datetime
    updated_at: datetime


class RiskDetail(RiskRecord):
    meeting_title: str | None
    """Null when the caller may not see the meeting."""
    allowed_actions: list[RiskAction]


class RiskPage(CountedPage[RiskRow]):
    pass
