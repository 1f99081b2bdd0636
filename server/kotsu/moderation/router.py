from uuid import UUID

from fastapi import APIRouter

from kotsu.dependencies import DatabaseSession
from kotsu.instructors.dependencies import CurrentInstructor
from kotsu.moderation import service

router = APIRouter(tags=["moderation"])


@router.put("/records/{record_id}/hidden", status_code=204)
async def hide_record(session: DatabaseSession, user: CurrentInstructor, record_id: UUID) -> None:
    """Hide the record, its media and its comments from peers, whatever the owner then saves."""
    await service.hide_record(session, user.id, record_id)


@router.delete("/records/{record_id}/hidden", status_code=204)
async def unhide_record(session: DatabaseSession, user: CurrentInstructor, record_id: UUID) -> None:
    await service.unhide_record(session, user.id, record_id)
