"""The API with CORS, which the browser preview needs and a phone does not."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

import quorate.app


def add_cors(app: ASGIApp) -> ASGIApp:
    """Wraps `app` from outside, so that its 500 responses carry the CORS headers too."""
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )


def create_app() -> ASGIApp:
    return add_cors(quorate.app.create_app())
