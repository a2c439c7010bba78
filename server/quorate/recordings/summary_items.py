"""An organiser's review of a summary. Nothing becomes a record without a confirmation."""

from sqlalchemy.orm import Session

from quorate.core.errors import ConflictError
from quorate.core.lookup import get_record
from quorate.decisions.models import Decision, DiscussionPoint
from quorate.decisions.schemas import OutcomeCreate
from quorate.decisions.service import create_outcome
from quorate.events.service import publish_subject_change
from quorate.meetings.access import build_meeting_subject, select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.access import require_organiser
from quorate.members.models import Member
from quorate.organisations.access import require_ai_enabled
from quorate.recordings.access import select_visible_summary_items
from quorate.recordings.models import SummaryItem, SummaryItemKind, SummaryItemState
from quorate.recordings.responses import build_summary_item_detail
from quorate.recordings.schemas import SummaryItemDetail


def _lock_item(session: Session, member: Member, item_id: str) -> tuple[Meeting, SummaryItem]:
    visible_items = select_visible_summary_items(member)
    meeting_id = get_record(session, visible_items, item_id).meeting_id
    require_organiser(member)
    require_ai_enabled(member.organisation)
    meeting = get_record(session, select_visible_meetings(member), meeting_id, lock=True)
    return meeting, get_record(session, visible_items, item_id, lock=True)


def _create_record(session: Session, member: Member, item: SummaryItem) -> None:
    body = OutcomeCreate(text=item.text)
    if item.kind == SummaryItemKind.DECISION:
        create_outcome(session, member, Decision, item.meeting_id, body)
    else:
        create_outcome(session, member, DiscussionPoint, item.meeting_id, body)


def confirm_summary_item(
    session: Session, member: Member, item_id: str, text: str | None
) -> SummaryItemDetail:
    """Create the item's decision or discussion point. A repeat returns the first result."""
    meeting, item = _lock_item(session, member, item_id)
    if item.kind not in (SummaryItemKind.DECISION, SummaryItemKind.DISCUSSION_POINT):
        raise ConflictError(
            "summary_item_not_confirmable",
            f"kind={item.kind} cannot be confirmed here; POST /tasks takes a task's summaryItemId.",
        )
    if item.state != SummaryItemState.CONFIRMED:
        item.text = text or item.text
        _create_record(session, member, item)
        item.state = SummaryItemState.CONFIRMED
    return build_summary_item_detail(member, meeting, item)


def dismiss_summary_item(session: Session, member: Member, item_id: str) -> SummaryItemDetail:
    meeting, item = _lock_item(session, member, item_id)
    if item.state == SummaryItemState.CONFIRMED:
        raise ConflictError("summary_item_confirmed", "The item's state is already confirmed.")
    item.state = SummaryItemState.DISMISSED
    publish_subject_change(session, build_meeting_subject(meeting))
    return build_summary_item_detail(member, meeting, item)
