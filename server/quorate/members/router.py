from fastapi import APIRouter

from quorate.audit.service import apply_changes
from quorate.auth.access import CurrentMember
from quorate.members.schemas import Me, MeUpdate

router = APIRouter(tags=["members"])


@router.get("/me")
def get_me(member: CurrentMember) -> Me:
    return Me.model_validate(member)


@router.patch("/me")
def update_me(member: CurrentMember, body: MeUpdate) -> Me:
    apply_changes(member, body.get_sent_values())
    return Me.model_validate(member)
