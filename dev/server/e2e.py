"""The API of the end-to-end tests: the preview's, plus routes that create test accounts.

The routes need no authentication, so only the harness serves this app, on loopback.
"""

import secrets
from functools import cache

from fastapi import APIRouter
from pydantic import Field
from starlette.types import ASGIApp

import quorate.app
from dev.server.preview import add_cors
from quorate.auth.passwords import hash_password
from quorate.auth.sessions import start_session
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


@cache
def _get_password_hash() -> str:
    return hash_password(PASSWORD)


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
    member = Member(
        org_id=org_id,
        name=options.name,
        email=email,
        role=options.role,
        password_hash=_get_password_hash(),
    )
    session.add(member)
    session.flush()
    return {
        "id": member.id,
        "name": member.name,
        "email": email,
        "password": PASSWORD,
        "tokens": start_session(session, member),
    }


def create_app() -> ASGIApp:
    app = quorate.app.create_app()
    app.include_router(router)
    return add_cors(app)
