"""Clients rely on these response fields by name."""

import pytest

EXPECTED_FIELDS = {
    "OrganisationDetail": "id name code aiEnabled require2fa maskScreens createdAt",
    "Me": "id orgId authUid name email role locale active",
    "MemberDetail": "id orgId name email role locale active",
    "MeetingDetail": "id orgId title start end status link linkKind parentId createdBy",
    "MeetingListItem": "id orgId title start end status link linkKind parentId createdBy",
    "MeetingParticipant": "meetingId memberId invitedAt attendance",
    "AttachmentDetail": "id parentType parentId fileRef name sizeBytes mime uploadedBy",
    "RecordingDetail": "id meetingId fileRef durationSec state error",
    "Transcript": "recordingId text segments",
    "Summary": "recordingId summary discussionPoints proposedDecisions",
    "DecisionDetail": "id meetingId text decidedAt createdBy",
    "TaskDetail": (
        "id orgId meetingId parentTaskId title description assigneeId reviewerId dueDate"
        " priority status updatedAt"
    ),
    "CommentDetail": "id taskId authorId body createdAt",
    "RiskDetail": (
        "id orgId meetingId title probability severity ownerId status mitigation contingency"
    ),
    "NotificationItem": "id memberId kind targetType targetId read createdAt",
}


@pytest.mark.parametrize("schema_name", EXPECTED_FIELDS)
def test_response_has_data_model_fields(client, schema_name):
    schema = client.app.openapi()["components"]["schemas"][schema_name]

    assert set(EXPECTED_FIELDS[schema_name].split()) <= set(schema["required"])
