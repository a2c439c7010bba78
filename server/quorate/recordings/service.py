from sqlalchemy import Select, delete, update
from sqlalchemy.orm import Session, joinedload

from quorate.audit.service import FieldChange, apply_changes, get_initial_values, record_change
from quorate.core.errors import ConflictError, InvalidFieldError, NotFoundError
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_record, get_referenced_record
from quorate.core.pagination import PageQuery, SortKey, load_page
from quorate.core.storage import StoredFile, get_file_path
from quorate.jobs.media import remove_stored_file
from quorate.jobs.service import enqueue_job
from quorate.meetings.access import (
    build_meeting_subject,
    require_minutes_unapproved,
    select_visible_meetings,
)
from quorate.meetings.models import Meeting
from quorate.meetings.participants import mark_meeting_held
from quorate.members.access import require_organiser
from quorate.members.models import Locale, Member
from quorate.notifications.models import Notification
from quorate.organisations.access import require_ai_enabled
from quorate.recordings.access import select_visible_recordings
from quorate.recordings.jobs import advance_processing
from quorate.recordings.models import ChunkState, Recording, RecordingState, TranscriptChunk
from quorate.recordings.responses import build_recording_detail, build_recording_list_item
from quorate.recordings.schemas import (
    RecordingDetail,
    RecordingListItem,
    RecordingPage,
    RecordingUploadQuery,
)
from quorate.recordings.transcripts import discard_transcript
from quorate.transcription.decoding import AudioInfo, probe_audio, round_duration
from quorate.transcription.errors import ProcessingError


def _select_recordings(member: Member) -> Select[Recording]:
    return select_visible_recordings(member).options(
        joinedload(Recording.created_by, innerjoin=True)
    )


def load_recording(session: Session, member: Member, recording_id: str) -> Recording:
    return get_record(session, _select_recordings(member), recording_id)


def _lock_recording_as_organiser(
    session: Session, member: Member, recording_id: str
) -> tuple[Meeting, Recording]:
    meeting = session.scalar(
        select_visible_meetings(member)
        .join(Recording, Recording.meeting_id == Meeting.id)
        .where(Recording.id == recording_id)
        .with_for_update(of=Meeting)
    )
    if meeting is None:
        raise NotFoundError(Recording.__name__)
    require_organiser(member)
    return meeting, load_recording(session, member, recording_id)


def get_upload_meeting(
    session: Session, member: Member, meeting_id: str, *, lock: bool = False
) -> Meeting:
    """Load the meeting that `member` may add a recording to."""
    meeting = get_referenced_record(
        session, select_visible_meetings(member), meeting_id, "meetingId", lock=lock
    )
    require_organiser(member)
    return meeting


def probe_upload(file: StoredFile) -> AudioInfo:
    try:
        return probe_audio(get_file_path(file.file_ref))
    except ProcessingError as error:
        raise InvalidFieldError("file", error.reason, str(error)) from error


def create_recording(
    session: Session,
    member: Member,
    query: RecordingUploadQuery,
    file: StoredFile,
    audio: AudioInfo,
) -> RecordingListItem:
    meeting = get_upload_meeting(session, member, query.meeting_id, lock=True)

    def insert_recording() -> Recording:
        recording = Recording(
            meeting_id=meeting.id,
            created_by=member,
            idempotency_key=query.idempotency_key,
            file_ref=file.file_ref,
            file_extension=audio.file_extension,
            size_bytes=file.size_bytes,
            md5=file.md5,
            language=query.language or member.locale,
            duration_sec=round_duration(audio.duration_sec),
        )
        session.add(recording)
        session.flush()
        changes = get_initial_values(recording, "duration_sec")
        changes |= mark_meeting_held(meeting)
        record_change(session, member, build_meeting_subject(meeting), "recording_added", changes)
        advance_processing(session, recording)
        return recording

    recording = create_once(
        session, _select_recordings(member), member.id, query.idempotency_key, insert_recording
    )
    if recording.file_ref != file.file_ref:
        enqueue_job(session, remove_stored_file, file.file_ref)
    return build_recording_list_item(
        member, session.get_one(Meeting, recording.meeting_id), recording
    )


def list_recordings(
    session: Session, member: Member, meeting_id: str, query: PageQuery
) -> RecordingPage:
    meeting = get_record(session, select_visible_meetings(member), meeting_id)
    statement = _select_recordings(member).where(Recording.meeting_id == meeting.id)
    recordings, next_cursor = load_page(session, statement, [SortKey(Recording.id)], query)
    items = [build_recording_list_item(member, meeting, recording) for recording in recordings]
    return RecordingPage(items=items, next_cursor=next_cursor)


def get_recording_metadata(
    session: Session, member: Member, recording_id: str
) -> RecordingListItem:
    recording = load_recording(session, member, recording_id)
    meeting = session.get_one(Meeting, recording.meeting_id)
    return build_recording_list_item(member, meeting, recording)


def get_recording_detail(session: Session, member: Member, recording_id: str) -> RecordingDetail:
    recording = load_recording(session, member, recording_id)
    require_ai_enabled(member.organisation)
    meeting = get_record(session, select_visible_meetings(member), recording.meeting_id)
    return build_recording_detail(session, member, meeting, recording)


def retry_recording(
    session: Session, member: Member, recording_id: str, language: Locale | None
) -> RecordingDetail:
    """Redo the steps that failed or never ran. While jobs are due, a repeat changes nothing."""
    meeting, recording = _lock_recording_as_organiser(session, member, recording_id)
    require_ai_enabled(member.organisation)
    if recording.state == RecordingState.DONE:
        raise ConflictError("recording_processed", "The recording's state is already done.")
    changes = apply_changes(recording, {"language": language or recording.language})
    if recording.is_processing:
        if changes:
            raise ConflictError("recording_processing", "language cannot change while processing.")
        return build_recording_detail(session, member, meeting, recording)
    if changes:
        discard_transcript(session, meeting, recording)
    session.execute(
        update(TranscriptChunk)
        .filter_by(recording_id=recording.id, state=ChunkState.FAILED)
        .values(state=ChunkState.PENDING, error=None)
    )
    advance_processing(session, recording)
    return build_recording_detail(session, member, meeting, recording)


def delete_recording(session: Session, member: Member, recording_id: str) -> None:
    """Remove the audio, transcript and summary. Records confirmed from the summary stay."""
    meeting, recording = _lock_recording_as_organiser(session, member, recording_id)
    require_minutes_unapproved(meeting)
    discard_transcript(session, meeting, recording)
    session.execute(
        delete(Notification).filter_by(member_id=recording.created_by_id, recording_id=recording.id)
    )
    for file_ref in (recording.file_ref, recording.playback_ref):
        enqueue_job(session, remove_stored_file, file_ref)
    session.delete(recording)
    changes = {"duration_sec": FieldChange(recording.duration_sec, None)}
    record_change(session, member, build_meeting_subject(meeting), "recording_deleted", changes)
