from tests.access.rules import (
    SIGNED_IN,
    Route,
)
from tests.access.scenario import CONFIDENTIAL_TEXT

ROUTES = [
    Route("GET /home", SIGNED_IN, listed_id="admin_notification_id"),
    Route("GET /dashboard", SIGNED_IN),
    *(
        Route("GET /search", SIGNED_IN, params={"q": CONFIDENTIAL_TEXT}, listed_id=listed_id)
        for listed_id in ("decision_id", "task_id", "risk_id")
    ),
]
