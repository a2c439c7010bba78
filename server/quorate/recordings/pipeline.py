"""The pipeline's state machine. It derives the next step from rows, so any step can be resumed.

Callers hold the locks that `lock_recording` takes.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.core.clock import get_now
from quorate.events.service import publish_subject_change
from quorate.meetings.access import build_meeting_subject
from quorate.meetings.models import Meeting
from quorate.notifications.models import NotificationKind
from quorate.notifications.service import send_notifications
from quorate.organisations.models import Organisation
from quorate.recordings.models import ChunkState, Recording, RecordingState, TranscriptChunk
from quorate.recordings.transcripts import (
    discard_transcript,
    index_transcript,
    join_segment_text,
    load_segments,
)
from quorate.transcription.errors import FailureReason

# Bounds both the workers that one recording uses and the jobs that another one waits behind.
MAX_QUEUED_CHUNK_COUNT = 4


class Step(Enum):
    PREPARE = auto()
    SPLIT = auto()
    TRANSCRIBE = auto()
    SUMMARISE = auto()


@dataclass(frozen=True)
class DueStep:
    step: Step
    target_id: str
    """The id of a chunk for `TRANSCRIBE`, otherwise that of the recording."""


def lock_recording(session: Session, recording: Recording) -> bool:
    """Lock the meeting and reload `recording`. Return False if either was deleted.

    The meeting's row serialises every change to its recordings, including its own deletion.
    """
    session.get(Meeting, recording.meeting_id, with_for_update=True, populate_existing=True)
    statement = select(Recording).where(Recording.id == recording.id)
    return session.scalar(statement.execution_options(populate_existing=True)) is not None


def is_ai_enabled(session: Session, recording: Recording) -> bool:
    return (
        session.scalars(
            select(Organisation.ai_enabled)
            .join(Meeting, Meeting.org_id == Organisation.id)
            .where(Meeting.id == recording.meeting_id)
        ).one_or_none()
        is True
    )


def set_recording_state(
    session: Session,
    recording: Recording,
    state: RecordingState,
    error: FailureReason | None = None,
) -> None:
    recording.state = state
    recording.error = error
    meeting = session.get_one(Meeting, recording.meeting_id)
    publish_subject_change(session, build_meeting_subject(meeting))


def plan_next_steps(session: Session, recording: Recording) -> list[DueStep]:
    """Update the state of `recording` and return the steps that the caller must enqueue."""
    if not recording.is_audio_ready:
        set_recording_state(session, recording, RecordingState.UPLOADED)
        return [DueStep(Step.PREPARE, recording.id)]
    chunks = session.scalars(
        select(TranscriptChunk)
        .where(TranscriptChunk.recording_id == recording.id)
        .order_by(TranscriptChunk.start_sec)
        .execution_options(populate_existing=True)
    ).all()
    if not is_ai_enabled(session, recording):
        if not _filter_chunks(chunks, ChunkState.QUEUED):
            set_recording_state(session, recording, RecordingState.UPLOADED)
        return []
    if recording.transcribed_at:
        set_recording_state(session, recording, RecordingState.SUMMARISING)
        return [DueStep(Step.SUMMARISE, recording.id)]
    if recording.state != RecordingState.TRANSCRIBING:
        set_recording_state(session, recording, RecordingState.TRANSCRIBING)
    if not chunks:
        return [DueStep(Step.SPLIT, recording.id)]
    return _plan_transcription(session, recording, chunks)


def _plan_transcription(
    session: Session, recording: Recording, chunks: Sequence[TranscriptChunk]
) -> list[DueStep]:
    done_sec = _sum_duration_sec(_filter_chunks(chunks, ChunkState.DONE))
    recording.progress = round(done_sec / _sum_duration_sec(chunks), 3)
    queued = _filter_chunks(chunks, ChunkState.QUEUED)
    failed = _filter_chunks(chunks, ChunkState.FAILED)
    # A failed chunk keeps its slot: one bad chunk spares the rest, and a broken engine stops early.
    free_slot_count = max(0, MAX_QUEUED_CHUNK_COUNT - len(queued) - len(failed))
    due = _filter_chunks(chunks, ChunkState.PENDING)[:free_slot_count]
    for chunk in due:
        chunk.state = ChunkState.QUEUED
    if due or queued:
        return [DueStep(Step.TRANSCRIBE, chunk.id) for chunk in due]
    return _finish_transcription(session, recording, failed)


def _finish_transcription(
    session: Session, recording: Recording, failed_chunks: Sequence[TranscriptChunk]
) -> list[DueStep]:
    meeting = session.get_one(Meeting, recording.meeting_id)
    text = join_segment_text(load_segments(session, recording))
    index_transcript(session, meeting, recording, text)
    if failed_chunks:
        set_recording_state(session, recording, RecordingState.FAILED, failed_chunks[0].error)
        return []
    if not text:
        discard_transcript(session, meeting, recording)
        set_recording_state(session, recording, RecordingState.FAILED, FailureReason.NO_SPEECH)
        return []
    recording.transcribed_at = get_now()
    send_notifications(
        session,
        None,
        build_meeting_subject(meeting),
        NotificationKind.TRANSCRIPT_READY,
        [recording.created_by_id],
        recording_id=recording.id,
    )
    return plan_next_steps(session, recording)


def _filter_chunks(chunks: Sequence[TranscriptChunk], state: ChunkState) -> list[TranscriptChunk]:
    return [chunk for chunk in chunks if chunk.state == state]


def _sum_duration_sec(chunks: Sequence[TranscriptChunk]) -> float:
    return sum(chunk.end_sec - chunk.start_sec for chunk in chunks)
