from datetime import datetime

from pydantic import Field

from quorate.core.pagination import Page
from quorate.core.schemas import RequestBody, Schema, ShortText
from quorate.meetings.models import Attendance
from quorate.members.schemas import MemberReference


class ApprovalRequest(RequestBody):
    version: int
    """The version of the minutes that the approver read."""
    revision: int | None = None
    """The meeting's `revision` that the approver read. If it is omitted, it is not checked."""


class ReopenRequest(RequestBody):
    reason: ShortText


class ApprovedAttendance(Schema):
    member_id: str
    name: str
    attendance: Attendance


class ApprovedContent(Schema):
    title: str
    start: datetime
    end: datetime
    agenda: list[str]
    participants: list[ApprovedAttendance]
    minutes_html: str
    decisions: list[str]
    discussion_points: list[str]


class ApprovalSummary(Schema):
    id: str
    meeting_id: str
    created_at: datetime = Field(serialization_alias="approvedAt")
    approved_by: MemberReference
    minutes_version: int
    reopened_at: datetime | None
    reopened_by: MemberReference | None
    reopen_reason: str | None


class ApprovalDetail(ApprovalSummary):
    content: ApprovedContent
    changed_fields: list[str]
    """The fields of `content` whose value on the meeting is now different."""


class ApprovalPage(Page[ApprovalSummary]):
    pass
