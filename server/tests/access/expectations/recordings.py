from tests.access.rules import (
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    Route,
)
from tests.access.scenario import build_audio_file

ROUTES = [
    Route(
        "POST /recordings",
        RECORD_ORGANISERS._replace(unrelated_member=422, other_organisation=422),
        params=lambda scenario: {"meetingId": scenario.meeting_id},
        upload=build_audio_file,
    ),
    Route("GET /meetings/{}/recordings", RECORD_VIEWERS, "meeting_id"),
    Route("GET /recordings/{}", RECORD_VIEWERS, "recording_id"),
    Route("GET /recordings/{}/metadata", RECORD_VIEWERS, "recording_id"),
    Route("DELETE /recordings/{}", RECORD_ORGANISERS, "recording_id"),
    Route("POST /recordings/{}/retry", RECORD_ORGANISERS, "failed_recording_id"),
    Route("GET /recordings/{}/audio", RECORD_VIEWERS, "recording_id"),
    Route("GET /recordings/{}/original", RECORD_VIEWERS, "recording_id"),
    Route("POST /summary-items/{}/confirm", RECORD_ORGANISERS, "summary_item_id"),
    Route("POST /summary-items/{}/dismiss", RECORD_ORGANISERS, "summary_item_id"),
]
