from typing import Annotated

from fastapi import APIRouter, Query

from quorate.audit.service import apply_changes
from quorate.auth.access import CurrentMember
from quorate.core.dependencies import DatabaseSession
from quorate.core.lookup import get_record
from quorate.members import service
from quorate.members.access import select_visible_members
from quorate.members.schemas import (
    Me,
    MemberDetail,
    MemberInvitation,
    MemberPage,
    MemberQuery,
    MemberUpdate,
    MeUpdate,
)

router = APIRouter(tags=["members"])


@router.get("/me")
def get_me(member: CurrentMember) -> Me:
    return Me.model_validate(member)


@router.patch("/me")
def update_me(member: CurrentMember, body: MeUpdate) -> Me:
    apply_changes(member, body.get_sent_values())
    return Me.model_validate(member)


@router.get("/members")
def list_members(
    session: DatabaseSession, viewer: CurrentMember, query: Annotated[MemberQuery, Query()]
) -> MemberPage:
    return service.list_members(session, viewer, query)


@router.post("/members", status_code=201)
def invite_member(
    session: DatabaseSession, actor: CurrentMember, body: MemberInvitation
) -> MemberDetail:
    return MemberDetail.model_validate(service.invite_member(session, actor, body))


@router.get("/members/{id}")
def get_member(session: DatabaseSession, viewer: CurrentMember, id: str) -> MemberDetail:
    return service.build_member_detail(
        viewer, get_record(session, select_visible_members(viewer), id)
    )


@router.patch("/members/{id}")
def update_member(
    session: DatabaseSession, actor: CurrentMember, id: str, body: MemberUpdate
) -> MemberDetail:
    return MemberDetail.model_validate(service.update_member(session, actor, id, body))


@router.post("/members/{id}/resend-invitation")
def resend_invitation(session: DatabaseSession, actor: CurrentMember, id: str) -> MemberDetail:
    return MemberDetail.model_validate(service.resend_invitation(session, actor, id))


@router.post("/members/{id}/reset-2fa")
def reset_member_two_factor(
    session: DatabaseSession, actor: CurrentMember, id: str
) -> MemberDetail:
    return MemberDetail.model_validate(service.reset_member_two_factor(session, actor, id))
