from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from quorate.core.date_range import DateRangeQuery
from quorate.core.idempotency import CreateBody
from quorate.core.pagination import CountedPage, Page, PageQuery
from quorate.core.schemas import (
    CalendarDate,
    LongText,
    Omittable,
    RecordId,
    RequestBody,
    Schema,
    ShortText,
    Title,
)
from quorate.members.schemas import MemberReference
from quorate.tasks.models import TaskPriority, TaskStatus
from quorate.tasks.state_machine import TaskAction


class TaskFilter(StrEnum):
    MINE = "mine"
    REVIEW = "review"
    OVERDUE = "overdue"
    UPCOMING = "upcoming"
    ALL = "all"


class TaskSort(StrEnum):
    DUE_DATE = "dueDate"
    PRIORITY = "priority"


class TaskCriteria(DateRangeQuery):
    filter: TaskFilter = TaskFilter.ALL
    sort: TaskSort = TaskSort.DUE_DATE
    include_finished: bool = True
    meeting_id: RecordId | None = None
    status: TaskStatus | None = None
    priority: TaskPriority | None = None


class TaskListQuery(TaskCriteria, PageQuery):
    pass


class TaskCreate(CreateBody):
    title: Title
    description: LongText = ""
    assignee_id: RecordId
    reviewer_id: RecordId | None = None
    due_date: CalendarDate
    priority: TaskPriority
    meeting_id: RecordId | None = None
    parent_task_id: RecordId | None = None
    summary_item_id: RecordId | None = None
    """A proposed task to confirm. A repeat answers with the task that confirmed it."""


class TaskUpdate(RequestBody):
    title: Omittable[Title] = None
    description: Omittable[LongText] = None
    assignee_id: Omittable[RecordId] = None
    reviewer_id: RecordId | None = None
    due_date: Omittable[CalendarDate] = None
    priority: Omittable[TaskPriority] = None
    meeting_id: RecordId | None = None
    parent_task_id: RecordId | None = None


class TaskTransition(RequestBody):
    action: TaskAction
    comment: Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)] | None = None


class TaskSummary(Schema):
    """A task as lists show it."""

    id: str
    org_id: str
    title: str
    status: TaskStatus
    priority: TaskPriority
    due_date: date
    assignee_id: str
    assignee: MemberReference
    reviewer_id: str | None
    reviewer: MemberReference | None
    meeting_id: str | None
    meeting_title: str | None
    """Null when the caller may not see the meeting."""
    parent_task_id: str | None
    parent_task_title: str | None
    """Null when the caller may not see the parent."""
    subtask_count: int
    """Cancelled sub-tasks are not counted."""
    done_subtask_count: int
    comment_count: int
    attachment_count: int
    allowed_actions: list[TaskAction]
    updated_at: datetime


class TaskDetail(TaskSummary):
    description: str
    created_at: datetime
    subtasks: list[TaskSummary]
    can_edit: bool
    can_add_subtask: bool


class TaskPage(CountedPage[TaskSummary]):
    pass


class CommentCreate(CreateBody):
    body: ShortText


class CommentDetail(Schema):
    id: str
    task_id: str
    author_id: str
    author: MemberReference
    body: str
    created_at: datetime


class CommentPage(Page[CommentDetail]):
    pass
