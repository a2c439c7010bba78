"""The rows of each export, streamed from MySQL under the filters of the matching list."""

from collections.abc import Iterator, Sequence

from sqlalchemy import ScalarSelect, select
from sqlalchemy.orm import InstrumentedAttribute, Session, aliased

from quorate.audit.models import AuditEvent
from quorate.exports.labels import get_labels
from quorate.history.schemas import AuditFilters, HistoryValue
from quorate.history.service import select_audit_events
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.risks.filters import select_filtered_risks
from quorate.risks.models import Risk, get_risk_level
from quorate.risks.schemas import RiskFilters
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.filters import SORT_KEYS, select_matching_tasks
from quorate.tasks.models import Task
from quorate.tasks.schemas import TaskCriteria

Row = Sequence[object]
IdColumn = InstrumentedAttribute[str] | InstrumentedAttribute[str | None]

STREAMING_OPTIONS = {"yield_per": 1000}
TASK_HEADINGS = (
    "title status priority due_date assignee reviewer meeting parent_task description id"
)
RISK_HEADINGS = (
    "title status probability severity score level owner meeting mitigation contingency id"
)
AUDIT_HEADINGS = "time actor action type title field old_value new_value id"


def _select_member_name(member_id: IdColumn) -> ScalarSelect[str]:
    return select(Member.name).where(Member.id == member_id).scalar_subquery()


def _select_meeting_title(viewer: Member, meeting_id: IdColumn) -> ScalarSelect[str]:
    meetings = select_visible_meetings(viewer).where(Meeting.id == meeting_id)
    return meetings.with_only_columns(Meeting.title).scalar_subquery()


def _select_parent_title(viewer: Member) -> ScalarSelect[str]:
    parent = aliased(Task, select_visible_tasks(viewer).subquery())
    return select(parent.title).where(parent.id == Task.parent_task_id).scalar_subquery()


def generate_task_rows(session: Session, viewer: Member, criteria: TaskCriteria) -> Iterator[Row]:
    labels = get_labels(viewer.locale)
    yield [labels[key] for key in TASK_HEADINGS.split()]
    statement = (
        select_matching_tasks(viewer, criteria)
        .with_only_columns(
            Task.title,
            Task.status,
            Task.priority,
            Task.due_date,
            _select_member_name(Task.assignee_id),
            _select_member_name(Task.reviewer_id),
            _select_meeting_title(viewer, Task.meeting_id),
            _select_parent_title(viewer),
            Task.description,
            Task.id,
        )
        .order_by(*(key.column for key in SORT_KEYS[criteria.sort]))
    )
    rows = session.execute(statement, execution_options=STREAMING_OPTIONS)
    for title, status, priority, *other_cells in rows:
        yield [title, labels[status], labels[priority], *other_cells]


def generate_risk_rows(session: Session, viewer: Member, filters: RiskFilters) -> Iterator[Row]:
    labels = get_labels(viewer.locale)
    yield [labels[key] for key in RISK_HEADINGS.split()]
    statement = (
        select_filtered_risks(viewer, filters)
        .with_only_columns(
            Risk.title,
            Risk.status,
            Risk.probability,
            Risk.severity,
            Risk.score,
            _select_member_name(Risk.owner_id),
            _select_meeting_title(viewer, Risk.meeting_id),
            Risk.mitigation,
            Risk.contingency,
            Risk.id,
        )
        .order_by(Risk.score.desc(), Risk.id.desc())
    )
    rows = session.execute(statement, execution_options=STREAMING_OPTIONS)
    for title, status, probability, severity, score, *other_cells in rows:
        level = labels[f"level_{get_risk_level(score)}"]
        yield [title, labels[status], probability, severity, score, level, *other_cells]


def _format_value(value: HistoryValue) -> object:
    return "\n".join(value) if isinstance(value, list) else value


def generate_audit_rows(session: Session, viewer: Member, filters: AuditFilters) -> Iterator[Row]:
    """One row per changed field. Actions, fields and values keep their API names."""
    labels = get_labels(viewer.locale)
    time_zone = viewer.get_time_zone(filters.time_zone)
    statement = (
        select_audit_events(viewer, filters)
        .add_columns(_select_member_name(AuditEvent.actor_id))
        .order_by(AuditEvent.created_at.desc(), AuditEvent.id.desc())
    )
    yield [labels[key] for key in AUDIT_HEADINGS.split()]
    for event, actor_name in session.execute(statement, execution_options=STREAMING_OPTIONS):
        time = event.created_at.astimezone(time_zone).isoformat(" ", "seconds")
        leading_cells = [time, actor_name, event.action, event.subject_type, event.subject_title]
        for field, change in (event.changes or {"": {}}).items():
            values = [_format_value(change.get(side)) for side in ("old", "new")]
            yield [*leading_cells, field, *values, event.subject_id]
