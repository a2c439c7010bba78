from pydantic import Field

from quorate.core.schemas import Schema


class OrganisationDetail(Schema):
    id: str
    name: str
    code: str
    ai_enabled: bool
    require_2fa: bool = Field(alias="require2fa")
    mask_screens: bool
