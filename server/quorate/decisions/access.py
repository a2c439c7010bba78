from typing import TypeVar

from sqlalchemy import Select, select

from quorate.decisions.models import Decision, DiscussionPoint
from quorate.meetings.access import select_visible_meeting_ids
from quorate.members.models import Member

Outcome = TypeVar("Outcome", Decision, DiscussionPoint)


def select_visible_outcomes(member: Member, model: type[Outcome]) -> Select[Outcome]:
    return select(model).where(model.meeting_id.in_(select_visible_meeting_ids(member)))
