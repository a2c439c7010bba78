"""The vocabulary of access expectations."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

# Any 2xx status.
OK = 200


class Access(NamedTuple):
    """The expected status for each caller. None of them has a default."""

    no_token: int
    admin: int
    organiser: int
    member: int
    """Takes part in the meeting, is assigned the task and owns the risk."""
    unrelated_member: int
    other_organisation: int
    """An admin of another organisation."""


PUBLIC = Access(OK, OK, OK, OK, OK, OK)

# Routes that name no record.
SIGNED_IN = Access(401, OK, OK, OK, OK, OK)
ANY_ADMIN = Access(401, OK, 403, 403, 403, OK)

# Routes with an id in the path: a hidden record is 404, a visible one 403.
RECORD_VIEWERS = Access(401, OK, OK, OK, 404, 404)
RECORD_ORGANISERS = Access(401, OK, OK, 403, 404, 404)
OWN_ADMINS = Access(401, OK, 403, 403, 403, 404)

# Routes that create a record for a member named in the body, where a hidden id is 422.
OWN_ORGANISERS = Access(401, OK, OK, 403, 403, 422)


@dataclass(frozen=True)
class Route:
    signature: str
    """The method and path, with `{}` for each path parameter."""
    access: Access
    path_ids: str = ""
    """The `Scenario` attributes that fill the path parameters, separated by spaces."""
    json: dict | Callable | None = None
    """The body, or a function of the scenario that returns it. `params` is alike."""
    params: dict | Callable | None = None
    upload: Callable | None = None
    """Returns the `(name, content)` of a multipart file."""
    listed_id: str = ""
    """A `Scenario` attribute whose record the route lists only for callers who may see it."""
