from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.instructors.access import lock_instructed_record
from kotsu.realtime.schemas import EventType
from kotsu.records.events import publish_to_readers


async def hide_record(session: AsyncSession, instructor_id: UUID, record_id: UUID) -> None:
    record = await lock_instructed_record(session, instructor_id, record_id)
    # The recipients are selected first, while peers are still readers.
    await publish_to_readers(session, EventType.RECORD_UNSHARED, record_id)
    record.is_hidden = True


async def unhide_record(session: AsyncSession, instructor_id: UUID, record_id: UUID) -> None:
    record = await lock_instructed_record(session, instructor_id, record_id)
    record.is_hidden = False
    await publish_to_readers(session, EventType.RECORD_SHARED, record_id)
