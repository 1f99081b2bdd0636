from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from kotsu.accounts.dependencies import ORGANISATION_LOCK, CurrentAdmin
from kotsu.accounts.queries import load_users
from kotsu.dependencies import AppSettings, DatabaseSession
from kotsu.groups.service import select_instructed_learner_ids
from kotsu.personal_data import erasure
from kotsu.personal_data.archive import stream_archive
from kotsu.personal_data.collection import collect_learner_data
from kotsu.users.models import User

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/admin/users", tags=["accounts"])


@router.get(
    "/{user_id}/export",
    response_class=StreamingResponse,
    responses={200: {"content": {ZIP_MEDIA_TYPE: {}}}},
)
async def export_learner(
    session: DatabaseSession, settings: AppSettings, admin: CurrentAdmin, user_id: UUID
) -> StreamingResponse:
    """The export contains private records, so the admin must also instruct the learner."""
    is_instructed = User.id.in_(select_instructed_learner_ids(admin.id))
    [learner] = await load_users(session, admin.org_id, [user_id], is_instructed)
    data = await collect_learner_data(session, learner)
    headers = {
        "Content-Disposition": f'attachment; filename="kotsu-{user_id}.zip"',
        "Cache-Control": "no-store",
    }
    chunks = stream_archive(data, settings)
    return StreamingResponse(chunks, headers=headers, media_type=ZIP_MEDIA_TYPE)


@router.delete("/{user_id}", status_code=204, dependencies=ORGANISATION_LOCK)
async def erase_user(session: DatabaseSession, admin: CurrentAdmin, user_id: UUID) -> None:
    [user] = await load_users(session, admin.org_id, [user_id])
    await erasure.erase_user(session, user)
