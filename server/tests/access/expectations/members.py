from tests.access.rules import (
    ANY_ADMIN,
    OWN_ADMINS,
    SIGNED_IN,
    Route,
)

ROUTES = [
    Route("GET /me", SIGNED_IN),
    Route("PATCH /me", SIGNED_IN, json={"locale": "kn"}),
    Route("PATCH /organisation", ANY_ADMIN, json={"maskScreens": True}),
    Route("GET /members", SIGNED_IN),
    Route(
        "POST /members",
        ANY_ADMIN,
        json={"name": "Nila Das", "email": "nila@example.com", "role": "member"},
    ),
    Route("GET /members/{}", SIGNED_IN._replace(other_organisation=404), "invitee_id"),
    Route("PATCH /members/{}", OWN_ADMINS, "invitee_id", json={"role": "organiser"}),
    Route("POST /members/{}/resend-invitation", OWN_ADMINS, "invitee_id"),
    Route("POST /members/{}/reset-2fa", OWN_ADMINS, "invitee_id"),
    Route("GET /members/{}/open-work", OWN_ADMINS, "invitee_id"),
    Route(
        "POST /members/{}/reassign-work",
        OWN_ADMINS,
        "invitee_id",
        json=lambda scenario: {"successorId": scenario.member_id},
    ),
]
