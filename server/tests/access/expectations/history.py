from tests.access.rules import (
    ANY_ADMIN,
    RECORD_VIEWERS,
    Route,
)

ROUTES = [
    Route("GET /meetings/{}/history", RECORD_VIEWERS, "meeting_id"),
    Route("GET /tasks/{}/history", RECORD_VIEWERS, "task_id"),
    Route("GET /risks/{}/history", RECORD_VIEWERS, "risk_id"),
    Route("GET /audit-events", ANY_ADMIN, listed_id="task_id"),
]
