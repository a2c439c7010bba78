"""The dashboard's counts. They share the lists' predicates, so each equals a list's length."""

from collections import Counter
from datetime import timedelta
from itertools import product
from typing import Any

from sqlalchemy import Select, func
from sqlalchemy.orm import InstrumentedAttribute, Session

from quorate.core.clock import get_now, get_today
from quorate.core.date_range import DateRangeQuery
from quorate.core.pagination import count_rows
from quorate.dashboard.schemas import (
    Dashboard,
    MeetingStatusCount,
    RiskLevelCount,
    RiskMatrixCell,
    TaskPriorityCount,
    TaskStatusCount,
)
from quorate.meetings import filters as meeting_filters
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting, MeetingStatus
from quorate.members.models import Member
from quorate.risks.filters import select_filtered_risks
from quorate.risks.models import Risk, RiskLevel, get_risk_level
from quorate.risks.schemas import RiskFilters
from quorate.tasks import filters as task_filters
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import Task, TaskPriority, TaskStatus
from quorate.tasks.schemas import TaskFilter

DEFAULT_RANGE_DAY_COUNT = 30
RATINGS = range(1, 6)


def _count_groups(
    session: Session, statement: Select[Any], *columns: InstrumentedAttribute[Any]
) -> Counter[tuple[Any, ...]]:
    rows = session.execute(statement.with_only_columns(*columns, func.count()).group_by(*columns))
    return Counter({tuple(row[:-1]): row[-1] for row in rows})


def _build_risk_matrix(risk_counts: Counter[tuple[Any, ...]]) -> list[RiskMatrixCell]:
    return [
        RiskMatrixCell(
            probability=probability,
            severity=severity,
            risk_level=get_risk_level(probability * severity),
            count=risk_counts[probability, severity],
        )
        for probability, severity in product(RATINGS, RATINGS)
    ]


def load_dashboard(session: Session, member: Member, query: DateRangeQuery) -> Dashboard:
    time_zone = member.get_time_zone(query.time_zone)
    today = get_today(time_zone)
    to_date = query.to_date or max(today, query.from_date or today)
    from_date = query.from_date or to_date - timedelta(days=DEFAULT_RANGE_DAY_COUNT - 1)

    meetings, tasks = select_visible_meetings(member), select_visible_tasks(member)
    meetings_in_range = meeting_filters.build_range_predicate(from_date, to_date, time_zone)
    tasks_in_range = task_filters.build_range_predicate(from_date, to_date, time_zone)
    risks = select_filtered_risks(member, RiskFilters(to_date=to_date, time_zone=time_zone.key))
    is_upcoming = meeting_filters.build_view_predicate(
        meeting_filters.MeetingView.UPCOMING, get_now()
    )
    is_overdue = task_filters.build_filter_predicate(TaskFilter.OVERDUE, member, today)

    meeting_counts = _count_groups(session, meetings.where(meetings_in_range), Meeting.status)
    counted_tasks = task_filters.use_range_index(tasks.where(tasks_in_range))
    task_counts = _count_groups(session, counted_tasks, Task.status, Task.priority)
    risk_counts = _count_groups(session, risks, Risk.probability, Risk.severity)
    risk_matrix = _build_risk_matrix(risk_counts)
    return Dashboard(
        from_date=from_date,
        to_date=to_date,
        meeting_count=meeting_counts.total(),
        task_count=task_counts.total(),
        risk_count=risk_counts.total(),
        upcoming_meeting_count=count_rows(session, meetings.where(is_upcoming)),
        overdue_task_count=count_rows(session, tasks.where(is_overdue)),
        meetings_by_status=[
            MeetingStatusCount(status=status, count=meeting_counts[status,])
            for status in MeetingStatus
        ],
        tasks_by_status=[
            TaskStatusCount(
                status=status, count=sum(task_counts[status, priority] for priority in TaskPriority)
            )
            for status in TaskStatus
        ],
        tasks_by_priority=[
            TaskPriorityCount(
                priority=priority, count=sum(task_counts[status, priority] for status in TaskStatus)
            )
            for priority in reversed(TaskPriority)
        ],
        risks_by_level=[
            RiskLevelCount(
                risk_level=level,
                count=sum(cell.count for cell in risk_matrix if cell.risk_level == level),
            )
            for level in reversed(RiskLevel)
        ],
        risk_matrix=risk_matrix,
    )
