from tests.access.rules import (
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    Route,
)

ROUTES = [
    Route("GET /meetings/{}/minutes", RECORD_VIEWERS, "meeting_id"),
    Route(
        "PUT /meetings/{}/minutes",
        RECORD_ORGANISERS,
        "meeting_id",
        json={"html": "<p>Agreed</p>", "version": 0},
    ),
    Route(
        "POST /meetings/{}/minutes/approve",
        RECORD_ORGANISERS,
        "completed_meeting_id",
        json={"version": 0},
    ),
    Route(
        "POST /meetings/{}/minutes/reopen",
        RECORD_ORGANISERS,
        "approved_meeting_id",
        json={"reason": "A figure is wrong"},
    ),
    Route("GET /meetings/{}/approvals", RECORD_VIEWERS, "meeting_id"),
    Route("GET /approvals/{}", RECORD_VIEWERS, "approval_id"),
]
