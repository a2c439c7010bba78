from datetime import datetime

from quorate.audit.subject import SubjectType
from quorate.core.date_range import DateRangeQuery
from quorate.core.pagination import Page, PageQuery
from quorate.core.schemas import RecordId, Schema
from quorate.members.schemas import MemberReference

HistoryValue = str | bool | int | float | list[str] | None


class HistoryChange(Schema):
    """For `meeting`, `parent` and `parentTask` a value is a title, or "" if that is not visible."""

    field: str
    old: HistoryValue
    new: HistoryValue


class HistoryEntry(Schema):
    id: str
    created_at: datetime
    actor: MemberReference | None
    """Null for the operator and for the server itself."""
    action: str
    subject_type: SubjectType
    subject_id: str
    subject_title: str
    changes: list[HistoryChange]


class HistoryPage(Page[HistoryEntry]):
    pass


class AuditFilters(DateRangeQuery):
    subject_type: SubjectType | None = None
    actor_id: RecordId | None = None
    action: str | None = None


class AuditQuery(AuditFilters, PageQuery):
    pass
