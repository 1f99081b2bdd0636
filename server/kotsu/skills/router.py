from fastapi import APIRouter

from kotsu.auth.dependencies import CurrentUser
from kotsu.dependencies import DatabaseSession
from kotsu.skills import service
from kotsu.skills.schemas import SkillPage

router = APIRouter(tags=["skills"])


@router.get("/skills")
async def list_skills(session: DatabaseSession, _user: CurrentUser) -> SkillPage:
    """Return the whole curriculum in one page, which the app stores for offline use."""
    return SkillPage(items=await service.list_skills(session))
