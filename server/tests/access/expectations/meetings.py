from tests.access.rules import (
    OWN_ORGANISERS,
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    SIGNED_IN,
    Route,
)
from tests.support.meetings import build_meeting_body

ROUTES = [
    Route("GET /meetings", SIGNED_IN, params={"view": "now"}, listed_id="meeting_id"),
    Route(
        "POST /meetings",
        OWN_ORGANISERS,
        json=lambda scenario: build_meeting_body(participantIds=[scenario.member_id]),
    ),
    Route("GET /meetings/{}", RECORD_VIEWERS, "meeting_id"),
    Route("PATCH /meetings/{}", RECORD_ORGANISERS, "meeting_id", json={"title": "Renamed"}),
    Route("DELETE /meetings/{}", RECORD_ORGANISERS, "meeting_id"),
    Route("POST /meetings/{}/complete", RECORD_ORGANISERS, "meeting_id"),
    Route("POST /meetings/{}/cancel", RECORD_ORGANISERS, "future_meeting_id"),
    Route(
        "PATCH /meetings/{}/participants/{}",
        RECORD_ORGANISERS,
        "meeting_id member_id",
        json={"attendance": "present"},
    ),
    Route("GET /meetings/{}/connected", RECORD_VIEWERS, "meeting_id"),
    Route("GET /meetings/{}/carried-over/tasks", RECORD_VIEWERS, "meeting_id"),
    Route("GET /meetings/{}/carried-over/risks", RECORD_VIEWERS, "meeting_id"),
]
