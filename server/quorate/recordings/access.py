from enum import StrEnum

from sqlalchemy import Select, select

from quorate.meetings.access import select_visible_meeting_ids
from quorate.meetings.models import Meeting
from quorate.members.models import Member
from quorate.recordings.models import (
    Recording,
    RecordingState,
    SummaryItem,
    SummaryItemKind,
    SummaryItemState,
)


class RecordingAction(StrEnum):
    TRANSCRIBE = "transcribe"
    RETRY = "retry"
    DELETE = "delete"


class SummaryItemAction(StrEnum):
    CONFIRM = "confirm"
    CREATE_TASK = "create_task"
    DISMISS = "dismiss"


def select_visible_recordings(member: Member) -> Select[Recording]:
    return select(Recording).where(Recording.meeting_id.in_(select_visible_meeting_ids(member)))


def select_visible_summary_items(member: Member) -> Select[SummaryItem]:
    recording_ids = select_visible_recordings(member).with_only_columns(Recording.id)
    return select(SummaryItem).where(SummaryItem.recording_id.in_(recording_ids))


def list_recording_actions(
    member: Member, meeting: Meeting, recording: Recording
) -> list[RecordingAction]:
    if not member.is_organiser:
        return []
    can_process = member.organisation.ai_enabled and not recording.is_processing
    is_allowed = {
        RecordingAction.TRANSCRIBE: can_process and recording.state == RecordingState.UPLOADED,
        RecordingAction.RETRY: can_process and recording.state == RecordingState.FAILED,
        RecordingAction.DELETE: meeting.minutes_approved_at is None,
    }
    return [action for action in RecordingAction if is_allowed[action]]


def list_summary_item_actions(
    member: Member, meeting: Meeting, item: SummaryItem
) -> list[SummaryItemAction]:
    if not member.is_organiser or item.state == SummaryItemState.CONFIRMED:
        return []
    is_allowed = {
        SummaryItemAction.CONFIRM: item.kind == SummaryItemKind.DISCUSSION_POINT
        or (item.kind == SummaryItemKind.DECISION and meeting.minutes_approved_at is None),
        SummaryItemAction.CREATE_TASK: item.kind == SummaryItemKind.TASK,
        SummaryItemAction.DISMISS: item.state == SummaryItemState.PROPOSED,
    }
    return [action for action in SummaryItemAction if is_allowed[action]]
