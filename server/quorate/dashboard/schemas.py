from datetime import date

from pydantic import Field

from quorate.core.schemas import Schema
from quorate.meetings.models import MeetingStatus
from quorate.risks.models import RiskLevel
from quorate.tasks.models import TaskPriority, TaskStatus


class MeetingStatusCount(Schema):
    status: MeetingStatus
    count: int


class TaskStatusCount(Schema):
    status: TaskStatus
    count: int


class TaskPriorityCount(Schema):
    priority: TaskPriority
    count: int


class RiskLevelCount(Schema):
    risk_level: RiskLevel
    count: int


class RiskMatrixCell(Schema):
    probability: int
    severity: int
    risk_level: RiskLevel
    count: int


class Dashboard(Schema):
    """Every list has an entry for each value, including those with a count of 0."""

    from_date: date = Field(alias="from")
    to_date: date = Field(alias="to")
    meeting_count: int
    task_count: int
    risk_count: int
    upcoming_meeting_count: int
    """A current total, whatever the range."""
    overdue_task_count: int
    """A current total, whatever the range."""
    meetings_by_status: list[MeetingStatusCount]
    tasks_by_status: list[TaskStatusCount]
    tasks_by_priority: list[TaskPriorityCount]
    risks_by_level: list[RiskLevelCount]
    risk_matrix: list[RiskMatrixCell]
