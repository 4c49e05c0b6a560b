from fastapi import APIRouter

from kinweek.errors import ServiceUnavailableError
from kinweek.routes.dependencies import ContextDep

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests, without using the database."""


@router.get("/ready")
async def check_readiness(context: ContextDep) -> dict[str, str]:
    if not await context.database.is_migrated():
        raise ServiceUnavailableError("Database schema is not at the latest migration")
    return {"status": "ready"}
