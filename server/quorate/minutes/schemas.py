from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from quorate.core.schemas import RequestBody, Schema
from quorate.members.schemas import MemberReference

MAX_MINUTES_LENGTH = 200_000


class MinutesUpdate(RequestBody):
    html: Annotated[str, StringConstraints(max_length=MAX_MINUTES_LENGTH)]
    version: Annotated[int, Field(ge=0)]
    """The version that the edit started from."""


class MinutesDetail(Schema):
    html: str
    version: int
    """0 until the first save."""
    updated_at: datetime | None
    updated_by: MemberReference | None
    can_edit: bool
