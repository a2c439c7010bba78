"""Construction of meeting responses, with a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ScalarSelect, bindparam, func, select
from sqlalchemy.orm import Session, contains_eager

from quorate.core.pagination import count_rows
from quorate.meetings.access import select_visible_meeting_ids
from quorate.meetings.actions import list_allowed_actions
from quorate.meetings.hierarchy import select_connected_meetings
from quorate.meetings.links import VENDOR_BY_HOST, parse_host
from quorate.meetings.models import AgendaItem, Meeting, Participant
from quorate.meetings.references import load_meeting_titles
from quorate.meetings.revision import load_revision
from quorate.meetings.schemas import (
    MeetingBase,
    MeetingDetail,
    MeetingListItem,
    MeetingParticipant,
    MeetingReference,
)
from quorate.members.models import Member
from quorate.members.references import MEMBER_REFERENCE_COLUMNS
from quorate.members.schemas import MemberReference

PARTICIPANT_PREVIEW_SIZE = 3


def _build_meeting_base(
    viewer: Member, meeting: Meeting, parent_titles: dict[str | None, str]
) -> MeetingBase:
    parent = None
    if meeting.parent_id and meeting.parent_id in parent_titles:
        parent = MeetingReference(id=meeting.parent_id, title=parent_titles[meeting.parent_id])
    host = parse_host(meeting.link) if meeting.link else None
    return MeetingBase(
        id=meeting.id,
        title=meeting.title,
        start=meeting.start,
        end=meeting.end,
        status=meeting.status,
        org_id=meeting.org_id,
        created_by=meeting.created_by_id,
        link=meeting.link,
        link_kind=meeting.link_kind,
        link_host=host,
        link_vendor=VENDOR_BY_HOST.get(host) if host else None,
        parent_id=parent.id if parent else None,
        parent=parent,
        allowed_actions=list_allowed_actions(viewer, meeting),
    )


_position = func.row_number().over(
    partition_by=Participant.meeting_id,
    order_by=(Member.id == bindparam("viewer_id"), Member.normalised_name, Member.id),
)
_ranked = (
    select(Participant.meeting_id, *MEMBER_REFERENCE_COLUMNS, _position.label("position"))
    .join(Participant.member)
    .where(Participant.meeting_id.in_(bindparam("meeting_ids")))
    .subquery()
)
_PREVIEWS = (
    select(_ranked.c.meeting_id, _ranked.c.id, _ranked.c.name, _ranked.c.active)
    .where(_ranked.c.position <= PARTICIPANT_PREVIEW_SIZE)
    .order_by(_ranked.c.position)
)


def _load_participant_previews(
    session: Session, viewer: Member, meeting_ids: list[str]
) -> dict[str, list[MemberReference]]:
    """Return the first participants of each meeting by name, with `viewer` last."""
    rows = session.execute(_PREVIEWS, {"viewer_id": viewer.id, "meeting_ids": meeting_ids})
    previews = defaultdict(list)
    for meeting_id, member_id, name, active in rows.all():
        previews[meeting_id].append(MemberReference(id=member_id, name=name, active=active))
    return previews


def _build_count(model: type[AgendaItem | Participant]) -> ScalarSelect[int]:
    return select(func.count()).where(model.meeting_id == Meeting.id).scalar_subquery()


_COUNTS = select(
    Meeting.id,
    _build_count(Participant).label("participant_count"),
    _build_count(AgendaItem).label("agenda_count"),
)


def build_meeting_rows(
    session: Session, viewer: Member, meetings: Sequence[Meeting]
) -> list[MeetingListItem]:
    """Return `meetings`, which `viewer` may see, as list rows in the same order."""
    if not meetings:
        return []
    meeting_ids = [meeting.id for meeting in meetings]
    parent_titles = load_meeting_titles(
        session, viewer, (meeting.parent_id for meeting in meetings)
    )
    previews = _load_participant_previews(session, viewer, meeting_ids)
    counts = {row.id: row for row in session.execute(_COUNTS.where(Meeting.id.in_(meeting_ids)))}
    return [
        MeetingListItem(
            **dict(_build_meeting_base(viewer, meeting, parent_titles)),
            participant_preview=previews.get(meeting.id, []),
            participant_count=counts[meeting.id].participant_count,
            agenda_count=counts[meeting.id].agenda_count,
        )
        for meeting in meetings
        # A meeting can be deleted between the queries.
        if meeting.id in counts
    ]


def load_agenda(session: Session, meeting: Meeting) -> list[str]:
    statement = select(AgendaItem.text).filter_by(meeting_id=meeting.id).order_by(AgendaItem.order)
    return list(session.scalars(statement))


def load_participants(session: Session, meeting: Meeting) -> list[Participant]:
    """Return the participants with their members: the creator, then the others by name."""
    statement = (
        select(Participant)
        .join(Participant.member)
        .options(contains_eager(Participant.member).load_only(*MEMBER_REFERENCE_COLUMNS))
        .where(Participant.meeting_id == meeting.id)
        .order_by(Member.id != meeting.created_by_id, Member.normalised_name, Member.id)
    )
    return list(session.scalars(statement))


def build_meeting_detail(session: Session, viewer: Member, meeting: Meeting) -> MeetingDetail:
    parent_titles = load_meeting_titles(session, viewer, [meeting.parent_id])
    connected_meetings = select_connected_meetings(meeting.id).where(
        Meeting.id != meeting.id, Meeting.id.in_(select_visible_meeting_ids(viewer))
    )
    return MeetingDetail(
        **dict(_build_meeting_base(viewer, meeting, parent_titles)),
        agenda=load_agenda(session, meeting),
        participants=[
            MeetingParticipant.model_validate(participant)
            for participant in load_participants(session, meeting)
        ],
        minutes_approved_at=meeting.minutes_approved_at,
        revision=load_revision(session, meeting),
        connected_count=count_rows(session, connected_meetings),
    )
