"""Reporting of a task's changes: history, search text, live events and assignment notifications."""

from collections.abc import Collection, Mapping

from sqlalchemy.orm import Session

from quorate.audit.service import FieldChange, record_change
from quorate.events.service import publish_subject_change
from quorate.members.models import Member
from quorate.notifications.models import NotificationKind, NotificationVariant
from quorate.notifications.service import send_notifications
from quorate.search.index import SearchText
from quorate.search.models import SearchSource
from quorate.tasks.access import build_task_subject
from quorate.tasks.models import Task
from quorate.tasks.subtasks import load_subtasks

ROLE_FIELDS = ("assignee_id", "reviewer_id")


def _get_member_name(session: Session, member_id: str | None) -> str | None:
    return session.get_one(Member, member_id).name if member_id else None


def _replace_member_ids(
    session: Session, changes: Mapping[str, FieldChange]
) -> dict[str, FieldChange]:
    """Name people in history. A meeting or parent stays an id: its title may be restricted."""
    readable_changes = dict(changes)
    for field_name in ROLE_FIELDS:
        if change := readable_changes.pop(field_name, None):
            readable_changes[field_name.removesuffix("_id")] = FieldChange(
                _get_member_name(session, change.old), _get_member_name(session, change.new)
            )
    return readable_changes


def _publish_task_change(
    session: Session, task: Task, former_viewer_ids: Collection[str | None] = ()
) -> None:
    publish_subject_change(session, build_task_subject(task), former_viewer_ids)


def report_task_change(
    session: Session, actor: Member, task: Task, action: str, changes: Mapping[str, FieldChange]
) -> None:
    session.flush()
    subject = build_task_subject(task)
    former_viewer_ids = [
        changes[name].old for name in ROLE_FIELDS if name in changes and changes[name].old
    ]
    if "parent_task_id" in changes and changes["parent_task_id"].old:
        former_parent = session.get_one(Task, changes["parent_task_id"].old)
        former_viewer_ids += [former_parent.assignee_id, former_parent.reviewer_id]
        _publish_task_change(session, former_parent)

    search_text = SearchText(SearchSource.TASK, task.id, f"{task.title}\n{task.description}")
    record_change(
        session,
        actor,
        subject,
        action,
        _replace_member_ids(session, changes),
        search_text=search_text if changes.keys() & {"title", "description"} else None,
        former_viewer_ids=former_viewer_ids,
    )

    if task.parent_task_id:
        _publish_task_change(session, session.get_one(Task, task.parent_task_id))
    elif former_viewer_ids:
        for subtask in load_subtasks(session, task):
            _publish_task_change(session, subtask, former_viewer_ids)

    for field_name, variant in zip(
        ROLE_FIELDS, (None, NotificationVariant.AS_REVIEWER), strict=True
    ):
        if field_name in changes:
            send_notifications(
                session,
                actor,
                subject,
                NotificationKind.ASSIGNMENT,
                [changes[field_name].new],
                variant=variant,
                due_date=task.due_date,
            )
