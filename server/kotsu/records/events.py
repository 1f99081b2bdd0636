"""Realtime events about a record."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.realtime.publisher import publish_event
from kotsu.realtime.schemas import EventType, RealtimeEvent
from kotsu.records.visibility import select_reader_ids


async def publish_to_readers(
    session: AsyncSession, event_type: EventType, record_id: UUID, comment_id: UUID | None = None
) -> None:
    """Send an event to every user who may read `record_id`, peers included."""
    event = RealtimeEvent(type=event_type, record_id=record_id, comment_id=comment_id)
    publish_event(session, event, await session.scalars(select_reader_ids(record_id)))
