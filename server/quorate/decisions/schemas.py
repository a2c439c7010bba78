from datetime import datetime

from pydantic import Field

from quorate.core.idempotency import CreateBody
from quorate.core.pagination import Page
from quorate.core.schemas import RequestBody, Schema, ShortText


class OutcomeCreate(CreateBody):
    text: ShortText


class OutcomeUpdate(RequestBody):
    text: ShortText


class OutcomeDetail(Schema):
    """A decision or a discussion point."""

    id: str
    meeting_id: str
    text: str
    created_by_id: str = Field(serialization_alias="createdBy")


class DecisionDetail(OutcomeDetail):
    decided_at: datetime


class DecisionPage(Page[DecisionDetail]):
    pass


class DiscussionPointPage(Page[OutcomeDetail]):
    pass


class DecisionLogEntry(DecisionDetail):
    meeting_title: str


class DecisionLogPage(Page[DecisionLogEntry]):
    pass
