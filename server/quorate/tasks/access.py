from sqlalchemy import Select, select, union_all
from sqlalchemy.orm import aliased

from quorate.audit.subject import Subject, SubjectType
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


def build_task_subject(task: Task) -> Subject:
    viewer_ids = select(_GRANTS.c.member_id).where(
        _GRANTS.c.record_id == task.id, _GRANTS.c.member_id.is_not(None)
    )
    return Subject(SubjectType.TASK, task.id, task.org_id, task.title, viewer_ids)
