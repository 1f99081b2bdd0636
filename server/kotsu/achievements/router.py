from uuid import UUID

from fastapi import APIRouter

from kotsu.achievements import grid, service
from kotsu.achievements.schemas import CreateAchievementsRequest, LearnerProgressPage
from kotsu.dependencies import DatabaseSession
from kotsu.instructors.dependencies import CurrentInstructor, InstructedGroupId
from kotsu.schemas import Slug

router = APIRouter(tags=["achievements"])


@router.get("/groups/{group_id}/progress")
async def list_group_progress(
    session: DatabaseSession, group_id: InstructedGroupId
) -> LearnerProgressPage:
    """Return every learner's progress in every skill, which the app stores for offline use."""
    return LearnerProgressPage(items=await grid.list_group_progress(session, group_id))


@router.post("/achievements", status_code=204)
async def create_achievements(
    session: DatabaseSession, user: CurrentInstructor, body: CreateAchievementsRequest
) -> None:
    """Mark all of the listed skills as achieved, or none if one is refused."""
    await service.create_achievements(session, user.id, body.achievements)


@router.delete("/learners/{learner_id}/achievements/{skill_id}", status_code=204)
async def revert_achievement(
    session: DatabaseSession, user: CurrentInstructor, learner_id: UUID, skill_id: Slug
) -> None:
    await service.revert_achievement(session, user.id, learner_id, skill_id)
