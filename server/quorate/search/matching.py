"""Finds the ids of the records that contain every word of a query."""

import re
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import Session, aliased

from quorate.meetings.access import select_visible_meeting_ids
from quorate.members.models import Member
from quorate.risks.access import select_visible_risks
from quorate.risks.models import Risk
from quorate.search.models import SearchDocument, SearchGroup, SearchSource
from quorate.search.schemas import SearchQuery
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import Task

_LIKE_SPECIAL_CHARACTERS = re.compile(r"[\\%_]")


def build_word_predicate(document: type[SearchDocument], word: str) -> ColumnElement[bool]:
    escaped_word = _LIKE_SPECIAL_CHARACTERS.sub(r"\\\g<0>", word)
    return document.words.bool_op("LIKE")(f"%{escaped_word}%".encode())


def build_source_predicate(document: type[SearchDocument], member: Member) -> ColumnElement[bool]:
    if member.organisation.ai_enabled:
        return true()
    return document.source != SearchSource.TRANSCRIPT


def _build_visibility_predicate(member: Member, group: SearchGroup) -> ColumnElement[bool]:
    # Organisers see the whole organisation, and a join would only slow the scan.
    if member.is_organiser:
        return true()
    if group == SearchGroup.TASKS:
        subject_ids = select_visible_tasks(member).with_only_columns(Task.id)
    elif group == SearchGroup.RISKS:
        subject_ids = select_visible_risks(member).with_only_columns(Risk.id)
    else:
        subject_ids = select_visible_meeting_ids(member)
    return SearchDocument.subject_id.in_(subject_ids)


def _build_all_words_predicate(
    member: Member, group: SearchGroup, words: Sequence[str]
) -> ColumnElement[bool]:
    if group != SearchGroup.MEETINGS or len(words) == 1:
        return and_(*(build_word_predicate(SearchDocument, word) for word in words))
    # A meeting's words can be spread over its title, minutes and transcripts.
    sibling = aliased(SearchDocument)
    has_other_words = select(
        and_(*(func.max(build_word_predicate(sibling, word)) == 1 for word in words[1:]))
    ).where(
        sibling.org_id == SearchDocument.org_id,
        sibling.group == SearchDocument.group,
        sibling.result_id == SearchDocument.result_id,
        build_source_predicate(sibling, member),
    )
    return and_(build_word_predicate(SearchDocument, words[0]), has_other_words.scalar_subquery())


def find_result_ids(
    session: Session, member: Member, group: SearchGroup, words: Sequence[str], query: SearchQuery
) -> tuple[list[str], str | None]:
    """Return one page of matching ids, newest first, and the next page's cursor."""
    if not words or query.group not in (None, group):
        return [], None
    # The longest word is usually the rarest, and it is tested first.
    words = sorted(words, key=len, reverse=True)
    statement = (
        select(SearchDocument.result_id)
        .where(
            SearchDocument.org_id == member.org_id,
            SearchDocument.group == group,
            SearchDocument.result_id < query.cursor if query.cursor else true(),
            _build_visibility_predicate(member, group),
            build_source_predicate(SearchDocument, member),
            _build_all_words_predicate(member, group, words),
        )
        .group_by(SearchDocument.result_id)
        .order_by(SearchDocument.result_id.desc())
        .limit(query.limit + 1)
    )
    result_ids = list(session.scalars(statement))
    if len(result_ids) <= query.limit:
        return result_ids, None
    return result_ids[:-1], result_ids[-2]
