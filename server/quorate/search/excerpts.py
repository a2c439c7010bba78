"""Excerpts that show why a record matched."""

from collections.abc import Sequence

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from quorate.core.text import normalise_text
from quorate.members.models import Member
from quorate.search.matching import build_source_predicate, build_word_predicate
from quorate.search.models import SearchDocument, SearchExcerptText, SearchGroup
from quorate.search.schemas import Excerpt, SearchHit

WORDS_BEFORE_MATCH = 4
EXCERPT_WORD_COUNT = 18
MAX_EXCERPT_LENGTH = 300


def build_excerpt_text(text: str, word: str) -> str:
    """Return the words of `text` around the first occurrence of the normalised `word`."""
    normalised_text = normalise_text(text)
    match_index = len(normalised_text[: normalised_text.find(word) + 1].split()) - 1
    start_index = max(0, match_index - WORDS_BEFORE_MATCH)
    end_index = start_index + EXCERPT_WORD_COUNT
    text_words = text.split(maxsplit=end_index)
    prefix = "…" if start_index else ""
    suffix = "…" if len(text_words) > end_index else ""
    return prefix + " ".join(text_words[start_index:end_index])[:MAX_EXCERPT_LENGTH] + suffix


def add_excerpts(
    session: Session,
    member: Member,
    group: SearchGroup,
    hits: Sequence[SearchHit],
    words: Sequence[str],
) -> None:
    """Set `excerpt` on each hit whose title lacks one of `words`."""
    missing_word_by_id = {
        hit.id: word for hit in hits for word in words if word not in normalise_text(hit.title)
    }
    if not missing_word_by_id:
        return
    has_same_key = and_(
        *(
            SearchExcerptText.__table__.c[column.name] == column
            for column in SearchDocument.__table__.primary_key
        )
    )
    has_missing_word = or_(
        *(
            and_(SearchDocument.result_id == result_id, build_word_predicate(SearchDocument, word))
            for result_id, word in missing_word_by_id.items()
        )
    )
    rows = session.scalars(
        select(SearchExcerptText)
        .join(SearchDocument, has_same_key)
        .where(
            SearchDocument.org_id == member.org_id,
            SearchDocument.group == group,
            build_source_predicate(SearchDocument, member),
            has_missing_word,
        )
    )
    hit_by_id = {hit.id: hit for hit in hits}
    # Rows come in key order: a meeting's agenda, then its minutes, then its transcripts.
    for row in rows:
        hit = hit_by_id[row.result_id]
        if hit.excerpt is None:
            text = build_excerpt_text(
                row.text.removeprefix(f"{hit.title}\n"), missing_word_by_id[hit.id]
            )
            hit.excerpt = Excerpt(source=row.source, source_id=row.source_id, text=text)
