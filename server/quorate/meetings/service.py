"""Listing, creation, editing and status changes of meetings."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from quorate.audit.service import (
    CREATED,
    UPDATED,
    FieldChange,
    apply_changes,
    get_initial_values,
    record_change,
)
from quorate.calendar_mail.service import queue_cancellations, queue_invitations, queue_updates
from quorate.core.clock import get_now
from quorate.core.errors import InvalidFieldError
from quorate.core.idempotency import create_once
from quorate.core.models import generate_id
from quorate.core.pagination import SortKey, load_page
from quorate.meetings.access import build_meeting_subject, select_visible_meetings
from quorate.meetings.actions import MeetingAction, lock_meeting
from quorate.meetings.filters import (
    MeetingView,
    build_range_predicate,
    build_text_predicate,
    build_view_predicate,
)
from quorate.meetings.hierarchy import check_parent
from quorate.meetings.links import classify_link
from quorate.meetings.models import AgendaItem, Meeting, MeetingStatus
from quorate.meetings.participants import (
    ParticipantChange,
    load_participant_ids,
    replace_participants,
)
from quorate.meetings.responses import build_meeting_rows, load_agenda
from quorate.meetings.schemas import MeetingCreate, MeetingPage, MeetingQuery, MeetingUpdate
from quorate.members.access import require_organiser
from quorate.members.models import Member
from quorate.notifications.models import NotificationKind
from quorate.notifications.service import send_notifications
from quorate.organisations.access import lock_organisation
from quorate.search.index import SearchText
from quorate.search.models import SearchSource


def list_meetings(session: Session, viewer: Member, query: MeetingQuery) -> MeetingPage:
    time_zone = viewer.get_time_zone(query.time_zone)
    statement = select_visible_meetings(viewer).where(
        build_range_predicate(query.from_date, query.to_date, time_zone)
    )
    if query.view:
        statement = statement.where(build_view_predicate(query.view, get_now()))
    if query.view == MeetingView.NOW:
        # To avoid a sort, MySQL would scan every earlier meeting on the index of start.
        statement = statement.with_hint(
            Meeting, "FORCE INDEX (PRIMARY, ix_meetings_org_id_end_start)"
        )
    if query.status:
        statement = statement.where(Meeting.status == query.status)
    if query.q:
        statement = statement.where(build_text_predicate(viewer.org_id, query.q))
    descending = query.view not in (MeetingView.NOW, MeetingView.UPCOMING)
    sort_keys = [SortKey(Meeting.start, descending), SortKey(Meeting.id, descending)]
    meetings, next_cursor = load_page(session, statement, sort_keys, query)
    return MeetingPage(items=build_meeting_rows(session, viewer, meetings), next_cursor=next_cursor)


def _check_times(meeting: Meeting) -> None:
    if meeting.end <= meeting.start:
        raise InvalidFieldError("end", "end_before_start", "The end must be after the start.")
    if meeting.status == MeetingStatus.COMPLETED and meeting.start > get_now():
        raise InvalidFieldError(
            "start", "completed_in_future", "A completed meeting cannot start in the future."
        )


def _replace_agenda(
    session: Session, meeting: Meeting, agenda: list[str]
) -> dict[str, FieldChange]:
    old_agenda = load_agenda(session, meeting)
    if agenda == old_agenda:
        return {}
    session.execute(delete(AgendaItem).filter_by(meeting_id=meeting.id))
    # With their ids set in advance, the rows are inserted by one statement.
    session.add_all(
        AgendaItem(id=generate_id(), meeting_id=meeting.id, order=index, text=text)
        for index, text in enumerate(agenda)
    )
    return {"agenda": FieldChange(old_agenda or None, agenda)}


def _build_search_text(session: Session, meeting: Meeting) -> SearchText:
    lines = [meeting.title, *load_agenda(session, meeting)]
    return SearchText(SearchSource.MEETING, meeting.id, "\n".join(lines))


def _notify_participants(
    session: Session, actor: Member, meeting: Meeting, kind: NotificationKind, member_ids: set[str]
) -> None:
    subject = build_meeting_subject(meeting)
    send_notifications(session, actor, subject, kind, member_ids, start=meeting.start)


def _insert_meeting(session: Session, actor: Member, body: MeetingCreate) -> Meeting:
    if body.parent_id is not None:
        lock_organisation(session, actor.org_id)
        check_parent(session, actor, body.parent_id, child_id=None)
    meeting = Meeting(
        org_id=actor.org_id,
        created_by_id=actor.id,
        link_kind=classify_link(body.link) if body.link else None,
        **body.model_dump(exclude={"agenda", "participant_ids"}, by_alias=False),
    )
    _check_times(meeting)
    session.add(meeting)
    session.flush()
    participants = replace_participants(session, actor, meeting, body.participant_ids)
    changes = get_initial_values(meeting, "title", "start", "end", "link", "parent_id")
    changes |= _replace_agenda(session, meeting, body.agenda) | participants.history
    search_text = _build_search_text(session, meeting)
    subject = build_meeting_subject(meeting)
    record_change(session, actor, subject, CREATED, changes, search_text=search_text)
    _notify_participants(session, actor, meeting, NotificationKind.INVITE, participants.added_ids)
    queue_invitations(session, meeting, participants.added_ids)
    return meeting


def create_meeting(session: Session, actor: Member, body: MeetingCreate) -> Meeting:
    require_organiser(actor)
    return create_once(
        session,
        select_visible_meetings(actor),
        actor.id,
        body.idempotency_key,
        lambda: _insert_meeting(session, actor, body),
    )


def update_meeting(
    session: Session, actor: Member, meeting_id: str, body: MeetingUpdate
) -> Meeting:
    values = body.get_sent_values()
    if "parent_id" in values:
        lock_organisation(session, actor.org_id)
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.EDIT)
    if body.parent_id is not None:
        check_parent(session, actor, body.parent_id, child_id=meeting.id)
    agenda, participant_ids = values.pop("agenda", None), values.pop("participant_ids", None)
    changes = apply_changes(meeting, values)
    meeting.link_kind = classify_link(meeting.link) if meeting.link else None
    _check_times(meeting)
    if agenda is not None:
        changes |= _replace_agenda(session, meeting, agenda)
    participants = ParticipantChange()
    if participant_ids is not None:
        participants = replace_participants(session, actor, meeting, participant_ids)
        changes |= participants.history
    if not changes:
        return meeting
    record_change(
        session,
        actor,
        build_meeting_subject(meeting),
        UPDATED,
        changes,
        search_text=_build_search_text(session, meeting),
        former_viewer_ids=participants.removed_ids,
    )
    _notify_participants(session, actor, meeting, NotificationKind.INVITE, participants.added_ids)
    if "start" in changes or "end" in changes:
        retained_ids = load_participant_ids(session, meeting) - participants.added_ids
        _notify_participants(session, actor, meeting, NotificationKind.RESCHEDULED, retained_ids)
    queue_updates(session, meeting, changes, participants)
    return meeting


def _change_status(
    session: Session, actor: Member, meeting: Meeting, status: MeetingStatus
) -> None:
    changes = apply_changes(meeting, {"status": status})
    record_change(session, actor, build_meeting_subject(meeting), status.value, changes)


def complete_meeting(session: Session, actor: Member, meeting_id: str) -> Meeting:
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.COMPLETE)
    _change_status(session, actor, meeting, MeetingStatus.COMPLETED)
    return meeting


def announce_cancellation(session: Session, actor: Member, meeting: Meeting) -> None:
    participant_ids = load_participant_ids(session, meeting)
    _notify_participants(session, actor, meeting, NotificationKind.CANCELLED, participant_ids)
    queue_cancellations(session, meeting)


def cancel_meeting(session: Session, actor: Member, meeting_id: str) -> Meeting:
    meeting = lock_meeting(session, actor, meeting_id, MeetingAction.CANCEL)
    _change_status(session, actor, meeting, MeetingStatus.CANCELLED)
    announce_cancellation(session, actor, meeting)
    return meeting
