from tests.access.rules import (
    PUBLIC,
    Route,
)

ROUTES = [Route("GET /health", PUBLIC), Route("GET /ready", PUBLIC)]
