"""Liveness and readiness probes."""

from fastapi import APIRouter
from sqlalchemy import select

from whorl.api.dependencies import Context
from whorl.api.error_handlers import describe_error_responses
from whorl.schemas import HealthResponse

router = APIRouter()


@router.get("/health")
async def check_health() -> HealthResponse:
    """The process is serving requests."""
    return HealthResponse(status="ok")


@router.get("/ready", responses=describe_error_responses(503))
def check_readiness(context: Context) -> HealthResponse:
    """The database, the broker and photo storage are reachable."""
    with context.resources.engine.begin() as connection:
        connection.execute(select(1))
    context.resources.broker.check_access()
    context.resources.storage.check_access()
    return HealthResponse(status="ok")
