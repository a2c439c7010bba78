from datetime import datetime
from uuid import UUID

from quorate.core.pagination import Page
from quorate.core.schemas import Omittable, RecordId, RequestBody, Schema, ShortText
from quorate.members.models import Locale
from quorate.members.schemas import MemberReference
from quorate.recordings.access import RecordingAction, SummaryItemAction
from quorate.recordings.models import RecordingState, SummaryItemKind, SummaryItemState
from quorate.transcription.errors import FailureReason


class RecordingUploadQuery(Schema):
    meeting_id: RecordId
    language: Locale | None = None
    """The spoken language; the default is the caller's locale."""
    idempotency_key: UUID | None = None


class RecordingRetry(RequestBody):
    language: Omittable[Locale] = None
    """A different spoken language discards the transcript so far."""


class SummaryItemConfirmation(RequestBody):
    text: Omittable[ShortText] = None
    """Replaces the proposed text."""


class RecordingFields(Schema):
    id: str
    meeting_id: str
    created_at: datetime
    created_by: MemberReference
    file_ref: str
    size_bytes: int
    md5: str
    """The stored original's MD5 in lower-case hexadecimal: phones compute no other natively."""
    language: Locale
    duration_sec: int
    state: RecordingState
    error: FailureReason | None
    is_processing: bool
    """Poll while true. It is false in `uploaded` if AI was off: see the action `transcribe`."""
    progress: float
    """The transcribed fraction of the speech, from 0 to 1."""
    is_audio_ready: bool
    """Until true, the audio route serves the original, which may not be seekable."""
    waveform_peaks: list[float]
    """Up to 120 evenly spaced levels from 0 to 1; empty until `isAudioReady`."""


class RecordingListItem(RecordingFields):
    allowed_actions: list[RecordingAction]


class RecordingPage(Page[RecordingListItem]):
    pass


class TranscriptSegmentDetail(Schema):
    start_sec: float
    end_sec: float
    text: str


class Transcript(Schema):
    recording_id: str
    text: str
    segments: list[TranscriptSegmentDetail]
    is_complete: bool
    """False if part of the speech failed or AI was switched off during transcription."""


class SummaryItemFields(Schema):
    id: str
    recording_id: str
    kind: SummaryItemKind
    text: str
    start_sec: float
    state: SummaryItemState


class SummaryItemDetail(SummaryItemFields):
    allowed_actions: list[SummaryItemAction]


class Summary(Schema):
    """The three text fields are derived from the `items` that are not dismissed."""

    recording_id: str
    summary: str
    discussion_points: list[str]
    proposed_decisions: list[str]
    items: list[SummaryItemDetail]


class RecordingDetail(RecordingListItem):
    meeting_title: str
    transcript: Transcript | None
    summary: Summary | None
