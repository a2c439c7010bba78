from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import Session

from quorate.core.lookup import RecordType, get_selected_model
from quorate.decisions.models import Decision
from quorate.meetings.access import select_visible_meetings
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.risks.access import select_visible_risks
from quorate.search.excerpts import add_excerpts
from quorate.search.index import split_words
from quorate.search.matching import find_result_ids
from quorate.search.models import SearchGroup
from quorate.search.schemas import (
    DecisionHit,
    MeetingHit,
    RiskHit,
    SearchCursors,
    SearchHit,
    SearchQuery,
    SearchResults,
    TaskHit,
)
from quorate.tasks.access import select_visible_tasks

Hit = TypeVar("Hit", bound=SearchHit)


def _load_decision_hits(session: Session, member: Member, ids: Sequence[str]) -> list[DecisionHit]:
    if not ids:
        return []
    rows = session.execute(
        select_visible_meetings(member)
        .join(Decision, Decision.meeting_id == Meeting.id)
        .where(Decision.id.in_(ids))
        .with_only_columns(
            Decision.id,
            Decision.text,
            Decision.decided_at,
            Decision.meeting_id,
            Meeting.title.label("meeting_title"),
        )
        .order_by(Decision.id.desc())
    )
    return [DecisionHit.model_validate(row) for row in rows]


def search_records(session: Session, member: Member, query: SearchQuery) -> SearchResults:
    words = split_words(query.q)
    ids_by_group: dict[SearchGroup, list[str]] = {}
    cursors: dict[str, str | None] = {}
    for group in SearchGroup:
        ids_by_group[group], cursors[group] = find_result_ids(session, member, group, words, query)

    def load_hits(group: SearchGroup, visible: Select[RecordType], schema: type[Hit]) -> list[Hit]:
        if not ids_by_group[group]:
            return []
        model = get_selected_model(visible)
        records = session.scalars(
            visible.where(model.id.in_(ids_by_group[group])).order_by(model.id.desc())
        )
        hits = [schema.model_validate(record) for record in records]
        add_excerpts(session, member, group, hits, words)
        return hits

    return SearchResults(
        meetings=load_hits(SearchGroup.MEETINGS, select_visible_meetings(member), MeetingHit),
        decisions=_load_decision_hits(session, member, ids_by_group[SearchGroup.DECISIONS]),
        tasks=load_hits(SearchGroup.TASKS, select_visible_tasks(member), TaskHit),
        risks=load_hits(SearchGroup.RISKS, select_visible_risks(member), RiskHit),
        next_cursors=SearchCursors.model_validate(cursors),
    )
