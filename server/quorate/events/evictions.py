"""The evictions that a client missed while it had no socket."""

from collections.abc import Collection

from sqlalchemy import union_all
from sqlalchemy.orm import Session

from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.risks.access import select_visible_risks
from quorate.risks.models import Risk
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import Task


def find_evicted_ids(session: Session, member: Member, ids: Collection[str]) -> list[str]:
    """Return the `ids` that are not a meeting, task or risk visible to `member`."""
    visible_ids = session.scalars(
        union_all(
            select_visible_meetings(member)
            .with_only_columns(Meeting.id)
            .where(Meeting.id.in_(ids)),
            select_visible_tasks(member).with_only_columns(Task.id).where(Task.id.in_(ids)),
            select_visible_risks(member).with_only_columns(Risk.id).where(Risk.id.in_(ids)),
        )
    )
    return sorted(set(ids) - set(visible_ids))
