from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from kotsu.auth.dependencies import CurrentLearner, CurrentUser
from kotsu.dependencies import ClientTimeZone, DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.records import queries, service
from kotsu.records.schemas import RecordPage, RecordQuery, RecordResponse, SaveRecordRequest

router = APIRouter(prefix="/records", tags=["records"])


@router.get("")
async def list_records(
    session: DatabaseSession, user: CurrentUser, query: Annotated[RecordQuery, Query()]
) -> RecordPage:
    """List the user's own records, newest first."""
    return await queries.list_records(session, viewer_id=user.id, owner_id=user.id, query=query)


@router.get("/{record_id}")
async def get_record(
    session: DatabaseSession, user: CurrentUser, record_id: UUID
) -> RecordResponse:
    return await queries.get_record(session, user.id, record_id)


@router.put("/{record_id}", responses={201: {"model": RecordResponse}})
async def save_record(
    session: DatabaseSession,
    user: CurrentLearner,
    time_zone: ClientTimeZone,
    record_id: UUID,
    body: SaveRecordRequest,
    request: Request,
    response: Response,
) -> RecordResponse:
    is_created = await service.save_record(session, user.id, record_id, body, time_zone)
    # After a timeout the app sends its latest version, which this save could overwrite.
    if await request.is_disconnected():
        raise ApiError(ErrorCode.BAD_REQUEST, f"The client abandoned the save of {record_id}")
    response.status_code = 201 if is_created else 200
    return await queries.get_record(session, user.id, record_id)


@router.delete("/{record_id}", status_code=204)
async def delete_record(session: DatabaseSession, user: CurrentUser, record_id: UUID) -> None:
    await service.delete_record(session, user.id, record_id)
