from datetime import datetime
from uuid import UUID

from quorate.attachments.models import ParentType
from quorate.core.pagination import Page
from quorate.core.schemas import RecordId, Schema
from quorate.members.schemas import MemberReference


class AttachmentUploadQuery(Schema):
    parent_type: ParentType
    parent_id: RecordId
    idempotency_key: UUID | None = None


class AttachmentDetail(Schema):
    id: str
    parent_type: ParentType
    parent_id: str
    file_ref: str
    name: str
    size_bytes: int
    mime: str
    uploaded_by: str
    uploader: MemberReference
    created_at: datetime
    can_delete: bool


class AttachmentPage(Page[AttachmentDetail]):
    pass
