"""A recording's stored transcript and its search document."""

from collections.abc import Sequence

from sqlalchemy import Row, delete, select
from sqlalchemy.orm import Session

from quorate.meetings.access import build_meeting_subject
from quorate.meetings.models import Meeting
from quorate.recordings.models import Recording, TranscriptChunk, TranscriptSegment
from quorate.search.index import SearchText, store_search_text
from quorate.search.models import SearchSource

SegmentRow = Row[float, float, str]


def load_segments(session: Session, recording: Recording) -> Sequence[SegmentRow]:
    return session.execute(
        select(TranscriptSegment.start_sec, TranscriptSegment.end_sec, TranscriptSegment.text)
        .where(TranscriptSegment.recording_id == recording.id)
        .order_by(TranscriptSegment.start_sec, TranscriptSegment.id)
    ).all()


def join_segment_text(segments: Sequence[SegmentRow]) -> str:
    return "\n".join(segment.text for segment in segments)


def index_transcript(session: Session, meeting: Meeting, recording: Recording, text: str) -> None:
    search_text = SearchText(SearchSource.TRANSCRIPT, recording.id, text)
    store_search_text(session, build_meeting_subject(meeting), search_text)


def discard_transcript(session: Session, meeting: Meeting, recording: Recording) -> None:
    for model in (TranscriptSegment, TranscriptChunk):
        session.execute(delete(model).where(model.recording_id == recording.id))
    index_transcript(session, meeting, recording, "")
    recording.transcribed_at = None
    recording.progress = 0
