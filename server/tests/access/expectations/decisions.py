from tests.access.rules import (
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    SIGNED_IN,
    Route,
)

BODY = {"text": "Move the launch"}

ROUTES = [
    Route("GET /decisions", SIGNED_IN, listed_id="decision_id"),
    Route("GET /meetings/{}/decisions", RECORD_VIEWERS, "meeting_id"),
    Route("POST /meetings/{}/decisions", RECORD_ORGANISERS, "meeting_id", json=BODY),
    Route("PATCH /decisions/{}", RECORD_ORGANISERS, "decision_id", json=BODY),
    Route("DELETE /decisions/{}", RECORD_ORGANISERS, "decision_id"),
    Route("GET /meetings/{}/discussion-points", RECORD_VIEWERS, "meeting_id"),
    Route("POST /meetings/{}/discussion-points", RECORD_ORGANISERS, "meeting_id", json=BODY),
    Route("PATCH /discussion-points/{}", RECORD_ORGANISERS, "discussion_point_id", json=BODY),
    Route("DELETE /discussion-points/{}", RECORD_ORGANISERS, "discussion_point_id"),
]
