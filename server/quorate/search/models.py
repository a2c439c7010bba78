from enum import StrEnum

from sqlalchemy.dialects.mysql import MEDIUMBLOB, MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.models import Base, Id


class SearchSource(StrEnum):
    MEETING = "meeting"
    MINUTES = "minutes"
    TRANSCRIPT = "transcript"
    DECISION = "decision"
    TASK = "task"
    RISK = "risk"


class SearchGroup(StrEnum):
    MEETINGS = "meetings"
    DECISIONS = "decisions"
    TASKS = "tasks"
    RISKS = "risks"


class _SearchKey:
    """Clusters rows so that a group's search scans one range, newest first, and can stop early."""

    org_id: Mapped[Id] = mapped_column(primary_key=True, sort_order=-5)
    group: Mapped[SearchGroup] = mapped_column(primary_key=True, sort_order=-4)
    result_id: Mapped[Id] = mapped_column(primary_key=True, sort_order=-3)
    """The meeting, decision, task or risk that a match returns."""
    source: Mapped[SearchSource] = mapped_column(primary_key=True, sort_order=-2)
    source_id: Mapped[Id] = mapped_column(primary_key=True, sort_order=-1)
    subject_id: Mapped[Id] = mapped_column(index=True)
    """The meeting, task or risk whose visibility applies."""


class SearchDocument(_SearchKey, Base):
    __tablename__ = "search_documents"

    words: Mapped[bytes] = mapped_column(MEDIUMBLOB)
    """The distinct normalised words of the text, separated by spaces."""


class SearchExcerptText(_SearchKey, Base):
    """The text as written, kept out of the scanned table and read only for excerpts."""

    __tablename__ = "search_excerpt_texts"

    text: Mapped[str] = mapped_column(MEDIUMTEXT)
