"""Creates, edits and deletes records. Every function is idempotent, so the app can resend."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kotsu.dates import get_local_date, get_utc_now
from kotsu.errors import ApiError, ErrorCode
from kotsu.evaluations.backlog import update_backlog
from kotsu.instructors.events import publish_to_instructors
from kotsu.points import record_awards
from kotsu.progress.service import update_progress_from_records
from kotsu.realtime.schemas import EventType
from kotsu.records.entries import delete_media, get_media_ids, merge_entries
from kotsu.records.models import FeelRecord, RecordEntry, RecordTombstone, Visibility
from kotsu.records.schemas import EntryInput, SaveRecordRequest
from kotsu.records.sharing import apply_visibility, replace_shares
from kotsu.records.visibility import get_readable_owner_id
from kotsu.skills.service import require_skill
from kotsu.users.service import lock_user


async def lock_own_record(
    session: AsyncSession, user_id: UUID, record_id: UUID
) -> FeelRecord | None:
    """Lock the user and load the record. Return None for an unused id; raise for another's."""
    await lock_user(session, user_id)
    record = await session.scalar(
        select(FeelRecord)
        .where(FeelRecord.id == record_id)
        .options(selectinload(FeelRecord.entries), selectinload(FeelRecord.shares))
    )
    if record is not None and record.user_id != user_id:
        owner_id = await get_readable_owner_id(session, user_id, record_id)
        raise ApiError(ErrorCode.FORBIDDEN, f"Record {record_id} belongs to user {owner_id}")
    return record


async def insert_record(
    session: AsyncSession,
    user_id: UUID,
    record_id: UUID,
    request: SaveRecordRequest,
    time_zone: ZoneInfo,
) -> FeelRecord:
    """Insert a private record without entries, which `save_record` then completes."""
    if await session.get(RecordTombstone, (user_id, record_id)):
        raise ApiError(ErrorCode.RECORD_DELETED, f"Record {record_id} was deleted")
    practiced_at = min(request.practiced_at, get_utc_now())
    record = FeelRecord(
        id=record_id,
        user_id=user_id,
        skill_id=request.skill_id,
        task_type=request.task_type,
        practiced_at=practiced_at,
        local_date=get_local_date(practiced_at, time_zone),
        visibility=Visibility.PRIVATE,
        entries=[],
        shares=[],
    )
    session.add(record)
    await record_awards.award_new_record(session, record)
    await update_backlog(session, user_id)
    return record


async def update_entries(
    session: AsyncSession, record: FeelRecord, inputs: list[EntryInput], removed_ids: list[UUID]
) -> None:
    await merge_entries(session, record, inputs, removed_ids)
    record.updated_at = get_utc_now()
    await record_awards.update_reflection_bonus(session, record)


async def save_record(
    session: AsyncSession,
    user_id: UUID,
    record_id: UUID,
    request: SaveRecordRequest,
    time_zone: ZoneInfo,
) -> bool:
    """Create or update a record. Return True if it was created."""
    stored_record = await lock_own_record(session, user_id, record_id)
    await require_skill(session, request.skill_id)
    record = stored_record or await insert_record(session, user_id, record_id, request, time_zone)

    affected_skill_ids = {record.skill_id, request.skill_id}
    record.skill_id = request.skill_id
    record.task_type = request.task_type
    record.self_rating = request.self_rating
    await update_entries(session, record, request.entries, request.removed_entry_ids)
    await apply_visibility(session, record, request.visibility, request.group_ids)
    for skill_id in affected_skill_ids:
        await update_progress_from_records(session, user_id, skill_id)
    event_type = EventType.LEARNER_UPDATED if stored_record else EventType.RECORD_CREATED
    await publish_to_instructors(session, event_type, user_id, record_id)
    return stored_record is None


async def delete_record(session: AsyncSession, user_id: UUID, record_id: UUID) -> None:
    """Leave a tombstone also for an unused id, whose save may still be in flight."""
    record = await lock_own_record(session, user_id, record_id)
    await session.merge(RecordTombstone(user_id=user_id, record_id=record_id))
    if record is None:
        return
    await replace_shares(session, record, [])
    await session.delete(record)
    await delete_media(session, get_media_ids(record))
    await record_awards.reverse_record_awards(session, record)
    await update_progress_from_records(session, user_id, record.skill_id)
    await update_backlog(session, user_id)
    await publish_to_instructors(session, EventType.LEARNER_UPDATED, user_id, record_id)


async def save_entry(
    session: AsyncSession, user_id: UUID, record_id: UUID, entry: EntryInput
) -> None:
    record = await lock_own_record(session, user_id, record_id)
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Record {record_id} not found")
    await update_entries(session, record, [entry], removed_ids=[])
    await publish_to_instructors(session, EventType.LEARNER_UPDATED, user_id, record.id)


async def delete_entry(session: AsyncSession, user_id: UUID, entry_id: UUID) -> None:
    record_id = await session.scalar(
        select(RecordEntry.record_id).where(RecordEntry.id == entry_id)
    )
    record = await lock_own_record(session, user_id, record_id) if record_id else None
    if record is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Entry {entry_id} not found")
    await update_entries(session, record, [], removed_ids=[entry_id])
    await publish_to_instructors(session, EventType.LEARNER_UPDATED, user_id, record.id)
