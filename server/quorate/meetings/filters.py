"""Predicates of meeting lists, shared with Home and the dashboard."""

from datetime import date, datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, select, true

from quorate.core.clock import get_day_end, get_day_start
from quorate.meetings.models import Meeting, MeetingStatus
from quorate.search.index import split_words
from quorate.search.matching import build_word_predicate
from quorate.search.models import SearchDocument, SearchGroup, SearchSource


class MeetingView(StrEnum):
    NOW = "now"
    UPCOMING = "upcoming"
    PAST = "past"
    COMPLETED = "completed"


def build_view_predicate(view: MeetingView, now: datetime) -> ColumnElement[bool]:
    is_uncancelled = Meeting.status != MeetingStatus.CANCELLED
    is_completed = Meeting.status == MeetingStatus.COMPLETED
    match view:
        case MeetingView.NOW:
            return and_(Meeting.start <= now, Meeting.end > now, is_uncancelled, ~is_completed)
        case MeetingView.UPCOMING:
            return and_(Meeting.start > now, is_uncancelled)
        case MeetingView.PAST:
            # The bound on start is implied; it limits the scan of the index that orders the list.
            return and_(Meeting.start < now, Meeting.end <= now, ~is_completed)
        case MeetingView.COMPLETED:
            # Also implied, since a meeting cannot be completed before it starts.
            return and_(Meeting.start <= now, is_completed)


def build_range_predicate(
    from_date: date | None, to_date: date | None, time_zone: ZoneInfo
) -> ColumnElement[bool]:
    """Match meetings that start from `from_date` to `to_date`, both inclusive."""
    return and_(
        Meeting.start >= get_day_start(from_date, time_zone) if from_date else true(),
        Meeting.start < get_day_end(to_date, time_zone) if to_date else true(),
    )


def build_text_predicate(org_id: str, text: str) -> ColumnElement[bool]:
    """Match meetings whose title or agenda contains every word of `text`."""
    return Meeting.id.in_(
        select(SearchDocument.result_id).where(
            SearchDocument.org_id == org_id,
            SearchDocument.group == SearchGroup.MEETINGS,
            SearchDocument.source == SearchSource.MEETING,
            *(build_word_predicate(SearchDocument, word) for word in split_words(text)),
        )
    )
