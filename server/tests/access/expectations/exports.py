from tests.access.rules import (
    ANY_ADMIN,
    SIGNED_IN,
    Route,
)

ROUTES = [
    Route("GET /exports/tasks", SIGNED_IN, params={"filter": "all"}, listed_id="task_id"),
    Route("GET /exports/risks", SIGNED_IN, listed_id="risk_id"),
    Route("GET /exports/audit-events", ANY_ADMIN, listed_id="task_id"),
]
