"""The open work of the earlier meetings that are connected to a meeting."""

from sqlalchemy.orm import Session

from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.hierarchy import select_connected_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.risks.access import select_visible_risks
from quorate.risks.filters import IS_UNCLOSED
from quorate.risks.models import Risk
from quorate.risks.queries import load_risk_page
from quorate.risks.schemas import RiskPage
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.filters import IS_UNFINISHED
from quorate.tasks.models import Task
from quorate.tasks.responses import load_task_page
from quorate.tasks.schemas import TaskPage, TaskSort


def _load_earlier_meeting_ids(session: Session, viewer: Member, meeting_id: str) -> list[str]:
    meeting = get_record(session, select_visible_meetings(viewer), meeting_id)
    earlier_meetings = select_connected_meetings(meeting.id).where(Meeting.start < meeting.start)
    return list(session.scalars(earlier_meetings.with_only_columns(Meeting.id)))


def list_carried_tasks(
    session: Session, viewer: Member, meeting_id: str, query: PageQuery
) -> TaskPage:
    meeting_ids = _load_earlier_meeting_ids(session, viewer, meeting_id)
    statement = select_visible_tasks(viewer).where(Task.meeting_id.in_(meeting_ids), IS_UNFINISHED)
    return load_task_page(session, viewer, statement, TaskSort.DUE_DATE, query)


def list_carried_risks(
    session: Session, viewer: Member, meeting_id: str, query: PageQuery
) -> RiskPage:
    meeting_ids = _load_earlier_meeting_ids(session, viewer, meeting_id)
    statement = select_visible_risks(viewer).where(Risk.meeting_id.in_(meeting_ids), IS_UNCLOSED)
    return load_risk_page(session, statement, query)
