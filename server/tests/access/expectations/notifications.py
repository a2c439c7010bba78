from tests.access.rules import (
    OK,
    SIGNED_IN,
    Access,
    Route,
)

RECIPIENT_ONLY = Access(
    no_token=401, admin=OK, organiser=404, member=404, unrelated_member=404, other_organisation=404
)

ROUTES = [
    Route("GET /notifications", SIGNED_IN, listed_id="admin_notification_id"),
    Route("POST /notifications/read-all", SIGNED_IN),
    Route("POST /notifications/{}/read", RECIPIENT_ONLY, "admin_notification_id"),
]
