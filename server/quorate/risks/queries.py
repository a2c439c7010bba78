"""Reading risks."""

from sqlalchemy import Select
from sqlalchemy.orm import Session, defer, joinedload

from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery, SortKey, load_page, load_total_count
from quorate.meetings.references import load_meeting_titles
from quorate.members.models import Member
from quorate.members.references import MEMBER_REFERENCE_COLUMNS
from quorate.risks.access import select_visible_risks
from quorate.risks.filters import select_filtered_risks
from quorate.risks.models import Risk
from quorate.risks.schemas import RiskAction, RiskDetail, RiskPage, RiskQuery, RiskRecord, RiskRow

HIGHEST_SCORE_FIRST = [SortKey(Risk.score, descending=True), SortKey(Risk.id, descending=True)]


def load_risk_page(session: Session, statement: Select[Risk], query: PageQuery) -> RiskPage:
    row_statement = statement.options(
        joinedload(Risk.owner).load_only(*MEMBER_REFERENCE_COLUMNS),
        defer(Risk.mitigation),
        defer(Risk.contingency),
    )
    risks, next_cursor = load_page(session, row_statement, HIGHEST_SCORE_FIRST, query)
    return RiskPage(
        items=[RiskRow.model_validate(risk) for risk in risks],
        next_cursor=next_cursor,
        total_count=load_total_count(session, statement, query),
    )


def list_risks(session: Session, member: Member, query: RiskQuery) -> RiskPage:
    return load_risk_page(session, select_filtered_risks(member, query), query)


def load_risk_detail(session: Session, member: Member, risk_id: str) -> RiskDetail:
    statement = select_visible_risks(member).options(joinedload(Risk.owner))
    risk = get_record(session, statement.execution_options(populate_existing=True), risk_id)
    meeting_titles = load_meeting_titles(session, member, [risk.meeting_id])
    return RiskDetail(
        **dict(RiskRecord.model_validate(risk)),
        meeting_title=meeting_titles.get(risk.meeting_id),
        allowed_actions=list(RiskAction) if member.is_organiser else [RiskAction.UPDATE],
    )
