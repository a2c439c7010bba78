from typing import Annotated

from fastapi import APIRouter, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery
from quorate.tasks import comments, service, transitions
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.responses import build_task_detail
from quorate.tasks.schemas import (
    CommentCreate,
    CommentDetail,
    CommentPage,
    TaskCreate,
    TaskDetail,
    TaskListQuery,
    TaskPage,
    TaskTransition,
    TaskUpdate,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(
    session: DatabaseSession, member: CurrentMember, query: Annotated[TaskListQuery, Query()]
) -> TaskPage:
    return service.list_tasks(session, member, query)


@router.post("", status_code=201)
def create_task(session: DatabaseSession, member: CurrentMember, body: TaskCreate) -> TaskDetail:
    return build_task_detail(session, member, service.create_task(session, member, body))


@router.get("/{id}")
def get_task(session: DatabaseSession, member: CurrentMember, id: str) -> TaskDetail:
    task = get_record(session, select_visible_tasks(member), id)
    return build_task_detail(session, member, task)


@router.patch("/{id}")
def update_task(
    session: DatabaseSession, member: CurrentMember, id: str, body: TaskUpdate
) -> TaskDetail:
    return build_task_detail(session, member, service.update_task(session, member, id, body))


@router.post("/{id}/transitions")
def transition_task(
    session: DatabaseSession, member: CurrentMember, id: str, body: TaskTransition
) -> TaskDetail:
    task = transitions.transition_task(session, member, id, body)
    return build_task_detail(session, member, task)


@router.get("/{id}/comments")
def list_comments(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    query: Annotated[PageQuery, Query()],
) -> CommentPage:
    """Newest first."""
    return comments.list_comments(session, member, id, query)


@router.post("/{id}/comments", status_code=201)
def create_comment(
    session: DatabaseSession, member: CurrentMember, id: str, body: CommentCreate
) -> CommentDetail:
    return comments.create_comment(session, member, id, body)
