from quorate.core.schemas import Omittable, RequestBody, Schema, TimeZoneName
from quorate.members.models import Locale, Role
from quorate.organisations.schemas import OrganisationDetail


class MemberReference(Schema):
    """A member as other records show them."""

    id: str
    name: str
    active: bool


class Me(MemberReference):
    org_id: str
    email: str
    role: Role
    locale: Locale
    time_zone: str
    organisation: OrganisationDetail


class MeUpdate(RequestBody):
    locale: Omittable[Locale] = None
    time_zone: Omittable[TimeZoneName] = None
