from typing import Literal

from fastapi import APIRouter, Request

from kotsu.dependencies import get_resources
from kotsu.errors import ApiError, ErrorCode
from kotsu.health.readiness import list_failed_checks
from kotsu.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    """Report that the process is running, without authentication or database access."""
    return Health()


@router.get("/ready")
async def get_readiness(request: Request) -> Health:
    """Answer 503 unless the database with its content, Redis and `MEDIA_ROOT` are usable."""
    if failed_checks := await list_failed_checks(get_resources(request)):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"Failed checks: {', '.join(failed_checks)}")
    return Health()
