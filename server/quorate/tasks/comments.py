"""Comments on tasks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from quorate.audit.service import record_change
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.members.models import Member, Role
from quorate.members.references import load_member_references
from quorate.notifications.models import NotificationKind
from quorate.notifications.service import send_notifications
from quorate.tasks.access import build_task_subject, select_task_viewer_ids, select_visible_tasks
from quorate.tasks.models import Comment, Task
from quorate.tasks.schemas import CommentCreate, CommentDetail, CommentPage


def _build_comment_details(session: Session, comments: Sequence[Comment]) -> list[CommentDetail]:
    authors = load_member_references(session, (comment.created_by_id for comment in comments))
    return [
        CommentDetail(
            id=comment.id,
            task_id=comment.task_id,
            author_id=comment.created_by_id,
            author=authors[comment.created_by_id],
            body=comment.body,
            created_at=comment.created_at,
        )
        for comment in comments
    ]


def list_comments(session: Session, member: Member, task_id: str, query: PageQuery) -> CommentPage:
    task = get_record(session, select_visible_tasks(member), task_id)
    statement = select(Comment).where(Comment.task_id == task.id)
    sort_keys = [SortKey(Comment.id, descending=True)]
    comments, next_cursor = load_page(session, statement, sort_keys, query)
    return CommentPage(items=_build_comment_details(session, comments), next_cursor=next_cursor)


def _load_recipient_ids(session: Session, task: Task) -> set[str | None]:
    """Return the assignee, the reviewer and the earlier authors who still see `task`."""
    author_ids = session.scalars(
        select(Member.id).where(
            Member.id.in_(select(Comment.created_by_id).where(Comment.task_id == task.id)),
            or_(Member.role != Role.MEMBER, Member.id.in_(select_task_viewer_ids(task))),
        )
    )
    return {task.assignee_id, task.reviewer_id, *author_ids}


def insert_comment(
    session: Session,
    actor: Member,
    task: Task,
    body: str,
    *,
    idempotency_key: UUID | None = None,
    notified_id: str | None = None,
) -> Comment:
    """`notified_id` names a member whom this request has already notified."""
    comment = Comment(
        task_id=task.id, body=body, created_by_id=actor.id, idempotency_key=idempotency_key
    )
    session.add(comment)
    session.flush()
    subject = build_task_subject(task)
    record_change(session, actor, subject, "commented")
    recipient_ids = _load_recipient_ids(session, task) - {notified_id}
    send_notifications(session, actor, subject, NotificationKind.COMMENT, recipient_ids)
    return comment


def create_comment(
    session: Session, actor: Member, task_id: str, body: CommentCreate
) -> CommentDetail:
    task = get_record(session, select_visible_tasks(actor), task_id)
    comment = create_once(
        session,
        select(Comment).where(Comment.task_id == task.id),
        actor.id,
        body.idempotency_key,
        lambda: insert_comment(
            session, actor, task, body.body, idempotency_key=body.idempotency_key
        ),
    )
    return _build_comment_details(session, [comment])[0]
