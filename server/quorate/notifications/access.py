from sqlalchemy import ColumnElement, Select, and_, exists, or_, select

from quorate.audit.subject import SubjectType
from quorate.core.lookup import RecordType, get_selected_model
from quorate.meetings.access import select_visible_meetings
from quorate.members.models import Member
from quorate.notifications.models import Notification
from quorate.risks.access import select_visible_risks
from quorate.tasks.access import select_visible_tasks


def _build_subject_predicate(
    subject_type: SubjectType, visible_records: Select[RecordType]
) -> ColumnElement[bool]:
    model = get_selected_model(visible_records)
    is_subject = model.id == Notification.subject_id
    return and_(
        Notification.subject_type == subject_type,
        or_(visible_records.where(is_subject).exists(), ~exists().where(is_subject)),
    )


def select_visible_notifications(member: Member) -> Select[Notification]:
    """A notification stays when its subject is deleted, and is hidden if access to it is lost."""
    statement = select(Notification).where(Notification.member_id == member.id)
    if member.is_organiser:
        return statement
    return statement.where(
        or_(
            _build_subject_predicate(SubjectType.MEETING, select_visible_meetings(member)),
            _build_subject_predicate(SubjectType.TASK, select_visible_tasks(member)),
            _build_subject_predicate(SubjectType.RISK, select_visible_risks(member)),
        )
    )
