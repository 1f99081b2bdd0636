from typing import Literal

from fastapi import APIRouter

from kotsu.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health() -> Health:
    """Report that the process is running, without authentication or database access."""
    return Health()
