from datetime import date

from quorate.core.schemas import Schema
from quorate.meetings.schemas import MeetingListItem
from quorate.notifications.schemas import NotificationItem
from quorate.tasks.schemas import TaskSummary


class HomeTasks(Schema):
    items: list[TaskSummary]
    """The first few, by due date."""
    total_count: int


class Home(Schema):
    today: date
    meetings: list[MeetingListItem]
    """The uncancelled meetings that overlap today, by start."""
    overdue_tasks: HomeTasks
    upcoming_tasks: HomeTasks
    review_tasks: HomeTasks
    notifications: list[NotificationItem]
    """The newest unread ones."""
    unread_count: int
