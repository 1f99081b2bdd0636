from fastapi import APIRouter

from kotsu.auth.dependencies import CurrentUser
from kotsu.dependencies import DatabaseSession
from kotsu.progress import service
from kotsu.progress.schemas import SkillProgressPage

router = APIRouter(tags=["progress"])


@router.get("/progress")
async def list_progress(session: DatabaseSession, user: CurrentUser) -> SkillProgressPage:
    """Return the user's own progress. A skill that is not listed is not started."""
    return SkillProgressPage(items=await service.list_progress(session, user.id))
