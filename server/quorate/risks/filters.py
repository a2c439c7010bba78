"""The predicates that the risk list and the dashboard share."""

from sqlalchemy import Select

from quorate.core.clock import get_day_end
from quorate.meetings.access import select_visible_meeting_ids
from quorate.members.models import Member
from quorate.risks.access import select_visible_risks
from quorate.risks.models import SCORE_RANGE_BY_LEVEL, Risk, RiskStatus
from quorate.risks.schemas import RiskFilters

IS_UNCLOSED = Risk.status != RiskStatus.CLOSED


def select_filtered_risks(member: Member, filters: RiskFilters) -> Select[Risk]:
    exact_values = filters.model_dump(
        include={"status", "probability", "severity", "meeting_id"},
        exclude_none=True,
        by_alias=False,
    )
    statement = select_visible_risks(member).filter_by(**exact_values)
    if filters.meeting_id is not None:
        statement = statement.where(Risk.meeting_id.in_(select_visible_meeting_ids(member)))
    if filters.risk_level:
        statement = statement.where(Risk.score.in_(SCORE_RANGE_BY_LEVEL[filters.risk_level]))
    is_dashboard_range = (filters.from_date or filters.to_date) and not filters.status
    if is_dashboard_range or not filters.include_closed:
        statement = statement.where(IS_UNCLOSED)
    if filters.to_date:
        range_end = get_day_end(filters.to_date, member.get_time_zone(filters.time_zone))
        statement = statement.where(Risk.created_at < range_end)
    return statement
