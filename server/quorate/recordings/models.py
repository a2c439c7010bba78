from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from quorate.core.idempotency import CreatedRecord, build_idempotency_index
from quorate.core.models import Id, Record
from quorate.members.models import Locale


class RecordingState(StrEnum):
    """The states on the server; `local` and `uploading` exist only on the phone."""

    UPLOADED = "uploaded"
    TRANSCRIBING = "transcribing"
    SUMMARISING = "summarising"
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
    language: Mapped[Locale]
    duration_sec: Mapped[int]
    state: Mapped[RecordingState]
    error: Mapped[str | None] = mapped_column(String(64))


class TranscriptSegment(Record):
    __tablename__ = "transcript_segments"

    recording_id: Mapped[Id] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )
    start_sec: Mapped[float]
    text: Mapped[str] = mapped_column(String(4000))


class SummaryItem(Record):
    __tablename__ = "summary_items"

    recording_id: Mapped[Id] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[SummaryItemKind]
    text: Mapped[str] = mapped_column(String(2000))
    start_sec: Mapped[float]
    state: Mapped[SummaryItemState] = mapped_column(default=SummaryItemState.PROPOSED)
