from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, insert, select
from sqlalchemy.orm import Session

from quorate.core.clock import get_today
from quorate.jobs.registry import define_periodic_job
from quorate.members.models import Member
from quorate.notifications.models import DueReminder, NotificationKind
from quorate.notifications.service import send_notifications
from quorate.tasks.access import build_task_subject
from quorate.tasks.models import UNFINISHED_STATUSES, Task

REMINDER_BATCH_SIZE = 2000


def _load_tasks_due_soon(session: Session, time_zone_name: str) -> list[Task]:
    today = get_today(ZoneInfo(time_zone_name))
    was_reminded = exists().where(
        DueReminder.task_id == Task.id,
        DueReminder.due_date == Task.due_date,
        DueReminder.member_id == Task.assignee_id,
    )
    return list(
        session.scalars(
            select(Task)
            .join(Member, Member.id == Task.assignee_id)
            .where(
                Member.time_zone == time_zone_name,
                Member.active,
                Task.status.in_(UNFINISHED_STATUSES),
                Task.due_date.between(today, today + timedelta(days=1)),
                ~was_reminded,
            )
            .order_by(Task.id)
            .limit(REMINDER_BATCH_SIZE)
        )
    )


def _insert_reminder(session: Session, task: Task) -> bool:
    """Return False if a concurrent run inserted it first."""
    result = session.connection().execute(
        insert(DueReminder)
        .prefix_with("IGNORE")
        .values(task_id=task.id, due_date=task.due_date, member_id=task.assignee_id)
    )
    return result.rowcount == 1


@define_periodic_job(timedelta(minutes=1))
def send_due_reminders(session: Session) -> None:
    """Send `due_soon` once, from the day before the due date in the assignee's time zone."""
    for time_zone_name in session.scalars(select(Member.time_zone).distinct()).all():
        for task in _load_tasks_due_soon(session, time_zone_name):
            if _insert_reminder(session, task):
                send_notifications(
                    session,
                    None,
                    build_task_subject(task),
                    NotificationKind.DUE_SOON,
                    [task.assignee_id],
                    due_date=task.due_date,
                )
