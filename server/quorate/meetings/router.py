from typing import Annotated

from fastapi import APIRouter, Path, Query

from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.lookup import get_record
from quorate.meetings import deletion, participants, service
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.responses import build_meeting_detail
from quorate.meetings.schemas import (
    AttendanceUpdate,
    MeetingCreate,
    MeetingDetail,
    MeetingPage,
    MeetingQuery,
    MeetingUpdate,
)

router = APIRouter(prefix="/meetings", tags=["meetings"])


@router.get("")
def list_meetings(
    session: DatabaseSession, member: CurrentMember, query: Annotated[MeetingQuery, Query()]
) -> MeetingPage:
    return service.list_meetings(session, member, query)


@router.post("", status_code=201)
def create_meeting(
    session: DatabaseSession, member: CurrentMember, body: MeetingCreate
) -> MeetingDetail:
    return build_meeting_detail(session, member, service.create_meeting(session, member, body))


@router.get("/{id}")
def get_meeting(session: DatabaseSession, member: CurrentMember, id: str) -> MeetingDetail:
    meeting = get_record(session, select_visible_meetings(member), id)
    return build_meeting_detail(session, member, meeting)


@router.patch("/{id}")
def update_meeting(
    session: DatabaseSession, member: CurrentMember, id: str, body: MeetingUpdate
) -> MeetingDetail:
    return build_meeting_detail(session, member, service.update_meeting(session, member, id, body))


@router.delete("/{id}", status_code=204)
def delete_meeting(session: DatabaseSession, member: CurrentMember, id: str) -> None:
    deletion.delete_meeting(session, member, id)


@router.post("/{id}/complete")
def complete_meeting(session: DatabaseSession, member: CurrentMember, id: str) -> MeetingDetail:
    return build_meeting_detail(session, member, service.complete_meeting(session, member, id))


@router.post("/{id}/cancel")
def cancel_meeting(session: DatabaseSession, member: CurrentMember, id: str) -> MeetingDetail:
    return build_meeting_detail(session, member, service.cancel_meeting(session, member, id))


@router.patch("/{id}/participants/{memberId}")
def update_attendance(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    participant_id: Annotated[str, Path(alias="memberId")],
    body: AttendanceUpdate,
) -> MeetingDetail:
    meeting = participants.update_attendance(session, member, id, participant_id, body.attendance)
    return build_meeting_detail(session, member, meeting)
