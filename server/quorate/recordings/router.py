from typing import Annotated, Any

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from quorate.auth.access import AuthSessionId, CurrentMember, authenticate_session
from quorate.core.body_limit import MEBIBYTE
from quorate.core.dependencies import DatabaseSession, run_in_transaction
from quorate.core.pagination import PageQuery
from quorate.core.uploads import UPLOAD_OPENAPI_EXTRA, build_download_response, receive_upload
from quorate.meetings.models import Meeting
from quorate.recordings import service, summary_items
from quorate.recordings.models import Recording
from quorate.recordings.schemas import (
    RecordingDetail,
    RecordingListItem,
    RecordingPage,
    RecordingRetry,
    RecordingUploadQuery,
    SummaryItemConfirmation,
    SummaryItemDetail,
)
from quorate.transcription.playback import PLAYBACK_MEDIA_TYPE

MAX_RECORDING_BYTES = 500 * MEBIBYTE

_AUDIO_RESPONSES: dict[int | str, dict[str, Any]] = {
    status: {"content": {"audio/*": {"schema": {"type": "string", "format": "binary"}}}}
    for status in (200, 206)
}

router = APIRouter(tags=["recordings"])


@router.post("/recordings", status_code=201, openapi_extra=UPLOAD_OPENAPI_EXTRA)
async def upload_recording(
    request: Request, session_id: AuthSessionId, query: Annotated[RecordingUploadQuery, Query()]
) -> RecordingListItem:
    """Store a recording. The response follows the sync to disk; compare its `md5`."""

    def authorise_upload(session: Session) -> Meeting:
        member = authenticate_session(session, session_id)
        return service.get_upload_meeting(session, member, query.meeting_id)

    meeting = await run_in_transaction(request, authorise_upload)
    async with receive_upload(request, meeting.id, MAX_RECORDING_BYTES) as upload:
        audio = await run_in_threadpool(service.probe_upload, upload.file)

        def create_recording(session: Session) -> RecordingListItem:
            member = authenticate_session(session, session_id)
            return service.create_recording(session, member, query, upload.file, audio)

        return await run_in_transaction(request, create_recording)


@router.get("/meetings/{id}/recordings")
def list_recordings(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    query: Annotated[PageQuery, Query()],
) -> RecordingPage:
    """List a meeting's recordings, oldest first. It works with AI off."""
    return service.list_recordings(session, member, id, query)


@router.get("/recordings/{id}")
def get_recording(session: DatabaseSession, member: CurrentMember, id: str) -> RecordingDetail:
    return service.get_recording_detail(session, member, id)


@router.get("/recordings/{id}/metadata")
def get_recording_metadata(
    session: DatabaseSession, member: CurrentMember, id: str
) -> RecordingListItem:
    """Get a recording without its transcript and summary. It works with AI off."""
    return service.get_recording_metadata(session, member, id)


@router.delete("/recordings/{id}", status_code=204)
def delete_recording(session: DatabaseSession, member: CurrentMember, id: str) -> None:
    service.delete_recording(session, member, id)


@router.post("/recordings/{id}/retry")
def retry_recording(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    body: RecordingRetry | None = None,
) -> RecordingDetail:
    """Perform the action `retry`, or `transcribe` on a recording uploaded while AI was off."""
    return service.retry_recording(session, member, id, body.language if body else None)


def _build_original_response(recording: Recording) -> FileResponse:
    extension = recording.file_extension
    media_type = "audio/mpeg" if extension == "mp3" else f"audio/{extension}"
    return build_download_response(recording.file_ref, f"recording.{extension}", media_type)


@router.get("/recordings/{id}/audio", response_class=FileResponse, responses=_AUDIO_RESPONSES)
def get_recording_audio(session: DatabaseSession, member: CurrentMember, id: str) -> FileResponse:
    """Send seekable AAC in MP4, or the original until `isAudioReady`. `Range` is supported."""
    recording = service.load_recording(session, member, id)
    if not recording.is_audio_ready:
        return _build_original_response(recording)
    return build_download_response(recording.playback_ref, "recording.m4a", PLAYBACK_MEDIA_TYPE)


@router.get("/recordings/{id}/original", response_class=FileResponse, responses=_AUDIO_RESPONSES)
def get_recording_original(
    session: DatabaseSession, member: CurrentMember, id: str
) -> FileResponse:
    """Send the uploaded file, byte for byte."""
    return _build_original_response(service.load_recording(session, member, id))


@router.post("/summary-items/{id}/confirm")
def confirm_summary_item(
    session: DatabaseSession,
    member: CurrentMember,
    id: str,
    body: SummaryItemConfirmation | None = None,
) -> SummaryItemDetail:
    return summary_items.confirm_summary_item(session, member, id, body.text if body else None)


@router.post("/summary-items/{id}/dismiss")
def dismiss_summary_item(
    session: DatabaseSession, member: CurrentMember, id: str
) -> SummaryItemDetail:
    return summary_items.dismiss_summary_item(session, member, id)
