from fastapi import APIRouter

from kotsu.dashboard import service
from kotsu.dashboard.schemas import Dashboard
from kotsu.dependencies import ClientTimeZone, DatabaseSession
from kotsu.instructors.dependencies import InstructedGroupId

router = APIRouter(tags=["dashboard"])


@router.get("/groups/{group_id}/dashboard")
async def get_dashboard(
    session: DatabaseSession, group_id: InstructedGroupId, time_zone: ClientTimeZone
) -> Dashboard:
    """Return every learner of the group in one page, which the app stores for offline use."""
    return await service.get_dashboard(session, group_id, time_zone)
