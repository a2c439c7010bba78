from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, ForeignKey, String, Text, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id, Record
from quorate.members.models import Locale, Member
from quorate.transcription.errors import FailureReason

MAX_SUMMARY_ITEM_LENGTH = 2000


class RecordingState(StrEnum):
    """The states on the server; `local` and `uploading` exist only on the phone."""

    UPLOADED = "uploaded"
    TRANSCRIBING = "transcribing"
    SUMMARISING = "summarising"
    DONE = "done"
    FAILED = "failed"


class ChunkState(StrEnum):
    PENDING = "pending"
    QUEUED = "queued"
    DONE = "done"
    FAILED = "failed"


class SummaryItemKind(StrEnum):
    SUMMARY = "summary"
    DISCUSSION_POINT = "discussion_point"
    DECISION = "decision"
    TASK = "task"


class SummaryItemState(StrEnum):
    PROPOSED = "proposed"
    CONFIRMED = "confirmed"
    DISMISSED = "dismissed"


class Recording(CreatedRecord):
    __tablename__ = "recordings"
    __table_args__ = (build_idempotency_index(),)

    meeting_id: Mapped[Id] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), index=True
    )
    file_ref: Mapped[str] = mapped_column(String(100))
    """The original, as uploaded."""
    file_extension: Mapped[str] = mapped_column(String(8))
    size_bytes: Mapped[int]
    md5: Mapped[str] = mapped_column(String(32))
    language: Mapped[Locale]
    duration_sec: Mapped[int]
    state: Mapped[RecordingState] = mapped_column(default=RecordingState.UPLOADED)
    error: Mapped[FailureReason | None]
    waveform_peaks: Mapped[list[float]] = mapped_column(JSON, default=list)
    """Empty until the playback file is written."""
    progress: Mapped[float] = mapped_column(default=0)
    """The transcribed fraction of the speech."""
    transcribed_at: Mapped[datetime | None]
    """Set once the transcript is complete."""

    created_by: Mapped[Member] = relationship(lazy="raise")

    @property
    def playback_ref(self) -> str:
        return f"{self.file_ref}.m4a"

    @property
    def is_audio_ready(self) -> bool:
        return bool(self.waveform_peaks)

    @property
    def is_processing(self) -> bool:
        """Whether jobs are due. An `uploaded` recording with ready audio awaits an organiser."""
        if self.state == RecordingState.UPLOADED:
            return not self.is_audio_ready
        return self.state in (RecordingState.TRANSCRIBING, RecordingState.SUMMARISING)


class TranscriptChunk(Record):
    """A span of speech that one job transcribes."""

    __tablename__ = "transcript_chunks"

    recording_id: Mapped[Id] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )
    start_sec: Mapped[float]
    end_sec: Mapped[float]
    state: Mapped[ChunkState] = mapped_column(default=ChunkState.PENDING)
    error: Mapped[FailureReason | None]


class TranscriptSegment(Record):
    __tablename__ = "transcript_segments"

    recording_id: Mapped[Id] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )
    start_sec: Mapped[float]
    end_sec: Mapped[float]
    text: Mapped[str] = mapped_column(Text)


class SummaryItem(Record):
    __tablename__ = "summary_items"

    recording_id: Mapped[Id] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[SummaryItemKind]
    text: Mapped[str] = mapped_column(String(MAX_SUMMARY_ITEM_LENGTH))
    start_sec: Mapped[float]
    state: Mapped[SummaryItemState] = mapped_column(default=SummaryItemState.PROPOSED)
    record_id: Mapped[Id | None]
    """The task that confirmed a proposed task."""

    meeting_id: Mapped[Id] = column_property(
        select(Recording.meeting_id)
        .where(Recording.id == recording_id)
        .correlate_except(Recording)
        .scalar_subquery()
    )
