"""Conversion of tasks to responses, with a number of queries that does not depend on the rows."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.orm import Session, aliased, defer

from quorate.attachments.models import Attachment
from quorate.core.pagination import PageQuery, load_page, load_total_count
from quorate.meetings.references import load_meeting_titles
from quorate.members.models import Member
from quorate.members.references import load_member_references
from quorate.tasks.access import can_add_subtask, can_edit_task, select_visible_tasks
from quorate.tasks.filters import SORT_KEYS
from quorate.tasks.models import Comment, Task, TaskStatus
from quorate.tasks.schemas import TaskDetail, TaskPage, TaskSort, TaskSummary
from quorate.tasks.state_machine import list_allowed_actions
from quorate.tasks.subtasks import load_subtasks


def _build_count(*predicates: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*predicates).correlate(Task).scalar_subquery()


_subtask = aliased(Task)
_is_subtask = _subtask.parent_task_id == Task.id

# Whoever sees a task sees all its sub-tasks, so the counts need no visibility predicate.
_COUNTS = select(
    Task.id,
    _build_count(_is_subtask, _subtask.status != TaskStatus.CANCELLED).label("subtask_count"),
    _build_count(_is_subtask, _subtask.status == TaskStatus.DONE).label("done_subtask_count"),
    _build_count(Comment.task_id == Task.id).label("comment_count"),
    _build_count(Attachment.task_id == Task.id).label("attachment_count"),
)


def _load_parent_titles(session: Session, member: Member, tasks: Sequence[Task]) -> dict[str, str]:
    statement = (
        select_visible_tasks(member)
        .with_only_columns(Task.id, Task.title)
        .where(Task.id.in_({task.parent_task_id for task in tasks if task.parent_task_id}))
    )
    return {row.id: row.title for row in session.execute(statement)}


def build_task_summaries(
    session: Session, member: Member, tasks: Sequence[Task]
) -> list[TaskSummary]:
    """Return the list rows of `tasks`, which `member` must be allowed to see, in four queries."""
    rows = session.execute(_COUNTS.where(Task.id.in_([task.id for task in tasks])))
    counts = {row.id: row for row in rows}
    members = load_member_references(
        session, (member_id for task in tasks for member_id in (task.assignee_id, task.reviewer_id))
    )
    meeting_titles = load_meeting_titles(session, member, (task.meeting_id for task in tasks))
    parent_titles = _load_parent_titles(session, member, tasks)
    return [
        TaskSummary(
            id=task.id,
            org_id=task.org_id,
            title=task.title,
            status=task.status,
            priority=task.priority,
            due_date=task.due_date,
            assignee_id=task.assignee_id,
            assignee=members[task.assignee_id],
            reviewer_id=task.reviewer_id,
            reviewer=members[task.reviewer_id] if task.reviewer_id else None,
            meeting_id=task.meeting_id,
            meeting_title=meeting_titles.get(task.meeting_id),
            parent_task_id=task.parent_task_id,
            parent_task_title=parent_titles.get(task.parent_task_id or ""),
            subtask_count=counts[task.id].subtask_count,
            done_subtask_count=counts[task.id].done_subtask_count,
            comment_count=counts[task.id].comment_count,
            attachment_count=counts[task.id].attachment_count,
            allowed_actions=list_allowed_actions(member, task),
            updated_at=task.updated_at,
        )
        for task in tasks
    ]


def load_task_page(
    session: Session, member: Member, statement: Select[Task], sort: TaskSort, query: PageQuery
) -> TaskPage:
    row_statement = statement.options(defer(Task.description))
    tasks, next_cursor = load_page(session, row_statement, SORT_KEYS[sort], query)
    return TaskPage(
        items=build_task_summaries(session, member, tasks),
        next_cursor=next_cursor,
        total_count=load_total_count(session, statement, query),
    )


def build_task_detail(session: Session, member: Member, task: Task) -> TaskDetail:
    parent = session.get(Task, task.parent_task_id) if task.parent_task_id else None
    summary, *subtasks = build_task_summaries(
        session, member, [task, *load_subtasks(session, task)]
    )
    return TaskDetail(
        **dict(summary),
        description=task.description,
        created_at=task.created_at,
        subtasks=subtasks,
        can_edit=can_edit_task(member, task, parent),
        can_add_subtask=not parent and not task.is_finished and can_add_subtask(member, task),
    )
