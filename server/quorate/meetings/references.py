from collections.abc import Iterable

from sqlalchemy.orm import Session

from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member


def load_meeting_titles(
    session: Session, viewer: Member, meeting_ids: Iterable[str | None]
) -> dict[str | None, str]:
    """Return the titles of those of `meeting_ids` that `viewer` may see, by id."""
    rows = session.execute(
        select_visible_meetings(viewer)
        .with_only_columns(Meeting.id, Meeting.title)
        .where(Meeting.id.in_(set(meeting_ids) - {None}))
    )
    return {row.id: row.title for row in rows}
