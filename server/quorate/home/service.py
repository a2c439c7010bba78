from collections.abc import Sequence
from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func
from sqlalchemy.orm import Session, defer

from quorate.core.clock import get_day_end, get_day_start, get_now, get_today
from quorate.home.schemas import Home, HomeTasks
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting, MeetingStatus, Participant
from quorate.meetings.responses import build_meeting_rows
from quorate.members.models import Member
from quorate.notifications.feed import list_notifications
from quorate.notifications.schemas import NotificationQuery
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.filters import build_filter_predicate
from quorate.tasks.models import Task
from quorate.tasks.responses import build_task_summaries
from quorate.tasks.schemas import TaskFilter

MAX_MEETING_COUNT = 20
SECTION_SIZE = 5


def _load_todays_meetings(
    session: Session, member: Member, today: date, time_zone: ZoneInfo
) -> list[Meeting]:
    """Past the limit, keep the member's own meetings first, then those that have not ended."""
    meetings = session.scalars(
        select_visible_meetings(member)
        .where(
            Meeting.end > get_day_start(today, time_zone),
            Meeting.start < get_day_end(today, time_zone),
            Meeting.status != MeetingStatus.CANCELLED,
        )
        .order_by(
            ~Meeting.participants.any(Participant.member_id == member.id),
            Meeting.end <= get_now(),
            Meeting.start,
        )
        .limit(MAX_MEETING_COUNT)
    )
    return sorted(meetings, key=lambda meeting: (meeting.start, meeting.id))


def _load_first_tasks(
    session: Session, member: Member, predicate: ColumnElement[bool]
) -> tuple[list[Task], int]:
    rows = session.execute(
        select_visible_tasks(member)
        .add_columns(func.count().over())
        .where(predicate)
        .options(defer(Task.description))
        .order_by(Task.due_date, Task.priority_rank, Task.id)
        .limit(SECTION_SIZE)
    ).all()
    return [task for task, _ in rows], rows[0][1] if rows else 0


def _load_task_sections(
    session: Session, member: Member, predicates: Sequence[ColumnElement[bool]]
) -> list[HomeTasks]:
    sections = [_load_first_tasks(session, member, predicate) for predicate in predicates]
    all_tasks = [task for tasks, _ in sections for task in tasks]
    summaries = {row.id: row for row in build_task_summaries(session, member, all_tasks)}
    return [
        HomeTasks(items=[summaries[task.id] for task in tasks], total_count=total_count)
        for tasks, total_count in sections
    ]


def load_home(session: Session, member: Member, time_zone: ZoneInfo) -> Home:
    today = get_today(time_zone)
    is_mine = build_filter_predicate(TaskFilter.MINE, member, today)
    overdue_tasks, upcoming_tasks, review_tasks = _load_task_sections(
        session,
        member,
        [
            is_mine & build_filter_predicate(TaskFilter.OVERDUE, member, today),
            is_mine & build_filter_predicate(TaskFilter.UPCOMING, member, today),
            build_filter_predicate(TaskFilter.REVIEW, member, today),
        ],
    )
    meetings = _load_todays_meetings(session, member, today, time_zone)
    unread = list_notifications(session, member, NotificationQuery(read=False, limit=SECTION_SIZE))
    return Home(
        today=today,
        meetings=build_meeting_rows(session, member, meetings),
        overdue_tasks=overdue_tasks,
        upcoming_tasks=upcoming_tasks,
        review_tasks=review_tasks,
        notifications=unread.items,
        unread_count=unread.unread_count,
    )
