from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import Select


class SubjectType(StrEnum):
    MEETING = "meeting"
    TASK = "task"
    RISK = "risk"
    MEMBER = "member"
    ORGANISATION = "organisation"


@dataclass(frozen=True)
class Subject:
    """The record that a change or notification is about, and whose visibility governs it.

    A change to a decision, recording or comment has its meeting or task as the subject.
    """

    type: SubjectType
    id: str
    org_id: str
    title: str
    viewer_ids: Select[str] | None = None
    """Who sees it besides organisers; None means every member of the organisation."""
