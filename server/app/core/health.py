from fastapi import APIRouter
from sqlmodel import select

from app.core.dependencies import DatabaseSession
from app.core.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: str = "ok"


@router.get("/health")
async def get_health() -> HealthResponse:
    """Succeeds while the process runs."""
    return HealthResponse()


@router.get("/ready")
def get_readiness(session: DatabaseSession) -> HealthResponse:
    """Succeeds while PostgreSQL answers."""
    session.exec(select(1))
    return HealthResponse()
