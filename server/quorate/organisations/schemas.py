from datetime import datetime

from pydantic import Field

from quorate.core.schemas import Omittable, RequestBody, Schema, Title


class OrganisationDetail(Schema):
    id: str
    name: str
    code: str
    ai_enabled: bool
    require_2fa: bool = Field(alias="require2fa")
    mask_screens: bool
    created_at: datetime


class OrganisationUpdate(RequestBody):
    name: Omittable[Title] = None
    ai_enabled: Omittable[bool] = None
    require_2fa: Omittable[bool] = Field(default=None, alias="require2fa")
    mask_screens: Omittable[bool] = None
