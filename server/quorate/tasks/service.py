"""Listing, creating and editing tasks."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.audit.service import CREATED, UPDATED, apply_changes, get_initial_values
from quorate.core.errors import ForbiddenError, InvalidFieldError
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_referenced_record
from quorate.core.pagination import count_rows, load_page
from quorate.events.service import publish_subject_change
from quorate.meetings.access import build_meeting_subject, select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.access import get_assignable_member, require_organiser
from quorate.members.models import Member
from quorate.organisations.access import lock_organisation, require_ai_enabled
from quorate.recordings.models import Recording, SummaryItem, SummaryItemKind, SummaryItemState
from quorate.tasks.access import can_edit_task, lock_task, select_visible_tasks
from quorate.tasks.changes import report_task_change
from quorate.tasks.filters import SORT_KEYS, select_matching_tasks
from quorate.tasks.models import Task, TaskStatus
from quorate.tasks.responses import build_task_summaries
from quorate.tasks.schemas import TaskCreate, TaskListQuery, TaskPage, TaskUpdate
from quorate.tasks.subtasks import load_subtasks, lock_new_parent

ORGANISER_FIELDS = ("reviewer_id", "meeting_id", "parent_task_id")
"""Once one of these is set, only an organiser changes it."""


def list_tasks(session: Session, member: Member, query: TaskListQuery) -> TaskPage:
    statement = select_matching_tasks(member, query)
    tasks, next_cursor = load_page(session, statement, SORT_KEYS[query.sort], query)
    return TaskPage(
        items=build_task_summaries(session, member, tasks),
        next_cursor=next_cursor,
        total_count=count_rows(session, statement),
    )


def _check_references(session: Session, actor: Member, values: Mapping[str, Any]) -> None:
    """Check each id in `values`, and lock the meeting and parent against a concurrent change."""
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


def _confirm_summary_item(session: Session, actor: Member, item_id: str) -> Meeting:
    """Mark a proposed task confirmed and return its meeting, locked."""
    require_organiser(actor)
    require_ai_enabled(actor.organisation)
    meeting_id = session.scalar(
        select(Recording.meeting_id)
        .join(SummaryItem, SummaryItem.recording_id == Recording.id)
        .where(SummaryItem.id == item_id, SummaryItem.kind == SummaryItemKind.TASK)
    )
    meeting = get_referenced_record(
        session, select_visible_meetings(actor), meeting_id or "", "summaryItemId", lock=True
    )
    item = get_referenced_record(session, select(SummaryItem), item_id, "summaryItemId", lock=True)
    item.state = SummaryItemState.CONFIRMED
    publish_subject_change(session, build_meeting_subject(meeting))
    return meeting


def _insert_task(session: Session, actor: Member, body: TaskCreate) -> Task:
    if body.parent_task_id is None:
        require_organiser(actor)
    values = body.model_dump(by_alias=False)
    if body.summary_item_id is not None:
        meeting = _confirm_summary_item(session, actor, body.summary_item_id)
        if task := session.scalar(select(Task).filter_by(summary_item_id=body.summary_item_id)):
            return task
        values["meeting_id"] = body.meeting_id or meeting.id
    _check_references(session, actor, values)
    task = Task(**values, org_id=actor.org_id, created_by_id=actor.id, status=TaskStatus.OPEN)
    _check_reviewer(task)
    session.add(task)
    initial_values = get_initial_values(task, "status", *TaskUpdate.model_fields)
    changes = {name: change for name, change in initial_values.items() if change.new}
    report_task_change(session, actor, task, CREATED, changes)
    return task


def create_task(session: Session, actor: Member, body: TaskCreate) -> Task:
    return create_once(
        session,
        select_visible_tasks(actor),
        actor.id,
        body.idempotency_key,
        lambda: _insert_task(session, actor, body),
    )


def update_task(session: Session, actor: Member, task_id: str, body: TaskUpdate) -> Task:
    if body.parent_task_id is not None:
        # A move locks two top-level tasks; two opposite moves would deadlock.
        lock_organisation(session, actor.org_id)
    task, parent = lock_task(session, actor, task_id)
    if not can_edit_task(actor, task, parent):
        raise ForbiddenError(
            "forbidden", "Only an organiser, or the assignee who added this sub-task, may edit it."
        )
    values = {
        name: value
        for name, value in body.get_sent_values().items()
        if value != getattr(task, name)
    }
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
