"""The decision log: every decision that a member may see, newest first."""

from sqlalchemy.orm import Session

from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.decisions.access import select_visible_outcomes
from quorate.decisions.models import Decision
from quorate.decisions.schemas import DecisionDetail, DecisionLogEntry, DecisionLogPage
from quorate.meetings.references import load_meeting_titles
from quorate.members.models import Member

NEWEST_FIRST = [
    SortKey(Decision.decided_at, descending=True),
    SortKey(Decision.id, descending=True),
]


def load_decision_log(session: Session, viewer: Member, query: PageQuery) -> DecisionLogPage:
    statement = select_visible_outcomes(viewer, Decision).where(Decision.org_id == viewer.org_id)
    decisions, next_cursor = load_page(session, statement, NEWEST_FIRST, query)
    titles = load_meeting_titles(session, viewer, (decision.meeting_id for decision in decisions))
    items = [
        DecisionLogEntry(
            **dict(DecisionDetail.model_validate(decision)),
            meeting_title=titles[decision.meeting_id],
        )
        for decision in decisions
        # A meeting can be deleted between the two queries.
        if decision.meeting_id in titles
    ]
    return DecisionLogPage(items=items, next_cursor=next_cursor)
