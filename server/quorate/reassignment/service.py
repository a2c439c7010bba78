"""Transfer of a member's unfinished tasks, reviews and risks to a successor."""

from sqlalchemy import Select, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from quorate.audit.service import UPDATED, apply_changes
from quorate.core.errors import InvalidFieldError
from quorate.core.lookup import get_record
from quorate.core.pagination import count_rows
from quorate.members.access import get_assignable_member, require_admin, select_visible_members
from quorate.members.models import Member
from quorate.organisations.access import lock_organisation
from quorate.reassignment.schemas import OpenWork, Reassignment, ReassignmentResult
from quorate.risks.filters import IS_UNCLOSED
from quorate.risks.models import Risk
from quorate.risks.service import change_risk
from quorate.tasks.changes import report_task_change
from quorate.tasks.filters import IS_UNFINISHED
from quorate.tasks.models import Task

BATCH_SIZE = 50
"""Records of each kind per request, which keeps a request within the app's timeout."""

RoleColumn = InstrumentedAttribute[str] | InstrumentedAttribute[str | None]


def _select_open_tasks(role_column: RoleColumn, member: Member) -> Select[Task]:
    return select(Task).where(role_column == member.id, IS_UNFINISHED)


def _select_open_risks(member: Member) -> Select[Risk]:
    return select(Risk).where(Risk.owner_id == member.id, IS_UNCLOSED)


def _get_managed_member(session: Session, actor: Member, member_id: str) -> Member:
    member = get_record(session, select_visible_members(actor), member_id)
    require_admin(actor)
    return member


def count_open_work(session: Session, actor: Member, member_id: str) -> OpenWork:
    member = _get_managed_member(session, actor, member_id)
    return OpenWork(
        task_count=count_rows(session, _select_open_tasks(Task.assignee_id, member)),
        review_count=count_rows(session, _select_open_tasks(Task.reviewer_id, member)),
        risk_count=count_rows(session, _select_open_risks(member)),
    )


def _reassign_tasks(
    session: Session,
    actor: Member,
    member: Member,
    successor: Member,
    role_column: RoleColumn,
    other_role_column: RoleColumn,
) -> int:
    """Transfer one role, except where `successor` holds the other: the two must differ."""
    statement = _select_open_tasks(role_column, member).where(
        other_role_column.is_distinct_from(successor.id)
    )
    candidates = session.execute(
        statement.with_only_columns(Task.id, Task.parent_task_id).limit(BATCH_SIZE)
    ).all()
    # As in `lock_task`, the top-level task's lock covers its sub-tasks.
    top_level_ids = {parent_id or task_id for task_id, parent_id in candidates}
    session.execute(select(Task.id).where(Task.id.in_(top_level_ids)).with_for_update())
    candidate_ids = [task_id for task_id, _ in candidates]
    for task in session.scalars(statement.where(Task.id.in_(candidate_ids))).all():
        changes = apply_changes(task, {role_column.key: successor.id})
        report_task_change(session, actor, task, UPDATED, changes)
    return len(candidates)


def _reassign_risks(session: Session, actor: Member, member: Member, successor: Member) -> int:
    risks = session.scalars(_select_open_risks(member).limit(BATCH_SIZE).with_for_update()).all()
    for risk in risks:
        change_risk(session, actor, risk, {"owner_id": successor.id})
    return len(risks)


def reassign_work(
    session: Session, actor: Member, member_id: str, body: Reassignment
) -> ReassignmentResult:
    member = _get_managed_member(session, actor, member_id)
    lock_organisation(session, actor.org_id)
    successor = get_assignable_member(session, actor, body.successor_id, "successorId")
    if successor.id == member.id:
        raise InvalidFieldError("successorId", "invalid", "Must differ from the path's member id.")
    batch_sizes = [
        _reassign_tasks(session, actor, member, successor, Task.assignee_id, Task.reviewer_id),
        _reassign_tasks(session, actor, member, successor, Task.reviewer_id, Task.assignee_id),
        _reassign_risks(session, actor, member, successor),
    ]
    return ReassignmentResult(
        remaining_work=count_open_work(session, actor, member.id),
        has_more=BATCH_SIZE in batch_sizes,
    )
