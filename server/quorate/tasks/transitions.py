"""Execution of the state machine's transitions."""

from sqlalchemy.orm import Session

from quorate.audit.service import apply_changes
from quorate.core.clock import get_now
from quorate.core.errors import ConflictError, ForbiddenError
from quorate.members.models import Member
from quorate.notifications.models import NotificationKind
from quorate.notifications.service import mark_requests_read, send_notifications
from quorate.tasks.access import build_task_subject, lock_task
from quorate.tasks.changes import report_task_change
from quorate.tasks.comments import insert_comment
from quorate.tasks.models import Task, TaskStatus
from quorate.tasks.schemas import TaskTransition
from quorate.tasks.state_machine import TRANSITIONS, Transition
from quorate.tasks.subtasks import (
    load_subtasks,
    require_parent_unfinished,
    require_subtasks_finished,
)


def _apply_transition(session: Session, actor: Member, task: Task, transition: Transition) -> None:
    changes = apply_changes(task, {"status": transition.target})
    task.finished_at = get_now() if task.is_finished else None
    report_task_change(session, actor, task, transition.audit_action, changes)


def transition_task(session: Session, actor: Member, task_id: str, body: TaskTransition) -> Task:
    task, parent = lock_task(session, actor, task_id)
    transition = TRANSITIONS[body.action]
    if not transition.is_permitted(actor, task):
        raise ForbiddenError("forbidden", f"The caller's role does not permit {body.action}.")
    if not transition.is_applicable(task):
        raise ConflictError(
            "invalid_transition",
            f"action {body.action} does not apply to status {task.status} "
            f"{'with' if task.reviewer_id else 'without'} a reviewer.",
        )
    if transition.target == TaskStatus.DONE:
        require_subtasks_finished(session, task)
    if parent and task.is_finished:
        require_parent_unfinished(parent)

    _apply_transition(session, actor, task, transition)
    if transition.target == TaskStatus.CANCELLED:
        for subtask in load_subtasks(session, task):
            if not subtask.is_finished:
                _apply_transition(session, actor, subtask, transition)

    mark_requests_read(session, actor, build_task_subject(task))
    notified_id = None
    if transition.review_variant:
        notified_id = task.reviewer_id if task.status == TaskStatus.IN_REVIEW else task.assignee_id
        send_notifications(
            session,
            actor,
            build_task_subject(task),
            NotificationKind.REVIEW,
            [notified_id],
            variant=transition.review_variant,
        )
    if body.comment:
        insert_comment(session, actor, task, body.comment, notified_id=notified_id)
    return task
