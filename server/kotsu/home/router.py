from fastapi import APIRouter

from kotsu.auth.dependencies import CurrentLearner
from kotsu.dependencies import DatabaseSession
from kotsu.home import service
from kotsu.home.schemas import HomeSummary

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home_summary(session: DatabaseSession, user: CurrentLearner) -> HomeSummary:
    return await service.get_home_summary(session, user.id)
