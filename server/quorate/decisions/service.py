"""Decisions and discussion points: the typed outcomes of a meeting, which share their rules."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.audit.service import FieldChange, record_change
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_record
from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.decisions.access import Outcome, select_visible_outcomes
from quorate.decisions.models import Decision, DiscussionPoint
from quorate.decisions.schemas import OutcomeCreate
from quorate.meetings.access import (
    build_meeting_subject,
    select_visible_meetings,
)
from quorate.meetings.actions import MeetingAction, lock_meeting
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.search.index import SearchText
from quorate.search.models import SearchSource

_ACTION_BY_MODEL = {
    Decision: MeetingAction.EDIT_DECISIONS,
    DiscussionPoint: MeetingAction.EDIT_DISCUSSION_POINTS,
}


def list_outcomes(
    session: Session, viewer: Member, model: type[Outcome], meeting_id: str, query: PageQuery
) -> tuple[list[Outcome], str | None]:
    meeting = get_record(session, select_visible_meetings(viewer), meeting_id)
    statement = select(model).where(model.meeting_id == meeting.id)
    return load_page(session, statement, [SortKey(model.id)], query)


def _record_text_change(
    session: Session,
    actor: Member,
    meeting: Meeting,
    outcome: Outcome,
    verb: str,
    change: FieldChange,
) -> None:
    if isinstance(outcome, Decision):
        name = "decision"
        search_text = SearchText(SearchSource.DECISION, outcome.id, change.new or "")
    else:
        name, search_text = "discussion_point", None
    subject = build_meeting_subject(meeting)
    record_change(
        session, actor, subject, f"{name}_{verb}", {name: change}, search_text=search_text
    )


def create_outcome(
    session: Session, actor: Member, model: type[Outcome], meeting_id: str, body: OutcomeCreate
) -> Outcome:
    meeting = lock_meeting(session, actor, meeting_id, _ACTION_BY_MODEL[model])

    def insert_outcome() -> Outcome:
        outcome = model(
            meeting_id=meeting.id,
            text=body.text,
            created_by_id=actor.id,
            idempotency_key=body.idempotency_key,
        )
        if isinstance(outcome, Decision):
            outcome.org_id = meeting.org_id
        session.add(outcome)
        session.flush()
        _record_text_change(session, actor, meeting, outcome, "added", FieldChange(None, body.text))
        return outcome

    visible_outcomes = select_visible_outcomes(actor, model)
    return create_once(session, visible_outcomes, actor.id, body.idempotency_key, insert_outcome)


def _lock_outcome(
    session: Session, actor: Member, model: type[Outcome], outcome_id: str
) -> tuple[Meeting, Outcome]:
    """Lock the meeting first, as every writer does, and then read the outcome again."""
    meeting_id = get_record(session, select_visible_outcomes(actor, model), outcome_id).meeting_id
    meeting = lock_meeting(session, actor, meeting_id, _ACTION_BY_MODEL[model])
    return meeting, get_record(session, select(model), outcome_id, lock=True)


def update_outcome(
    session: Session, actor: Member, model: type[Outcome], outcome_id: str, text: str
) -> Outcome:
    meeting, outcome = _lock_outcome(session, actor, model, outcome_id)
    if text != outcome.text:
        change = FieldChange(outcome.text, text)
        outcome.text = text
        _record_text_change(session, actor, meeting, outcome, "edited", change)
    return outcome


def delete_outcome(session: Session, actor: Member, model: type[Outcome], outcome_id: str) -> None:
    meeting, outcome = _lock_outcome(session, actor, model, outcome_id)
    session.delete(outcome)
    _record_text_change(
        session, actor, meeting, outcome, "removed", FieldChange(outcome.text, None)
    )
