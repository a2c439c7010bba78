"""The pipeline's jobs. Each does its slow work without a lock, then locks to store the result."""

import logging
from functools import partial

from sqlalchemy.orm import Session

from quorate.core.settings import get_settings
from quorate.core.storage import get_file_path, remove_file, sync_path
from quorate.jobs.registry import TRANSCRIPTION_QUEUE, JobHandler, define_job
from quorate.jobs.service import enqueue_job
from quorate.recordings.models import (
    MAX_SUMMARY_ITEM_LENGTH,
    ChunkState,
    Recording,
    RecordingState,
    SummaryItem,
    SummaryItemKind,
    TranscriptChunk,
    TranscriptSegment,
)
from quorate.recordings.pipeline import (
    Step,
    is_ai_enabled,
    lock_recording,
    plan_next_steps,
    set_recording_state,
)
from quorate.recordings.transcripts import load_segments
from quorate.summaries import Segment, get_summariser
from quorate.transcription.chunking import find_speech_chunks
from quorate.transcription.decoding import decode_samples, read_sample_range, round_duration
from quorate.transcription.engines import check_engine_installed, load_transcriber
from quorate.transcription.errors import FailureReason, ProcessingError
from quorate.transcription.playback import write_playback_file
from quorate.transcription.transcriber import Transcriber

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3


def log_missing_engine() -> None:
    """Report at a worker's start that its recordings will fail."""
    try:
        check_engine_installed(get_settings().transcriber)
    except ProcessingError as error:
        logger.error("%s", error)


def advance_processing(session: Session, recording: Recording) -> None:
    """Enqueue whatever `recording` needs next. The caller holds its meeting's lock."""
    handlers: dict[Step, JobHandler] = {
        Step.PREPARE: prepare_audio,
        Step.SPLIT: split_recording,
        Step.TRANSCRIBE: transcribe_chunk,
        Step.SUMMARISE: summarise_recording,
    }
    for due_step in plan_next_steps(session, recording):
        enqueue_job(session, handlers[due_step.step], due_step.target_id)


def _fail_recording(session: Session, recording_id: str, reason: FailureReason) -> None:
    recording = session.get(Recording, recording_id)
    if recording and lock_recording(session, recording):
        set_recording_state(session, recording, RecordingState.FAILED, reason)


def _fail_chunk(session: Session, chunk_id: str, reason: FailureReason) -> None:
    chunk = session.get(TranscriptChunk, chunk_id)
    recording = session.get(Recording, chunk.recording_id) if chunk else None
    if chunk and recording and lock_recording(session, recording):
        chunk.state, chunk.error = ChunkState.FAILED, reason
        advance_processing(session, recording)


def _load_recording_for_ai_step(session: Session, recording_id: str) -> Recording | None:
    """Return the recording, or None if it was deleted or is suspended because AI is off."""
    recording = session.get(Recording, recording_id)
    if recording is None or is_ai_enabled(session, recording):
        return recording
    if lock_recording(session, recording):
        advance_processing(session, recording)
    return None


def _load_transcriber(recording: Recording) -> Transcriber:
    settings = get_settings()
    transcriber = load_transcriber(settings.transcriber, settings.whisper_model)
    if not transcriber.supports_language(recording.language):
        raise ProcessingError(
            FailureReason.LANGUAGE_UNSUPPORTED,
            f"The {settings.transcriber} engine has no model for language={recording.language}.",
        )
    return transcriber


@define_job(
    queue=TRANSCRIPTION_QUEUE,
    max_attempts=MAX_ATTEMPT_COUNT,
    on_failure=partial(_fail_recording, reason=FailureReason.PREPARATION_FAILED),
)
def prepare_audio(session: Session, recording_id: str) -> None:
    """Write the playback file and the waveform. This step runs with AI off too."""
    recording = session.get(Recording, recording_id)
    if recording is None:
        return
    playback_path = get_file_path(recording.playback_ref)
    # An attempt that lost its database connection may still be writing to the previous file.
    playback_path.unlink(missing_ok=True)
    try:
        playback = write_playback_file(get_file_path(recording.file_ref), playback_path)
    except ProcessingError as error:
        logger.error("Preparing recording %s failed: %s", recording_id, error)
        _fail_recording(session, recording_id, error.reason)
        return
    sync_path(playback_path)
    sync_path(playback_path.parent)
    if not lock_recording(session, recording):
        remove_file(recording.playback_ref)
        return
    recording.duration_sec = round_duration(playback.duration_sec)
    recording.waveform_peaks = playback.waveform_peaks
    advance_processing(session, recording)


