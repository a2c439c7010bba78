"""Listing, creating and editing tasks."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy.orm import Session

from quorate.audit.service import (
    CREATED,
    UPDATED,
    apply_changes,
    get_changed_values,
    get_initial_values,
)
from quorate.core.errors import ForbiddenError, InvalidFieldError
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_referenced_record
from quorate.events.service import publish_subject_change
from quorate.meetings.access import build_meeting_subject, select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.access import get_assignable_member, require_organiser
from quorate.members.models import Member
from quorate.organisations.access import lock_organisation, require_ai_enabled
from quorate.recordings.access import select_visible_summary_items
from quorate.recordings.models import SummaryItem, SummaryItemKind, SummaryItemState
from quorate.tasks.access import can_edit_task, lock_task, select_visible_tasks
from quorate.tasks.changes import report_task_change
from quorate.tasks.filters import select_matching_tasks
from quorate.tasks.models import Task, TaskStatus
from quorate.tasks.responses import load_task_page
from quorate.tasks.schemas import TaskCreate, TaskListQuery, TaskPage, TaskUpdate
from quorate.tasks.subtasks import load_subtasks, lock_new_parent

ORGANISER_FIELDS = ("reviewer_id", "meeting_id", "parent_task_id")
"""Once one of these is set, only an organiser changes it."""


def list_tasks(session: Session, member: Member, query: TaskListQuery) -> TaskPage:
    statement = select_matching_tasks(member, query)
    return load_task_page(session, member, statement, query.sort, query)


def _check_references(session: Session, actor: Member, values: Mapping[str, Any]) -> None:
    """Check each id in `values`, and lock the meeting and then the parent."""
    for name, field_name in (("assignee_id", "assigneeId"), ("reviewer_id", "reviewerId")):
        if values.get(name) is not None:
            get_assignable_member(session, actor, values[name], field_name)
    if values.get("meeting_id") is not None:
        meetings = select_visible_meetings(actor)
        get_referenced_record(session, meetings, values["meeting_id"], "meetingId", lock=True)
    if values.get("parent_task_id") is not None:
        lock_new_parent(session, actor, values["parent_task_id"])


def _check_reviewer(task: Task) -> None:
    if task.reviewer_id == task.assignee_id:
        raise InvalidFieldError("reviewerId", "same_as_assignee", "Must differ from assigneeId.")


def _insert_task(session: Session, actor: Member, body: TaskCreate) -> Task:
    if body.parent_task_id is None:
        require_organiser(actor)
    values = body.model_dump(by_alias=False, exclude={"summary_item_id"})
    _check_references(session, actor, values)
    task = Task(**values, org_id=actor.org_id, created_by_id=actor.id, status=TaskStatus.OPEN)
    _check_reviewer(task)
    session.add(task)
    initial_values = get_initial_values(task, "status", *TaskUpdate.model_fields)
    changes = {name: change for name, change in initial_values.items() if change.new}
    report_task_change(session, actor, task, CREATED, changes)
    return task


def _confirm_proposed_task(session: Session, actor: Member, body: TaskCreate, item_id: str) -> Task:
    require_ai_enabled(actor.organisation)
    items = select_visible_summary_items(actor).where(SummaryItem.kind == SummaryItemKind.TASK)
    meeting_id = get_referenced_record(session, items, item_id, "summaryItemId").meeting_id
    require_organiser(actor)
    # Meetings are locked before their items, as when a meeting is deleted.
    meetings = select_visible_meetings(actor)
    meeting = get_referenced_record(session, meetings, meeting_id, "summaryItemId", lock=True)
    item = get_referenced_record(session, items, item_id, "summaryItemId", lock=True)
    if item.record_id:
        return session.get_one(Task, item.record_id)

    if "meeting_id" not in body.model_fields_set:
        body = body.model_copy(update={"meeting_id": meeting.id})
    task = _insert_task(session, actor, body)
    item.state = SummaryItemState.CONFIRMED
    item.record_id = task.id
    publish_subject_change(session, build_meeting_subject(meeting))
    return task


def create_task(session: Session, actor: Member, body: TaskCreate) -> Task:
    def create_record() -> Task:
        if body.summary_item_id is None:
            return _insert_task(session, actor, body)
        return _confirm_proposed_task(session, actor, body, body.summary_item_id)

    visible_tasks = select_visible_tasks(actor)
    return create_once(session, visible_tasks, actor.id, body.idempotency_key, create_record)


def update_task(session: Session, actor: Member, task_id: str, body: TaskUpdate) -> Task:
    if body.parent_task_id is not None:
        # A move locks two top-level tasks; two opposite moves would deadlock.
        lock_organisation(session, actor.org_id)
    if body.meeting_id is not None:
        # Meetings are locked before tasks, as when a task is created or a meeting is deleted.
        meetings = select_visible_meetings(actor).where(Meeting.id == body.meeting_id)
        session.execute(meetings.with_for_update(of=Meeting))
    task, parent = lock_task(session, actor, task_id)
    if not can_edit_task(actor, task, parent):
        raise ForbiddenError(
            "forbidden", "Only an organiser, or the assignee who added this sub-task, may edit it."
        )
    values = get_changed_values(task, body.get_sent_values())
    if any(name in values and getattr(task, name) for name in ORGANISER_FIELDS):
        require_organiser(actor)
    if values.get("parent_task_id") and (
        values["parent_task_id"] == task.id or load_subtasks(session, task)
    ):
        raise InvalidFieldError("parentTaskId", "nested_subtask", "Sub-tasks go one level deep.")
    _check_references(session, actor, values)

    changes = apply_changes(task, values)
    _check_reviewer(task)
    if task.status == TaskStatus.IN_REVIEW and task.reviewer_id is None:
        changes |= apply_changes(task, {"status": TaskStatus.IN_PROGRESS})
    if changes:
        report_task_change(session, actor, task, UPDATED, changes)
    return task
