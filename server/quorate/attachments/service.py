from sqlalchemy.orm import Session

from quorate.attachments.access import can_delete_attachment, select_visible_attachments
from quorate.attachments.metadata import choose_media_type, clean_file_name
from quorate.attachments.models import Attachment, ParentType
from quorate.attachments.schemas import AttachmentDetail, AttachmentPage, AttachmentUploadQuery
from quorate.audit.service import FieldChange, record_change
from quorate.audit.subject import Subject
from quorate.core.errors import ForbiddenError
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_record, get_referenced_record
from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.core.uploads import Upload
from quorate.jobs.media import remove_stored_file
from quorate.jobs.service import enqueue_job
from quorate.meetings.access import build_meeting_subject, select_visible_meetings
from quorate.members.models import Member
from quorate.members.schemas import MemberReference
from quorate.tasks.access import build_task_subject, select_visible_tasks

NEWEST_FIRST = [SortKey(Attachment.id, descending=True)]


def _build_detail(member: Member, attachment: Attachment) -> AttachmentDetail:
    return AttachmentDetail(
        id=attachment.id,
        parent_type=attachment.parent_type,
        parent_id=attachment.parent_id,
        file_ref=attachment.file_ref,
        name=attachment.name,
        size_bytes=attachment.size_bytes,
        mime=attachment.mime,
        uploaded_by=attachment.created_by_id,
        uploader=MemberReference.model_validate(attachment.uploader),
        created_at=attachment.created_at,
        can_delete=can_delete_attachment(member, attachment),
    )


def _list_attachments(
    session: Session, member: Member, query: PageQuery, **parent_filter: str
) -> AttachmentPage:
    statement = select_visible_attachments(member).filter_by(**parent_filter)
    attachments, next_cursor = load_page(session, statement, NEWEST_FIRST, query)
    items = [_build_detail(member, attachment) for attachment in attachments]
    return AttachmentPage(items=items, next_cursor=next_cursor)


def list_meeting_attachments(
    session: Session, member: Member, meeting_id: str, query: PageQuery
) -> AttachmentPage:
    meeting = get_record(session, select_visible_meetings(member), meeting_id)
    return _list_attachments(session, member, query, meeting_id=meeting.id)


def list_task_attachments(
    session: Session, member: Member, task_id: str, query: PageQuery
) -> AttachmentPage:
    task = get_record(session, select_visible_tasks(member), task_id)
    return _list_attachments(session, member, query, task_id=task.id)


def lock_parent(
    session: Session, member: Member, parent_type: ParentType, parent_id: str
) -> Subject:
    """Lock the meeting or task against deletion. Whoever sees it may attach a file."""
    if parent_type == ParentType.MEETING:
        meetings = select_visible_meetings(member)
        return build_meeting_subject(
            get_referenced_record(session, meetings, parent_id, "parentId", lock=True)
        )
    tasks = select_visible_tasks(member)
    return build_task_subject(
        get_referenced_record(session, tasks, parent_id, "parentId", lock=True)
    )


def create_attachment(
    session: Session, actor: Member, query: AttachmentUploadQuery, upload: Upload
) -> AttachmentDetail:
    parent = lock_parent(session, actor, query.parent_type, query.parent_id)
    name = clean_file_name(upload.name)

    def insert_attachment() -> Attachment:
        attachment = Attachment(
            meeting_id=parent.id if query.parent_type == ParentType.MEETING else None,
            task_id=parent.id if query.parent_type == ParentType.TASK else None,
            file_ref=upload.file.file_ref,
            name=name,
            size_bytes=upload.file.size_bytes,
            mime=choose_media_type(upload.content_type, name),
            uploader=actor,
            idempotency_key=query.idempotency_key,
        )
        session.add(attachment)
        session.flush()
        record_change(session, actor, parent, "attachment_added", {"name": FieldChange(None, name)})
        return attachment

    attachments = select_visible_attachments(actor)
    attachment = create_once(
        session, attachments, actor.id, query.idempotency_key, insert_attachment
    )
    if attachment.file_ref != upload.file.file_ref:
        enqueue_job(session, remove_stored_file, upload.file.file_ref)
    return _build_detail(actor, attachment)


def delete_attachment(session: Session, actor: Member, attachment_id: str) -> None:
    attachments = select_visible_attachments(actor)
    attachment = get_record(session, attachments, attachment_id)
    if not can_delete_attachment(actor, attachment):
        raise ForbiddenError("forbidden", "Only the uploader or an organiser may delete the file.")
    parent = lock_parent(session, actor, attachment.parent_type, attachment.parent_id)
    # A concurrent request may have deleted it before the lock was granted.
    session.delete(get_record(session, attachments, attachment_id))
    changes = {"name": FieldChange(attachment.name, None)}
    record_change(session, actor, parent, "attachment_removed", changes)
    enqueue_job(session, remove_stored_file, attachment.file_ref)
