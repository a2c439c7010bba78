"""The rules between a task and its sub-tasks. Callers hold the parent's row lock."""

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from quorate.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from quorate.core.lookup import get_referenced_record
from quorate.core.pagination import count_rows
from quorate.members.models import Member
from quorate.tasks.access import can_add_subtask, select_visible_tasks
from quorate.tasks.models import Task

MAX_SUBTASK_COUNT = 100


def _select_subtasks(parent: Task) -> Select[Task]:
    return select(Task).where(Task.parent_task_id == parent.id)


def load_subtasks(session: Session, parent: Task) -> list[Task]:
    return list(session.scalars(_select_subtasks(parent).order_by(Task.id)))


def require_subtasks_finished(session: Session, parent: Task) -> None:
    if titles := [task.title for task in load_subtasks(session, parent) if not task.is_finished]:
        raise ConflictError(
            "open_subtasks",
            f"The task cannot be done while {len(titles)} of its sub-tasks are unfinished.",
            blockers=titles,
        )


def require_parent_unfinished(parent: Task) -> None:
    if parent.is_finished:
        raise ConflictError(
            "parent_finished",
            f"A parent with status {parent.status} takes no new or reopened sub-task.",
            blockers=[parent.title],
        )


def lock_new_parent(session: Session, actor: Member, parent_id: str) -> Task:
    """Lock the task that `parentTaskId` names, and check that it takes one more sub-task."""
    parent = get_referenced_record(
        session, select_visible_tasks(actor), parent_id, "parentTaskId", lock=True
    )
    if not can_add_subtask(actor, parent):
        raise ForbiddenError("forbidden", "Only the assignee or an organiser may add a sub-task.")
    if parent.parent_task_id:
        raise InvalidFieldError("parentTaskId", "nested_subtask", "The parent is a sub-task.")
    require_parent_unfinished(parent)
    if count_rows(session, _select_subtasks(parent)) >= MAX_SUBTASK_COUNT:
        raise InvalidFieldError(
            "parentTaskId", "too_many_subtasks", f"The limit is {MAX_SUBTASK_COUNT} sub-tasks."
        )
    return parent
