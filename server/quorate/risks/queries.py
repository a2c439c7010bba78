"""Reading risks."""

from sqlalchemy import Select
from sqlalchemy.orm import Session, defer, joinedload

from quorate.core.lookup import get_record
from quorate.core.pagination import SortKey, count_rows, load_page
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.risks.access import select_visible_risks
from quorate.risks.filters import select_filtered_risks
from quorate.risks.models import Risk
from quorate.risks.schemas import RiskAction, RiskDetail, RiskPage, RiskQuery, RiskRecord, RiskRow

HIGHEST_SCORE_FIRST = [SortKey(Risk.score, descending=True), SortKey(Risk.id, descending=True)]


def add_row_options(statement: Select[Risk]) -> Select[Risk]:
    """Load what `RiskRow` needs, and no plans."""
    return statement.options(
        joinedload(Risk.owner), defer(Risk.mitigation), defer(Risk.contingency)
    )


def list_risks(session: Session, member: Member, query: RiskQuery) -> RiskPage:
    statement = select_filtered_risks(member, query)
    risks, next_cursor = load_page(session, add_row_options(statement), HIGHEST_SCORE_FIRST, query)
    return RiskPage(
        items=[RiskRow.model_validate(risk) for risk in risks],
        next_cursor=next_cursor,
        total_count=count_rows(session, statement),
    )


def load_risk_detail(session: Session, member: Member, risk_id: str) -> RiskDetail:
    statement = select_visible_risks(member).options(joinedload(Risk.owner))
    risk = get_record(session, statement.execution_options(populate_existing=True), risk_id)
    meeting_title = risk.meeting_id and session.scalar(
        select_visible_meetings(member)
        .where(Meeting.id == risk.meeting_id)
        .with_only_columns(Meeting.title)
    )
    return RiskDetail(
        **dict(RiskRecord.model_validate(risk)),
        meeting_title=meeting_title,
        allowed_actions=list(RiskAction) if member.is_organiser else [RiskAction.UPDATE],
    )
