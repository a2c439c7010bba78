import re
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, StringConstraints

from quorate.core.idempotency import CreateBody
from quorate.core.pagination import Page, PageQuery
from quorate.core.schemas import (
    Omittable,
    RequestBody,
    Schema,
    TimeZoneName,
    Title,
    build_field_error,
)
from quorate.members.models import Locale, Role
from quorate.organisations.schemas import OrganisationDetail

# Zero-width spaces and text direction marks, which mail and chat apps add to copied text.
_INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")


def remove_invisible_characters(value: object) -> object:
    return _INVISIBLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def _normalise_email(email: str) -> str:
    try:
        # test_environment admits the .test domain and makes no DNS query.
        address = validate_email(email, test_environment=True, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise build_field_error("invalid_email", "Expected an e-mail address") from error
    return str(address.ascii_email).lower()


Email = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=254),
    BeforeValidator(remove_invisible_characters),
    AfterValidator(_normalise_email),
]


class MemberReference(Schema):
    """A member as other records show them."""

    id: str
    name: str
    active: bool


class MemberDetail(MemberReference):
    org_id: str
    email: str
    role: Role
    locale: Locale
    invitation_pending: bool | None
    """Null unless the caller is an admin."""
    two_factor_enabled: bool | None
    """Null unless the caller is an admin."""


class MemberQuery(PageQuery):
    q: Annotated[str, StringConstraints(max_length=200)] = ""
    """Words that the name or the e-mail address contains."""
    active: bool | None = None


class MemberPage(Page[MemberDetail]):
    pass


class MemberInvitation(CreateBody):
    name: Title
    email: Email
    role: Role
    locale: Locale | None = None
    """The language of the invitation mail; by default the caller's."""


class MemberUpdate(RequestBody):
    name: Omittable[Title] = None
    role: Omittable[Role] = None
    active: Omittable[bool] = None


class Me(MemberReference):
    org_id: str
    auth_uid: str
    """The subject of the member's tokens."""
    email: str
    role: Role
    locale: Locale
    time_zone: str
    two_factor_enabled: bool
    organisation: OrganisationDetail


class MeUpdate(RequestBody):
    locale: Omittable[Locale] = None
    time_zone: Omittable[TimeZoneName] = None
