from sqlalchemy import Select, or_, select
from sqlalchemy.orm import joinedload

from quorate.attachments.models import Attachment
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import Task


def select_visible_attachments(member: Member) -> Select[Attachment]:
    return (
        select(Attachment)
        .where(
            or_(
                select_visible_meetings(member).where(Meeting.id == Attachment.meeting_id).exists(),
                select_visible_tasks(member).where(Task.id == Attachment.task_id).exists(),
            )
        )
        .options(joinedload(Attachment.uploader))
    )


def can_delete_attachment(member: Member, attachment: Attachment) -> bool:
    return member.is_organiser or attachment.created_by_id == member.id
