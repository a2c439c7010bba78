from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from quorate.core.dependencies import DatabaseSession
from quorate.core.redis import get_redis
from quorate.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthStatus(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthStatus:
    """The process is running."""
    return HealthStatus(status="ok")


@router.get("/ready")
def get_readiness(session: DatabaseSession) -> HealthStatus:
    """MySQL and Redis answer; otherwise 503."""
    session.execute(select(1))
    get_redis().ping()
    return HealthStatus(status="ok")
