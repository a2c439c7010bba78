from sqlalchemy import Select, select, union_all
from sqlalchemy.orm import Session, aliased

from quorate.audit.subject import Subject, SubjectType
from quorate.core.errors import ConflictError
from quorate.core.lookup import get_record
from quorate.members.models import Member
from quorate.tasks.models import Task

_task, _parent = aliased(Task), aliased(Task)

# One row for each task that a member sees without being an organiser: a role on the task or on its
# parent. MySQL pushes a condition on either column into each branch, where it uses an index.
_GRANTS = union_all(
    select(_task.id.label("record_id"), _task.assignee_id.label("member_id")),
    select(_task.id, _task.reviewer_id),
    select(_task.id, _parent.assignee_id).join(_parent, _parent.id == _task.parent_task_id),
    select(_task.id, _parent.reviewer_id).join(_parent, _parent.id == _task.parent_task_id),
).subquery()


def select_visible_tasks(member: Member) -> Select[Task]:
    statement = select(Task).where(Task.org_id == member.org_id)
    if member.is_organiser:
        return statement
    return statement.where(
        Task.id.in_(select(_GRANTS.c.record_id).where(_GRANTS.c.member_id == member.id))
    )


def select_task_viewer_ids(task: Task) -> Select[str]:
    """Select the members who see `task` through a role on it or on its parent."""
    return select(_GRANTS.c.member_id).where(
        _GRANTS.c.record_id == task.id, _GRANTS.c.member_id.is_not(None)
    )


def build_task_subject(task: Task) -> Subject:
    return Subject(SubjectType.TASK, task.id, task.org_id, task.title, select_task_viewer_ids(task))


def can_add_subtask(member: Member, parent: Task) -> bool:
    return member.is_organiser or member.id == parent.assignee_id


def can_edit_task(member: Member, task: Task, parent: Task | None) -> bool:
    if member.is_organiser:
        return True
    return parent is not None and member.id == parent.assignee_id == task.created_by_id


def lock_task(session: Session, member: Member, task_id: str) -> tuple[Task, Task | None]:
    """Lock a visible task and return it with its parent.

    Every write locks the parent first, so that row serialises the rules that span sub-tasks.
    """
    visible_tasks = select_visible_tasks(member)
    parent_id = get_record(session, visible_tasks, task_id).parent_task_id
    parent = get_record(session, select(Task), parent_id, lock=True) if parent_id else None
    task = get_record(session, visible_tasks, task_id, lock=True)
    if task.parent_task_id != parent_id:
        raise ConflictError("task_changed", "parentTaskId changed during the request; retry.")
    return task, parent
