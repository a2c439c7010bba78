"""`record_change`: the one call with which a service reports what it changed."""

import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from quorate.audit.models import AuditEvent
from quorate.audit.subject import Subject
from quorate.events.service import publish_subject_change
from quorate.members.models import Member
from quorate.search.index import SearchText, remove_subject_text, store_search_text

CREATED = "created"
UPDATED = "updated"
DELETED = "deleted"


@dataclass(frozen=True)
class FieldChange:
    old: Any
    new: Any


def get_changed_values(record: object, values: Mapping[str, Any]) -> dict[str, Any]:
    """Return the `values` that differ from the attributes of `record`."""
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def apply_changes(record: object, values: Mapping[str, Any]) -> dict[str, FieldChange]:
    """Set the attributes of `record` to `values`, and return those that differed."""
    changes = {
        name: FieldChange(getattr(record, name), value)
        for name, value in get_changed_values(record, values).items()
    }
    for name, change in changes.items():
        setattr(record, name, change.new)
    return changes


def get_initial_values(record: object, *names: str) -> dict[str, FieldChange]:
    """Return the attributes `names` of a new record as changes, for its first audit event."""
    return {name: FieldChange(None, getattr(record, name)) for name in names}


def _convert_to_camel_case(name: str) -> str:
    """Pydantic's converter would give `require2Fa` for the API's `require2fa`."""
    return re.sub("_(.)", lambda match: match[1].upper(), name)


def record_change(
    session: Session,
    actor: Member | None,
    subject: Subject,
    action: str,
    changes: Mapping[str, FieldChange] | None = None,
    *,
    search_text: SearchText | None = None,
    former_viewer_ids: Collection[str | None] = (),
) -> None:
    """Write the audit event and search document now, and send the live event after the commit.

    Call it after the change is made, except for `DELETED`: call it before deleting the subject.
    Members in `former_viewer_ids` who no longer see the subject get an eviction event.
    """
    session.add(
        AuditEvent(
            org_id=subject.org_id,
            actor_id=actor.id if actor else None,
            subject_type=subject.type,
            subject_id=subject.id,
            subject_title=subject.title,
            action=action,
            changes={
                _convert_to_camel_case(name): to_jsonable_python(change)
                for name, change in (changes or {}).items()
            },
        )
    )
    if action == DELETED:
        remove_subject_text(session, subject)
    elif search_text:
        store_search_text(session, subject, search_text)
    publish_subject_change(session, subject, former_viewer_ids, is_deleted=action == DELETED)
