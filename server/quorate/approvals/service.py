from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from quorate.approvals.models import Approval
from quorate.approvals.schemas import (
    ApprovalDetail,
    ApprovalPage,
    ApprovalRequest,
    ApprovalSummary,
    ApprovedAttendance,
    ApprovedContent,
)
from quorate.audit.service import FieldChange, record_change
from quorate.core.clock import get_now
from quorate.core.errors import ConflictError
from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.decisions.models import Decision, DiscussionPoint
from quorate.meetings.access import (
    build_meeting_subject,
    select_visible_meeting_ids,
    select_visible_meetings,
)
from quorate.meetings.actions import MeetingAction, lock_meeting
from quorate.meetings.models import Meeting
from quorate.meetings.responses import load_agenda, load_participants
from quorate.meetings.revision import load_revision
from quorate.members.models import Member
from quorate.minutes.models import Minutes


def _select_visible_approvals(member: Member) -> Select[Approval]:
    return (
        select(Approval)
        .where(Approval.meeting_id.in_(select_visible_meeting_ids(member)))
        .options(joinedload(Approval.approved_by), joinedload(Approval.reopened_by))
    )


def _load_texts(
    session: Session, model: type[Decision | DiscussionPoint], meeting: Meeting
) -> list[str]:
    statement = select(model.text).filter_by(meeting_id=meeting.id).order_by(model.id)
    return list(session.scalars(statement))


def _load_current_content(session: Session, meeting: Meeting) -> ApprovedContent:
    minutes = session.get(Minutes, meeting.id)
    return ApprovedContent(
        title=meeting.title,
        start=meeting.start,
        end=meeting.end,
        agenda=load_agenda(session, meeting),
        participants=[
            ApprovedAttendance(
                member_id=participant.member_id,
                name=participant.member.name,
                attendance=participant.attendance,
            )
            for participant in load_participants(session, meeting)
        ],
        minutes_html=minutes.html if minutes else "",
        decisions=_load_texts(session, Decision, meeting),
        discussion_points=_load_texts(session, DiscussionPoint, meeting),
    )


def _require_current(field_name: str, sent_value: int, stored_value: int) -> None:
    if sent_value != stored_value:
        raise ConflictError(
            "version_conflict", f"{field_name} is {sent_value}; the stored one is {stored_value}."
        )


def approve_minutes(
    session: Session, actor: Member, meeting_id: str, body: ApprovalRequest
) -> Approval:
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.APPROVE_MINUTES)
    stored_version = session.scalar(select(Minutes.version).filter_by(meeting_id=meeting.id)) or 0
    _require_current("version", body.version, stored_version)
    if body.revision is not None:
        _require_current("revision", body.revision, load_revision(session, meeting))
    approval = Approval(
        meeting_id=meeting.id,
        approved_by=actor,
        reopened_by=None,
        minutes_version=body.version,
        content=_load_current_content(session, meeting).model_dump(mode="json"),
    )
    session.add(approval)
    session.flush()
    meeting.minutes_approved_at = approval.created_at
    meeting.was_approved = True
    record_change(session, actor, build_meeting_subject(meeting), "minutes_approved")
    return approval


def reopen_minutes(session: Session, actor: Member, meeting_id: str, reason: str) -> Approval:
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.REOPEN_MINUTES)
    approval = session.scalars(
        _select_visible_approvals(actor).filter_by(meeting_id=meeting.id, reopened_at=None)
    ).one()
    approval.reopened_at, approval.reopened_by, approval.reopen_reason = get_now(), actor, reason
    meeting.minutes_approved_at = None
    changes = {"reason": FieldChange(None, reason)}
    record_change(session, actor, build_meeting_subject(meeting), "minutes_reopened", changes)
    return approval


def list_approvals(
    session: Session, viewer: Member, meeting_id: str, query: PageQuery
) -> ApprovalPage:
    meeting = get_record(session, select_visible_meetings(viewer), meeting_id)
    statement = _select_visible_approvals(viewer).filter_by(meeting_id=meeting.id)
    approvals, next_cursor = load_page(
        session, statement, [SortKey(Approval.id, descending=True)], query
    )
    items = [ApprovalSummary.model_validate(approval) for approval in approvals]
    return ApprovalPage(items=items, next_cursor=next_cursor)


def _get_comparable_values(content: ApprovedContent) -> dict[str, object]:
    """Key attendance by member id, since renaming a member does not change the meeting."""
    attendance = {row.member_id: row.attendance for row in content.participants}
    return {**dict(content), "participants": attendance}


def load_approval(session: Session, viewer: Member, approval_id: str) -> ApprovalDetail:
    approval = get_record(session, _select_visible_approvals(viewer), approval_id)
    content = ApprovedContent.model_validate(approval.content)
    current_content = _load_current_content(session, session.get_one(Meeting, approval.meeting_id))
    current_values = _get_comparable_values(current_content)
    return ApprovalDetail(
        **dict(ApprovalSummary.model_validate(approval)),
        content=content,
        changed_fields=[
            to_camel(name)
            for name, value in _get_comparable_values(content).items()
            if value != current_values[name]
        ],
    )
