from tests.access.rules import SIGNED_IN, Access, Route

ROUTES = [
    # Without an upgrade nobody is served. tests/events covers the socket's own authentication.
    Route("GET /events", Access(426, 426, 426, 426, 426, 426)),
    Route("POST /events/evictions", SIGNED_IN, json={"ids": []}),
]
