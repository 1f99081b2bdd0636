from fastapi import APIRouter

from kotsu.accounts.dependencies import ORGANISATION_LOCK, CurrentAdmin
from kotsu.accounts.schemas import SignInCardBatch
from kotsu.dependencies import DatabaseSession
from kotsu.rosters import service
from kotsu.rosters.schemas import MAX_ROSTER_SIZE_BYTES, RosterPreview, RosterRequest
from kotsu.users.models import User

# The body limit leaves room for Base64 and JSON escapes.
router = APIRouter(
    prefix="/admin/rosters", tags=["rosters"], max_body_size=2 * MAX_ROSTER_SIZE_BYTES
)


@router.post("/preview")
async def preview_roster(
    session: DatabaseSession, admin: CurrentAdmin, body: RosterRequest
) -> RosterPreview:
    """Report what an import would do, with the errors of each row. Nothing is stored."""
    return await service.preview_roster(session, admin.org_id, body)


@router.post("/import", dependencies=ORGANISATION_LOCK)
async def import_roster(
    session: DatabaseSession, admin: CurrentAdmin, body: RosterRequest
) -> SignInCardBatch:
    return await service.import_roster(session, await session.get_one(User, admin.id), body)
