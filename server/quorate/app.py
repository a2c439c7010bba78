"""The API's entry point: `uvicorn --factory quorate.app:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.routing import APIRoute

import quorate.models  # noqa: F401 - registers every table
from quorate.approvals.router import router as approvals_router
from quorate.attachments.router import router as attachments_router
from quorate.auth.router import router as auth_router
from quorate.carry_over.router import router as carry_over_router
from quorate.connected.router import router as connected_router
from quorate.core.body_limit import BodyLimitMiddleware
from quorate.core.database import POOL_SIZE
from quorate.core.error_handlers import ErrorBody, add_error_handlers
from quorate.core.request_context import RequestContextMiddleware
from quorate.core.response_timeout import ResponseTimeoutMiddleware
from quorate.core.startup import prepare_process
from quorate.dashboard.router import router as dashboard_router
from quorate.decisions.router import router as decisions_router
from quorate.events.router import router as events_router
from quorate.exports.router import router as exports_router
from quorate.health.router import router as health_router
from quorate.history.router import router as history_router
from quorate.home.router import router as home_router
from quorate.meetings.router import router as meetings_router
from quorate.members.router import router as members_router
from quorate.minutes.router import router as minutes_router
from quorate.notifications.router import router as notifications_router
from quorate.organisations.router import router as organisations_router
from quorate.reassignment.router import router as reassignment_router
from quorate.recordings.router import router as recordings_router
from quorate.risks.router import router as risks_router
from quorate.search.router import router as search_router
from quorate.tasks.router import router as tasks_router

ROUTERS = [
    approvals_router,
    attachments_router,
    auth_router,
    carry_over_router,
    connected_router,
    dashboard_router,
    decisions_router,
    events_router,
    exports_router,
    health_router,
    history_router,
    home_router,
    meetings_router,
    members_router,
    minutes_router,
    notifications_router,
    organisations_router,
    reassignment_router,
    recordings_router,
    risks_router,
    search_router,
    tasks_router,
]


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.database_semaphore = anyio.Semaphore(POOL_SIZE)
    yield


def _get_operation_id(route: APIRoute) -> str:
    return route.name


def build_app() -> FastAPI:
    """Assemble the routes. It reads no setting, so `export-openapi` needs none."""
    app = FastAPI(
        title="Quorate",
        version="1.0.0",
        lifespan=_run_lifespan,
        generate_unique_id_function=_get_operation_id,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        # The documentation pages load scripts from a third-party host.
        docs=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseTimeoutMiddleware)
    app.add_middleware(RequestContextMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app() -> FastAPI:
    prepare_process()
    return build_app()