@define_job(
    queue=TRANSCRIPTION_QUEUE,
    max_attempts=MAX_ATTEMPT_COUNT,
    on_failure=partial(_fail_recording, reason=FailureReason.TRANSCRIPTION_FAILED),
)
def split_recording(session: Session, recording_id: str) -> None:
    recording = _load_recording_for_ai_step(session, recording_id)
    if recording is None:
        return
    try:
        max_chunk_sec = _load_transcriber(recording).get_max_chunk_sec(recording.language)
    except ProcessingError as error:
        logger.error("Splitting recording %s failed: %s", recording_id, error)
        _fail_recording(session, recording_id, error.reason)
        return
    spans = find_speech_chunks(decode_samples(get_file_path(recording.playback_ref)), max_chunk_sec)
    if not spans:
        _fail_recording(session, recording_id, FailureReason.NO_SPEECH)
    elif lock_recording(session, recording):
        session.add_all(
            TranscriptChunk(
                recording_id=recording_id, start_sec=span.start_sec, end_sec=span.end_sec
            )
            for span in spans
        )
        advance_processing(session, recording)


@define_job(
    queue=TRANSCRIPTION_QUEUE,
    max_attempts=MAX_ATTEMPT_COUNT,
    on_failure=partial(_fail_chunk, reason=FailureReason.TRANSCRIPTION_FAILED),
)
def transcribe_chunk(session: Session, chunk_id: str) -> None:
    chunk = session.get(TranscriptChunk, chunk_id)
    recording = session.get(Recording, chunk.recording_id) if chunk else None
    if chunk is None or recording is None:
        return
    if not is_ai_enabled(session, recording):
        if lock_recording(session, recording):
            chunk.state = ChunkState.PENDING
            advance_processing(session, recording)
        return
    try:
        transcriber = _load_transcriber(recording)
    except ProcessingError as error:
        logger.error("Transcribing chunk %s failed: %s", chunk_id, error)
        _fail_chunk(session, chunk_id, error.reason)
        return
    playback_path = get_file_path(recording.playback_ref)
    samples = read_sample_range(playback_path, chunk.start_sec, chunk.end_sec)
    segments = transcriber.transcribe(samples, recording.language)
    if lock_recording(session, recording):
        session.add_all(
            TranscriptSegment(
                recording_id=recording.id,
                start_sec=round(chunk.start_sec + segment.start_sec, 2),
                end_sec=round(chunk.start_sec + segment.end_sec, 2),
                text=segment.text,
            )
            for segment in segments
        )
        chunk.state = ChunkState.DONE
        advance_processing(session, recording)


@define_job(
    max_attempts=MAX_ATTEMPT_COUNT,
    on_failure=partial(_fail_recording, reason=FailureReason.SUMMARY_FAILED),
)
def summarise_recording(session: Session, recording_id: str) -> None:
    recording = _load_recording_for_ai_step(session, recording_id)
    if recording is None:
        return
    segments = [Segment(row.start_sec, row.text) for row in load_segments(session, recording)]
    lines = get_summariser().summarise(segments, recording.language.value)
    if lock_recording(session, recording):
        session.add_all(
            SummaryItem(
                recording_id=recording_id,
                kind=SummaryItemKind(line.kind),
                text=line.text[:MAX_SUMMARY_ITEM_LENGTH],
                start_sec=line.start_sec,
            )
            for line in lines
        )
        set_recording_state(session, recording, RecordingState.DONE)
