"""Assembly of the response schemas from rows."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.recordings.access import list_recording_actions, list_summary_item_actions
from quorate.recordings.models import (
    Recording,
    RecordingState,
    SummaryItem,
    SummaryItemKind,
    SummaryItemState,
)
from quorate.recordings.schemas import (
    RecordingDetail,
    RecordingFields,
    RecordingListItem,
    Summary,
    SummaryItemDetail,
    SummaryItemFields,
    Transcript,
    TranscriptSegmentDetail,
)
from quorate.recordings.transcripts import join_segment_text, load_segments


def build_recording_list_item(
    member: Member, meeting: Meeting, recording: Recording
) -> RecordingListItem:
    return RecordingListItem(
        **dict(RecordingFields.model_validate(recording)),
        allowed_actions=list_recording_actions(member, meeting, recording),
    )


def build_summary_item_detail(
    member: Member, meeting: Meeting, item: SummaryItem
) -> SummaryItemDetail:
    return SummaryItemDetail(
        **dict(SummaryItemFields.model_validate(item)),
        allowed_actions=list_summary_item_actions(member, meeting, item),
    )


def build_recording_detail(
    session: Session, member: Member, meeting: Meeting, recording: Recording
) -> RecordingDetail:
    return RecordingDetail(
        **dict(build_recording_list_item(member, meeting, recording)),
        meeting_title=meeting.title,
        transcript=_load_transcript(session, recording),
        summary=_load_summary(session, member, meeting, recording),
    )


def _load_transcript(session: Session, recording: Recording) -> Transcript | None:
    # Chunks finish out of order, so a running transcription would show gaps.
    if recording.state == RecordingState.TRANSCRIBING:
        return None
    segments = load_segments(session, recording)
    if not segments:
        return None
    return Transcript(
        recording_id=recording.id,
        text=join_segment_text(segments),
        segments=[TranscriptSegmentDetail.model_validate(segment) for segment in segments],
        is_complete=recording.transcribed_at is not None,
    )


def _load_summary(
    session: Session, member: Member, meeting: Meeting, recording: Recording
) -> Summary | None:
    if recording.state != RecordingState.DONE:
        return None
    items = session.scalars(
        select(SummaryItem)
        .where(SummaryItem.recording_id == recording.id)
        .order_by(SummaryItem.start_sec, SummaryItem.id)
    ).all()

    def list_texts(kind: SummaryItemKind) -> list[str]:
        return [
            item.text
            for item in items
            if item.kind == kind and item.state != SummaryItemState.DISMISSED
        ]

    return Summary(
        recording_id=recording.id,
        summary="\n".join(list_texts(SummaryItemKind.SUMMARY)),
        discussion_points=list_texts(SummaryItemKind.DISCUSSION_POINT),
        proposed_decisions=list_texts(SummaryItemKind.DECISION),
        items=[build_summary_item_detail(member, meeting, item) for item in items],
    )
