"""The task state machine: who may take which action, from which status."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from enum import StrEnum

from quorate.members.models import Member
from quorate.notifications.models import NotificationVariant
from quorate.tasks.models import FINISHED_STATUSES, UNFINISHED_STATUSES, Task, TaskStatus


class TaskAction(StrEnum):
    START = "start"
    SUBMIT = "submit"
    COMPLETE = "complete"
    APPROVE = "approve"
    RETURN = "return"
    CANCEL = "cancel"
    REOPEN = "reopen"


def _is_assignee_or_organiser(member: Member, task: Task) -> bool:
    return member.is_organiser or member.id == task.assignee_id


def _is_reviewer(member: Member, task: Task) -> bool:
    return member.id == task.reviewer_id


def _is_organiser(member: Member, task: Task) -> bool:
    return member.is_organiser


@dataclass(frozen=True)
class Transition:
    sources: Collection[TaskStatus]
    target: TaskStatus
    is_permitted: Callable[[Member, Task], bool]
    audit_action: str
    has_reviewer: bool | None = None
    """Restricts the transition to tasks with (True) or without (False) a reviewer."""
    review_variant: NotificationVariant | None = None
    """The variant of the `review` notification that it sends."""

    def is_applicable(self, task: Task) -> bool:
        has_reviewer = task.reviewer_id is not None
        return task.status in self.sources and self.has_reviewer in (None, has_reviewer)


TRANSITIONS = {
    TaskAction.START: Transition(
        sources=[TaskStatus.OPEN],
        target=TaskStatus.IN_PROGRESS,
        is_permitted=_is_assignee_or_organiser,
        audit_action="started",
    ),
    TaskAction.SUBMIT: Transition(
        sources=[TaskStatus.IN_PROGRESS],
        target=TaskStatus.IN_REVIEW,
        is_permitted=_is_assignee_or_organiser,
        audit_action="submitted",
        has_reviewer=True,
        review_variant=NotificationVariant.SUBMITTED,
    ),
    TaskAction.COMPLETE: Transition(
        sources=[TaskStatus.IN_PROGRESS],
        target=TaskStatus.DONE,
        is_permitted=_is_assignee_or_organiser,
        audit_action="completed",
        has_reviewer=False,
    ),
    TaskAction.APPROVE: Transition(
        sources=[TaskStatus.IN_REVIEW],
        target=TaskStatus.DONE,
        is_permitted=_is_reviewer,
        audit_action="approved",
        review_variant=NotificationVariant.APPROVED,
    ),
    TaskAction.RETURN: Transition(
        sources=[TaskStatus.IN_REVIEW],
        target=TaskStatus.IN_PROGRESS,
        is_permitted=_is_reviewer,
        audit_action="returned",
        review_variant=NotificationVariant.RETURNED,
    ),
    TaskAction.CANCEL: Transition(
        sources=UNFINISHED_STATUSES,
        target=TaskStatus.CANCELLED,
        is_permitted=_is_assignee_or_organiser,
        audit_action="cancelled",
    ),
    TaskAction.REOPEN: Transition(
        sources=FINISHED_STATUSES,
        target=TaskStatus.OPEN,
        is_permitted=_is_organiser,
        audit_action="reopened",
    ),
}


def list_allowed_actions(member: Member, task: Task) -> list[TaskAction]:
    """An action that another task blocks is included: its refusal names the blockers."""
    return [
        action
        for action, transition in TRANSITIONS.items()
        if transition.is_permitted(member, task) and transition.is_applicable(task)
    ]
