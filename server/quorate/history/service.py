"""Audit events as timelines: one record's history, and the organisation's log."""

from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from quorate.audit.models import AuditEvent
from quorate.core.clock import get_day_end, get_day_start
from quorate.core.lookup import RecordType, get_record
from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.history.schemas import AuditFilters, HistoryChange, HistoryEntry, HistoryPage
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.access import require_admin
from quorate.members.models import Member
from quorate.members.references import load_member_references
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import Task

NEWEST_FIRST = [
    SortKey(AuditEvent.created_at, descending=True),
    SortKey(AuditEvent.id, descending=True),
]

# Events store these as ids, because whether their title may be shown depends on the reader.
REFERENCE_FIELDS = ("meetingId", "parentId", "parentTaskId")


def _load_visible_titles(
    session: Session, viewer: Member, events: Sequence[AuditEvent]
) -> dict[str, str]:
    ids = {
        record_id
        for event in events
        for field in REFERENCE_FIELDS
        for record_id in event.changes.get(field, {}).values()
        if record_id
    }
    meetings = select_visible_meetings(viewer).with_only_columns(Meeting.id, Meeting.title)
    tasks = select_visible_tasks(viewer).with_only_columns(Task.id, Task.title)
    rows = session.execute(
        meetings.where(Meeting.id.in_(ids)).union_all(tasks.where(Task.id.in_(ids)))
    )
    return {row.id: row.title for row in rows}


def _build_changes(event: AuditEvent, titles: dict[str, str]) -> list[HistoryChange]:
    changes = []
    for field, change in event.changes.items():
        old, new = change["old"], change["new"]
        if old in (None, "", []) and new in (None, "", []):
            continue
        if field in REFERENCE_FIELDS:
            old, new = old and titles.get(old, ""), new and titles.get(new, "")
            field = field.removesuffix("Id")
        changes.append(HistoryChange(field=field, old=old, new=new))
    return changes


def load_history_page(
    session: Session, viewer: Member, statement: Select[AuditEvent], query: PageQuery
) -> HistoryPage:
    events, next_cursor = load_page(session, statement, NEWEST_FIRST, query)
    actors = load_member_references(session, (event.actor_id for event in events))
    titles = _load_visible_titles(session, viewer, events)
    entries = [
        HistoryEntry(
            id=event.id,
            created_at=event.created_at,
            actor=actors[event.actor_id] if event.actor_id else None,
            action=event.action,
            subject_type=event.subject_type,
            subject_id=event.subject_id,
            subject_title=event.subject_title,
            changes=_build_changes(event, titles),
        )
        for event in events
    ]
    return HistoryPage(items=entries, next_cursor=next_cursor)


def load_record_history(
    session: Session, viewer: Member, visible: Select[RecordType], record_id: str, query: PageQuery
) -> HistoryPage:
    record = get_record(session, visible, record_id)
    statement = select(AuditEvent).filter_by(subject_id=record.id)
    return load_history_page(session, viewer, statement, query)


def select_audit_events(viewer: Member, filters: AuditFilters) -> Select[AuditEvent]:
    require_admin(viewer)
    exact_values = filters.model_dump(
        include={"subject_type", "actor_id", "action"}, exclude_none=True, by_alias=False
    )
    statement = select(AuditEvent).filter_by(org_id=viewer.org_id, **exact_values)
    time_zone = viewer.get_time_zone(filters.time_zone)
    if filters.from_date:
        statement = statement.where(
            AuditEvent.created_at >= get_day_start(filters.from_date, time_zone)
        )
    if filters.to_date:
        statement = statement.where(AuditEvent.created_at < get_day_end(filters.to_date, time_zone))
    return statement
