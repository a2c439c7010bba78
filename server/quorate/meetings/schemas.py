from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from quorate.core.date_range import DateRangeQuery
from quorate.core.idempotency import CreateBody
from quorate.core.pagination import Page, PageQuery
from quorate.core.schemas import (
    Instant,
    Omittable,
    RecordId,
    RequestBody,
    Schema,
    Title,
)
from quorate.meetings.actions import MeetingAction
from quorate.meetings.filters import MeetingView
from quorate.meetings.links import check_link
from quorate.meetings.models import Attendance, LinkKind, MeetingStatus
from quorate.members.schemas import MemberReference

AgendaText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]
Agenda = Annotated[list[AgendaText], Field(max_length=100)]
ParticipantIds = Annotated[list[RecordId], Field(max_length=500)]
Link = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000), AfterValidator(check_link)
]


class MeetingCreate(CreateBody):
    title: Title
    start: Instant
    end: Instant
    agenda: Agenda = Field(default_factory=list)
    participant_ids: ParticipantIds = Field(default_factory=list)
    """The creator is a participant whether listed or not."""
    link: Link | None = None
    parent_id: RecordId | None = None


class MeetingUpdate(RequestBody):
    title: Omittable[Title] = None
    start: Omittable[Instant] = None
    end: Omittable[Instant] = None
    agenda: Omittable[Agenda] = None
    participant_ids: Omittable[ParticipantIds] = None
    link: Link | None = None
    parent_id: RecordId | None = None


class AttendanceUpdate(RequestBody):
    attendance: Attendance


class MeetingQuery(PageQuery, DateRangeQuery):
    view: MeetingView | None = None
    status: MeetingStatus | None = None
    q: Annotated[str | None, Field(max_length=200)] = None
    """Words of the title or agenda."""


class MeetingReference(Schema):
    """A meeting as other records show it."""

    id: str
    title: str


class MeetingHeader(MeetingReference):
    start: datetime
    end: datetime
    status: MeetingStatus


class MeetingBase(MeetingHeader):
    org_id: str
    created_by: str
    """The creator's member id."""
    link: str | None
    link_kind: LinkKind | None
    link_host: str | None
    link_vendor: LinkKind | None
    """Set only when the host is Google Meet's or Microsoft Teams' own."""
    parent_id: str | None
    parent: MeetingReference | None
    """Null, like `parentId`, when the caller may not see the parent."""
    allowed_actions: list[MeetingAction]


class MeetingListItem(MeetingBase):
    participant_preview: list[MemberReference]
    participant_count: int
    agenda_count: int


class MeetingPage(Page[MeetingListItem]):
    pass


class MeetingParticipant(Schema):
    meeting_id: str
    member_id: str
    member: MemberReference
    invited_at: datetime
    attendance: Attendance


class MeetingDetail(MeetingBase):
    agenda: list[str]
    participants: list[MeetingParticipant]
    minutes_approved_at: datetime | None
    revision: int
    """Rises with each change to the details, attendance, decisions or discussion points."""
    connected_count: int
    """The other meetings of its tree that the caller may see."""
