"""The predicates and orderings of task lists, shared by Home, the dashboard and exports."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, and_, or_, true

from quorate.core.clock import get_day_end, get_day_start, get_today
from quorate.core.pagination import SortKey
from quorate.meetings.access import select_visible_meeting_ids
from quorate.members.models import Member
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import FINISHED_STATUSES, UNFINISHED_STATUSES, Task, TaskStatus
from quorate.tasks.schemas import TaskCriteria, TaskFilter, TaskSort

UPCOMING_PERIOD = timedelta(days=7)

IS_UNFINISHED = Task.status.in_(UNFINISHED_STATUSES)

SORT_KEYS = {
    TaskSort.DUE_DATE: [SortKey(Task.due_date), SortKey(Task.id)],
    TaskSort.PRIORITY: [SortKey(Task.priority_rank), SortKey(Task.due_date), SortKey(Task.id)],
}


def build_filter_predicate(
    task_filter: TaskFilter, member: Member, today: date
) -> ColumnElement[bool]:
    match task_filter:
        case TaskFilter.MINE:
            return Task.assignee_id == member.id
        case TaskFilter.REVIEW:
            return and_(Task.reviewer_id == member.id, Task.status == TaskStatus.IN_REVIEW)
        case TaskFilter.OVERDUE:
            return and_(IS_UNFINISHED, Task.due_date < today)
        case TaskFilter.UPCOMING:
            return and_(IS_UNFINISHED, Task.due_date.between(today, today + UPCOMING_PERIOD))
        case TaskFilter.ALL:
            return true()


def build_range_predicate(
    from_date: date | None, to_date: date | None, time_zone: ZoneInfo
) -> ColumnElement[bool]:
    """Match tasks created by the end of `to_date` and not finished before `from_date`."""
    predicate: ColumnElement[bool] = true()
    if from_date:
        range_start = get_day_start(from_date, time_zone)
        predicate &= or_(Task.finished_at.is_(None), Task.finished_at >= range_start)
    if to_date:
        predicate &= Task.created_at < get_day_end(to_date, time_zone)
    return predicate


def use_range_index(statement: Select[Task]) -> Select[Task]:
    """MySQL would otherwise read every task of the organisation to test a date range."""
    index_names = "PRIMARY, ix_tasks_org_id_finished_at_created_at_status_priority"
    return statement.with_hint(Task, f"FORCE INDEX ({index_names})")


def _is_sparse_in_list_order(criteria: TaskCriteria) -> bool:
    """Whether years of finished tasks outside the range precede the first page's rows."""
    if criteria.filter != TaskFilter.ALL or criteria.meeting_id or not criteria.from_date:
        return False
    return criteria.status in FINISHED_STATUSES if criteria.status else bool(criteria.priority)


def select_matching_tasks(member: Member, criteria: TaskCriteria) -> Select[Task]:
    """Select the tasks that `member` sees and that match all of `criteria`, in no order."""
    time_zone = member.get_time_zone(criteria.time_zone)
    statement = select_visible_tasks(member).where(
        build_filter_predicate(criteria.filter, member, get_today(time_zone)),
        build_range_predicate(criteria.from_date, criteria.to_date, time_zone),
    )
    if _is_sparse_in_list_order(criteria):
        statement = use_range_index(statement)
    if not criteria.include_finished:
        statement = statement.where(IS_UNFINISHED)
    if criteria.status:
        statement = statement.where(Task.status == criteria.status)
    if criteria.priority:
        statement = statement.where(Task.priority == criteria.priority)
    if criteria.meeting_id is not None:
        statement = statement.where(
            Task.meeting_id == criteria.meeting_id,
            Task.meeting_id.in_(select_visible_meeting_ids(member)),
        )
    return statement
