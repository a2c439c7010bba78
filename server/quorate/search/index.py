"""Writes to the search index. Services reach it through `record_change`."""

from dataclasses import dataclass

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from quorate.audit.subject import Subject
from quorate.core.text import normalise_text
from quorate.search.models import SearchDocument, SearchExcerptText, SearchGroup, SearchSource

SEARCH_MODELS = (SearchDocument, SearchExcerptText)
GROUP_BY_SOURCE = {
    SearchSource.MEETING: SearchGroup.MEETINGS,
    SearchSource.MINUTES: SearchGroup.MEETINGS,
    SearchSource.TRANSCRIPT: SearchGroup.MEETINGS,
    SearchSource.DECISION: SearchGroup.DECISIONS,
    SearchSource.TASK: SearchGroup.TASKS,
    SearchSource.RISK: SearchGroup.RISKS,
}

_document, _excerpt_text = insert(SearchDocument), insert(SearchExcerptText)
_UPSERT_DOCUMENT = _document.on_duplicate_key_update(words=_document.inserted.words)
_UPSERT_EXCERPT_TEXT = _excerpt_text.on_duplicate_key_update(text=_excerpt_text.inserted.text)


@dataclass(frozen=True)
class SearchText:
    """The plain text of one source, with a line per field. Empty text removes the source."""

    source: SearchSource
    source_id: str
    """The id of the meeting (also for minutes), recording, decision, task or risk."""
    text: str


def split_words(text: str) -> list[str]:
    """Return the distinct normalised words of `text`.

    A query word has no whitespace, so it occurs in the text exactly when it occurs in one of these.
    """
    return list(dict.fromkeys(normalise_text(text).split()))


def encode_words(text: str) -> bytes:
    return " ".join(split_words(text)).encode()


def build_search_key(subject: Subject, search_text: SearchText) -> dict[str, str]:
    group = GROUP_BY_SOURCE[search_text.source]
    return {
        "org_id": subject.org_id,
        "group": group,
        "result_id": search_text.source_id if group == SearchGroup.DECISIONS else subject.id,
        "source": search_text.source,
        "subject_id": subject.id,
        "source_id": search_text.source_id,
    }


def store_search_text(session: Session, subject: Subject, search_text: SearchText) -> None:
    key = build_search_key(subject, search_text)
    if not search_text.text:
        for model in SEARCH_MODELS:
            session.execute(delete(model).filter_by(**key))
        return
    session.execute(_UPSERT_DOCUMENT, {**key, "words": encode_words(search_text.text)})
    session.execute(_UPSERT_EXCERPT_TEXT, {**key, "text": search_text.text})


def remove_subject_text(session: Session, subject: Subject) -> None:
    for model in SEARCH_MODELS:
        session.execute(delete(model).where(model.subject_id == subject.id))
