from tests.access.rules import Access, Route

# Without an upgrade nobody is served. tests/events covers the socket's own authentication.
ROUTES = [Route("GET /events", Access(426, 426, 426, 426, 426, 426))]
