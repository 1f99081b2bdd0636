from uuid import UUID

from fastapi import APIRouter

from kotsu.auth.dependencies import CurrentLearner
from kotsu.dependencies import DatabaseSession
from kotsu.records import queries, service
from kotsu.records.schemas import EntryInput, RecordResponse, SaveEntryRequest

router = APIRouter(prefix="/entries", tags=["records"])


@router.put("/{entry_id}")
async def save_entry(
    session: DatabaseSession, user: CurrentLearner, entry_id: UUID, body: SaveEntryRequest
) -> RecordResponse:
    entry = EntryInput(id=entry_id, **body.model_dump(exclude={"record_id"}))
    await service.save_entry(session, user.id, body.record_id, entry)
    return await queries.get_record(session, user.id, body.record_id)


@router.delete("/{entry_id}", status_code=204)
async def delete_entry(session: DatabaseSession, user: CurrentLearner, entry_id: UUID) -> None:
    await service.delete_entry(session, user.id, entry_id)
