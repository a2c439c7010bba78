from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.audit.models import AuditEvent
from quorate.audit.service import FieldChange, record_change
from quorate.core.clock import get_now
from quorate.core.errors import ConflictError
from quorate.core.lookup import get_record
from quorate.events.service import publish_subject_change
from quorate.meetings.access import (
    build_meeting_subject,
    require_minutes_unapproved,
    select_visible_meetings,
)
from quorate.meetings.models import Meeting
from quorate.members.access import require_organiser
from quorate.members.models import Member
from quorate.members.schemas import MemberReference
from quorate.minutes.html import extract_text, sanitise_html
from quorate.minutes.models import Minutes
from quorate.minutes.schemas import MinutesDetail, MinutesUpdate
from quorate.search.index import SearchText, store_search_text
from quorate.search.models import SearchSource

MINUTES_EDITED = "minutes_edited"
EDITING_SESSION_DURATION = timedelta(minutes=15)


def _build_detail(
    session: Session, member: Member, meeting: Meeting, minutes: Minutes | None
) -> MinutesDetail:
    can_edit = member.is_organiser and meeting.minutes_approved_at is None
    if minutes is None:
        return MinutesDetail(
            html="", version=0, updated_at=None, updated_by=None, can_edit=can_edit
        )
    return MinutesDetail(
        html=minutes.html,
        version=minutes.version,
        updated_at=minutes.updated_at,
        updated_by=MemberReference.model_validate(session.get(Member, minutes.updated_by_id)),
        can_edit=can_edit,
    )


def load_minutes(session: Session, member: Member, meeting_id: str) -> MinutesDetail:
    meeting = get_record(session, select_visible_meetings(member), meeting_id)
    return _build_detail(session, member, meeting, session.get(Minutes, meeting.id))


def _continues_editing_session(session: Session, actor: Member, meeting: Meeting) -> bool:
    """Return whether the meeting's newest history entry is a recent save by `actor`."""
    event = session.scalar(
        select(AuditEvent).filter_by(subject_id=meeting.id).order_by(AuditEvent.id.desc()).limit(1)
    )
    return (
        event is not None
        and (event.action, event.actor_id) == (MINUTES_EDITED, actor.id)
        and event.created_at > get_now() - EDITING_SESSION_DURATION
    )


def _record_save(session: Session, actor: Member, meeting: Meeting, minutes: Minutes) -> None:
    subject = build_meeting_subject(meeting)
    search_text = SearchText(SearchSource.MINUTES, meeting.id, extract_text(minutes.html))
    # Autosave runs every 10 s; one history entry stands for a run of saves.
    if _continues_editing_session(session, actor, meeting):
        store_search_text(session, subject, search_text)
        publish_subject_change(session, subject)
    else:
        changes = {"version": FieldChange(minutes.version - 1, minutes.version)}
        record_change(session, actor, subject, MINUTES_EDITED, changes, search_text=search_text)


def save_minutes(
    session: Session, actor: Member, meeting_id: str, body: MinutesUpdate
) -> MinutesDetail:
    meeting = get_record(session, select_visible_meetings(actor), meeting_id, lock=True)
    require_organiser(actor)
    html = sanitise_html(body.html)
    stored_minutes = session.get(Minutes, meeting.id)
    minutes = stored_minutes or Minutes(meeting_id=meeting.id, html="", version=0)
    # This also answers the repeat of a save whose response was lost.
    if html == minutes.html:
        return _build_detail(session, actor, meeting, stored_minutes)
    require_minutes_unapproved(meeting)
    if body.version != minutes.version:
        raise ConflictError(
            "version_conflict", f"version is {body.version}; the stored one is {minutes.version}."
        )
    minutes.html = html
    minutes.version += 1
    minutes.updated_at = get_now()
    minutes.updated_by_id = actor.id
    session.add(minutes)
    _record_save(session, actor, meeting, minutes)
    return _build_detail(session, actor, meeting, minutes)
