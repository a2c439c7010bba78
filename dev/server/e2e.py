"""The API of the end-to-end tests: the preview's, plus routes that create test accounts.

The routes need no authentication, so only the harness serves this app, on loopback.
"""

import secrets
from datetime import timedelta

from fastapi import APIRouter
from pydantic import Field
from starlette.types import ASGIApp

import quorate.app
from dev.server.preview import add_cors
from quorate.auth.models import AuthSession
from quorate.auth.tokens import create_access_token
from quorate.core.clock import get_now
from quorate.core.dependencies import DatabaseSession
from quorate.core.schemas import RequestBody
from quorate.members.models import Member, Role
from quorate.organisations.models import Organisation

PASSWORD = "correct horse battery"

router = APIRouter(prefix="/e2e", include_in_schema=False)


class OrganisationOptions(RequestBody):
    ai_enabled: bool = False
    require_2fa: bool = Field(default=False, alias="require2fa")
    mask_screens: bool = False


class MemberOptions(RequestBody):
    name: str
    role: Role


@router.post("/organisations")
def create_test_organisation(
    options: OrganisationOptions, session: DatabaseSession
) -> dict[str, str]:
    organisation = Organisation(
        name="Harbour Freight",
        code=f"harbour-{secrets.token_hex(4)}",
        ai_enabled=options.ai_enabled,
        require_2fa=options.require_2fa,
        mask_screens=options.mask_screens,
    )
    session.add(organisation)
    session.flush()
    return {"id": organisation.id, "name": organisation.name, "code": organisation.code}


@router.post("/organisations/{org_id}/members")
def create_test_member(
    org_id: str, options: MemberOptions, session: DatabaseSession
) -> dict[str, object]:
    # The address is unique across organisations, since the mail sink files mails by recipient.
    email = f"{options.role}.{secrets.token_hex(4)}@example.com"
    member = Member(org_id=org_id, name=options.name, email=email, role=options.role)
    session.add(member)
    session.flush()
    auth_session = AuthSession(member_id=member.id, expires_at=get_now() + timedelta(days=30))
    session.add(auth_session)
    session.flush()
    access_token = create_access_token(member.auth_uid, auth_session.id)
    tokens = {"accessToken": access_token, "refreshToken": access_token}
    return {
        "id": member.id,
        "name": member.name,
        "email": email,
        "password": PASSWORD,
        "tokens": tokens,
    }


def create_app() -> ASGIApp:
    app = quorate.app.create_app()
    app.include_router(router)
    return add_cors(app)
